import { type GlucoseUnit, isWithinScale, type WeightSystem, weightScales } from '@/src/domain/units';

import { ABOVE_SENSOR_WORDS, BELOW_SENSOR_WORDS } from './vocabulary';
import { phrasesOf, squash } from './words';

/** Grams per litre is usual in France. Unrecognised, its values would pass for very low mmol/L. */
export type UnitLabel = GlucoseUnit | 'gramsPerLitre';

const UNIT_LABELS: [UnitLabel, RegExp][] = [
  ['mmol', /mmol(?![ /]*mol)(?:<[\d.]+>)?(?:[ /_]*l(?![a-z]))?|ммоль(?:\/л)?/i],
  ['mgdl', /mg[ /_.-]*(?:per )?d[ _]?l|mg ?%|мг\/дл/i],
  ['gramsPerLitre', /\bg\/l\b/i],
];

/** The glucose unit named anywhere in the text, and the text without it. */
export function splitUnit(text: string): { label: UnitLabel | null; rest: string } {
  const found = UNIT_LABELS.find(([, pattern]) => pattern.test(text));
  return found ? { label: found[0], rest: text.replace(found[1], '') } : { label: null, rest: text };
}

export interface Amount {
  /** A meter that is past its range shows a word or a sign, and so does a sensor. */
  kind: 'number' | 'pastMeter' | 'belowSensor' | 'aboveSensor' | 'unreadable';
  value: number;
  label: UnitLabel | null;
}

const NUMBER = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]\d\d?)?$/i;
const NOTHING_WRITTEN = /^(?:[-–—.]*|n\/?a|#n\/a|null|none|nan|nil)$/i;
const BELOW_SENSOR = phrasesOf(BELOW_SENSOR_WORDS);
const ABOVE_SENSOR = phrasesOf(ABOVE_SENSOR_WORDS);
const MAX_CELL_LENGTH = 100;

const numberIn = (text: string): number => (NUMBER.test(text) ? Number(text.replace(',', '.')) : NaN);
export const isBlank = (cell: string): boolean => NOTHING_WRITTEN.test(cell.trim());

function readAmount(text: string): Amount {
  const { label, rest } = NUMBER.test(text) ? { label: null, rest: text } : splitUnit(text);
  const value = numberIn(rest.trim());
  if (!Number.isNaN(value)) return { kind: 'number', value, label };
  const word = squash(rest);
  if (BELOW_SENSOR.includes(word)) return { kind: 'belowSensor', value, label };
  if (ABOVE_SENSOR.includes(word)) return { kind: 'aboveSensor', value, label };
  return { kind: word === 'hi' || word === 'lo' || /^[<>] ?\d/.test(rest) ? 'pastMeter' : 'unreadable', value, label };
}

/** The values in a glucose cell: none when it is blank, and several where a paper log squeezed in a retest. */
export function readAmounts(cell: string): Amount[] {
  if (cell.length > MAX_CELL_LENGTH) return [readAmount('')];
  return cell
    .normalize('NFKC')
    .split('|')
    .flatMap((part) => (isBlank(part) ? [] : [readAmount(part.trim().replace(/^'/, ''))]));
}

export const holdsNumber = (cell: string): boolean => readAmounts(cell).some((amount) => amount.kind === 'number');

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
