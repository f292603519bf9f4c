import { folded } from '@/src/domain/profiles/namesakes';
import { recurrenceOf } from '@/src/domain/reminders/recurrence';
import { contentOf } from '@/src/domain/sync/content';
import { minuteFromText } from '@/src/domain/time/wall-clock';
import type { Dosage, PillSchedule } from '@/src/validators/records';

import { doseAtMinute, dosageOf, type Medicine, scheduleOf, stateAt } from './medicine';
import { withChange } from './pill-edit';

export interface PillPair {
  staying: Medicine;
  going: Medicine;
}

/** Two of one person's live pills that have one name, though nobody meant two. Every device picks the same to stay. */
export function pillNamesakes(medicines: readonly Medicine[]): PillPair | undefined {
  const firsts = new Map<string, Medicine>();
  const unasked = medicines.filter(({ deleted, isSecondEntry }) => !deleted && !isSecondEntry);
  for (const going of unasked.sort((a, b) => (a.id < b.id ? -1 : 1))) {
    const key = `${going.profileId}/${folded(going.name)}`;
    const staying = firsts.get(key);
    if (staying) return { staying, going };
    firsts.set(key, going);
  }
  return undefined;
}

const union = <Item>(a: readonly Item[], b: readonly Item[]): Item[] => [...new Set([...a, ...b])].sort();

function jointSchedule(staying: Medicine, going: Medicine): PillSchedule {
  if (!going.active || going.times.length === 0) return scheduleOf(staying);
  if (staying.times.length === 0) return scheduleOf(going);
  const repeatDays = union(staying.repeatDays, going.repeatDays);
  // With other times as well, more days would be more doses than the two had between them.
  const takesDays = contentOf(staying.times) === contentOf(going.times);
  return { ...recurrenceOf(staying), ...(takesDays && { repeatDays }), times: union(staying.times, going.times) };
}

/** A time that only the other pill had keeps that pill's dose. */
function jointDosage(staying: Medicine, going: Medicine, times: readonly string[]): Dosage {
  const doseOf = (medicine: Medicine, time: string): string => doseAtMinute(medicine, minuteFromText(time));
  const doseByTime = times.map((time) => ({
    time,
    dose: doseOf(staying.times.includes(time) ? staying : going, time),
  }));
  const isAsBefore =
    staying.varies || going.varies || doseByTime.every(({ time, dose }) => dose === doseOf(staying, time));
  return isAsBefore ? dosageOf(staying) : { dose: '', doseByTime, varies: false };
}

/** Both pills as they are once merged at `wallNow`. No dose is rewritten: those of the one that goes follow its pointer. */
export function mergedPair(pair: PillPair, wallNow: number): PillPair {
  const [own, others] = [stateAt(pair.staying, Infinity), stateAt(pair.going, Infinity)];
  const [kept, other] = others.active && !own.active ? [others, own] : [own, others];
  const schedule = jointSchedule(kept, other);
  const dosage = jointDosage(kept, other, schedule.times);
  const rings = (time: string): boolean =>
    [kept, other].some(({ times, silentTimes }) => times.includes(time) && !silentTimes.includes(time));
  let staying: Medicine = {
    ...pair.staying,
    followUp: kept.followUp || other.followUp,
    isInsulin: kept.isInsulin || other.isInsulin,
    silentTimes: schedule.times.filter((time) => !rings(time)),
  };
  if (contentOf(schedule) !== contentOf(scheduleOf(own)))
    staying = withChange(staying, wallNow, { of: 'schedule', ...schedule, firstDue: null });
  if (contentOf(dosage) !== contentOf(dosageOf(own))) staying = withChange(staying, wallNow, { of: 'dose', ...dosage });
  if (kept !== own) staying = withChange(staying, wallNow, { of: 'pause', active: true });
  return { staying, going: { ...withChange(pair.going, wallNow, { of: 'end' }), mergedInto: staying.id } };
}
