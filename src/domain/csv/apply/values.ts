// The readings, doses and entries in a row.
import { a1cScales } from '@/src/domain/entries/a1c';
import { isWithinScale, OFF_SCALE, weightScales } from '@/src/domain/readings/units';
import { MINUTES_IN_DAY, wallTimeFrom } from '@/src/domain/time/wall-clock';
import { MAX_AMOUNT } from '@/src/validators/medicines/records';

import {
  type Amount,
  isBlank,
  isReadable,
  isYes,
  isYesOrNo,
  readAmounts,
  readDoses,
  readNumber,
} from '../cells/amounts';
import { doseNameIn, mentionsInsulin, readKind } from '../cells/names';
import { splitNames, unguardFormulas } from '../cells/own-text';
import { a1cUnitIn, isInsulinUnit, quantityOf, splitUnit, weightSystemIn } from '../cells/units';
import { remembering } from '../cells/words';
import { type Column, fileScales, type FileUnit, positionsOf, type Role } from '../recipe';
import { type Found, type FoundEntry, type FoundReading, joinedNotes, type Reason, type Timed } from './found';
import { type Job, type Row, Times } from './times';

const SENSOR_MGDL = { low: 40, high: 400, lowestCode: 39 };
const NO_PILLS: readonly string[] = [];

/** What the glucose columns of a row hold, going by its unit and then its type. */
export const kindOfRow = (type: string, unit: string): ReturnType<typeof readKind> => {
  const [byType, byUnit] = [readKind(type), quantityOf(unit)];
  return byUnit && (byUnit !== 'glucose' || byType === 'unknown') && byType !== 'other' ? byUnit : byType;
};

const timeOf = (
  { table, row, day, minute, utcOffsetMinutes, period, isPeriodStated, hasTime }: Timed,
  column: number,
): Timed => ({
  table,
  row,
  column,
  day,
  minute,
  utcOffsetMinutes,
  period,
  isPeriodStated,
  hasTime,
});

export class Values {
  private readonly times: Times;
  private readonly glucose: number[];
  private readonly others: number[];
  private readonly first: Partial<Record<Role, number>> = {};
  private readonly amountsOf = remembering(readAmounts);
  private readonly dosesOf = remembering(readDoses);
  private readonly numberOf = remembering(readNumber);
  private readonly namesOf = remembering((cell) => splitNames(unguardFormulas(cell)));
  private readonly unitOf = remembering((cell) => splitUnit(cell).unit ?? (isBlank(cell) ? null : 'unknown'));
  private readonly kindOf = remembering((type) => remembering((unit) => kindOfRow(type, unit)));
  private readonly doseNameOf = remembering(doseNameIn);
  /** Where the records of the row in hand start in `found`. */
  private start = 0;

  constructor(
    private readonly columns: readonly Column[],
    private readonly names: readonly string[],
    private readonly job: Job,
    private readonly found: Found[],
  ) {
    this.times = new Times(columns, job);
    this.glucose = positionsOf(columns, 'glucose');
    this.others = positionsOf(columns, 'dose', 'medicine', 'weight', 'a1c', 'pills', 'note', 'labelledNote');
    columns.forEach(({ role }, at) => (this.first[role] ??= at));
  }

  isOtherKind(cells: readonly string[]): boolean {
    return this.kindIn(cells) === 'other';
  }

  /** Whether a cell where a number belongs seems to hold one. Words there are a remark. */
  hasNumber(cells: readonly string[]): boolean {
    return positionsOf(this.columns, 'glucose', 'dose', 'weight', 'a1c').some(
      (at) => cells[at] && (/^\d\S*$/.test(cells[at]) || this.amountsOf(cells[at]).some(isReadable)),
    );
  }

  /** False when the row has nothing in any column that is stored. */
  read(row: Row): boolean {
    const { cells } = row;
    const { columns, glucose, others } = this;
    const kind = this.kindIn(cells);
    // Where doses or weights have a column of their own, the glucose column holds glucose on their rows too.
    const isGlucose =
      kind === 'glucose' ||
      kind === 'tag' ||
      (kind !== 'other' && this.first[kind as Role] !== undefined && kind !== 'note');
    let isFilled = false;
    this.start = this.found.length;
    for (let nth = 0; nth < glucose.length; nth += 1) {
      const at = glucose[nth];
      const amounts = cells[at] ? this.amountsOf(cells[at]) : undefined;
      if (!amounts?.length) continue;
      isFilled = true;
      if (isGlucose) for (let each = 0; each < amounts.length; each += 1) this.addReading(row, at, amounts[each]);
      else if (kind === 'other') this.note('otherKind', row, at);
      else this.addOther(row, at, kind as Role);
    }
    for (let nth = 0; nth < others.length; nth += 1) {
      const at = others[nth];
      if (!cells[at] || (columns[at].role !== 'note' && isBlank(cells[at]))) continue;
      isFilled = true;
      this.addOther(row, at, columns[at].role);
    }
    return isFilled;
  }

