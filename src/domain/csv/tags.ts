import { likelyPeriod, mealPeriodByClock, type Period } from '@/src/domain/readings/periods';

import { PHRASES } from './vocabulary';
import { phraseReader, squash, wordsOf } from './words';

export type Meaning = keyof typeof PHRASES;
export const meaningsOf = phraseReader(PHRASES);

/** What a row, or the name of a column, says about meals. */
export interface Tag {
  /** Set only when the file states the whole period. */
  period: Period | null;
  side: 'before' | 'after' | null;
  meal: 'breakfast' | 'lunch' | 'dinner' | null;
  isControlTest: boolean;
  /** Neither the file's words nor a time tell which meal its side belongs to. */
  isMealUnknown?: boolean;
  /** The time given to a reading that has none. */
  usualMinute: number;
}

// Part of every timeless reading's identity: changing one would let old files be imported twice.
const USUAL_HOURS = {
  night: 3,
  morning: 7.5,
  before_breakfast: 7,
  breakfast: 8,
  after_breakfast: 9.5,
  before_lunch: 12,
  noon: 12.25,
  lunch: 12.5,
  after_lunch: 14.5,
  other: 15,
  afternoon: 16,
  before_dinner: 18,
  dinner: 18.5,
  evening: 19,
  after_dinner: 20.5,
  bedtime: 22,
};

export const DAY_PARTS = ['morning', 'noon', 'afternoon', 'evening'] as const;
const MEAL_OF = { morning: 'breakfast', noon: 'lunch', afternoon: null, evening: 'dinner' } as const;

export const NO_TAG: Tag = {
  period: null,
  side: null,
  meal: null,
  isControlTest: false,
  usualMinute: USUAL_HOURS.other * 60,
};

export function tagFrom(meanings: readonly Meaning[]): Tag {
  const has = (meaning: Meaning): boolean => meanings.includes(meaning);
  const only = <One extends Meaning>(...choices: One[]): One | null => {
    const found = choices.filter(has);
    return found.length === 1 ? found[0] : null;
  };
  const dayPart = only(...DAY_PARTS);
  // "Morning, before" is before breakfast, but "before noon" has nothing to do with lunch.
  const isMealByDayPart = dayPart !== null && (has('meal') || meanings[0] === dayPart);
  const meal = only('breakfast', 'lunch', 'dinner') ?? (isMealByDayPart ? MEAL_OF[dayPart] : null);
  const side = meal || !(dayPart || has('snack') || has('night') || has('bedtime')) ? only('before', 'after') : null;
  let period: Period | null = null;
  if (side && meal) period = `${side}_${meal}`;
  else if (has('fasting')) period = 'before_breakfast';
  else if (has('bedtime') && (has('meal') || !has('after'))) period = 'bedtime';
  else if (has('other') && !side) period = 'other';

  const timeOfDay = dayPart ?? meal ?? (has('night') ? 'night' : null);
  const slot = period ?? timeOfDay ?? (side ? (`${side}_lunch` as const) : 'other');
  return {
    period,
    side,
    meal: has('fasting') ? 'breakfast' : meal,
    isControlTest: has('control'),
    usualMinute: USUAL_HOURS[slot] * 60,
  };
}

const MAX_TAGS_LENGTH = 500;
// "Na" is also Dutch for "after".
const NOT_AVAILABLE = /^\s*#?(NA|[nN]\/[aA])\s*$/;

/** Reads a list of tags. Each counts only when understood whole, so "After sports" says nothing about meals. */
export function readTag(text: string): Tag {
  const meanings = text
    .slice(0, MAX_TAGS_LENGTH)
    .split(/[,;|()]/)
    .flatMap((item) => (NOT_AVAILABLE.test(item) ? [] : (meaningsOf(squash(item)) ?? [])));
  const saysWhen = meanings.some((meaning) => !['filler', 'value', 'glucose'].includes(meaning));
  return saysWhen ? tagFrom(meanings) : NO_TAG;
}

export const MAX_PHRASE_WORDS = 3;

/** The tag in a name that also has unknown words. A side alone is not taken: "Pre-gym" is no meal. */
export function tagAmongWords(text: string): Tag {
  const words = wordsOf(text);
  const meanings: Meaning[] = [];
  for (let at = 0, length = MAX_PHRASE_WORDS; at < words.length; length -= 1) {
    const found = meaningsOf(words.slice(at, at + length).join(''));
    if (!found && length > 1) continue;
    meanings.push(...(found ?? []));
    at += length;
    length = MAX_PHRASE_WORDS + 1;
  }
  const tag = tagFrom(meanings);
  return tag.period || !tag.side ? tag : NO_TAG;
}

/** The tag for a period that the user chose. "Other" keeps the time of day that the column's name gave. */
export const withPeriod = (tag: Tag, period: Period): Tag => ({
  ...NO_TAG,
  period,
  usualMinute: period === 'other' ? tag.usualMinute : USUAL_HOURS[period] * 60,
});

/** The tag of a cell. Under "Before", on a row that says "Lunch", it is both. */
export function tagOfCell(column: Tag | null, row: Tag): Tag {
  if (column?.side && !column.period && row.meal) return tagFrom([column.side, row.meal]);
  return column ?? row;
}

export const namesTimeOfDay = (tag: Tag): boolean => tag.usualMinute !== NO_TAG.usualMinute;

export const namesMealTime = (tag: Tag): boolean => tag.side !== null || (tag.period ?? 'other') !== 'other';

export function periodOf(tag: Tag, minute: number, isByClock: boolean): Period {
  if (tag.period) return tag.period;
  if (tag.isMealUnknown) return 'other';
  if (tag.side) return mealPeriodByClock(tag.side, minute);
  return isByClock ? likelyPeriod(minute) : 'other';
}
