import type { WeightSystem } from '@/src/domain/readings/units';

import { isBlank, readUnitCell } from './amounts';
import { isYes } from './column-contents';
import { readKind } from './column-names';
import type { Draft } from './draft';
import type { PassedOverReason } from './findings';
import type { Layout } from './layout';
import { spellOutMeals } from './meals';
import type { People } from './people';
import { type RowDate, RowDates } from './row-dates';
import { RowExtras } from './row-extras';
import type { RowResults } from './row-results';
import { RowValues } from './row-values';
import { filledCells, isBlankRow } from './rows';
import type { Table } from './tables';
import { NO_TAG, readTag, type Tag } from './tags';
import { AVERAGE_WORDS, SUMMARY_WORDS } from './vocabulary';
import type { WhenReader } from './when';
import { mentioning, remembering } from './words';

const MAX_ROW_START = 200;
const NO_CELLS: readonly string[] = [];
const mentionsSummary = mentioning(SUMMARY_WORDS);
const mentionsAverage = mentioning(AVERAGE_WORDS);
/** Longer than a date alone, so that few cells need to be searched for words. */
const LONGEST_BARE_DATE = 10;

/** Decides what each of a table's rows is, from the top down, and accounts for it in the results. */
export class RowReader {
  private readonly dates: RowDates;
  private readonly extras: RowExtras;
  private readonly values: RowValues;
  private readonly isWantedPerson: ReturnType<People['wantedRows']>;
  /** The last row of values under the current date. */
  private gridRow = NO_CELLS;
  private readonly unitOf = remembering(readUnitCell);
  private readonly tagOf = remembering(readTag);
  private readonly kindOf = remembering(readKind);
  private readonly mentionsAverage = remembering(mentionsAverage);
  private readonly isYes = remembering(isYes);

  constructor(
    table: Table,
    private readonly layout: Layout,
    private readonly results: RowResults,
    readWhen: WhenReader,
    profileWeightSystem: WeightSystem,
  ) {
    this.dates = new RowDates(table, layout, readWhen);
    if (!results.people.wants(layout.weightOwner)) this.layout = { ...layout, weight: -1 };
    this.extras = new RowExtras(this.layout, profileWeightSystem, results.remarks);
    this.values = new RowValues(this.layout, results, this.dates, this.extras);
    this.isWantedPerson = results.people.wantedRows({ table, layout });
  }

  read(cells: readonly string[], line: number): void {
    const { layout, results } = this;
    const ownDate = this.dates.ownDate(cells);
    if (ownDate) this.gridRow = NO_CELLS;
    const tag = this.rowTag(cells);
    const unit = layout.unit < 0 ? null : this.unitOf(cells[layout.unit] ?? '');
    const kind = layout.kind < 0 ? 'glucose' : this.kindOf(cells[layout.kind] ?? '');
    const isOtherKind = kind === 'weight' || (kind === 'unknown' && layout.kindNamesGlucose);
    const isOtherRow = kind === 'somethingElse' || (layout.sharesValues && (isOtherKind || unit === 'otherQuantity'));

    if (!ownDate && layout.isSensorReport && isBlank(this.dates.dateCell(cells))) return this.passOver('setting', line);
    if (tag.isControlTest) return this.passOver('controlTest', line);
    if (isOtherRow && kind !== 'weight') return this.passOver('otherQuantity', line);
    if (isOtherRow) return this.readWithoutGlucose(cells, line, ownDate, layout.glucose[0]?.index ?? -1, layout.unit);
    if (!this.values.hasValue(cells, ownDate !== null))
      return this.readWithoutGlucose(cells, line, ownDate, layout.weight, layout.weightUnit);
    if (ownDate ? this.isDatedAverage(ownDate) : this.isSummary(cells)) return this.passOver('summary', line);
    if (!this.isWantedPerson(cells, line)) return this.passOver('otherPerson', line);

    const date = ownDate ?? (this.refillsGrid(cells, tag) ? null : this.dateFromAbove(cells, line));
    if (date) this.gridRow = cells;
    if (!date) results.skipped.badDate.push(line);
    else if (unit === 'unknown' || unit === 'otherQuantity') results.skipped.unreadable.push(line);
    else this.values.read(cells, line, date, tag, unit);
  }

