import { v5 as uuidFromName } from 'uuid';

import { type Period, PERIODS } from '@/src/domain/periods';
import { readingId } from '@/src/domain/reading-id';

// An imported reading's id spells out what the row said:  day - minute and period - profile digits - value.
// Two devices therefore give one row the same id, and the row is still recognised after its reading was edited.
// Stored readings depend on this layout and this namespace.
const NAMESPACE = '6f1c2b0e-7a54-4d38-9c21-5be0d3a47f96';

/** What a row said, which its reading may no longer say. */
export interface AsImported {
  minute: number;
  period: Period;
  glucoseMgdl: number;
}

/** The precision at which an id holds the value. */
export const hundredths = (glucoseMgdl: number): number => Math.round(glucoseMgdl * 100);

const BYTES = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));
const fourDigits = (value: number): string => BYTES[value >> 8] + BYTES[value & 0xff];

export class ImportedIds {
  private readonly profilePart: string;

  constructor(private readonly profileId: string) {
    this.profilePart = readingId(0, uuidFromName(profileId, NAMESPACE)).slice(13, 32);
  }

  /** Gives the ids of one day's readings. */
  on(day: number): (reading: AsImported) => string {
    const dayPart = readingId(day, NAMESPACE).slice(0, 9);
    return ({ minute, period, glucoseMgdl }) =>
      dayPart +
      fourDigits(minute * 8 + PERIODS.indexOf(period)) +
      this.profilePart +
      fourDigits(hundredths(glucoseMgdl));
  }

  /** Null for an id that no import into this profile made. */
  read(id: string): AsImported | null {
    if (!id.startsWith(this.profilePart, 13)) return null;
    const slot = parseInt(id.slice(9, 13), 16);
    return { minute: slot >> 3, period: PERIODS[slot & 7], glucoseMgdl: parseInt(id.slice(32), 16) / 100 };
  }

  pill(foldedName: string): string {
    return uuidFromName(`${this.profileId}/${foldedName}`, NAMESPACE);
  }
}
