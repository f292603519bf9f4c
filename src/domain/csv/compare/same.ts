// When a row says what a record, or another row, says.
import { a1cIn } from '@/src/domain/entries/a1c';
import { amountOf } from '@/src/domain/medicines/amounts';
import { glucoseScales, shownValue } from '@/src/domain/readings/units';
import type { ImportedRow } from '@/src/validators/csv/import';

import { hundredths } from './ids';
import { fold } from './pill-matcher';
import type { Found } from '../apply/found';

export type ValueField = Exclude<keyof ImportedRow, 'importId' | 'header' | 'minute' | 'period' | 'name'>;

/** A record and a row have their values under the same names. */
export type Values = { [Field in ValueField | 'name' | 'period']?: ImportedRow[Field] | null } & { pillId?: string };

/** Each group changes as one. The first is what makes the record a reading or a dose. */
export const FIELD_GROUPS: Record<Found['kind'], readonly (readonly ValueField[])[]> = {
  readings: [['glucoseMgdl', 'offScale'], ['weightKg'], ['pillIds'], ['note']],
  doses: [['amount', 'dose', 'answer']],
  entries: [['weightKg'], ['a1c'], ['note']],
};

/** Under half a displayed step in either unit, so that a weight survives a trip through the other. */
const SAME_WEIGHT_KG = 0.051;
const BLANKS = {
  offScale: null,
  weightKg: null,
  a1c: null,
  amount: null,
  note: '',
  dose: '',
  pillIds: [],
  answer: 'taken',
  glucoseMgdl: null,
};

const valueIn = (values: Values, field: ValueField): unknown => values[field] ?? BLANKS[field];
export const valuesIn = (values: Values, group: readonly ValueField[]): Values =>
  Object.fromEntries(group.map((field) => [field, valueIn(values, field)]));

export function isSameIn(group: readonly ValueField[], a: Values, b: Values): boolean {
  return group.every((field) => {
    if (field === 'weightKg' && a.weightKg && b.weightKg) return Math.abs(a.weightKg - b.weightKg) < SAME_WEIGHT_KG;
    if (field === 'a1c' && a.a1c && b.a1c) return a.a1c.value === a1cIn(b.a1c, a.a1c.unit).value;
    if (field === 'glucoseMgdl') return hundredths(a.glucoseMgdl ?? 0) === hundredths(b.glucoseMgdl ?? 0);
    return String(valueIn(a, field)) === String(valueIn(b, field));
  });
}

export const isBlankIn = (group: readonly ValueField[], values: Values): boolean => isSameIn(group, values, {});

export const isSameMedicine = (row: Values, other: Values): boolean =>
  row.name === other.name ||
  fold(row.name ?? '') === fold(other.name ?? '') ||
  (!!row.pillId && row.pillId === other.pillId);

const amountIn = ({ amount = null, dose }: Values): number | null => amountOf({ amount, dose: dose ?? '' });

/** For two of one minute. `row` has the values of `found`. */
export function isSame(found: Found, row: Values, other: Values): boolean {
  if (found.kind === 'readings') {
    if (found.isPeriodStated && found.period !== other.period) return false;
    const held = other.glucoseMgdl ?? NaN;
    // Values this close would share an id, even where they round apart.
    if (hundredths(found.glucoseMgdl) === hundredths(held)) return true;
    const scale = glucoseScales[found.unit === 'mmol' ? 'mmol' : 'mgdl'];
    return shownValue(found.glucoseMgdl, scale) === shownValue(held, scale);
  }
  if (found.kind === 'doses') {
    const isSameAmount = amountIn(row) === null || amountIn(row) === amountIn(other);
    return isSameMedicine(row, other) && isSameAmount && isSameIn(['answer'], row, other);
  }
  const measured = FIELD_GROUPS.entries.slice(0, 2).filter((group) => !isBlankIn(group, row));
  return (measured.length > 0 ? measured : FIELD_GROUPS.entries.slice(2)).every((group) => isSameIn(group, row, other));
}

/** Clocks go back by an hour between 23:00 and 04:00. At other times, two offsets only mean that someone travelled. */
export const isOtherPass = ({ minute, utcOffsetMinutes }: Found, otherOffset: number | null | undefined): boolean =>
  (minute < 4 * 60 || minute >= 23 * 60) && Math.abs((utcOffsetMinutes ?? NaN) - (otherOffset ?? NaN)) === 60;
