import { OFF_SCALE, type WeightSystem } from '@/src/domain/units';

import { type Amount, isBlank, readAmounts, readUnitCell } from './amounts';
import { type FileUnit } from './file-units';
import { isYes } from './column-contents';
import { readKind } from './column-names';
import type { Draft } from './draft';
import { type PassedOverReason, SENSOR_LIMITS_MGDL } from './findings';
import { giveTimeToNearest, keepApart } from './grid-times';
import { type GlucoseColumn, isShifted, type Layout } from './layout';
import { markUnknownMeals, spellOutMeals } from './meals';
import { type RowDate, RowDates } from './row-dates';
import { RowExtras } from './row-extras';
import { wantedRows } from './row-owners';
import type { RowResults } from './row-results';
import { isBlankRow } from './rows';
import type { Table } from './tables';
import { namesTimeOfDay, NO_TAG, readTag, type Tag, tagOfCell } from './tags';
import { UnitEvidence } from './unit-finding';
import { AVERAGE_WORDS, SUMMARY_WORDS } from './vocabulary';
import type { Clock, WhenReader } from './when';
import { mentioning, remembering } from './words';

const MAX_ROW_START = 200;
const NO_PILLS: readonly string[] = [];
const NO_CELLS: readonly string[] = [];
const NO_AMOUNTS: Amount[] = [];
/** For values that are words, and so say nothing about the file's unit. */
const AT_A_LIMIT = new UnitEvidence('mgdl');
const mentionsSummary = mentioning(SUMMARY_WORDS);
const mentionsAverage = mentioning(AVERAGE_WORDS);
/** Longer than a date alone, so that few cells need to be searched for words. */
const LONGEST_BARE_DATE = 10;

/** Reads one table's rows from the top down, and accounts for each in the results. */
export class RowReader {
  private readonly dates: RowDates;
  private readonly extras: RowExtras;
  private readonly firstDraft: number;
  private readonly isWantedPerson: ReturnType<typeof wantedRows>;
  /** The column of each reading in the current row. */
  private readonly draftColumns: number[] = [];
  /** The last row of values under the current date. */
  private gridRow = NO_CELLS;
  private readonly timeless: Draft[] = [];
  private readonly amountsOf = remembering(readAmounts);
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
    if (!results.people.wantsColumnOf(layout.weightOwner)) this.layout = { ...layout, weight: -1 };
    this.extras = new RowExtras(this.layout, profileWeightSystem, results.remarks);
    this.firstDraft = results.drafts.length;
    this.isWantedPerson = wantedRows(table, layout, results.people);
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
    if (!this.hasValue(cells, ownDate !== null))
      return this.readWithoutGlucose(cells, line, ownDate, layout.weight, layout.weightUnit);
    if (ownDate ? this.isDatedAverage(ownDate) : this.isSummary(cells)) return this.passOver('summary', line);
    if (!this.isWantedPerson(cells, line)) return this.passOver('otherPerson', line);

