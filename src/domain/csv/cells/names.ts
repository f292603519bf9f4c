// What the name of a column, or the type of a row, says.
import type { FileUnit, Slot } from '../recipe';
import { isSide, readTag, readWording, slotFrom } from './slots';
import { type Quantity, quantityOf, splitUnit, WEIGHT_UNIT } from './units';
import * as words from './vocabulary';
import { looseClock, readClock } from './when';
import { mentioning, oneOf, phrasesOf, squash, wordsOf } from './words';

type NamedRole = keyof typeof words.COLUMN_NAMES;

export interface Name {
  role?: NamedRole;
  /** Lower is better, among names of one role. */
  rank: number;
  /** What its numbers are. A 'value' is named only as a result, a part of the day or a time. */
  quantity?: Quantity | 'value';
  hasUnknownWords: boolean;
  isControlTest: boolean;
  slot?: Slot;
  minute?: number;
  unit?: FileUnit;
  /** The unit of something else, in brackets or as the last word. */
  otherUnit?: string;
}

const NAMES = new Map<string, Pick<Name, 'role' | 'rank'>>();
for (const role of Object.keys(words.COLUMN_NAMES) as NamedRole[]) {
  phrasesOf(words.COLUMN_NAMES[role]).forEach((name, rank) => NAMES.set(name, { role, rank }));
}
/** These keep their role beside a period or a number, as in "Lunch notes" and "Time 2". */
const REPEATED_ROLES: (NamedRole | undefined)[] = ['time', 'note', 'pills', 'weight'];
const MAX_NAME_LENGTH = 120;
const CLOCK_IN_NAME = /\b(\d\d?(?:[:.h]\d\d)?\s?[ap]\.?m\b\.?|\d\d?[:.h]\d\d\b(?::00)?)(?:\s?(?:uhr|h)\b)?/i;
// "2h" is two hours after a meal.
const HOUR_IN_NAME = /\bkl\.? ?\d\d?|\b\d\d? ?(?:uhr|o'clock|点)|\b(?:0\d|[3-9]|\d\d) ?hs?(?=$| d[ae] )/i;
const TARGET_IN_NAME = /\([^()\d]*(?:[<≤]|[\d.,]+ ?[-–~])\s*[\d.,]+\s*\)/;

export const mentionsInsulin = mentioning(words.INSULIN_WORDS);
export const mentionsMedicine = mentioning(words.MEDICINE_WORDS);
const mentionsDose = mentioning(words.DOSE_WORDS);
const mentionsNotTaken = mentioning(words.NOT_TAKEN_WORDS);
const mentionsA1c = mentioning(words.A1C_WORDS);
const mentionsOther = mentioning(words.NOT_GLUCOSE_WORDS);
const mentionsCalibration = mentioning(words.CALIBRATION_WORDS);
const mentionsTimestamp = mentioning(words.TIMESTAMP_WORDS);
const isOtherName = oneOf(words.NOT_GLUCOSE_NAMES);

function quantityNamed(text: string, saysGlucose: boolean, otherUnit = ''): Name['quantity'] {
  if (mentionsOther(text) || mentionsCalibration(text) || wordsOf(text).includes('id')) return 'other';
  if (mentionsA1c(text)) return 'a1c';
  const byUnit = quantityOf(otherUnit);
  if (!(mentionsInsulin(text) || mentionsDose(text) || mentionsMedicine(text) || byUnit === 'dose'))
    return byUnit === 'a1c' ? 'other' : (byUnit ?? (saysGlucose ? 'glucose' : undefined));
  // "Sugar before insulin" may be either.
  return mentionsNotTaken(text) || byUnit === 'other' ? 'other' : saysGlucose ? undefined : 'dose';
}

export function readName(written: string): Name {
  const name = written.slice(0, MAX_NAME_LENGTH).normalize('NFKC');
  const { unit, rest: withTarget } = splitUnit(name);
  const withClock = withTarget.replace(TARGET_IN_NAME, '').trim();
  const clockText = (CLOCK_IN_NAME.exec(withClock) ?? HOUR_IN_NAME.exec(withClock))?.[0];
  const clock = clockText ? looseClock(clockText) : /\d/.test(withClock) ? null : readClock(withClock);
  const rest = clock ? withClock.replace(clockText ?? withClock, '') : withClock;
  const { meanings, unknown } = readWording(rest);

  const bare = name.replace(/[([].*/, '').replace(/[ _,]*(\b(in|en|em) )?(kg|lbs?|pounds|utc)\s*$/i, '');
  const repeated = NAMES.get(unknown.join(''));
  const named = NAMES.get(squash(bare)) ?? (REPEATED_ROLES.includes(repeated?.role) ? repeated : undefined);
  const role = named?.role ?? (mentionsTimestamp(bare) ? 'date' : WEIGHT_UNIT.test(name) ? 'weight' : undefined);

  const otherUnit = [/[([](.*)[)\]]/.exec(rest)?.[1], unknown.at(-1)].find((each) => each && quantityOf(each));
  const isControlTest = meanings.includes('control') && !meanings.includes('glucose');
  const saysGlucose = unit !== undefined || meanings.includes('glucose');
  const slot = slotFrom(meanings);
  // "Meal", "Snack" and "Other" may as well hold carbs.
  const isValue = clock !== null || (slot ?? 'other') !== 'other' || meanings.includes('value');
  let quantity: Name['quantity'] = saysGlucose ? 'glucose' : isValue ? 'value' : undefined;
  if (unknown.length > 0) quantity = quantityNamed(rest, saysGlucose, otherUnit);
  if (isControlTest || isOtherName(name) || name === '#') quantity = 'other';
  return {
    role,
    rank: named?.rank ?? NAMES.size,
    quantity,
    hasUnknownWords: unknown.length > 0,
    isControlTest,
    // "Pre-gym" is no meal.
    slot: isSide(slot) && unknown.length > 0 && quantity !== 'dose' && !role ? undefined : slot,
    minute: clock ? clock.minute % 1440 : undefined,
    unit,
    otherUnit,
  };
}

/** What a "Type" cell says that its row holds. Home-made files also put "Fasting" there. */
export function readKind(cell: string): Quantity | 'note' | 'tag' | 'unknown' {
  if (mentionsCalibration(cell)) return 'glucose';
  if (squash(cell).endsWith('bodymass')) return 'weight';
  const { role, quantity, isControlTest } = readName(cell);
  if (role === 'weight' || role === 'note') return role;
  if (role === 'pills') return 'dose';
  return quantity === 'value' || (!quantity && readTag(cell).isKnown) || isControlTest || cell === ''
    ? 'tag'
    : (quantity ?? 'unknown');
}

const isKnownWord = (word: string): boolean => readWording(word).unknown.length === 0;

function trimmedName(name: string, isLeftOut: (word: string) => boolean): string {
  const bare = name
    .normalize('NFKC')
    .replace(/[([](.*?)[)\]]/g, (all, inside: string) => (isLeftOut(inside) ? '' : all));
  const parts = bare
    .replace(CLOCK_IN_NAME, '')
    .split(/[\s_:]+/)
    .map((part) => part.replace(/^.*[前后餐]/, ''));
  while (parts.length > 0 && isLeftOut(parts[0])) parts.shift();
  while (parts.length > 0 && isLeftOut(parts[parts.length - 1])) parts.pop();
  return parts
    .join(' ')
    .replace(/^\(([^()]*)\)$/, '$1')
    .replace(/^./, (first) => first.toUpperCase());
}

/** The name of a column of doses without its unit and its part of the day: "Lantus at bedtime (u)" gives "Lantus". */
export const medicineIn = (name: string): string | undefined =>
  trimmedName(
    name.replace(/剂量|用量/g, ''),
    (word) => isKnownWord(word) || quantityOf(word) !== undefined || mentionsDose(word),
  ) || undefined;

/**
 * For doses whose medicine a file does not name: its own word for them, such as "Units", or else the title that they
 * stand under with the symbol for units. The app's word would give one sheet another pill in each language.
 */
export const doseNameIn = (title: string): string =>
  (readKind(title) === 'dose' && (medicineIn(title) ?? trimmedName(title, isKnownWord))) || `${title} (U)`.trim();
