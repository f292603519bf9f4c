import { type WeightSystem } from '@/src/domain/readings/units';

import { weightSystemIn } from './amounts';
import { cellsOf, type Column, sampleOf } from './column-contents';
import { readKind } from './column-names';
import { type FileUnit } from './file-units';
import { holdsMealInitials } from './meals';
import type { ColumnUse, Role } from './roles';
import type { Table } from './tables';
import { NO_TAG, type Tag, withPeriod } from './tags';
import { APP_CONVENTIONS, SENSOR_WORDS } from './vocabulary';
import type { Clock } from './when';
import { mentioning, squash } from './words';

export interface GlucoseColumn {
  index: number;
  label: FileUnit | null;
  /** In a grid, the column names the period or the time. */
  tag: Tag | null;
  clock: Clock | null;
  /** The column of its times, or -1. */
  time: number;
  isSensor: boolean;
  /** Anything lower is a sensor's error code. */
  lowest: number;
  /** Set where the file's columns belong to different people. */
  owner?: string;
}

type SingleRole = Exclude<Role, 'glucose' | 'period' | 'note' | 'labelledNote' | 'flag' | 'unused'>;

/** Where each thing is in a row. An absent column is -1. */
export interface Layout extends Record<SingleRole, number> {
  names: readonly string[];
  roles: readonly Role[];
  delimiter: string;
  glucose: GlucoseColumn[];
  /** Its columns, and not its rows, say when in the day a reading was taken. */
  isGrid: boolean;
  /** One time in a row, and columns for different times of day. */
  sharesTime: boolean;
  periods: number[];
  /** The period columns that hold B, L and D. */
  mealInitials: number[];
  flags: number[];
  notes: number[];
  /** The value column is not named as glucose, so it may also hold insulin or carbs. */
  sharesValues: boolean;
  /** Some rows say that they hold glucose, so one that says something unknown does not. */
  kindNamesGlucose: boolean;
  /** Columns in different units hold the same reading twice. */
  repeatsValues: boolean;
  /** Null when the weight's name has no unit, and 'unknown' when it has one such as stones. */
  weightSystem: WeightSystem | 'unknown' | null;
  /** Whose the rows are from each line on. Empty unless the file holds several people's logs. */
  owners: { line: number; name: string }[];
  /** Set where the weight's name has the owner of some of the glucose columns. */
  weightOwner?: string;
  isUtc: boolean;
  zeroIsBlank: boolean;
  isSensorReport: boolean;
  /** The number of cells that most rows have, and whether nearly all do. */
  usualWidth: number;
  isRegular: boolean;
}

export interface LaidOut {
  table: Table;
  layout: Layout;
}

const mentionsSensor = mentioning(SENSOR_WORDS);
const REGULAR_SHARE = 0.75;
const LOWEST_NIGHTSCOUT_SGV = 39;

function widths({ names, rows }: Table): Pick<Layout, 'usualWidth' | 'isRegular'> {
  const sample = sampleOf(rows);
  const rowsOf = (width: number): number => sample.filter((row) => row.length === width).length;
  const longer = [...new Set(sample.map((row) => row.length))].filter((width) => width > names.length);
  const usualWidth = longer.find((width) => rowsOf(width) * 2 > sample.length) ?? names.length;
  return { usualWidth, isRegular: rowsOf(usualWidth) >= sample.length * REGULAR_SHARE };
}

/** The column of times for each column of readings: the only one, the one of the same period, or the one beside it. */
function timesFor(glucose: readonly Column[], times: readonly Column[]): (Column | undefined)[] {
  const comeFirst = times[0]?.index < glucose[0]?.index;
  return glucose.map((column, nth) => {
    if (times.length < 2) return times[0];
    const { tag } = column.hint;
    const namesakes = times.filter(({ hint }) => tag !== NO_TAG && hint.tag.usualMinute === tag.usualMinute);
    if (namesakes.length === 1) return namesakes[0];
    if (times.length === glucose.length) return times[nth];
    const [from, to] = comeFirst
      ? [glucose[nth - 1]?.index ?? -1, column.index]
      : [column.index, glucose[nth + 1]?.index ?? Infinity];
    const between = times.filter(({ index }) => index > from && index < to);
    return between[comeFirst ? between.length - 1 : 0];
  });
}

