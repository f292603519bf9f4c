// A reading's id is a version 8 UUID whose first eight digits are the day it was first logged for.
// The store finds a reading from its id alone, with no index that grows with the history.

/** `uuid` is any UUID: random for a typed reading, derived from content for an imported one. */
export function readingId(day: number, uuid: string): string {
  return `${day.toString(16).padStart(8, '0')}${uuid.slice(8, 14)}8${uuid.slice(15)}`;
}

export const homeDayOf = (id: string): number => parseInt(id.slice(0, 8), 16);
