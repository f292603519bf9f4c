// Which columns of numbers are readings, which are doses, and which are neither.
import { glucoseScales, type WeightSystem } from '@/src/domain/readings/units';

import { kindOfRow } from '../apply/values';
import { isReadable, readAmounts } from '../cells/amounts';
import { medicineIn, mentionsInsulin } from '../cells/names';
import { a1cUnitIn, quantityOf, weightSystemIn } from '../cells/units';
import { DOSE_PART_WORDS } from '../cells/vocabulary';
import { mentioning, squash } from '../cells/words';
import { fileScales, positionsOf } from '../recipe';
import type { Guess } from './roles';
import { medianOf, type Sample, type SampledColumn, shareOf } from './samples';

const isDosePart = mentioning(DOSE_PART_WORDS);
/** A column of readings in mg/dL lies mostly above it, and one of doses below. */
const MOST_DOSES_UNDER = 45;
const { mgdl, mmol } = glucoseScales;

// What some apps' files mean without saying so, each known by the name of a column that only it has.
const HAS_UNLABELLED_MGDL = /^(udtcgms|sgv|mbg)$/;
const HAS_SENSOR_WORDS = /thhmmss$|^eventsubtype$|^transmitter(id|time)/;
const HAS_BOLUS_NAMED_NORMAL = /^devicetime$/;

const numberIn = (cell = ''): number => readAmounts(cell)[0]?.value ?? NaN;
const numbersIn = ({ cells }: SampledColumn): number[] => cells.map(numberIn).filter((value) => value > 0);

function looksLikeDoses(column: SampledColumn): boolean {
  const values = numbersIn(column);
  const isWritten = (pattern: RegExp): boolean => column.cells.every((cell) => pattern.test(cell));
  return (
    medianOf(values) < MOST_DOSES_UNDER &&
    (isWritten(/^\d+$/) || (values.length > 2 && isWritten(/^\d+([.,][05])?$/) && !isWritten(/[.,]/)))
  );
}

/** `typical` is the median of the columns that are named as readings, if any are. */
function looksLikeReadings(column: SampledColumn, typical: number | undefined): boolean {
  const values = numbersIn(column);
  const isCounter =
    values.length > 2 && values.every((value, at) => at === 0 || value - values[at - 1] === 1) && values[0] < 3;
  if (isCounter || shareOf(column.cells, (cell) => cell === '0' || readAmounts(cell).some(isReadable)) < 0.5)
    return false;
  const [min, max] =
    typical === undefined
      ? [fileScales.gl.min, mgdl.max]
      : typical > mmol.max
        ? [mgdl.min, mgdl.max]
        : [fileScales.gl.min, mmol.max];
  return shareOf(values, (value) => value >= min && value <= max) >= 0.5;
}

