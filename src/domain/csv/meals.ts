// Meals that a file gives as initials, or not at all.
import { MAX_NOTE_LENGTH } from '@/src/validators/records';

import type { Column } from './column-contents';
import type { Draft } from './draft';

const MEAL_BY_INITIAL: Record<string, string> = { b: 'breakfast', l: 'lunch', d: 'dinner' };
const LONE_LETTER = /(?<=^|[\s,;(-])[a-z](?=$|[\s,;.)-])/gi;
const SIDE_NOTES = { before: 'Before meal', after: 'After meal' };

/** One initial proves nothing: B is also "before", L "left" and D "desayuno". S may be supper or a snack, and stays unread. */
export function holdsMealInitials({ cells, hint }: Column): boolean {
  const letters = [...new Set(cells.flatMap((cell) => cell.toLowerCase().match(LONE_LETTER) ?? []))];
  const meals = letters.filter((letter) => letter in MEAL_BY_INITIAL);
  const needed = hint.role === 'period' ? 2 : 3;
  return meals.length >= needed && letters.every((letter) => letter === 's' || meals.includes(letter));
}

export const spellOutMeals = (cell: string): string =>
  cell.replace(LONE_LETTER, (letter) => MEAL_BY_INITIAL[letter.toLowerCase()] ?? letter);

/**
 * A reading with only "before" or "after" and no time fits no period, so its side goes into the note.
 * A day's readings are set a minute apart, so that none is a duplicate.
 */
export function markUnknownMeals(drafts: readonly Draft[], lines: number[]): void {
  const counts = new Map<string, number>();
  for (const draft of drafts) {
    const { clock, lacksTime, tag, date } = draft;
    if (clock || lacksTime || !tag.side || tag.period) continue;
    const key = `${date.titleDay} ${date.written.text} ${tag.side}`;
    const earlier = counts.get(key) ?? 0;
    counts.set(key, earlier + 1);
    draft.tag = { ...tag, isMealUnknown: true, usualMinute: tag.usualMinute + (earlier % 60) };
    const note = [draft.note, SIDE_NOTES[tag.side]].filter(Boolean).join('; ');
    if (note.length <= MAX_NOTE_LENGTH) draft.note = note;
    lines.push(draft.line);
  }
}
