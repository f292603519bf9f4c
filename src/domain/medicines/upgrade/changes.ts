// A device that is behind, or ahead, converts a shorter or longer history. So each record is named after the instant
// of its change, and whatever is left of two conversions still gives the longer history.

import { dosageOf, scheduleOf } from '@/src/domain/medicines/medicine';
import { changeId } from '@/src/domain/medicines/pill-edit';
import { PILL_DEFAULTS } from '@/src/domain/medicines/pill-history';
import { DAILY } from '@/src/domain/reminders/recurrence';
import { dayOf, minuteOfDay, minuteToText, wallTimeAt, wallTimeFrom, type Zone } from '@/src/domain/time/wall-clock';
import { MAX_PILL_TIMES, type PillChange } from '@/src/validators/medicines/records';

import { dosesOn } from './day-doses';
import { oldLabelAt, type OldPill, type SchedulePeriod } from './old-pills';

type NamedChange = [name: string, from: number, change: PillChange['change']];

function labelChanges(pill: OldPill, zone: Zone): NamedChange[] {
  const doseChange = (dose: string): PillChange['change'] => ({ of: 'dose', ...dosageOf(PILL_DEFAULTS), dose });
  return pill.formerLabels.flatMap(({ until }, index): NamedChange[] => {
    const [before, after] = [oldLabelAt(pill, until - 1), oldLabelAt(pill, until)];
    const from = wallTimeAt(until, zone) - 1;
    const changes: NamedChange[] = [[`dose/${until}`, from, doseChange(after.dose)]];
    if (index === 0) changes.push(['dose/first', 0, doseChange(before.dose)]);
    if (before.name !== after.name) changes.push([`name/${until}`, from, { of: 'name', formerName: before.name }]);
    return changes;
  });
}

/** Just before a day begins. No dose lies within that second, so `place` only keeps the changes in their order. */
const eveOf = (day: number, place: number): number => wallTimeFrom(day, 0) - 1000 + place;

/** The day of a change gets the very times that it had, and the new schedule begins on the next. */
function scheduleChanges(pill: OldPill, periods: readonly SchedulePeriod[]): NamedChange[] {
  const isCurrent = (period: SchedulePeriod): boolean => period.until === Infinity;
  const isActive = (period: SchedulePeriod): boolean => (isCurrent(period) ? pill.active : period.times.length > 0);
  const scheduleIn = (period: SchedulePeriod): PillChange['change'] => ({
    of: 'schedule',
    ...scheduleOf(isCurrent(period) ? pill : period),
    firstDue: null,
  });
  const [first, ...later] = periods;
  if (later.length === 0) return [['start', first.after, { of: 'start' }]];
  const firstDay = dayOf(first.after);
  const start = dayOf(later[0].after) === firstDay ? eveOf(firstDay, 0) : first.after;
  const changes: NamedChange[] = [
    ['start', start, { of: 'start' }],
    ['schedule/first', 0, scheduleIn(first)],
    ['pause/first', 0, { of: 'pause', active: isActive(first) }],
  ];
  later.forEach((period, index) => {
    const { after, startedAt } = period;
    if (pill.deleted && isCurrent(period)) return changes.push(['end', after, { of: 'end' }]);
    const day = dayOf(after);
    const due = dosesOn(day, periods).map(({ wallTime }) => wallTime);
    const times = due.map((wallTime) => minuteToText(minuteOfDay(wallTime)));
    const thatDay = { of: 'schedule' as const, ...DAILY, times: times.sort().slice(0, MAX_PILL_TIMES), firstDue: null };
    changes.push([`day/${startedAt}`, eveOf(day, 2 * index + 1), thatDay]);
    changes.push([`schedule/${startedAt}`, eveOf(day + 1, 2 * index), scheduleIn(period)]);
    if (isActive(period) === isActive(periods[index])) return;
    // A dose that was moved to a time within the pause was due at once.
    const from = isActive(period)
      ? Math.min(after, ...due.filter((time) => time > periods[index].after + 1).map((time) => time - 1))
      : after;
    changes.push([`pause/${startedAt}`, from, { of: 'pause', active: isActive(period) }]);
  });
  return changes;
}

export function changesFrom(
  pill: OldPill,
  periods: readonly SchedulePeriod[],
  zone: Zone,
  updatedAt: number,
): PillChange[] {
  const { id: pillId, profileId } = pill;
  const isEverDue = periods.some(({ times }) => times.length > 0) || (!pill.deleted && pill.times.length > 0);
  const named = [...labelChanges(pill, zone), ...(isEverDue ? scheduleChanges(pill, periods) : [])];
  const byName = new Map(named.map(([name, from, change]) => [name, { from: Math.max(0, from), change }]));
  return [...byName].map(([name, each]) => ({
    id: changeId(pillId, name),
    updatedAt,
    deleted: false,
    profileId,
    pillId,
    ...each,
  }));
}