export function guessAmounts(
  sample: Sample,
  given: readonly (Guess | undefined)[],
  isOnlyHeader: boolean,
  weightSystem: WeightSystem,
): Guess[] {
  const { columns, rows } = sample;
  const hasName = (pattern: RegExp): boolean => columns.some(({ written }) => pattern.test(squash(written)));
  const open = columns.flatMap((_, at) => (given[at] ? [] : at));
  const isNamed = (at: number): boolean =>
    columns[at].name.role !== 'weight' && ['glucose', 'value'].includes(columns[at].name.quantity ?? '');
  const named = open.filter((at) => isNamed(at) && columns[at].cells.length > 0);
  const typical = medianOf(
    named.filter((at) => !looksLikeDoses(columns[at]) || named.length === 1).flatMap((at) => numbersIn(columns[at])),
  );
  const unknown = open.filter(
    (at) =>
      (!columns[at].name.quantity || columns[at].name.isControlTest) &&
      columns[at].name.role !== 'weight' &&
      looksLikeReadings(columns[at], typical),
  );
  const sharesRows = (at: number): boolean =>
    named.some((other) => other !== at && rows.some((cells) => numberIn(cells[at]) && numberIn(cells[other])));
  const hasRowTypes = given.some((guess) => guess?.role === 'kind' || guess?.role === 'unit');
  const blockOf = (at: number): number =>
    given.slice(0, at).filter((guess) => guess?.role === 'date' || guess?.role === 'day').length;

  function guess(column: SampledColumn, at: number): Guess {
    const { written, name, cells } = column;
    const { slot, minute, quantity } = name;
    const dose: Guess = { role: 'dose', slot, minute };
    const reading: Guess = {
      role: 'glucose',
      slot,
      minute,
      unit: name.unit ?? (hasName(HAS_UNLABELLED_MGDL) ? 'mgdl' : undefined),
      isSensor: hasName(HAS_SENSOR_WORDS) || squash(written) === 'sgv' || undefined,
      weightSystem,
    };
    if (name.role === 'weight') return { role: 'weight', slot, weightSystem: weightSystemIn(written) ?? weightSystem };
    if (quantity === 'a1c') return { role: 'a1c', a1cUnit: a1cUnitIn(written) };
    if (quantity === 'dose' || (written === 'normal' && hasName(HAS_BOLUS_NAMED_NORMAL))) {
      if (cells.length > 0 && !cells.some((cell) => /\d/.test(cell))) {
        const hasAmounts = open.some((other) => other !== at && columns[other].name.quantity === 'dose');
        return { role: !cells.some(mentionsInsulin) ? 'unused' : hasAmounts ? 'medicine' : 'pills' };
      }
      const doseUnit = quantityOf(name.otherUnit ?? '') === 'dose' ? name.otherUnit : undefined;
      const medicine = quantity && medicineIn(written);
      const namedBy = !medicine && !doseUnit && !slot && given[at - 1]?.role === 'pills' ? at - 1 : undefined;
      return { ...dose, medicine, doseUnit, namedBy };
    }
    if (!isNamed(at)) {
      if (!unknown.includes(at)) return { role: 'unused' };
      const isPlain =
        !looksLikeDoses(column) &&
        !(medianOf(numbersIn(column)) > mmol.max && cells.some((cell) => /[.,][1-9]/.test(cell)));
      if (named.length > 0 || !isPlain)
        return {
          ...(isPlain && named.some((other) => columns[other].name.slot)
            ? reading
            : named.length > 0
              ? { role: 'unused' }
              : reading),
          doubt: looksLikeDoses(column) ? 'doseOrReading' : 'unknown',
        };
      return unknown.length === 1 && isOnlyHeader ? reading : { ...reading, doubt: 'unknown' };
    }
    if (cells.length === 0) return name.hasUnknownWords && quantity === 'value' ? { role: 'unused' } : reading;
    if (quantity === 'value' && !cells.some((cell) => /^[\d<>]|^(hi|lo)$/i.test(cell) || numberIn(cell)))
      return { role: 'unused' };

    const isRepeated = named.some(
      (other) => other < at && squash(columns[other].written) === squash(written) && blockOf(other) === blockOf(at),
    );
    // "After", or "Glucose" beside each of several times, is repeated on purpose.
    const isToldApart = slot
      ? slot === 'before' || slot === 'after'
      : given.filter((each) => each?.role === 'time').length > 1;
    if (isRepeated && !isToldApart) return { ...(looksLikeDoses(column) ? dose : reading), doubt: 'repeated' };
    if (quantity === 'value' && !hasRowTypes && looksLikeDoses(column))
      return { ...(typical === undefined || named.length === 1 ? reading : dose), doubt: 'doseOrReading' };
    return name.hasUnknownWords && (quantity === 'value' || sharesRows(at))
      ? { ...reading, doubt: 'unknown' }
      : reading;
  }

  const guesses = columns.map((column, at) => given[at] ?? guess(column, at));
  leaveOutRepeats(guesses, sample);
  askAboutRowTypes(guesses, sample);
  return guesses;
}

/** The same readings in the coarser unit, and the parts of a dose beside their sum. */
function leaveOutRepeats(guesses: Guess[], { rows, columns }: Sample): void {
  const filled = (at: number): Sample['rows'] => rows.filter((cells) => numberIn(cells[at]) > 0);
  const glucose = positionsOf(guesses, 'glucose');
  for (const at of glucose.length > 1 && glucose.length < 20 ? glucose : []) {
    const finer = glucose.find(
      (other) =>
        shareOf(filled(at), (cells) => Math.abs(mmol.toStored(numberIn(cells[at])) - numberIn(cells[other])) < 2) === 1,
    );
    if (finer === undefined || guesses[finer].slot !== guesses[at].slot) continue;
    guesses[at] = { role: 'unused' };
    delete guesses[finer].doubt;
  }
  const doses = positionsOf(guesses, 'dose');
  const parts = doses.filter((at) => isDosePart(columns[at].written));
  const sumIn = (cells: readonly string[]): number => parts.reduce((sum, at) => sum + (numberIn(cells[at]) || 0), 0);
  const hasSum = (cells: readonly string[]): boolean =>
    doses.some((at) => !parts.includes(at) && Math.abs(numberIn(cells[at]) - sumIn(cells)) <= 1);
  if (parts.length > 1 && shareOf(parts.flatMap(filled), hasSum) > 0.5)
    for (const at of parts) guesses[at] = { role: 'unused' };
}

function askAboutRowTypes(guesses: Guess[], { rows }: Sample): void {
  const [[kind], [unit]] = [positionsOf(guesses, 'kind'), positionsOf(guesses, 'unit')];
  if (kind === undefined) return;
  const glucose = positionsOf(guesses, 'glucose');
  const kinds = rows
    .filter((cells) => glucose.some((at) => numberIn(cells[at])))
    .map((cells) => kindOfRow(cells[kind] ?? '', cells[unit] ?? ''));
  if (kinds.includes('unknown'))
    guesses[kind] = { role: 'kind', takesUnknown: !kinds.includes('glucose'), doubt: 'kinds' };
}