  private cellOf(cells: readonly string[], role: Role): string {
    const at = this.first[role];
    return at === undefined ? '' : (cells[at] ?? '');
  }

  private kindIn(cells: readonly string[]): Exclude<ReturnType<typeof readKind>, 'unknown'> {
    const kind = this.kindOf(this.cellOf(cells, 'kind'))(this.cellOf(cells, 'unit'));
    return kind !== 'unknown' ? kind : this.columns[this.first.kind ?? 0].takesUnknown ? 'glucose' : 'other';
  }

  private note(reason: Reason, { table, row }: Row, column: number): void {
    this.job.notes[reason].push({ table, row, column });
  }

  private addReading(row: Row, at: number, amount: Amount): void {
    const { recipe } = this.job;
    const column = this.columns[at];
    const rowUnit = this.unitOf(this.cellOf(row.cells, 'unit'));
    const named = amount.unit ?? (rowUnit === 'unknown' ? undefined : rowUnit) ?? column.unit;
    const unit: FileUnit = named && named !== recipe.wrongUnit ? named : recipe.unit;
    const { value, offScale = null, pastSensor } = amount;
    const scale = fileScales[unit];
    let glucoseMgdl = scale.toStored(value);
    let problem: Reason | undefined;
    if (offScale) glucoseMgdl = OFF_SCALE[offScale].glucoseMgdl;
    else if (pastSensor && column.isSensor) glucoseMgdl = SENSOR_MGDL[pastSensor];
    else if (!isReadable(amount) || (rowUnit === 'unknown' && !named)) problem = 'unreadable';
    else if (column.isSensor && glucoseMgdl < SENSOR_MGDL.lowestCode) problem = 'sensorError';
    else if (!(value >= scale.min && value <= scale.max)) problem = 'outOfRange';
    if (problem && value !== 0) this.note(problem, row, at);

    const timed = problem && !amount.dose ? null : this.times.of(row, at, at, amount.clock);
    if (!timed) return;
    const reading: FoundReading | undefined = problem
      ? undefined
      : {
          kind: 'readings',
          id: '',
          table: timed.table,
          row: timed.row,
          column: at,
          day: timed.day,
          minute: timed.minute,
          utcOffsetMinutes: timed.utcOffsetMinutes,
          period: timed.period,
          isPeriodStated: timed.isPeriodStated,
          hasTime: timed.hasTime,
          glucoseMgdl,
          offScale,
          unit,
          weightKg: null,
          pills: NO_PILLS,
          note: amount.remark ?? '',
        };
    if (reading) this.add(reading);
    if (amount.dose) this.addDose(row, timed, reading, this.doseNameOf(this.names[at]), amount.dose, 'u');
  }

  /** Equal values in two columns are two tests or two doses, so they must not be given one minute. */
  private add(item: Found): void {
    const said = (each: Found): unknown =>
      each.kind === 'doses' ? each.name + each.amount : each.kind === 'readings' && each.glucoseMgdl;
    for (let at = this.start; at < this.found.length && !item.hasTime; at += 1) {
      const other = this.found[at];
      if (other.minute === item.minute && other.column !== item.column && said(other) === said(item) && said(item))
        item.minute = (item.minute + 1) % MINUTES_IN_DAY;
    }
    this.found.push(item);
  }

  /** The reading that a column belongs to: that of its glucose column, or else the row's first. */
  private readingFor({ of, slot, minute, role }: Column): FoundReading | undefined {
    if (of === undefined && (slot || minute !== undefined || role === 'glucose')) return undefined;
    for (let at = this.start; at < this.found.length; at += 1) {
      const item = this.found[at];
      if (item.kind === 'readings' && (of === undefined || item.column === of)) return item;
    }
    return undefined;
  }

