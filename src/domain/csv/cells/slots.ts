// What a tag, or the name of a column, says about the part of the day.
import { likelyPeriod, mealPeriodByClock, type Period, PERIODS } from '@/src/domain/readings/periods';

import { type Column, type Slot, USUAL_HOURS } from '../recipe';
import { PHRASES } from './vocabulary';
import { phraseReader } from './words';

export type Meaning = keyof typeof PHRASES;
export const readWording = phraseReader(PHRASES);

type Meal = 'breakfast' | 'lunch' | 'dinner';
const MEAL_OF_PART: Partial<Record<Slot, Meal>> = { morning: 'breakfast', noon: 'lunch', evening: 'dinner' };
const MEAL_OF_INITIAL: Record<string, Meal> = { b: 'breakfast', l: 'lunch', d: 'dinner' };
export const LONE_LETTER = /(?<=^|[\s,;(-])[a-z](?=$|[\s,;.)-])/gi;
const MAX_TAGS_LENGTH = 500;
const PERIOD_SLOTS = new Set<Slot | undefined>(PERIODS);

export const isPeriod = (slot: Slot | undefined): slot is Period => PERIOD_SLOTS.has(slot);
export const isSide = (slot: Slot | undefined): slot is 'before' | 'after' => slot === 'before' || slot === 'after';
export const usualMinute = (slot: Slot = 'other'): number => USUAL_HOURS[slot] * 60;
export const mealOf = (slot: Slot = 'other'): Meal | undefined =>
  MEAL_OF_PART[slot] ?? (/breakfast|lunch|dinner/.exec(slot)?.[0] as Meal | undefined);

export function slotFrom(meanings: readonly Meaning[]): Slot | undefined {
  const has = (meaning: Meaning): boolean => meanings.includes(meaning);
  const only = <One extends Meaning>(...choices: One[]): One | undefined =>
    choices.filter(has).length === 1 ? choices.find(has) : undefined;
  const part = only('morning', 'noon', 'afternoon', 'evening');
  // "Morning, before" is before breakfast, but "before noon" has nothing to do with lunch.
  const meal = only('breakfast', 'lunch', 'dinner') ?? (has('meal') || meanings[0] === part ? mealOf(part) : undefined);
  const side = meal || !(part || has('snack') || has('night') || has('bedtime')) ? only('before', 'after') : undefined;
  if (side && meal) return `${side}_${meal}`;
  if (has('fasting')) return 'before_breakfast';
  if (has('bedtime') && (has('meal') || !has('after'))) return 'bedtime';
  return side ?? only('other') ?? part ?? meal ?? only('night');
}

export interface Tag {
  slot: Slot | undefined;
  isControlTest: boolean;
  /** Some of it was understood, if only as "Snack". */
  isKnown: boolean;
}

/** Reads a list of tags. Each counts only when understood whole, so "After sports" says nothing about meals. */
export function readTag(cell: string, wording?: Column['wording']): Tag {
  let text = cell.slice(0, MAX_TAGS_LENGTH);
  if (wording === 'anyMeal') text = text.replace(/comida/gi, 'meal');
  if (wording === 'initials')
    text = text.replace(LONE_LETTER, (letter) => MEAL_OF_INITIAL[letter.toLowerCase()] ?? letter);
  const meanings = text
    .split(/[,;|()，、]/)
    // "Na" is also Dutch for "after".
    .map((item) => readWording(/^\s*#?(NA|[nN]\/[aA])\s*$/.test(item) ? '' : item))
    .flatMap((item) => (item.unknown.length > 0 ? [] : item.meanings));
  return {
    slot: slotFrom(meanings),
    isControlTest: meanings.includes('control'),
    isKnown: meanings.some((meaning) => !['filler', 'value', 'glucose'].includes(meaning)),
  };
}

/** The slot of a cell. Under "Before", on a row that says "Lunch", it is both. */
export function slotOfCell(column: Slot | undefined, row: Slot | undefined): Slot | undefined {
  const meal = isSide(column) && mealOf(row);
  return meal ? `${column}_${meal}` : (column ?? row);
}

/** `minute` is null where the file gives no time. */
export function periodOf(slot: Slot | undefined, minute: number | null, isByClock: boolean): Period {
  if (isPeriod(slot)) return slot;
  if (minute === null) return 'other';
  return isSide(slot) ? mealPeriodByClock(slot, minute) : isByClock ? likelyPeriod(minute) : 'other';
}