    const date = ownDate ?? (this.refillsGrid(cells, tag) ? null : this.dateFromAbove(cells, line));
    if (date) this.gridRow = cells;
    if (!date) results.skipped.badDate.push(line);
    else if (unit === 'unknown' || unit === 'otherQuantity') results.skipped.unreadable.push(line);
    else this.readValues(cells, line, date, tag, unit);
  }

  finish(): void {
    const drafts = this.results.drafts.slice(this.firstDraft);
    // Where most rows have a time, a missing one is a gap and not a paper log's habit.
    if (this.timeless.length * 2 <= drafts.length) for (const draft of this.timeless) draft.lacksTime = true;
    markUnknownMeals(drafts, this.layout.namesMeals, this.results.remarks.unknownMeal);
  }

  private passOver(reason: PassedOverReason, line: number): void {
    this.results.passedOver[reason].push(line);
  }

  private amountsIn(cells: readonly string[], { index }: GlucoseColumn): Amount[] {
    const amounts = cells[index] ? this.amountsOf(cells[index]) : NO_AMOUNTS;
    return this.layout.zeroIsBlank && amounts[0]?.value === 0 ? NO_AMOUNTS : amounts;
  }

  /** On a dated row anything written is meant as a value; on another, words are a remark. */
  private hasValue(cells: readonly string[], isDated: boolean): boolean {
    const { glucose } = this.layout;
    for (let at = 0; at < glucose.length; at += 1) {
      const amounts = this.amountsIn(cells, glucose[at]);
      if (amounts.length === 0) continue;
      if (isDated || amounts[0].kind !== 'unreadable' || /^\s*\d\S*\s*$/.test(cells[glucose[at].index])) return true;
    }
    return false;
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
    return layout.glucose.some((column) => [cells, gridRow].every((row) => this.amountsIn(row, column).length > 0));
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
    const isTitle =
      !date && cells.filter((cell) => cell.trim() !== '').length <= 2 && dates.readTitle(cells.slice(0, 2));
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

  private readValues(cells: readonly string[], line: number, date: RowDate, rowTag: Tag, unit: FileUnit | null): void {
    const { layout, draftColumns } = this;
    const { drafts, skipped, remarks } = this.results;
    const first = drafts.length;
    for (let at = 0; at < layout.glucose.length && !(drafts.length > first && layout.repeatsValues); at += 1) {
      const column = layout.glucose[at];
      const amounts = this.amountsIn(cells, column);
      if (amounts.length === 0) continue;
      if (!this.results.people.wantsColumnOf(column.owner)) {
        this.passOver('otherPerson', line);
        continue;
      }
      if (isShifted(cells, column.index, layout)) {
        drafts.length = first;
        return void skipped.unreadable.push(line);
      }
      const rowClock = this.dates.clockIn(cells, column.time);
      // "Bedtime" in place of a time.
      const wordForTime = rowClock === undefined ? this.tagOf(cells[column.time]) : null;
      if (wordForTime && !namesTimeOfDay(wordForTime)) {
        skipped.badDate.push(line);
        continue;
      }
      const clock = (column.time < 0 ? (column.clock ?? rowClock) : (rowClock ?? column.clock)) ?? null;
      const before = drafts.length;
      for (let nth = 0; nth < amounts.length; nth += 1) {
        const amount = amounts[nth];
        const draft = this.draftOf(amount, unit, column, wordForTime ?? rowTag, line, date, amount.clock ?? clock);
        if (!draft) continue;
        if (!draft.clock && !wordForTime && !layout.isGrid) this.timeless.push(draft);
        if (!draft.clock && before > first) keepApart(draft, drafts.slice(first, before));
        draftColumns[drafts.length - first] = column.index;
        drafts.push(draft);
      }
      this.dates.noteReading(clock);
    }
    if (drafts.length === first) return;
    if (layout.sharesTime) giveTimeToNearest(drafts.slice(first), this.dates.clockIn(cells, layout.time));
    this.extras.addTo(drafts, first, draftColumns, cells);
    if (rowTag === NO_TAG && layout.periods.some((index) => cells[index] && !isBlank(cells[index])))
      remarks.unknownTag.push(line);
  }

  private draftOf(
    amount: Amount,
    rowLabel: FileUnit | null,
    column: GlucoseColumn,
    rowTag: Tag,
    line: number,
    date: RowDate,
    clock: Clock | null,
  ): Draft | null {
    const { kind } = amount;
    const offScale = kind === 'high' || kind === 'low' ? kind : null;
    let { value } = amount;
    let evidence = AT_A_LIMIT;
    let note = amount.remark ?? '';
    if (kind === 'number') {
      if (value < column.lowest) return (this.passOver('sensorError', line), null);
      evidence = this.results.evidence[amount.label ?? rowLabel ?? column.label ?? 'none'];
      evidence.add(value);
    } else if (offScale) value = OFF_SCALE[offScale].glucoseMgdl;
    else if (this.layout.isSensorReport && (kind === 'belowSensor' || kind === 'aboveSensor')) {
      value = SENSOR_LIMITS_MGDL[kind];
      note = kind === 'belowSensor' ? 'Low' : 'High';
      this.results.remarks.sensorLimit.push(line);
    } else {
      this.results.skipped[kind === 'unreadable' ? 'unreadable' : 'outOfRange'].push(line);
      return null;
    }
    return {
      line,
      date,
      clock,
      isClockFromName: clock === column.clock,
      lacksTime: false,
      value,
      offScale,
      evidence,
      tag: tagOfCell(column.tag, rowTag),
      isInGrid: this.layout.isGrid,
      weightKg: null,
      pills: NO_PILLS,
      note,
      minute: 0,
      utcOffsetMinutes: null,
      period: 'other',
      glucoseMgdl: value,
    };
  }
}
