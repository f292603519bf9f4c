// What the name of a column hints at.
import { isOtherUnit, splitUnit, weightSystemIn } from './amounts';
import { type FileUnit } from './file-units';
import {
  DAY_PARTS,
  type Meaning,
  meaningsOf,
  namesMealTime,
  namesTimeOfDay,
  NO_TAG,
  type Tag,
  tagAmongWords,
  tagFrom,
} from './tags';
import {
  CALIBRATION_WORDS,
  CIRCUMSTANCE_WORDS,
  COLUMN_NAMES,
  IDENTIFIER_NAMES,
  IDENTIFIER_WORDS,
  NOT_GLUCOSE_WORDS,
  PHRASES,
  TIMESTAMP_WORDS,
} from './vocabulary';
import { type Clock, readClock } from './when';
import { mentioning, oneOf, phrasesOf, squash, wordsOf } from './words';

export type NamedRole = keyof typeof COLUMN_NAMES;

/** What a name says about the numbers under it. */
export type ValueKind =
  /** Says so, and nothing else. */
  | 'glucose'
  /** "Before lunch", "Night" or "3 AM". */
  | 'period'
  /** "Morning". */
  | 'dayPart'
  /** "Lunch", which could hold carbs. */
  | 'meal'
  /** "Result". */
  | 'value'
  /** Mentions glucose or its unit among words that are not known. */
  | 'perhaps'
  /** "Insulin", "Index" or "Meal (g)". */
  | 'somethingElse'
  | 'unknown';

export interface NameHint {
  role: NamedRole | null;
  /** Lower is better, among names of one role. */
  rank: number;
  values: ValueKind;
  label: FileUnit | null;
  tag: Tag;
  clock: Clock | null;
}

