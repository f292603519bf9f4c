// What was due, when and in what amount. Every screen and notification reads it from here.

import { type DayRule, nextDueDay } from '@/src/domain/reminders/recurrence';
import { type DayRange, dayOf, minuteFromText, wallTimeFrom } from '@/src/domain/time/wall-clock';
import type { DueItem, PillSchedule } from '@/src/validators/records';

import { changesOf, labelAt, type Medicine, scheduleOf } from './medicine';

/** Wall times: later than `after`, and up to `until`. */
export interface Span {
  after: number;
  until: number;
}

export type DuePeriod = DayRule & Span & { times: readonly string[] };

/** Each step lasts until the next begins. */
const spans = <Step extends { from: number }>(steps: readonly Step[]): (Step & { until: number })[] =>
  steps.map((step, index) => ({ ...step, until: steps[index + 1]?.from ?? Infinity }));

/** The stretches in which a schedule held and the medicine was not paused. */
export function duePeriods(medicine: Medicine): DuePeriod[] {
  const start = changesOf(medicine, 'start')[0]?.from;
  const end = medicine.deleted ? (changesOf(medicine, 'end').at(-1)?.from ?? 0) : Infinity;
  const schedules = spans<PillSchedule & { from: number }>([
    // A pill can arrive before the record of its start.
    { ...scheduleOf(medicine), from: start ?? medicine.updatedAt },
    ...changesOf(medicine, 'schedule').map(({ from, change }) => ({ ...change, from })),
  ]);
  const pauses = changesOf(medicine, 'pause').map(({ from, change }) => ({ from, active: change.active }));
  const inUse = spans([{ from: 0, active: medicine.active }, ...pauses]).filter(({ active }) => active);
  const own = schedules.flatMap((schedule) =>
    inUse.map((stretch) => ({
      ...scheduleOf(schedule),
      after: Math.max(
        start ?? 0,
        schedule.from,
        stretch.from,
        'firstDue' in schedule ? Number(schedule.firstDue) - 1 : 0,
      ),
      until: Math.min(end, schedule.until, stretch.until),
    })),
  );
  return [...own, ...medicine.merged.flatMap(duePeriods)].filter(
    ({ times, after, until }) => times.length > 0 && after < until,
  );
}

function* timesOf(period: DuePeriod, span: Span): Generator<number> {
  const [after, until] = [Math.max(period.after, span.after), Math.min(period.until, span.until)];
  const minutes = period.times.map(minuteFromText).sort((a, b) => a - b);
  if (after >= until || minutes.length === 0) return;
  for (
    let day = nextDueDay(period, dayOf(after));
    day < Infinity && day <= dayOf(until);
    day = nextDueDay(period, day + 1)
  ) {
    for (const minute of minutes) {
      const wallTime = wallTimeFrom(day, minute);
      if (wallTime > after && wallTime <= until) yield wallTime;
    }
  }
}

export const spanOf = ({ firstDay, lastDay }: DayRange): Span => ({
  after: wallTimeFrom(firstDay, 0) - 1,
  until: wallTimeFrom(lastDay + 1, 0) - 1,
});

/** In order, each once. */
export const dueTimes = (periods: readonly DuePeriod[], span: Span): number[] =>
  [...new Set(periods.flatMap((period) => [...timesOf(period, span)]))].sort((a, b) => a - b);

export const isDueAt = (periods: readonly DuePeriod[], wallTime: number): boolean =>
  dueTimes(periods, { after: wallTime - 1, until: wallTime }).length > 0;

/** Infinity when nothing more is due. */
export const nextDueTime = (periods: readonly DuePeriod[], after: number): number =>
  Math.min(...periods.map((period) => timesOf(period, { after, until: Infinity }).next().value ?? Infinity));

/** The latest at or before `until`. */
export function lastDueTime(periods: readonly DuePeriod[], until: number): number | undefined {
  const earliest = Math.min(...periods.map(({ after }) => after));
  for (let reach = wallTimeFrom(2, 0); ; reach *= 8) {
    const last = dueTimes(periods, { after: Math.max(0, until - reach), until }).at(-1);
    if (last !== undefined || until - reach <= Math.max(0, earliest)) return last;
  }
}

export const dueItemAt = (medicine: Medicine, wallTime: number): DueItem => ({
  sourceId: medicine.id,
  profileId: medicine.profileId,
  type: 'medicine',
  wallTime,
  ...labelAt(medicine, wallTime),
});

export const skipsDays = ({ repeatDays, interval }: DayRule): boolean => interval !== null || repeatDays.length < 7;
