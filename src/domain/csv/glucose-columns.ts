// Finds the columns of readings: by name where a name says so, and otherwise by how their numbers compare.
import { FILE_UNITS, fileScales, type FileUnit } from './file-units';
import { type Column, shareOf } from './column-contents';
import { mentionsGlucose, mentionsOtherQuantity, type ValueKind } from './column-names';
import type { RoleSheet } from './role-sheet';
import { NO_TAG } from './tags';
import { squash } from './words';

/** With this many values, a pattern among them is no accident. */
const TELLING_COUNT = 8;
const TYPICAL_GL_BELOW = 2.6;

function likelyUnit(numbers: readonly number[]): FileUnit {
  const sorted = numbers.filter((value) => value > 0).sort((a, b) => a - b);
  const median = sorted[Math.floor(sorted.length / 2)];
  return median > fileScales.mmol.max ? 'mgdl' : median < TYPICAL_GL_BELOW ? 'gl' : 'mmol';
}

/** Numbers that count the rows, or never change. */
function isCounterOrConstant(numbers: readonly number[]): boolean {
  const steps = numbers.slice(1).map((value, at) => value - numbers[at]);
  const isLong = numbers.length >= TELLING_COUNT;
  if (steps.every((step) => step === 0)) return isLong || numbers[0] === 1;
  return numbers.every(Number.isInteger) && steps.every((step) => step > 0) && (isLong || numbers[0] <= 1);
}

/** Whether a column's numbers could be readings like `known`, or in any unit when none are known. */
function isLikeReadings(column: Column, known: readonly number[]): boolean {
  const numbers = column.numbers.filter((value) => value !== 0);
  if (numbers.length === 0) return column.content === 'number' && column.numbers.length === 0;
  if (isCounterOrConstant(column.numbers)) return false;
  const units = known.length > 0 && !column.hint.label ? [likelyUnit(known)] : FILE_UNITS;
  const fits = (value: number): boolean =>
    units.some((unit) => value >= fileScales[unit].min && value <= fileScales[unit].max);
  // Whole numbers beside readings with decimals are doses or codes.
  const isCoarser =
    column.hint.values === 'unknown' &&
    numbers.length >= TELLING_COUNT &&
    numbers.every(Number.isInteger) &&
    known.length > 0 &&
    shareOf(known, Number.isInteger) < 0.5;
  return shareOf(numbers, fits) >= 0.5 && !isCoarser;
}

const haveOneName = (columns: readonly Column[]): boolean =>
  new Set(columns.map(({ name }) => squash(name).replace(/\d/g, ''))).size <= 1;

/** The columns whose names settle that they hold readings. */
function namedColumns(sheet: RoleSheet, free: readonly Column[]): Column[] {
  const ofKind = (kind: ValueKind): Column[] => free.filter(({ hint }) => hint.values === kind);
  const withNumbers = (kind: ValueKind): Column[] => ofKind(kind).filter(({ content }) => content === 'number');
  const general = ofKind('value').filter(({ content }) => content === 'number' || content === 'empty');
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
  const candidates = free
    .filter((column) => !named.includes(column) && (column.content === 'number' || column.numbers.length > 1))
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
