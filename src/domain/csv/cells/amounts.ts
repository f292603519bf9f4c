// What a cell of glucose, or of another number, holds.
import type { OffScale } from '@/src/domain/readings/units';

import type { FileUnit } from '../recipe';
import { isInsulinUnit, quantityOf, splitUnit } from './units';
import { ABOVE_SENSOR_WORDS, BELOW_SENSOR_WORDS, NO_WORDS, YES_WORDS } from './vocabulary';
import { type Clock, readClock } from './when';
import { oneOf } from './words';

export interface Amount {
  /** NaN for a word, and for what cannot be read. */
  value: number;
  unit?: FileUnit;
  /** A meter's HI or LO. */
  offScale?: OffScale;
  /** A sensor's word for a value past its range. */
  pastSensor?: OffScale;
  /** Written beside the value, as in "98 @ 7:10", "6.1 (4u)" and "98 (after a walk)". */
  clock?: Clock;
  dose?: number;
  remark?: string;
}

const NUMBER = /^([+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]\d\d?)?)\s*(\D*)$/i;
const NOTHING_WRITTEN = /^(?:[-–—./]*|n\/?a|#n\/a|null|none|nan|nil|无)$/i;
const CLOCK_BESIDE = /(?:[(@]|\bat )?\s*\b(\d\d?(?::\d\d(?: ?[ap]\.?m\.?)?| ?[ap]\.?m\.?))\s*[)-]?/i;
const DOSE_BESIDE = /(?:[([/+,;-] ?|\s)\+?(\d+(?:[.,]\d+)?) ?([^\d\s()[\]]+?)\.?\s*(?:[)\]]|$)/;
const REMARK_AFTER = /\s*(?:\((\D+)\)|([*!?]+))$/;
const MAX_CELL_LENGTH = 100;
const isBelowSensor = oneOf(BELOW_SENSOR_WORDS);
const isAboveSensor = oneOf(ABOVE_SENSOR_WORDS);
const [isYesWord, isNoWord] = [oneOf(YES_WORDS), oneOf(NO_WORDS)];

export const isBlank = (cell: string): boolean => cell === '' || NOTHING_WRITTEN.test(cell);
export const isYes = (cell: string): boolean => /^[✓✔√☑]/.test(cell) || isYesWord(cell);
export const isYesOrNo = (cell: string): boolean =>
  !cell.includes(';') && (isYes(cell) || /^[✗✘×]/.test(cell) || isNoWord(cell));

/** "80,5 kg" is 80.5 with the words "kg". The value is NaN where the cell is anything else. */
export function readNumber(cell: string): { value: number; words: string } {
  const [, digits = 'x', words = ''] =
    NUMBER.exec(cell.slice(0, MAX_CELL_LENGTH).normalize('NFKC').replace(/^'/, '')) ?? [];
  return { value: cell.length > MAX_CELL_LENGTH ? NaN : Number(digits.replace(',', '.')), words: words.trim() };
}

function plainAmount(text: string): Amount {
  const { unit, rest: padded } = splitUnit(text);
  const rest = padded.trim();
  if (/^(hi|[>≥] ?(600|33[.,]3))\W*$/i.test(rest)) return { value: NaN, offScale: 'high' };
  if (/^(lo|[<≤] ?(20|10|1[.,]1|0[.,]6))\W*$/i.test(rest)) return { value: NaN, offScale: 'low' };
  if (isBelowSensor(rest) || isAboveSensor(rest))
    return { value: NaN, pastSensor: isBelowSensor(rest) ? 'low' : 'high', remark: rest };
  // Past a narrower range than a meter's, the limit is all that is known, and the note says so.
  const { value, words } = readNumber(rest.replace(/^[<>≤≥] ?/, ''));
  return { value: words ? NaN : value, unit, remark: /^[<>≤≥]/.test(rest) ? text : undefined };
}

export const isReadable = ({ value, offScale, pastSensor }: Amount): boolean =>
  !Number.isNaN(value) || offScale !== undefined || pastSensor !== undefined;

function annotatedAmount(text: string): Amount {
  const plain = plainAmount(text);
  if (isReadable(plain)) return plain;
  const clock = readClock(CLOCK_BESIDE.exec(text)?.[1] ?? '') ?? undefined;
  let rest = (clock ? text.replace(CLOCK_BESIDE, ' ') : text).trim();
  const [doseText, digits, doseUnit = ''] = DOSE_BESIDE.exec(rest) ?? [];
  const dose = doseText && isInsulinUnit(doseUnit) ? readNumber(digits).value : undefined;
  rest = (dose === undefined ? rest : rest.replace(DOSE_BESIDE, '')).trim().replace(/ ?[-,/+]$/, '');
  const [, words, signs] = REMARK_AFTER.exec(rest) ?? [];
  const amount = plainAmount(rest.replace(REMARK_AFTER, '') || (dose ? '0' : ''));
  return { ...amount, clock, dose, remark: words ?? signs ?? amount.remark };
}

/** The values in a glucose cell: none for a blank or a zero, and several where a paper log squeezed in a retest. */
export function readAmounts(cell: string): Amount[] {
  if (cell.length > MAX_CELL_LENGTH) return [{ value: NaN }];
  return cell
    .normalize('NFKC')
    .split(/[|\n](?!\s*[(@]|\s*\d\d?:\d\d\s*$)/)
    .flatMap((part) => (isBlank(part.trim()) ? [] : annotatedAmount(part.trim())))
    .filter(({ value, dose }) => value !== 0 || dose);
}

export interface WrittenDose {
  /** NaN for what cannot be read. */
  amount: number;
  unit: string;
  name: string;
}

const DOSE = /^(\D*?)[\s:]*(\d+(?:[.,]\d+)?|[.,]\d+)\s*(\S*)\s*(\D*)$/;

/** "4", "18u", "Lantus 18", or several joined by a plus. Those of one name are added up, as "4+2" is one injection. */
export function readDoses(cell: string): WrittenDose[] {
  const doses: WrittenDose[] = [];
  if (cell.length > MAX_CELL_LENGTH) return [{ amount: NaN, unit: '', name: '' }];
  for (const part of cell
    .normalize('NFKC')
    .split(/[+;|\n]|,(?!\d)/)
    .filter((each) => !isBlank(each.trim()))) {
    const [, before = '', digits = 'x', word = '', after = ''] = DOSE.exec(part.trim()) ?? [];
    const unit = quantityOf(word) === 'dose' ? word : '';
    const name = `${before} ${unit ? '' : word} ${after}`.replace(/[()]/g, '').trim();
    const amount = /^[^\d<>=?*/-]*$|^[^\d\s<>=?*/-]{2}\D*$/.test(name) ? readNumber(digits).value : NaN;
    const namesake = doses.find((each) => each.name === name);
    if (namesake) namesake.amount += amount;
    else doses.push({ amount, unit, name });
  }
  return doses.filter(({ amount }) => amount !== 0);
}