  finish(): Draft[] {
    return this.values.finish();
  }

  private passOver(reason: PassedOverReason, line: number): void {
    this.results.passedOver[reason].push(line);
  }

  private isSummary(cells: readonly string[]): boolean {
    const { notes, time, person } = this.layout;
    return (
      !this.dates.clockIn(cells, time) &&
      cells.some((cell, at) => at !== person && !notes.includes(at) && mentionsSummary(cell))
    );
  }

  /** "Average, week of 3/14/2026". */
  private isDatedAverage({ written: { text } }: RowDate): boolean {
    return text.length > LONGEST_BARE_DATE && this.mentionsAverage(text);
  }

  /** A grid has one row for a day. A second one without a date, a time or a tag may be doses or averages. */
  private refillsGrid(cells: readonly string[], tag: Tag): boolean {
    const { layout, dates, gridRow } = this;
    if (
      !layout.sharesTime ||
      tag !== NO_TAG ||
      layout.person >= 0 ||
      dates.isDitto(cells) ||
      dates.clockIn(cells, layout.time)
    )
      return false;
    return layout.glucose.some((column) =>
      [cells, gridRow].every((row) => this.values.amountsIn(row, column).length > 0),
    );
  }

  private dateFromAbove(cells: readonly string[], line: number): RowDate | null {
    const date = this.dates.dateFromAbove(cells, this.dates.clockIn(cells, this.layout.time) ?? null);
    if (date) this.results.remarks.dateFromAbove.push(line);
    return date;
  }

  /** A weight, a title, a remark, or a row that a wrong separator has mangled. */
  private readWithoutGlucose(
    cells: readonly string[],
    line: number,
    ownDate: RowDate | null,
    weight: number,
    weightUnit: number,
  ): void {
    const { layout, results, dates } = this;
    const isSpilled = cells.length > layout.usualWidth && !isBlankRow(cells.slice(layout.names.length));
    const isInOneCell =
      cells.length < layout.names.length && /\d:\d\d.*[,;\t|]\s*\d/.test(cells[0].slice(0, MAX_ROW_START));
    if (ownDate ? isSpilled : isInOneCell) return void results.skipped.unreadable.push(line);

    const isWeighed = /\d/.test(cells[weight] ?? '') && (ownDate !== null || !this.isSummary(cells));
    if (isWeighed && !this.isWantedPerson(cells, line)) return this.passOver('otherPerson', line);
    const date = ownDate ?? (isWeighed ? this.dateFromAbove(cells, line) : null);
    const weightKg = date && this.extras.weightIn(cells, weight, weightUnit, line);
    if (date && weightKg)
      results.weighings.push({ line, date, clock: dates.clockIn(cells, layout.time) ?? null, weightKg });
    const isTitle = !date && filledCells(cells).length <= 2 && dates.readTitle(cells.slice(0, 2));
    this.passOver(weightKg ? 'weightOnly' : isTitle ? 'heading' : date ? 'noGlucose' : 'noDateOrGlucose', line);
  }

  private rowTag(cells: readonly string[]): Tag {
    const { periods, mealInitials, flags, kind, names } = this.layout;
    let text = kind < 0 ? '' : (cells[kind] ?? '');
    for (let at = 0; at < periods.length; at += 1) {
      const written = cells[periods[at]];
      const cell = written && mealInitials.includes(periods[at]) ? spellOutMeals(written) : written;
      if (cell) text = text ? `${text},${cell}` : cell;
    }
    for (let at = 0; at < flags.length; at += 1) if (this.isYes(cells[flags[at]] ?? '')) text += `,${names[flags[at]]}`;
    return text ? this.tagOf(text) : NO_TAG;
  }
}
