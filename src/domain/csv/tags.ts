import { likelyPeriod, mealPeriodByClock, type Period } from '@/src/domain/periods';

import { PHRASES } from './vocabulary';
import { phraseReader, squash } from './words';

export type Meaning = keyof typeof PHRASES;
export const meaningsOf = phraseReader(PHRASES);

/** What a row, or the name of a column, says about meals. */
export interface Tag {
  /** Set only when the file states the whole period. */
  period: Period | null;
  side: 'before' | 'after' | null;
  isControlTest: boolean;
  /** The time given to a reading that has none. */
  usualMinute: number;
}

// Part of every timeless reading's identity: changing one would let old files be imported twice.
const USUAL_HOURS = {
  night: 3,
  before_breakfast: 7,
  breakfast: 8,
  after_breakfast: 9.5,
  before_lunch: 12,
  lunch: 12.5,
  after_lunch: 14.5,
  other: 15,
  before_dinner: 18,
  dinner: 18.5,
  after_dinner: 20.5,
  bedtime: 22,
};

export const NO_TAG: Tag = { period: null, side: null, isControlTest: false, usualMinute: USUAL_HOURS.other * 60 };

export function tagFrom(meanings: readonly Meaning[]): Tag {
  const has = (meaning: Meaning): boolean => meanings.includes(meaning);
  const only = <One extends Meaning>(...choices: One[]): One | null => {
    const found = choices.filter(has);
    return found.length === 1 ? found[0] : null;
  };
  const meal = only('breakfast', 'lunch', 'dinner');
  const side = meal || !(has('snack') || has('night') || has('bedtime')) ? only('before', 'after') : null;
  let period: Period | null = null;
  if (side && meal) period = `${side}_${meal}`;
  else if (has('fasting')) period = 'before_breakfast';
  else if (has('bedtime') && (has('meal') || !has('after'))) period = 'bedtime';
  else if (has('other') && !side) period = 'other';

  const slot = period ?? meal ?? (has('night') ? 'night' : side ? (`${side}_lunch` as const) : 'other');
  return { period, side, isControlTest: has('control'), usualMinute: USUAL_HOURS[slot] * 60 };
}

/** Reads a list of tags. Each counts only when understood whole, so "After sports" says nothing about meals. */
export function readTag(text: string): Tag {
  const meanings = text.split(/[,;|()]/).flatMap((item) => meaningsOf(squash(item)) ?? []);
  return meanings.length > 0 ? tagFrom(meanings) : NO_TAG;
}

export const namesMealTime = (tag: Tag): boolean => tag.side !== null || (tag.period ?? 'other') !== 'other';

export function periodOf(tag: Tag, minute: number, isByClock: boolean): Period {
  if (tag.period) return tag.period;
  if (tag.side) return mealPeriodByClock(tag.side, minute);
  return isByClock ? likelyPeriod(minute) : 'other';
}
