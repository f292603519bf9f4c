// Gives each column of a table a role, from what it holds and with its name as a hint.
import { readUnitCell, weightSystemIn } from './amounts';
import { type Column, describeColumns, shareOf } from './column-contents';
import { mentionsCircumstance, type NamedRole, readKind } from './column-names';
import { findDateColumns } from './date-columns';
import { findGlucoseColumns } from './glucose-columns';
import { holdsMealInitials } from './meals';
import { findPersonColumn } from './person-column';
import { type ColumnDoubt, RoleSheet } from './role-sheet';
import type { ColumnUse, Role } from './roles';
import type { Table } from './tables';
import { namesMealTime, NO_TAG, readTag } from './tags';
import type { WhenReader } from './when';

export interface ColumnGuess {
  columns: Column[];
  uses: ColumnUse[];
  /** Empty unless a person should look. */
  doubts: ColumnDoubt[];
  /** The columns whose numbers may or may not be readings. */
  mayBeReadings: number[];
}

const isWords = ({ content }: Column): boolean => content === 'text' || content === 'empty';
const isUnnamed = ({ hint, name }: Column): boolean =>
  hint.role === null && hint.values !== 'somethingElse' && !mentionsCircumstance(name);
const isTag = (cell: string): boolean => readTag(cell) !== NO_TAG;

function giveBest(sheet: RoleSheet, role: Role & NamedRole, fits: (column: Column) => boolean): void {
  const named = sheet.free().filter((column) => column.hint.role === role && fits(column));
  sheet.give(role, ...named.sort((a, b) => a.hint.rank - b.hint.rank).slice(0, 1));
}

function giveFirst(sheet: RoleSheet, role: Role, fits: (column: Column) => boolean): void {
  if (!sheet.has(role)) sheet.give(role, ...sheet.free().filter(fits).slice(0, 1));
}

function findAmountColumns(sheet: RoleSheet): void {
  giveBest(sheet, 'weight', () => true);
  giveFirst(
    sheet,
    'weight',
    (column) => isUnnamed(column) && shareOf(column.cells, (cell) => /^\d/.test(cell) && weightSystemIn(cell)) > 0.5,
  );
  giveBest(sheet, 'weightUnit', () => true);
  const isAfterWeight = ({ index, hint }: Column): boolean =>
    hint.role === 'unit' && sheet.roles[index - 1] === 'weight';
  giveFirst(sheet, 'weightUnit', (column) => column.content !== 'number' && isAfterWeight(column));
  giveFirst(
    sheet,
    'weightUnit',
    ({ content, cells }) => sheet.has('weight') && content === 'unit' && cells.every(weightSystemIn),
  );
  // "Units" may be insulin, and so may a column of "u" beside the doses.
  const namesGlucoseUnit = ({ cells }: Column): boolean =>
    cells.some((cell) => !/^(otherQuantity|unknown)$/.test(readUnitCell(cell) ?? ''));
  giveBest(sheet, 'unit', namesGlucoseUnit);
  giveFirst(sheet, 'unit', (column) => column.content === 'unit' && isUnnamed(column) && namesGlucoseUnit(column));
  giveBest(sheet, 'unit', (column) => !sheet.has('unit') && column.content === 'text');
}

function findTagColumns(sheet: RoleSheet): void {
  const kindsOf = ({ cells }: Column): Set<string> => new Set([...new Set(cells)].map(readKind));
  const namesQuantities = (column: Column): boolean =>
    ['glucose', 'weight', 'somethingElse'].some((kind) => kindsOf(column).has(kind));
  giveBest(sheet, 'kind', namesQuantities);
  giveFirst(sheet, 'kind', (column) => {
    const isNamed = column.hint.role === 'period' || isUnnamed(column);
    const isList =
      isNamed &&
      (column.content === 'text' || column.content === 'unit') &&
      column.filledShare > 0.5 &&
      column.cells.every((cell) => cell.split(' ').length <= 3);
    if (!isList || !kindsOf(column).has('glucose')) return false;
    const isRecurring = new Set(column.cells).size * 2 <= column.cells.length;
    return [...kindsOf(column)].some((kind) =>
      kind === 'unknown' ? isRecurring : kind !== 'glucose' && kind !== 'tag',
    );
  });
  for (const column of sheet.free()) {
    const { hint, content, cells } = column;
    if (content === 'yesNo' && (namesMealTime(hint.tag) || hint.tag.isControlTest)) sheet.give('flag', column);
    else if (hint.role !== 'person' && holdsMealInitials(column)) sheet.give('period', column);
    else if (hint.role === 'period' || hint.role === 'kind') {
      if (content === 'empty' ? hint.role === 'period' : cells.some((cell) => /\D/.test(cell) && isTag(cell)))
        sheet.give('period', column);
    } else if (
      (content === 'text' || content === 'meridiem') &&
      hint.values !== 'somethingElse' &&
      shareOf(cells, isTag) >= (hint.role === 'person' ? 1 : 0.5)
    )
      sheet.give('period', column);
  }
}

