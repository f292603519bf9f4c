// Finds the columns of readings: by name where a name says so, and otherwise by how their numbers compare.
import { type Column, shareOf } from './column-contents';
import { mentionsGlucose, mentionsOtherQuantity, type ValueKind } from './column-names';
import { FILE_UNITS, fileScales, type FileUnit } from './file-units';
import type { RoleSheet } from './role-sheet';
import { NO_TAG } from './tags';
import { squash } from './words';

const HIGHEST_CODE = 6;
const TYPICAL_GL_BELOW = 2.6;

function likelyUnit(numbers: readonly number[]): FileUnit {
  const sorted = numbers.filter((value) => value > 0).sort((a, b) => a - b);
  const median = sorted[Math.floor(sorted.length / 2)];
  return median > fileScales.mmol.max ? 'mgdl' : median < TYPICAL_GL_BELOW ? 'gl' : 'mmol';
}

/** Numbers that count the rows from one, or small codes such as a record type of 0 to 6. */
function isCounterOrCode(numbers: readonly number[]): boolean {
  if (!numbers.every(Number.isInteger) || Math.min(...numbers) > 1) return false;
  const steps = numbers.slice(1).map((value, at) => Math.sign(value - numbers[at]));
  return Math.max(...numbers) <= HIGHEST_CODE || steps.every((step) => step !== 0 && step === steps[0]);
}

/** Whether a column's numbers could be readings like `known`, or in any unit when none are known. */
function isLikeReadings(column: Column, known: readonly number[]): boolean {
  const numbers = column.numbers.filter((value) => value !== 0);
  if (numbers.length === 0) {
    // Only HI and LO, or numbers that cannot be read under a name that vouches for them.
    return (
      column.numbers.length === 0 &&
      (column.hint.values === 'unknown' ? column.content === 'number' : holdsNumbers(column))
    );
  }
  if (isCounterOrCode(column.numbers)) return false;
  const units = known.length > 0 && !column.hint.label ? [likelyUnit(known)] : FILE_UNITS;
  const fits = (value: number): boolean =>
    units.some((unit) => value >= fileScales[unit].min && value <= fileScales[unit].max);
  return shareOf(numbers, fits) >= 0.5;
}

/** Also where they cannot be read, as in "110/145" or a 5.6 that a spreadsheet made "05. Jun". */
const holdsNumbers = ({ content, cells }: Column): boolean =>
  content === 'number' ||
  ((content === 'text' || content === 'date') && shareOf(cells, (cell) => /^\d/.test(cell)) >= 0.5);

const haveOneName = (columns: readonly Column[]): boolean =>
  new Set(columns.map(({ name }) => squash(name).replace(/\d/g, ''))).size <= 1;

/** The columns whose names settle that they hold readings. */
function namedColumns(sheet: RoleSheet, free: readonly Column[]): Column[] {
  const ofKind = (kind: ValueKind): Column[] => free.filter(({ hint }) => hint.values === kind);
  const withNumbers = (kind: ValueKind): Column[] => ofKind(kind).filter(holdsNumbers);
  const general = ofKind('value').filter((column) => holdsNumbers(column) || column.content === 'empty');
  const labelled = general.filter(({ hint }) => hint.label);
  const plain = [ofKind('glucose'), labelled, general].find((columns) => columns.length > 0) ?? [];
  if (plain === general && !haveOneName(general)) askAbout(sheet, general);
  const periods = withNumbers('period');
  if (plain.length > 0) return [...plain, ...periods];

  // Beside "Before lunch", a column called "Lunch" is more likely the meal itself.
  const meals = ofKind('period').some(({ hint }) => hint.tag.side && hint.tag.period !== 'bedtime')
    ? []
    : withNumbers('meal');
  const known = periods.flatMap(({ numbers }) => numbers);
  const others = [...withNumbers('dayPart'), ...meals].filter(
    (column) => known.length === 0 || isLikeReadings(column, known),
  );
  const grid = [...periods, ...others];
  const unfilled = [...ofKind('period'), ...ofKind('dayPart')].filter(({ content }) => content === 'empty');
  return grid.length > 0 || free.every(({ content }) => content !== 'number') ? [...grid, ...unfilled] : [];
}

/** A device's export has a column for each way of measuring, with the unit in its name, and fills one in each row. */
function alternatives(sheet: RoleSheet, free: readonly Column[], named: readonly Column[]): Column[] {
  const worded = free.filter(({ name, hint }) => hint.values === 'perhaps' && hint.label && mentionsGlucose(name));
  const all = [...named, ...worded];
  const isFilledTwice = (cells: string[]): boolean =>
    all.filter(({ index }) => /\d/.test(cells[index] ?? '')).length > 1;
  return worded.length > 0 && !sheet.rows.some(isFilledTwice) ? worded : [];
}

function askAbout(sheet: RoleSheet, columns: readonly Column[]): void {
  sheet.mayBeReadings.push(...columns);
  if (columns.length > 0) sheet.doubt('readings');
}

/** No name says "glucose". One candidate, or several of one name, need no question. */
function chooseAmong(sheet: RoleSheet, candidates: readonly Column[]): void {
  const hinted = candidates.filter(({ hint }) => hint.values === 'perhaps');
  const [best] = [...hinted, ...candidates];
  if (hinted.length === 1) {
    sheet.give('glucose', best);
    askAbout(
      sheet,
      candidates.filter((column) => column !== best && isLikeReadings(column, best.numbers)),
    );
  } else {
    sheet.give('glucose', ...candidates.filter((column) => column === best || isLikeReadings(column, best.numbers)));
    if (!haveOneName(candidates)) askAbout(sheet, candidates);
  }
}

export function findGlucoseColumns(sheet: RoleSheet): void {
  const free = sheet.free().filter(({ hint, content }) => {
    // "Tag" and "Measured" name other things only when they hold no numbers.
    const isTaken = hint.role !== null && hint.role !== 'period' && hint.role !== 'day';
    return !isTaken && hint.values !== 'somethingElse' && (content !== 'yesNo' || hint.values === 'glucose');
  });
  const plainly = namedColumns(sheet, free);
  const named = [...plainly, ...alternatives(sheet, free, plainly)];
  sheet.give('glucose', ...named);

  const known = named.flatMap(({ numbers }) => numbers);
  // "Bedtime" may be a dose.
  const isOdd = ({ hint, numbers }: Column): boolean =>
    hint.values !== 'glucose' &&
    !hint.label &&
    numbers.length > 0 &&
    (likelyUnit(numbers) === 'mgdl') !== (likelyUnit(known) === 'mgdl');
  askAbout(sheet, named.filter(isOdd));
  const candidates = free
    .filter((column) => !named.includes(column) && (holdsNumbers(column) || column.numbers.length > 1))
    .filter((column) => column.hint.values === 'perhaps' || isLikeReadings(column, known));
  if (named.length === 0) return chooseAmong(sheet, candidates);
  askAbout(sheet, candidates);
  // In a grid, a further column like the others is offered as glucose; elsewhere it is offered as left out.
  if (named.some(({ hint }) => hint.tag !== NO_TAG || hint.clock)) {
    sheet.give(
      'glucose',
      ...candidates.filter(({ name, hint }) => hint.values !== 'meal' && !mentionsOtherQuantity(name)),
    );
  }
}
