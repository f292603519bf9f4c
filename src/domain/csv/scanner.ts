import type { Period } from '@/src/domain/periods';
import type { WeightSystem } from '@/src/domain/units';
import { MAX_NOTE_LENGTH } from '@/src/validators/records';

import { type Amount, isBlank, readAmounts, readWeight, splitUnit, type UnitLabel, weightSystemIn } from './amounts';
import { splitNames, unguardFormulas } from './cell-text';
import { guessColumns, isMark, namesDateOrTime } from './columns';
import type { WrittenDate } from './dates';
import { noLines, REMARKS, SENSOR_LIMITS_MGDL, SKIP_REASONS } from './findings';
import { type Header, isBlankRow, mayBeHeader } from './header';
import { type GlucoseColumn, isShifted, type Layout, layoutOf, readKind } from './layout';
import type { Role } from './roles';
import { NO_TAG, readTag, type Tag } from './tags';
import { UnitEvidence } from './unit-finding';
import { type Clock, createWhenReader, type When } from './when';
import { cutTo, remembering, squash } from './words';

/** A row's date and time, before the file's date order is known. */
export interface Dated {
  line: number;
  date: WrittenDate;
  clock: Clock | null;
}

/** A reading as its row gives it. */
export interface Draft extends Dated {
  value: number;
  evidence: UnitEvidence;
  tag: Tag;
  weightKg: number | null;
  pills: readonly string[];
  note: string;
  // These four are set once the file's date order and unit are known, which spares a second object for each row.
  minute: number;
  /** Null when the file gives none, and the device's zone applies. */
  utcOffsetMinutes: number | null;
  period: Period;
  glucoseMgdl: number;
}

export type Weighing = Dated & { weightKg: number };

const MGDL_PER_GRAM_PER_LITRE = 100;
const OTHER_QUANTITY = /^(u|iu|ie|units?|g|grams?|mg|kg|lbs?|min|minutes|mmhg|bpm|steps|kcal|mmolmol|percent)$/;
const DOTTED_TIME = /^(\d\d?)\.(\d\d)\.\d\d\s*$/;
const SUMMARY_ROW = /^\s*(total|sum|average|mean|min|max)/i;
const NO_PILLS: readonly string[] = [];
const NO_WHEN: When = { date: null, clock: null };

function readUnitCell(cell: string): UnitLabel | 'otherQuantity' | 'unknown' | null {
  if (isBlank(cell)) return null;
  const { label, rest } = splitUnit(cell);
  if (label && squash(rest) === '') return label;
  return cell.trim() === '%' || OTHER_QUANTITY.test(squash(cell)) ? 'otherQuantity' : 'unknown';
}

/** Reads rows one at a time. Nothing that takes the whole file to decide is decided here. */
export class Scanner {
  readonly drafts: Draft[] = [];
  readonly weighings: Weighing[] = [];
  readonly skipped = noLines(SKIP_REASONS);
  readonly remarks = noLines(REMARKS);
  readonly evidence = { mgdl: new UnitEvidence('mgdl'), mmol: new UnitEvidence('mmol'), none: new UnitEvidence(null) };
  readonly when = createWhenReader();
  ignored = 0;
  hasTimes = false;
  hasPeriods = false;

  private layout: Layout;
  private lastDraftLine = 0;
  // Most rows repeat these cells of the row above, and comparing is cheaper than looking up.
  private lastDateCell = '';
  private lastDated = NO_WHEN;
  private lastUnitCell = '';
  private lastUnit: ReturnType<typeof readUnitCell> = null;
  private readonly sensorLimits = new UnitEvidence('mgdl');
  private readonly layouts = new Map<string, Layout>();
  private readonly amountsOf = remembering(readAmounts);
  private readonly unitOf = remembering(readUnitCell);
  private readonly tagOf = remembering(readTag);
  private readonly kindOf = remembering(readKind);
  private readonly weightSystemOf = remembering(weightSystemIn);
  private readonly isDateName = remembering(namesDateOrTime);
  private readonly weightOf = {
    si: remembering((cell) => readWeight(cell, 'si')),
    us: remembering((cell) => readWeight(cell, 'us')),
  };
  private readonly pillsOf = remembering((cell) => {
    const text = unguardFormulas(cell.trim());
    // Other apps separate names with commas; in the "pills" column a comma is part of a name.
    const isOwn = squash(this.layout.names[this.layout.pills]) === 'pills';
    return isOwn ? splitNames(text) : splitNames(isBlank(text) ? '' : text.replace(/,(?!\s*\d)/g, ';'));
  });

  constructor(
    private readonly header: Header,
    roles: readonly Role[],
    private readonly profileWeightSystem: WeightSystem,
  ) {
    this.layout = layoutOf(header, roles);
    this.layouts.set(header.names.join('\n'), this.layout);
  }