/** Beside rows called "Glucose", those called "Pre-gym" may be readings too, unless a unit tells. */
function doubtUnknownKinds(sheet: RoleSheet): void {
  const [kind] = sheet.columnsOf('kind');
  const [value] = sheet.columnsOf('glucose');
  if (!kind || !value || value.hint.values === 'glucose' || sheet.has('unit')) return;
  const kinds = [
    ...new Set(
      sheet.rows.filter((cells) => /\d/.test(cells[value.index] ?? '')).map((cells) => cells[kind.index] ?? ''),
    ),
  ].map(readKind);
  if (kinds.includes('glucose') && kinds.includes('unknown')) sheet.doubt('kinds');
}

function findWordColumns(sheet: RoleSheet): void {
  findPersonColumn(sheet, sheet.free().filter(isUnnamed));
  const isProse = ({ cells }: Column): boolean =>
    new Set(cells).size * 2 > cells.length &&
    cells.some((cell) => /[^\s\d]{2} [^\sA-Z\d]{2}|[\u3040-\u9fff]{5}/.test(cell));
  giveFirst(sheet, 'note', (column) => isUnnamed(column) && column.content === 'text' && isProse(column));
}

/** With several columns of readings, each may have a column of times beside it. Otherwise the best one serves all. */
function keepTimes(sheet: RoleSheet, times: readonly Column[]): void {
  const glucose = sheet.columnsOf('glucose');
  const isBesideGlucose = ({ index }: Column): boolean =>
    glucose.some((column) => Math.abs(column.index - index) === 1);
  const paired = times.length === glucose.length ? times : times.filter(isBesideGlucose);
  const kept = glucose.length > 1 && paired.length > 1 ? paired : times.slice(0, 1);
  sheet.give('unused', ...times.filter((column) => !kept.includes(column)));
  const hasRivals = kept.length === 1 && times.filter(({ content }) => content !== 'empty').length > 1;
  if (hasRivals && (kept[0].hint.role !== 'time' || times[1].name === kept[0].name)) sheet.doubt('times');
}

export function guessColumns(
  table: Pick<Table, 'names' | 'rows' | 'titles' | 'roles'>,
  readWhen: WhenReader,
): ColumnGuess {
  const columns = describeColumns(table.names, table.rows, readWhen);
  if (table.roles) return { columns, uses: table.roles.map((role) => ({ role })), doubts: [], mayBeReadings: [] };
  const sheet = new RoleSheet(columns, table.rows);
  // This app's own "pills" may be called "5"; under any other name, numbers are doses.
  giveBest(sheet, 'pills', (column) => isWords(column) || column.name === 'pills');
  sheet.give('note', ...columns.filter(({ hint }) => hint.role === 'note'));
  const times = findDateColumns(sheet, table.titles, readWhen);
  sheet.give('time', ...times);
  findAmountColumns(sheet);
  findGlucoseColumns(sheet);
  keepTimes(sheet, times);
  findTagColumns(sheet);
  doubtUnknownKinds(sheet);
  findWordColumns(sheet);
  return {
    columns,
    uses: sheet.roles.map((role) => ({ role })),
    doubts: [...sheet.doubts],
    mayBeReadings: sheet.mayBeReadings.map(({ index }) => index),
  };
}
