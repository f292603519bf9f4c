import { OFF_SCALE } from '@/src/domain/readings/units';

import { type Amount, isBlank, readAmounts } from './amounts';
import type { Draft } from './draft';
import type { FileUnit } from './file-units';
import { SENSOR_LIMITS_MGDL } from './findings';
import { giveTimeToNearest, keepApart } from './grid-times';
import { type GlucoseColumn, isShifted, type Layout } from './layout';
import { markUnknownMeals } from './meals';
import type { RowDate, RowDates } from './row-dates';
import type { RowExtras } from './row-extras';
import type { RowResults } from './row-results';
import { namesTimeOfDay, NO_TAG, readTag, type Tag, tagOfCell } from './tags';
import { UnitEvidence } from './unit-finding';
import type { Clock } from './when';
import { remembering } from './words';

const NO_PILLS: readonly string[] = [];
const NO_AMOUNTS: Amount[] = [];
/** For values that are words, and so say nothing about the file's unit. */
const AT_A_LIMIT = new UnitEvidence('mgdl');

/** Makes drafts of the glucose cells in one table's rows. */
export class RowValues {
  private readonly firstDraft: number;
  private readonly timeless: Draft[] = [];
  private readonly amountsOf = remembering(readAmounts);
  private readonly tagOf = remembering(readTag);

  constructor(
    private readonly layout: Layout,
    private readonly results: RowResults,
    private readonly dates: RowDates,
    private readonly extras: RowExtras,
  ) {
    this.firstDraft = results.drafts.length;
  }

  amountsIn(cells: readonly string[], { index }: GlucoseColumn): Amount[] {
    const amounts = cells[index] ? this.amountsOf(cells[index]) : NO_AMOUNTS;
    return this.layout.zeroIsBlank && amounts[0]?.value === 0 ? NO_AMOUNTS : amounts;
  }

  /** On a dated row anything written is meant as a value; on another, words are a remark. */
  hasValue(cells: readonly string[], isDated: boolean): boolean {
    const { glucose } = this.layout;
    for (let at = 0; at < glucose.length; at += 1) {
      const amounts = this.amountsIn(cells, glucose[at]);
      if (amounts.length === 0) continue;
      if (isDated || amounts[0].kind !== 'unreadable' || /^\s*\d\S*\s*$/.test(cells[glucose[at].index])) return true;
    }
    return false;
  }

  read(cells: readonly string[], line: number, date: RowDate, rowTag: Tag, unit: FileUnit | null): void {
    const { layout } = this;
    const { drafts, skipped, remarks } = this.results;
    const first = drafts.length;
    for (let at = 0; at < layout.glucose.length && !(drafts.length > first && layout.repeatsValues); at += 1) {
      const column = layout.glucose[at];
      const amounts = this.amountsIn(cells, column);
      if (amounts.length === 0) continue;
      if (!this.results.people.wants(column.owner)) {
        this.results.passedOver.otherPerson.push(line);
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
        drafts.push(draft);
      }
      this.dates.noteReading(clock);
    }
    if (drafts.length === first) return;
    if (layout.sharesTime) giveTimeToNearest(drafts.slice(first), this.dates.clockIn(cells, layout.time));
    this.extras.addTo(drafts, first, cells);
    if (rowTag === NO_TAG && layout.periods.some((index) => cells[index] && !isBlank(cells[index])))
      remarks.unknownTag.push(line);
  }

  /** Settles what takes the whole table, and gives its drafts. */
  finish(): Draft[] {
    const drafts = this.results.drafts.slice(this.firstDraft);
    // Where most rows have a time, a missing one is a gap and not a paper log's habit.
    if (this.timeless.length * 2 <= drafts.length) for (const draft of this.timeless) draft.lacksTime = true;
    markUnknownMeals(drafts, this.results.remarks.unknownMeal);
    return drafts;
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
      if (value < column.lowest) return (this.results.passedOver.sensorError.push(line), null);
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
      column,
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
