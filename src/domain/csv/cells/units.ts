import type { A1cUnit } from '@/src/domain/entries/a1c';
import type { WeightSystem } from '@/src/domain/readings/units';

import type { FileUnit } from '../recipe';
import { INSULIN_UNITS, MEDICINE_UNITS, OTHER_UNITS } from './vocabulary';
import { oneOf } from './words';

const GLUCOSE_UNITS: [FileUnit, RegExp][] = [
  ['mmol', /mmol(?![ /]*mol)(?:<[\d.]+>)?(?:[ /_]*l(?![a-z]))?|ммоль(?:\/л)?|毫摩尔?(?:[/每]升)?/i],
  ['mgdl', /mg[ /_.-]*(?:per )?d[ _]?l|mg ?%|(?<=bg|glucose)[_ ]mg$|мг\/дл|毫克[/每]分升/i],
  ['gl', /\bg\/l\b/i],
];

/** The glucose unit named anywhere in the text, and the text without it. */
export function splitUnit(written: string): { unit: FileUnit | undefined; rest: string } {
  const text = written.normalize('NFKC');
  const found = GLUCOSE_UNITS.find(([, pattern]) => pattern.test(text));
  return found ? { unit: found[0], rest: text.replace(found[1], ' ') } : { unit: undefined, rest: text };
}

export const WEIGHT_UNIT = /(?:^|[^a-z])(?:(kgs?|kilo(?:gram)?s?|кг|公斤|千克)|lbs?|pounds?|libras?)[\s.)\]）]*$/i;

export function weightSystemIn(text: string): WeightSystem | undefined {
  const match = WEIGHT_UNIT.exec(text.normalize('NFKC'));
  return match ? (match[1] ? 'si' : 'us') : undefined;
}

export const a1cUnitIn = (text: string): A1cUnit | undefined =>
  /mmol\W*mol/i.test(text) ? 'mmolMol' : /%|percent/i.test(text) ? 'percent' : undefined;

export const isInsulinUnit = oneOf(INSULIN_UNITS);
const isMedicineUnit = oneOf(MEDICINE_UNITS);
const isOtherUnit = oneOf(OTHER_UNITS);

export type Quantity = 'glucose' | 'dose' | 'weight' | 'a1c' | 'other';

/** What is measured in this unit. */
export function quantityOf(unit: string): Quantity | undefined {
  if (splitUnit(unit).unit) return 'glucose';
  if (isInsulinUnit(unit) || isMedicineUnit(unit)) return 'dose';
  return weightSystemIn(unit) ? 'weight' : a1cUnitIn(unit) ? 'a1c' : isOtherUnit(unit) ? 'other' : undefined;
}
