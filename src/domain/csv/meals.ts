// Meals that a file gives as initials, or in words that are not known.
import type { Column } from './column-contents';
import { mentionsCircumstance } from './column-names';
import type { Draft } from './draft';
import { isCalendarWord } from './person-column';
import type { Role } from './roles';
import { readTag } from './tags';

const MEAL_BY_INITIAL: Record<string, string> = { b: 'breakfast', l: 'lunch', d: 'dinner' };
const LONE_LETTER = /(?<=^|[\s,;(-])[a-z](?=$|[\s,;.)-])/gi;
const MIN_FILLED_SHARE = 0.5;

/** One initial proves nothing: B is also "before", L "left" and D "desayuno". S may be supper or a snack, and stays unread. */
export function holdsMealInitials({ cells, hint }: Column): boolean {
  const letters = [...new Set(cells.flatMap((cell) => cell.toLowerCase().match(LONE_LETTER) ?? []))];
  const meals = letters.filter((letter) => letter in MEAL_BY_INITIAL);
  const needed = hint.role === 'period' ? 2 : 3;
  return meals.length >= needed && letters.every((letter) => letter === 's' || meals.includes(letter));
}

export const spellOutMeals = (cell: string): string =>
  cell.replace(LONE_LETTER, (letter) => MEAL_BY_INITIAL[letter.toLowerCase()] ?? letter);

/** Whether a column's words may say which meal it was, where they do not say before or after. */
export function mayNameMeals({ name, cells, hint, filledShare }: Column, role: Role): boolean {
  const mayBeTags = hint.role === 'period' || (filledShare > MIN_FILLED_SHARE && !mentionsCircumstance(name));
  const isTags = role === 'period' || (role === 'unused' && mayBeTags);
  return isTags && cells.some((cell) => !/\d/.test(cell) && !isCalendarWord(cell) && !readTag(cell).side);
}

/**
 * A reading with only "before" or "after" and no time is put at lunch, unless its table names meals or has two such
 * readings on a day. Then the meal is unknown, and a day's readings are set a minute apart so that none is a duplicate.
 */
export function markUnknownMeals(drafts: readonly Draft[], namesMeals: boolean, lines: number[]): void {
  const counts = new Map<string, number>();
  const guessed = drafts
    .filter(({ clock, lacksTime, tag }) => !clock && !lacksTime && tag.side && !tag.period)
    .map((draft) => {
      const key = `${draft.date.titleDay} ${draft.date.written.text} ${draft.tag.side}`;
      const earlier = counts.get(key) ?? 0;
      counts.set(key, earlier + 1);
      return { draft, earlier };
    });
  if (!namesMeals && guessed.every(({ earlier }) => earlier === 0)) return;
  for (const { draft, earlier } of guessed) {
    draft.tag = { ...draft.tag, isMealUnknown: true, usualMinute: draft.tag.usualMinute + (earlier % 60) };
    lines.push(draft.line);
  }
}