export function layoutOf(table: Table, columns: readonly Column[], uses: readonly ColumnUse[]): Layout {
  const { names } = table;
  const roles = uses.map(({ role }) => role);
  const all = (...wanted: Role[]): Column[] => columns.filter(({ index }) => wanted.includes(roles[index]));
  const indexes = (...wanted: Role[]): number[] => all(...wanted).map(({ index }) => index);
  const follows = (convention: keyof typeof APP_CONVENTIONS): boolean =>
    names.some((name) => APP_CONVENTIONS[convention].test(squash(name)));

  const times = timesFor(all('glucose'), all('time'));
  const glucose = all('glucose').map(({ index, name, hint }, nth): GlucoseColumn => {
    const { period } = uses[index];
    const named = hint.tag === NO_TAG && all('time').length > 1 ? (times[nth]?.hint.tag ?? NO_TAG) : hint.tag;
    return {
      index,
      label: hint.label ?? (follows('isMgdl') ? 'mgdl' : null),
      tag: period ? withPeriod(named, period) : named === NO_TAG ? null : named,
      clock: hint.clock,
      time: hint.clock && all('time').length < 2 ? -1 : (times[nth]?.index ?? -1),
      isSensor: mentionsSensor(name),
      lowest: name === 'sgv' ? LOWEST_NIGHTSCOUT_SGV : -Infinity,
    };
  });
  const [date, time, weight] = (['date', 'time', 'weight'] as const).map((role) => roles.indexOf(role));
  // Read as tags, a "Type" column still shows which rows are insulin.
  const kind = (all('kind')[0] ?? all('period').find(({ hint }) => hint.role === 'kind'))?.index ?? -1;
  const weightName = names[weight] ?? '';
  const isGrid = glucose.length > 1 && glucose.some((column) => column.tag || column.clock || column.time !== time);
  const labels = new Set(glucose.map(({ label }) => label));
  return {
    names,
    roles,
    delimiter: table.delimiter,
    date,
    time,
    kind,
    weight,
    day: roles.indexOf('day'),
    month: roles.indexOf('month'),
    year: roles.indexOf('year'),
    minute: roles.indexOf('minute'),
    meridiem: roles.indexOf('meridiem'),
    person: roles.indexOf('person'),
    unit: roles.indexOf('unit'),
    weightUnit: roles.indexOf('weightUnit'),
    pills: roles.indexOf('pills'),
    glucose,
    isGrid,
    sharesTime:
      isGrid &&
      all('time').length < 2 &&
      glucose.every(({ tag, clock }) => clock || (tag && (tag.period || !tag.side))),
    periods: indexes('period'),
    mealInitials: all('period')
      .filter(holdsMealInitials)
      .map(({ index }) => index),
    flags: indexes('flag'),
    notes: indexes('note', 'labelledNote'),
    sharesValues: all('glucose').every(({ hint }) => hint.values !== 'glucose' && (isGrid || hint.values !== 'period')),
    kindNamesGlucose:
      roles[kind] === 'kind' && [...new Set(cellsOf(table.rows, kind))].some((cell) => readKind(cell) === 'glucose'),
    repeatsValues: !isGrid && labels.size > 1 && !labels.has(null),
    weightSystem: weightSystemIn(weightName) ?? (/[([]/.test(weightName) ? 'unknown' : null),
    owners: [],
    isUtc: /utc\W*$/i.test(names[time] ?? names[date] ?? ''),
    // A grid's formulas leave zeros where no test was made.
    zeroIsBlank: follows('zeroIsBlank') || isGrid,
    isSensorReport: follows('isSensorReport'),
    ...widths(table),
  };
}

const TEXT_ROLES: readonly Role[] = ['note', 'pills', 'period', 'unit', 'kind'];

/** Whether a separator too many or too few may have moved another cell into the glucose column. */
export function isShifted(cells: readonly string[], column: number, layout: Layout): boolean {
  const { names, roles, usualWidth, delimiter } = layout;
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