  private addOther(row: Row, at: number, role: Role): void {
    const { cells } = row;
    const column = this.columns[at];
    const cell = cells[at];
    const reading = this.readingFor(column);
    const when = (): Timed | null => (reading ? timeOf(reading, at) : this.times.of(row, at, column.of ?? at));
    const medicine = unguardFormulas(this.cellOf(cells, 'medicine'));

    if (role === 'pills' && !(isYesOrNo(cell) && !column.medicine)) {
      const names = !isYesOrNo(cell) ? this.namesOf(cell) : isYes(cell) ? [column.medicine ?? ''] : NO_PILLS;
      if (reading) return void (reading.pills = reading.pills.length > 0 ? [...reading.pills, ...names] : names);
      const timed = names.length > 0 && !(this.columns[at + 1]?.namedBy === at && cells[at + 1]) && when();
      if (timed) for (const name of names) this.addDose(row, timed, undefined, name, null, '');
    } else if (role === 'medicine') {
      // Only a file that words its doses has one without a number.
      const timed = this.first.strength !== undefined && !this.cellOf(cells, 'dose') && when();
      if (timed) this.addDose(row, timed, reading, medicine, null, this.cellOf(cells, 'unit'));
    } else if (role === 'dose') {
      const rowUnit = this.cellOf(cells, 'unit');
      const isInsulinColumn = this.first.strength === undefined && mentionsInsulin(this.names[at]);
      const columnUnit = column.doseUnit ?? (quantityOf(rowUnit) === 'dose' ? rowUnit : isInsulinColumn ? 'u' : '');
      // Where other rows name their medicine, one that does not may be any of them.
      const isNamedByRow = column.namedBy !== undefined;
      for (const { amount, unit, name } of this.dosesOf(cell)) {
        if (!(amount <= MAX_AMOUNT)) this.note(Number.isNaN(amount) ? 'unreadable' : 'outOfRange', row, at);
        const timed = amount <= MAX_AMOUNT && when();
        const called = name || medicine || cells[column.namedBy ?? -1] || column.medicine;
        const amountUnit = unit || columnUnit || (called || isNamedByRow ? '' : 'u');
        if (timed) this.addDose(row, timed, reading, called || this.unnamedDose(cells, at), amount, amountUnit);
      }
    } else if (role === 'weight' || role === 'a1c') {
      const { value, words } = this.numberOf(cell);
      const unitText = words || this.cellOf(cells, `${role}Unit`) || this.cellOf(cells, 'unit');
      const a1cUnit = a1cUnitIn(unitText) ?? column.a1cUnit ?? (value > a1cScales.percent.max ? 'mmolMol' : 'percent');
      const scale =
        role === 'a1c' ? a1cScales[a1cUnit] : weightScales[weightSystemIn(unitText) ?? column.weightSystem ?? 'si'];
      if (value === 0) return;
      const ownUnit = words || this.cellOf(cells, `${role}Unit`);
      if (Number.isNaN(value) || (!isBlank(ownUnit) && quantityOf(ownUnit) !== role))
        return this.note('unreadable', row, at);
      if (!isWithinScale(value, scale)) return this.note('outOfRange', row, at);
      const holder =
        role === 'weight' && reading?.weightKg === null
          ? reading
          : this.entryAt(when(), role === 'a1c' ? 'a1c' : 'weightKg');
      if (holder && role === 'weight') holder.weightKg = scale.toStored(value);
      else if (holder?.kind === 'entries') holder.a1c = { value, unit: a1cUnit };
    } else {
      const holder = reading ?? this.entryAt(when());
      const text = unguardFormulas(cell);
      if (holder) holder.note = joinedNotes(holder.note, role === 'note' ? text : `${this.names[at]}: ${text}`);
    }
  }

  private unnamedDose(cells: readonly string[], at: number): string {
    const type = this.cellOf(cells, 'kind');
    return this.doseNameOf(this.kindOf(type)('') === 'dose' ? type : this.names[at]);
  }

  /** The row's entry for that time which still has room for `field`, or a new one. */
  private entryAt(timed: Timed | null, field?: 'a1c' | 'weightKg'): FoundEntry | undefined {
    if (!timed) return undefined;
    for (const item of this.found.slice(this.start))
      if (item.kind === 'entries' && item.minute === timed.minute && !(field && item[field])) return item;
    const entry: FoundEntry = { ...timed, kind: 'entries', id: '', weightKg: null, a1c: null, note: '' };
    this.found.push(entry);
    return entry;
  }

  private addDose(
    { cells }: Row,
    timed: Timed,
    reading: FoundReading | undefined,
    name: string,
    amount: number | null,
    unit: string,
  ): void {
    const isWorded = this.first.strength !== undefined;
    const isInsulin = unit || isWorded ? isInsulinUnit(unit) : mentionsInsulin(name);
    const answer = this.cellOf(cells, 'answer');
    const { date, clock } = this.job.whenOf(this.cellOf(cells, 'due'));
    const dueDay = date?.[this.job.recipe.dateOrder] ?? NaN;
    const dueWallTime = clock && dueDay > 0 ? wallTimeFrom(dueDay, clock.minute) : null;
    const isSkipped = isYesOrNo(answer) && !isYes(answer);
    if (isSkipped && dueWallTime === null) return void this.job.notes.nothing.push(timed);
    this.add({
      ...timed,
      kind: 'doses',
      id: '',
      name,
      amount,
      dose: isWorded ? unguardFormulas(this.cellOf(cells, 'strength')) : unit && !isInsulin ? `${amount} ${unit}` : '',
      isInsulin,
      answer: isSkipped ? 'skipped' : 'taken',
      dueWallTime,
      reading,
    });
  }
}
