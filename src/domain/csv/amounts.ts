import { isWithinScale, type WeightSystem, weightScales } from '@/src/domain/readings/units';

import type { FileUnit } from './file-units';
import { ABOVE_SENSOR_WORDS, BELOW_SENSOR_WORDS, OTHER_UNITS } from './vocabulary';
import { type Clock, readClock } from './when';
import { oneOf, squash } from './words';

const UNIT_LABELS: [FileUnit, RegExp][] = [
  ['mmol', /mmol(?![ /]*mol)(?:<[\d.]+>)?(?:[ /_]*l(?![a-z]))?|ммоль(?:\/л)?/i],
  ['mgdl', /mg[ /_.-]*(?:per )?d[ _]?l|mg ?%|мг\/дл/i],
  ['gl', /\bg\/l\b/i],
];

/** The glucose unit named anywhere in the text, and the text without it. */
export function splitUnit(text: string): { label: FileUnit | null; rest: string } {
  const found = UNIT_LABELS.find(([, pattern]) => pattern.test(text));
  return found ? { label: found[0], rest: text.replace(found[1], '') } : { label: null, rest: text };
}

const isOtherUnitWord = oneOf(OTHER_UNITS);
export const isOtherUnit = (text: string): boolean => text.trim() === '%' || isOtherUnitWord(text);

export function readUnitCell(cell: string): FileUnit | 'otherQuantity' | 'unknown' | null {
  if (isBlank(cell)) return null;
  const { label, rest } = splitUnit(cell);
  if (label && squash(rest) === '') return label;
  return isOtherUnit(cell) ? 'otherQuantity' : 'unknown';
}

export interface Amount {
  /** `high` and `low` are a meter's HI and LO. A sensor has words of its own, and `pastOtherLimit` is ">400". */
  kind: 'number' | 'high' | 'low' | 'pastOtherLimit' | 'belowSensor' | 'aboveSensor' | 'unreadable';
  value: number;
  label: FileUnit | null;
  /** Written beside the value, as in "98 @ 7:10" and "98 (after a walk)". */
  clock?: Clock;
  remark?: string;
}

const NUMBER = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]\d\d?)?$/i;
const NOTHING_WRITTEN = /^(?:[-–—.]*|n\/?a|#n\/a|null|none|nan|nil)$/i;
const isBelowSensor = oneOf(BELOW_SENSOR_WORDS);
const isAboveSensor = oneOf(ABOVE_SENSOR_WORDS);
const MAX_CELL_LENGTH = 100;

const numberIn = (text: string): number => (NUMBER.test(text) ? Number(text.replace(',', '.')) : NaN);
export const isBlank = (cell: string): boolean => NOTHING_WRITTEN.test(cell.trim());

function kindOfWord(text: string): Amount['kind'] {
  if (/^(hi|> ?(600|33[.,]3))\W*$/i.test(text)) return 'high';
  if (/^(lo|< ?(20|10|1[.,]1|0[.,]6))\W*$/i.test(text)) return 'low';
  if (/^[<>] ?\d/.test(text)) return 'pastOtherLimit';
  return isBelowSensor(text) ? 'belowSensor' : isAboveSensor(text) ? 'aboveSensor' : 'unreadable';
}

function readAmount(text: string): Amount {
  const { label, rest } = NUMBER.test(text) ? { label: null, rest: text } : splitUnit(text);
  const value = numberIn(rest.trim());
  if (!Number.isNaN(value)) return { kind: 'number', value, label };
  return { kind: kindOfWord(rest.trim()), value, label };
}

const CLOCK_BESIDE = /(?:[(@]|\bat )?\s*\b(\d\d?(?::\d\d(?: ?[ap]\.?m\.?)?| ?[ap]\.?m\.?))\s*[)-]?/i;
const REMARK_AFTER = /\s*(?:\((\D+)\)|([*!?]+))$/;

function readAnnotatedAmount(text: string): Amount {
  const plain = readAmount(text);
  if (plain.kind !== 'unreadable') return plain;
  const clock = readClock(CLOCK_BESIDE.exec(text)?.[1] ?? '') ?? undefined;
  const rest = (clock ? text.replace(CLOCK_BESIDE, ' ') : text).trim().replace(/ ?[-,]$/, '');
  const [, words, signs] = REMARK_AFTER.exec(rest) ?? [];
  return { ...readAmount(rest.replace(REMARK_AFTER, '')), clock, remark: words ?? signs };
}

/** The values in a glucose cell: none when it is blank, and several where a paper log squeezed in a retest. */
export function readAmounts(cell: string): Amount[] {
  if (cell.length > MAX_CELL_LENGTH) return [readAmount('')];
  return cell
    .normalize('NFKC')
    .split(/[|\n](?!\s*[(@]|\s*\d\d?:\d\d\s*$)/)
    .flatMap((part) => (isBlank(part) ? [] : [readAnnotatedAmount(part.trim().replace(/^'/, ''))]));
}

export const holdsAmount = (cell: string): boolean =>
  readAmounts(cell).some(({ kind }) => kind === 'number' || kind === 'high' || kind === 'low');

const WEIGHT_UNIT = /(kgs?|kilo(?:gram)?s?)$|(lbs?|pounds?)$/i;

export function weightSystemIn(text: string): WeightSystem | null {
  const match = WEIGHT_UNIT.exec(squash(text));
  return match ? (match[1] ? 'si' : 'us') : null;
}

/** Kilograms; null for a blank or a zero, and NaN for what is no weight. A unit in the cell wins over `system`. */
export function readWeight(cell: string, system: WeightSystem): number | null {
  if (isBlank(cell)) return null;
  const value = numberIn(cell.normalize('NFKC').trim().replace(WEIGHT_UNIT, '').trim());
  const scale = weightScales[weightSystemIn(cell) ?? system];
  if (value === 0) return null;
  return isWithinScale(value, scale) ? scale.toStored(value) : NaN;
}
