import type { WeightSystem } from '@/src/domain/units';

import { type UnitLabel, weightSystemIn } from './amounts';
import { CALIBRATION, mentionsGlucose, NOT_GLUCOSE, readValueName } from './columns';
import type { Header } from './header';
import type { Role } from './roles';
import { namesMealTime, NO_TAG, readTag, type Tag } from './tags';
import { HABITS } from './vocabulary';
import { squash } from './words';

export interface GlucoseColumn {
  index: number;
  label: UnitLabel | null;
  /** In a grid, the column names the period. */
  tag: Tag | null;
}

/** Where each thing is in a row. An absent column is -1. */
export interface Layout extends Record<Exclude<Role, 'glucose' | 'period' | 'flag' | 'unused'>, number> {
  names: readonly string[];
  roles: readonly Role[];
  glucose: GlucoseColumn[];
  periods: number[];
  flags: number[];
  /** The value column is not named as glucose, so it may also hold insulin or carbs. */
  sharesValues: boolean;
  /** Columns in different units hold the same reading twice. */
  repeatsValues: boolean;
  /** Null when the weight's name has no unit, and 'unknown' when it has one such as stones. */
  weightSystem: WeightSystem | 'unknown' | null;
  isUtc: boolean;
  zeroIsBlank: boolean;
  isSensorReport: boolean;
  /** The number of cells that most rows have, and whether nearly all do. */
  usualWidth: number;
  isRegular: boolean;
}

const REGULAR_SHARE = 0.75;

function widths({ names, sample }: Pick<Header, 'names' | 'sample'>): Pick<Layout, 'usualWidth' | 'isRegular'> {
  const rowsOf = (width: number): number => sample.filter((row) => row.length === width).length;
  const longer = [...new Set(sample.map((row) => row.length))].filter((width) => width > names.length);
  const usualWidth = longer.find((width) => rowsOf(width) * 2 > sample.length) ?? names.length;
  return { usualWidth, isRegular: rowsOf(usualWidth) >= sample.length * REGULAR_SHARE };
}

export function layoutOf(header: Pick<Header, 'names' | 'sample'>, roles: readonly Role[]): Layout {
  const { names } = header;
  const all = (role: Role): number[] => roles.flatMap((each, index) => (each === role ? [index] : []));
  const has = (habit: keyof typeof HABITS): boolean => names.some((name) => HABITS[habit].test(squash(name)));
  const values = all('glucose').map((index) => ({ index, ...readValueName(names[index]) }));
  const glucose = values.map(({ index, label, tag }) => ({
    index,
    label: label ?? (has('isMgdl') ? 'mgdl' : null),
    tag: namesMealTime(tag) || tag.usualMinute !== NO_TAG.usualMinute ? tag : null,
  }));
  const time = roles.indexOf('time');
  const date = roles.indexOf('date');
  const weight = roles.indexOf('weight');
  const weightName = names[weight] ?? '';
  return {
    names,
    roles,
    date,
    time,
    weight,
    meridiem: roles.indexOf('meridiem'),
    unit: roles.indexOf('unit'),
    kind: roles.indexOf('kind'),
    weightUnit: roles.indexOf('weightUnit'),
    pills: roles.indexOf('pills'),
    note: roles.indexOf('note'),
    glucose,
    periods: all('period'),
    flags: all('flag'),
    sharesValues: values.every((value) => value.kind !== 'glucose' && value.kind !== 'mealTime'),
    repeatsValues: glucose.every(({ tag }) => !tag) && new Set(glucose.map(({ label }) => label)).size > 1,
    weightSystem: weightSystemIn(weightName) ?? (/[([]/.test(weightName) ? 'unknown' : null),
    isUtc: /utc\W*$/i.test(names[time] ?? names[date] ?? ''),
    zeroIsBlank: has('zeroIsBlank'),
    isSensorReport: has('isSensorReport'),
    ...widths(header),
  };
}

export type RowKind = 'glucose' | 'weight' | 'somethingElse' | 'unknown';

/** What a "Type" cell says that its row holds. Home-made files also put "Fasting" there. */
export function readKind(cell: string): RowKind {
  const squashed = squash(cell);
  if (NOT_GLUCOSE.test(squashed) || readTag(cell).isControlTest) return 'somethingElse';
  if (/^(body)?weight$|bodymass$/.test(squashed)) return 'weight';
  const isGlucose =
    squashed === '' ||
    mentionsGlucose(cell) ||
    CALIBRATION.test(squashed) ||
    namesMealTime(readTag(cell)) ||
    /^(random|general|recheck)$/.test(squashed);
  return isGlucose ? 'glucose' : 'unknown';
}

const TEXT_ROLES: readonly Role[] = ['note', 'pills', 'period', 'unit', 'kind'];

/** Whether a separator too many or too few may have moved another cell into the glucose column. */
export function isShifted(cells: readonly string[], column: number, layout: Layout, delimiter: string): boolean {
  const { names, roles, usualWidth } = layout;
  const isLong = cells.length > names.length;
  if (isLong && (cells.length > usualWidth || cells.slice(names.length).some((cell) => cell.trim() !== '')))
    return true;
  // A short row has usually lost only empty cells at its end. It is doubted where nothing vouches for the value's place.
  if (cells.length < names.length && layout.isRegular && !(layout.unit > column && cells[layout.unit])) {
    if (roles.slice(0, column).some((role) => role === 'unused' || role === 'weight')) return true;
  }
  // 5,6 without quotes.
  if (delimiter !== ',' || cells[column].length > 2 || !(+cells[column] < 34)) return false;
  return (
    /^\d\d?\r?$/.test(cells[column + 1] ?? '') &&
    (isLong || !names[column + 1] || TEXT_ROLES.includes(roles[column + 1]))
  );
}