  readRow(cells: readonly string[], line: number): void {
    const { layout } = this;
    const { date, clock } = this.whenOf(cells);
    if (!date) return this.readUndated(cells, line);
    if (clock) this.hasTimes = true;

    const kind = layout.kind < 0 ? 'glucose' : this.kindOf(cells[layout.kind] ?? '');
    const unitCell = layout.unit < 0 ? '' : (cells[layout.unit] ?? '');
    if (unitCell !== this.lastUnitCell) this.lastUnit = this.unitOf((this.lastUnitCell = unitCell));
    const unit = this.lastUnit;
    const tag = this.rowTag(cells);
    const isOtherRow =
      kind === 'somethingElse' || (layout.sharesValues && (kind !== 'glucose' || unit === 'otherQuantity'));
    if (isOtherRow || tag.isControlTest) {
      this.ignored += 1;
      if (kind === 'weight')
        this.addWeighing({ line, date, clock }, cells, layout.glucose[0]?.index ?? -1, layout.unit);
      return;
    }

    let values = 0;
    for (let at = 0; at < layout.glucose.length && !(values > 0 && layout.repeatsValues); at += 1) {
      const column = layout.glucose[at];
      const cell = cells[column.index];
      if (!cell) continue;
      const amounts = this.amountsOf(cell);
      if (amounts.length === 0 || (layout.zeroIsBlank && amounts[0].value === 0)) continue;
      if (
        unit === 'unknown' ||
        unit === 'otherQuantity' ||
        isShifted(cells, column.index, layout, this.header.delimiter)
      ) {
        this.skipped.unreadable.push(line);
        return;
      }
      for (let nth = 0; nth < amounts.length; nth += 1) {
        const draft = this.draftOf(amounts[nth], unit, column, tag, line, date, clock);
        values += 1;
        if (!draft) continue;
        // A row's weight, pills and note go with its first reading.
        if (this.lastDraftLine !== line) this.addExtras(draft, cells);
        this.lastDraftLine = line;
        this.drafts.push(draft);
      }
    }
    if (values > 0) return;
    if (cells.length > layout.usualWidth && !isBlankRow(cells.slice(layout.names.length)))
      this.skipped.unreadable.push(line);
    else {
      this.ignored += 1;
      this.addWeighing({ line, date, clock }, cells, layout.weight, layout.weightUnit);
    }
  }

  /** The date and time may each have a column, share one, or both be in a column called "Time". */
  private whenOf(cells: readonly string[]): When {
    const { layout } = this;
    const dateCell = layout.date < 0 ? '' : cells[layout.date];
    const timeCell = layout.time < 0 ? '' : cells[layout.time];
    const halfDay = layout.meridiem < 0 ? '' : (cells[layout.meridiem] ?? '');
    let when = NO_WHEN;
    if (dateCell && timeCell) when = this.whenOfBoth(dateCell, timeCell, halfDay);
    else if (dateCell || timeCell) when = this.when.read((dateCell || timeCell) + halfDay);
    if (!layout.isUtc || when.clock?.offset !== null) return when;
    return { date: when.date, clock: { minute: when.clock.minute, offset: 'utc' } };
  }

  private whenOfBoth(dateCell: string, timeCell: string, halfDay: string): When {
    if (dateCell !== this.lastDateCell) this.lastDated = this.when.read((this.lastDateCell = dateCell));
    const dated = this.lastDated;
    // Beside a date, the Nordic "12.05.10" is a time.
    const timeText = timeCell.length > 6 ? timeCell.replace(DOTTED_TIME, '$1:$2') : timeCell;
    const timed = this.when.read(halfDay ? timeText + halfDay : timeText);
    if (timed.date && dated.clock) return dated;
    if (timed.clock) return { date: dated.date, clock: timed.clock };
    return isBlank(timeCell) ? dated : NO_WHEN;
  }

  /** A blank row, a new header, a line between sections, or a reading whose date cannot be read. */
  private readUndated(cells: readonly string[], line: number): void {
    if (isBlankRow(cells)) return;
    if (mayBeHeader(cells) && cells.some(this.isDateName)) return this.useHeader(cells.map((name) => name.trim()));

    const { glucose, date, time, kind, isSensorReport, sharesValues, names } = this.layout;
    const dateCell = cells[date < 0 ? time : date] ?? '';
    const amounts = glucose.flatMap(({ index }) => this.amountsOf(cells[index] ?? ''));
    const rowKind = this.kindOf(cells[kind] ?? '');
    const isOtherRow = rowKind === 'somethingElse' || (sharesValues && rowKind !== 'glucose');
    const hasValue = amounts.some((amount) => amount.kind !== 'unreadable');
    // A row with the wrong separator lands whole in its first cell.
    const isMangled =
      cells.length < names.length ? /\d:\d\d.*\d/.test(cells[0]) : amounts.length > 0 && /\d/.test(dateCell);
    if (isOtherRow || SUMMARY_ROW.test(cells[0]) || (isSensorReport && isBlank(dateCell)) || !(hasValue || isMangled))
      this.ignored += 1;
    else this.skipped[hasValue || cells.length === names.length ? 'badDate' : 'unreadable'].push(line);
  }

