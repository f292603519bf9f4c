import { shownProfiles } from '@/src/db/profiles/shown-profiles';
import type { Store } from '@/src/db/store';
import { unitsOf } from '@/src/domain/medicines/amounts';
import {
  ANSWER_REACH_DAYS,
  type DoseStatus,
  doseStatuses,
  doseWallTime,
  eachOnce,
  extrasAmong,
  inTimeOrder,
  isWithin,
  type LoggedDose,
  type TakenDose,
  widened,
} from '@/src/domain/medicines/doses';
import type { Medicine } from '@/src/domain/medicines/medicine';
import { reminderTimetable } from '@/src/domain/reminders/alarms';
import type { DayRange, Zone } from '@/src/domain/time/wall-clock';

import { medicineById, medicinesOf } from './medicines';

/** Every record that counts, twins included. A tick whose reading no longer names the pill does not. */
export async function readEveryDose(store: Store, profileId: string, range?: DayRange): Promise<LoggedDose[]> {
  const doses = await store.doses.live(profileId, range);
  const linkedIds = doses.flatMap(({ readingId }) => readingId ?? []);
  const readings = linkedIds.length > 0 ? await store.readings.find(profileId, linkedIds) : undefined;
  const byId = medicineById(store);
  return doses.flatMap((dose) => {
    const medicine = byId(dose.pillId);
    const [pillId, isInsulin] = [medicine?.id ?? dose.pillId, medicine?.isInsulin ?? false];
    const reading = dose.readingId === null ? undefined : readings?.get(dose.readingId);
    if (dose.source === 'tick' && !reading?.pillIds.some((id) => (byId(id)?.id ?? id) === pillId)) return [];
    const readingId = reading?.deleted === false ? reading.id : null;
    return {
      ...dose,
      pillId,
      readingId,
      wallTime: doseWallTime(dose),
      isInsulin,
      units: isInsulin ? unitsOf(dose) : null,
    };
  });
}

/** Skips too, oldest first, each once. */
export async function readDoseRecords(store: Store, profileId: string, range?: DayRange): Promise<LoggedDose[]> {
  if (!range) return eachOnce(await readEveryDose(store, profileId));
  // A twin may lie on the other side of midnight.
  const doses = eachOnce(await readEveryDose(store, profileId, widened(range, 1)));
  return doses.filter(({ wallTime }) => isWithin(range, wallTime));
}

export const readTakenDoses = async (store: Store, profileId: string, range?: DayRange): Promise<TakenDose[]> =>
  (await readDoseRecords(store, profileId, range)).filter(({ answer }) => answer === 'taken');

/** What was due of these medicines of one person, with the answers, in time order. */
export async function readStatuses(
  store: Store,
  medicines: readonly Medicine[],
  range: DayRange,
): Promise<DoseStatus[]> {
  if (medicines.length === 0) return [];
  const doses = eachOnce(await readEveryDose(store, medicines[0].profileId, widened(range, ANSWER_REACH_DAYS)));
  return medicines.flatMap((medicine) => doseStatuses(medicine, range, doses)).sort(inTimeOrder);
}

export const readDosesOf = (store: Store, profileId: string, range: DayRange): Promise<DoseStatus[]> =>
  readStatuses(store, medicinesOf(store, profileId), range);

/** Of everyone whom this device shows. */
export async function readDoses(store: Store, range: DayRange): Promise<DoseStatus[]> {
  const ofEach = await Promise.all(shownProfiles(store).map(({ id }) => readDosesOf(store, id, range)));
  return ofEach.flat().sort(inTimeOrder);
}

export interface Day {
  /** Doses and other reminders, in time order. */
  due: DoseStatus[];
  /** What was taken without being due. */
  extras: DoseStatus[];
}

/** Of everyone whom this device shows. */
export async function readDay(store: Store, day: number, zone: Zone): Promise<Day> {
  const range = { firstDay: day, lastDay: day };
  const profileIds = shownProfiles(store).map(({ id }) => id);
  const others = store.reminders.live
    .filter(({ profileId, enabled }) => enabled && profileIds.includes(profileId))
    .flatMap((reminder) => reminderTimetable(reminder, range, zone))
    .map((item) => ({ ...item, answer: null }));
  const taken = await Promise.all(profileIds.map((id) => readTakenDoses(store, id, range)));
  return {
    due: [...(await readDoses(store, range)), ...others].sort(inTimeOrder),
    extras: extrasAmong(taken.flat()),
  };
}