const NAMES = new Map<string, Pick<NameHint, 'role' | 'rank'>>();
for (const role of Object.keys(COLUMN_NAMES) as NamedRole[]) {
  phrasesOf(COLUMN_NAMES[role]).forEach((name, rank) => NAMES.set(name, { role, rank }));
}
const MAX_NAME_LENGTH = 120;
const CLOCK_IN_NAME = /\b(\d\d?(?:[:.h]\d\d)?\s?[ap]\.?m\b\.?|\d\d?[:.h]\d\d\b(?::00)?)(?:\s?(?:uhr|h)\b)?/i;
const TARGET_IN_NAME = /\((?:target|goal)?[\s:]*(?:[<≤]|[\d.,]+ ?[-–])\s*[\d.,]+\s*\)/i;
// "2h" is two hours after a meal.
const HOUR_AS_NAME = /^(?:kl\.? ?(\d\d?)|(\d\d?) ?(?:uhr|o'clock)|(0\d|[3-9]|\d\d) ?h)$/i;

const mentionsTimestamp = mentioning(TIMESTAMP_WORDS);
export const mentionsCircumstance = mentioning(CIRCUMSTANCE_WORDS);
const mentionsIdentifier = mentioning(IDENTIFIER_WORDS);
const isIdentifierName = oneOf(IDENTIFIER_NAMES);
export const mentionsOtherQuantity = mentioning(NOT_GLUCOSE_WORDS);
const mentionsCalibration = mentioning(CALIBRATION_WORDS);

const GLUCOSE_WORDS = phrasesOf(PHRASES.glucose);
// "bg" counts only as a word of its own.
const LONG_GLUCOSE_WORD = new RegExp(GLUCOSE_WORDS.filter((word) => !/^[a-z]{1,3}$/.test(word)).join('|'));

export const mentionsGlucose = (text: string): boolean =>
  LONG_GLUCOSE_WORD.test(squash(text)) || wordsOf(text).some((word) => GLUCOSE_WORDS.includes(word));

export function namedRole(written: string): Pick<NameHint, 'role' | 'rank'> {
  const name = written.slice(0, MAX_NAME_LENGTH).normalize('NFKC');
  const bare = name.replace(/[([].*/, '').replace(/[ _,]*(\b(in|en) )?(kg|lbs?|pounds|utc)\s*$/i, '');
  const named = NAMES.get(squash(bare));
  if (named) return named;
  const isWeight = /(^|[^a-z])(kg|lbs?)\W*$/i.test(name) && weightSystemIn(name) !== null;
  return { role: mentionsTimestamp(bare) ? 'date' : isWeight ? 'weight' : null, rank: NAMES.size };
}

export function splitClock(name: string): { clock: Clock | null; rest: string } {
  const hour = HOUR_AS_NAME.exec(name.trim())?.slice(1).find(Boolean);
  if (hour) return { clock: readClock(`${hour.padStart(2, '0')}:00`), rest: '' };
  if (squash(name) === 'midnight') return { clock: readClock('00:00'), rest: '' };
  const clock = readClock(CLOCK_IN_NAME.exec(name)?.[1] ?? '');
  return { clock, rest: clock ? name.replace(CLOCK_IN_NAME, '') : name };
}

function knownValues(meanings: readonly Meaning[], tag: Tag): ValueKind {
  const has = (...some: Meaning[]): boolean => some.some((meaning) => meanings.includes(meaning));
  if (tag.isControlTest) return 'somethingElse';
  if (has('glucose')) return 'glucose';
  if (namesMealTime(tag) || has('night')) return 'period';
  if (has(...DAY_PARTS)) return 'dayPart';
  if (has('breakfast', 'lunch', 'dinner', 'snack', 'other', 'occasion')) return 'meal';
  return has('value') ? 'value' : 'unknown';
}

function unknownValues(name: string, label: FileUnit | null): ValueKind {
  const words = wordsOf(name);
  // "Before insulin" and "Sugar after correction" may well be readings.
  const endsInEvent = tagFrom(meaningsOf(words[words.length - 2] ?? '') ?? []).side !== null;
  if (
    mentionsOtherQuantity(endsInEvent ? words.slice(0, -2).join(' ') : name) ||
    mentionsCalibration(name) ||
    words.includes('id')
  )
    return 'somethingElse';
  if (label) return 'perhaps';
  const bracketed = /[([](.*)[)\]]/.exec(name)?.[1] ?? (words.length > 1 ? words[words.length - 1] : name);
  if (name.length > 1 && isOtherUnit(bracketed)) return 'somethingElse';
  if (mentionsGlucose(name)) return 'perhaps';
  return mentionsIdentifier(name) || isIdentifierName(name) || name.trim() === '#' ? 'somethingElse' : 'unknown';
}

/** "Lena" and "Dana" can be spelt from small words and the Dutch for "after". */
export const isSpeltByChance = (word: string): boolean =>
  /^[a-z]{3,}$/i.test(word) &&
  /na(?!ch)/i.test(word) &&
  meaningsOf(word.toLowerCase())?.every((meaning) => meaning === 'filler' || meaning === 'after') === true;

export function readName(written: string): NameHint {
  const name = written.slice(0, MAX_NAME_LENGTH).normalize('NFKC');
  const { label, rest: withTarget } = splitUnit(name);
  const withClock = withTarget
    .replace(TARGET_IN_NAME, '')
    .replace(/[A-Z][a-z]+/g, (word) => (isSpeltByChance(word) ? 'X' : word));
  const { clock, rest } = splitClock(withClock);
  const meanings = isIdentifierName(name) ? null : meaningsOf(squash(rest));
  const tag = meanings ? tagFrom(meanings) : tagAmongWords(rest);
  let values = meanings ? knownValues(meanings, tag) : unknownValues(rest, label);
  if (meanings && clock && values !== 'glucose') values = 'period';
  else if (meanings && values === 'unknown' && label) values = 'value';
  const isTagged = namesMealTime(tag) || namesTimeOfDay(tag) || (meanings && tag.isControlTest);
  return { ...namedRole(name), values, label, tag: isTagged ? tag : NO_TAG, clock };
}

/** On a paper log, "2 h after" follows the meal that the column before it names, and "Before" precedes the next. */
export function readNames(names: readonly string[]): NameHint[] {
  const hints = names.map(readName);
  const isBareSide = ({ tag }: NameHint): boolean => tag.side !== null && tag.period === null;
  const slots = hints.filter((hint) => hint.tag !== NO_TAG && hint.values !== 'somethingElse');
  return hints.map((hint) => {
    const { side } = hint.tag;
    if (!side || !isBareSide(hint) || !slots.includes(hint)) return hint;
    const at = slots.indexOf(hint);
    const neighbour = side === 'after' ? slots.slice(0, at).findLast((each) => !isBareSide(each)) : slots[at + 1];
    const meal = neighbour?.tag.meal;
    return meal && (side === 'after' || neighbour.tag.side !== 'before')
      ? { ...hint, tag: tagFrom([side, meal]) }
      : hint;
  });
}

export type RowKind = 'glucose' | 'weight' | 'somethingElse' | 'tag' | 'unknown';

/** What a "Type" cell says that its row holds. Home-made files also put "Fasting" there. */
export function readKind(cell: string): RowKind {
  const squashed = squash(cell);
  if (meaningsOf(squashed) && !mentionsGlucose(cell)) return 'tag';
  if (mentionsOtherQuantity(cell) || (squashed.length > 1 && isOtherUnit(cell))) return 'somethingElse';
  if (NAMES.get(squashed)?.role === 'weight' || squashed.endsWith('bodymass')) return 'weight';
  if (NAMES.get(squashed)?.role === 'pills') return 'somethingElse';
  return mentionsGlucose(cell) || mentionsCalibration(cell) ? 'glucose' : 'unknown';
}