  private useHeader(names: string[]): void {
    const key = names.join('\n');
    this.layout = this.layouts.get(key) ?? layoutOf({ names, sample: [] }, guessColumns(names, []).roles);
    this.layouts.set(key, this.layout);
  }

  private rowTag(cells: readonly string[]): Tag {
    const { periods, flags, kind, names } = this.layout;
    let text = kind < 0 ? '' : (cells[kind] ?? '');
    for (let at = 0; at < periods.length; at += 1) {
      const cell = cells[periods[at]];
      if (cell) text = text ? `${text},${cell}` : cell;
    }
    for (let at = 0; at < flags.length; at += 1) if (isMark(cells[flags[at]] ?? '')) text += `,${names[flags[at]]}`;
    return text ? this.tagOf(text) : NO_TAG;
  }

  private draftOf(
    amount: Amount,
    rowLabel: UnitLabel | null,
    column: GlucoseColumn,
    rowTag: Tag,
    line: number,
    date: WrittenDate,
    clock: Clock | null,
  ): Draft | null {
    let { value } = amount;
    let evidence = this.sensorLimits;
    let note = '';
    if (amount.kind === 'number') {
      const label = amount.label ?? rowLabel ?? column.label;
      if (label === 'gramsPerLitre') value = Number((value * MGDL_PER_GRAM_PER_LITRE).toFixed(6));
      evidence = this.evidence[label === 'gramsPerLitre' ? 'mgdl' : (label ?? 'none')];
      evidence.add(value);
    } else if (this.layout.isSensorReport && (amount.kind === 'belowSensor' || amount.kind === 'aboveSensor')) {
      value = SENSOR_LIMITS_MGDL[amount.kind];
      note = amount.kind === 'belowSensor' ? 'Low' : 'High';
      this.remarks.sensorLimit.push(line);
    } else {
      this.skipped[amount.kind === 'unreadable' ? 'unreadable' : 'outOfRange'].push(line);
      return null;
    }
    const tag = column.tag ?? rowTag;
    if (tag.period || tag.side) this.hasPeriods = true;
    return {
      line,
      date,
      clock,
      value,
      evidence,
      tag,
      weightKg: null,
      pills: NO_PILLS,
      note,
      minute: 0,
      utcOffsetMinutes: null,
      period: 'other',
      glucoseMgdl: value,
    };
  }

  private addExtras(draft: Draft, cells: readonly string[]): void {
    const { weight, weightUnit, pills, note } = this.layout;
    if (weight >= 0 && cells[weight]) draft.weightKg = this.weightIn(cells, weight, weightUnit, draft.line);
    if (pills >= 0 && cells[pills]) draft.pills = this.pillsOf(cells[pills]);
    const written = note < 0 ? '' : cells[note];
    if (!written || written === '\r') return;
    const text = `${draft.note} ${unguardFormulas(written.trim())}`.trim();
    if (text.length > MAX_NOTE_LENGTH) this.remarks.noteCut.push(draft.line);
    draft.note = cutTo(text, MAX_NOTE_LENGTH);
  }

  private addWeighing(dated: Dated, cells: readonly string[], column: number, unitColumn: number): void {
    const weightKg = column >= 0 && cells[column] ? this.weightIn(cells, column, unitColumn, dated.line) : null;
    if (weightKg !== null) this.weighings.push({ ...dated, weightKg });
  }

  private weightIn(cells: readonly string[], column: number, unitColumn: number, line: number): number | null {
    const cell = cells[column];
    const unitCell = unitColumn < 0 ? '' : (cells[unitColumn] ?? '').trim();
    const named = unitCell ? (this.weightSystemOf(unitCell) ?? 'unknown') : this.layout.weightSystem;
    const system = named ?? this.weightSystemOf(cell);
    const weightKg = this.weightOf[system === 'unknown' || system === null ? this.profileWeightSystem : system](cell);
    if (weightKg === null) return null;
    if (system === 'unknown' || Number.isNaN(weightKg)) {
      this.remarks.badWeight.push(line);
      return null;
    }
    if (system === null) this.remarks.weightUnitAssumed.push(line);
    return weightKg;
  }
}
