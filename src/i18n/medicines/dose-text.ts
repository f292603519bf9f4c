import { type Amounted, type InsulinTotal, unitOf } from '@/src/domain/medicines/amounts';
import type { TakenDose } from '@/src/domain/medicines/doses';
import { type PillById, pillsTakenWith } from '@/src/domain/medicines/pill-labels';
import { dayOf, HOUR_MS, minuteFromText, minuteOfDay } from '@/src/domain/time/wall-clock';
import type { Formatter } from '@/src/i18n/formatter';
import { pillText } from '@/src/i18n/phrases';
import { recurrenceText } from '@/src/i18n/schedule-text';
import type { Dosage, PillChange, PillSchedule, Reading } from '@/src/validators/records';

type Taken = Amounted & { isInsulin?: boolean };

export const unitsText = (units: number, format: Formatter): string =>
  format.t('doses.units', { count: units, shown: format.number(units) });

/** "6 units", "2 tablets", "500 mg", or nothing. */
export function amountText({ dose, amount, isInsulin }: Taken, format: Formatter): string {
  if (amount === null) return dose;
  if (isInsulin) return unitsText(amount, format);
  const unit = unitOf(dose);
  return unit === null ? `${format.number(amount)} × ${dose}` : `${format.number(amount)} ${unit}`.trim();
}

/** "Humalog 6 units". */
export const takenText = (dose: Taken & { name: string }, format: Formatter): string =>
  pillText({ name: dose.name, dose: amountText(dose, format) });

const fixedDosageText = ({ dose, doseByTime }: Dosage): string =>
  doseByTime.length > 0 ? doseByTime.map((each) => each.dose).join(', ') : dose;

/** "500 mg", "10 units, 14 units" or "amount varies". */
export const dosageText = (dosage: Dosage, format: Formatter): string =>
  dosage.varies ? format.t('doses.varies') : fixedDosageText(dosage);

/** "Metformin 500 mg". An amount that varies is left out. */
export const medicineText = (medicine: Dosage & { name: string }): string =>
  pillText({ name: medicine.name, dose: medicine.varies ? '' : fixedDosageText(medicine) });

export const insulinTotalText = ({ units, isPartial }: InsulinTotal, format: Formatter): string =>
  format.t(isPartial ? 'doses.insulinAtLeast' : 'doses.insulinTotal', { units: unitsText(units, format) });

/** "8:00, 20:00 · Every day". */
export const scheduleText = (schedule: PillSchedule, format: Formatter): string =>
  schedule.times.length === 0
    ? format.t('pills.noTimes')
    : `${schedule.times.map((time) => format.time(minuteFromText(time))).join(', ')} · ${recurrenceText(schedule, format)}`;

/** "8:00" today, "Tue 23:00" within a week, and otherwise with its date. */
export function whenText(wallTime: number, today: number, format: Formatter, namesToday = false): string {
  const [day, time] = [dayOf(wallTime), format.time(minuteOfDay(wallTime))];
  if (day === today) return namesToday ? format.t('doses.todayAt', { time }) : time;
  const date = Math.abs(day - today) < 7 ? format.weekday(day) : format.dateWithWeekday(day);
  return format.t('doses.dayAt', { day: date, time });
}

const HOURS_AS_DAYS = 72;

/** "25 hours" or "8 days". */
export function gapText(ms: number, format: Formatter): string {
  const hours = Math.round((2 * ms) / HOUR_MS) / 2;
  const [unit, count] =
    hours < HOURS_AS_DAYS ? (['hours', hours] as const) : (['days', Math.round(hours / 24)] as const);
  return format.t(`pills.effect.${unit}`, { count, shown: format.number(count) });
}

/** What was taken with a reading: its doses, and the pills that it names without one. */
export function pillTextsOf(
  row: { reading?: Reading; doses?: readonly TakenDose[] },
  pillById: PillById,
  format: Formatter,
): string[] {
  const { reading, doses = [] } = row;
  const named = reading ? pillsTakenWith(reading, pillById) : [];
  const others = named.filter(({ pillId }) => !doses.some((dose) => dose.pillId === pillId));
  return [...doses.map((dose) => takenText(dose, format)), ...others.map(pillText)];
}

export function changeText(change: PillChange['change'], format: Formatter): string {
  if (change.of === 'dose') return dosageText(change, format);
  if (change.of === 'pause') return format.t(change.active ? 'pills.active' : 'pills.paused');
  if (change.of !== 'schedule') return change.of === 'name' ? change.formerName : '';
  const schedule = scheduleText(change, format);
  if (change.firstDue === null) return schedule;
  return format.t('pills.scheduleFrom', { schedule, date: format.date(dayOf(change.firstDue)) });
}
