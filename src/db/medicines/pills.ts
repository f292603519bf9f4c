import type { Store } from '@/src/db/store';
import { saveChange } from '@/src/db/sync/change';
import type { Transaction } from '@/src/db/transaction';
import { changedFields } from '@/src/domain/forms/changed-fields';
import { doseWallTime, type DoseStatus } from '@/src/domain/medicines/doses';
import { labelAt, type Medicine, stateAt } from '@/src/domain/medicines/medicine';
import {
  edited,
  newMedicine,
  type PillEdit,
  pillOf,
  recordsBetween,
  withChange,
} from '@/src/domain/medicines/pill-edit';
import { mergedPair, type PillPair } from '@/src/domain/medicines/pill-merge';
import { duePeriods, dueTimes, spanOf } from '@/src/domain/medicines/timetable';
import { dayOf, wallTimeAt, type Zone } from '@/src/domain/time/wall-clock';
import type { Dose, Pill, Unstamped } from '@/src/validators/records';

import { readStatuses } from './doses';
import { medicineById } from './medicines';
import { daysAround } from './ticks';

const wallNowOf = (store: Store, zone: Zone): number => wallTimeAt(store.now(), zone);

/** `replacing` is a reminder that has been given the type Medicine. */
export function addPill(store: Store, pill: Unstamped<Pill>, zone: Zone, replacing?: string): Promise<void> {
  return store.write(async (transaction) => {
    const reminders = store.reminders.live
      .filter(({ id }) => id === replacing)
      .map((each) => ({ ...each, deleted: true }));
    await transaction.save({ ...recordsBetween(undefined, newMedicine(pill, wallNowOf(store, zone))), reminders });
  });
}

/** What an edit needs to know of the doses around it. */
export const readDosesNear = (store: Store, medicine: Medicine, wallNow: number): Promise<DoseStatus[]> =>
  readStatuses(store, [medicine], daysAround(wallNow));

/** The past takes the right name and dose, and loses the skips of doses that were never due. */
async function correctDoses(store: Store, transaction: Transaction, before: Medicine, after: Medicine): Promise<void> {
  const own = (await store.doses.live(before.profileId)).filter(
    ({ pillId }) => medicineById(store)(pillId)?.id === before.id,
  );
  const [periodsBefore, periodsAfter] = [duePeriods(before), duePeriods(after)];
  const doses = own.flatMap((record): Dose[] => {
    const wallTime = record.dueWallTime ?? doseWallTime(record);
    const thatDay = spanOf({ firstDay: dayOf(wallTime), lastDay: dayOf(wallTime) });
    const lostADose = dueTimes(periodsAfter, thatDay).length < dueTimes(periodsBefore, thatDay).length;
    if (record.answer === 'skipped' && lostADose && !dueTimes(periodsAfter, thatDay).includes(wallTime))
      return [{ ...record, deleted: true }];
    const [wrong, right] = [labelAt(before, wallTime), labelAt(after, wallTime)];
    const name = record.name === wrong.name ? right.name : record.name;
    const dose = record.dose === wrong.dose ? right.dose : record.dose;
    return name === record.name && dose === record.dose ? [] : [{ ...record, name, dose }];
  });
  await transaction.save({ doses });
}

/** Applies the edit to the newest version. One that another device has deleted meanwhile comes back as `opened`. */
export function editPill(store: Store, opened: Medicine, edit: PillEdit, zone: Zone): Promise<void> {
  return store.write(async (transaction) => {
    const stored = medicineById(store)(opened.id);
    const base = stored?.deleted === false ? stored : opened;
    const wallNow = wallNowOf(store, zone);
    const { medicine } = edited(base, edit, { wallNow, statuses: await readDosesNear(store, base, wallNow) });
    const seen = pillOf(base.id === opened.id ? opened : base);
    await saveChange(store, transaction, 'pills', seen, changedFields(pillOf(base), pillOf(medicine)));
    await transaction.save({ pillChanges: recordsBetween(stored, medicine).pillChanges });
    if (edit.start === 'correction') await correctDoses(store, transaction, base, medicine);
  });
}

export function deletePill(store: Store, id: string, zone: Zone): Promise<void> {
  return store.write(async (transaction) => {
    const stored = medicineById(store)(id);
    if (stored?.deleted !== false) return;
    await transaction.save(
      recordsBetween(stored, { ...withChange(stored, wallNowOf(store, zone), { of: 'end' }), deleted: true }),
    );
  });
}

/** Whether one of a pill's times rings. It stays due either way. */
export function setTimeRinging(store: Store, id: string, time: string, rings: boolean): Promise<void> {
  return store.write(async (transaction) => {
    const stored = medicineById(store)(id);
    if (stored?.deleted !== false) return;
    const others = stored.silentTimes.filter((each) => each !== time && stateAt(stored, Infinity).times.includes(each));
    await transaction.save(
      recordsBetween(stored, { ...stored, silentTimes: rings ? others : [...others, time].sort() }),
    );
  });
}

/** With `isSame` false, they are two on purpose, and no device asks again. */
export function settleNamesakes(store: Store, pair: PillPair, isSame: boolean, zone: Zone): Promise<void> {
  return store.write(async (transaction) => {
    const [staying, going] = [pair.staying, pair.going].map(({ id }) => medicineById(store)(id));
    if (staying?.deleted !== false || going?.deleted !== false || staying === going) return;
    const after = isSame
      ? mergedPair({ staying, going }, wallNowOf(store, zone))
      : { staying, going: { ...going, isSecondEntry: true } };
    await transaction.save(recordsBetween(staying, after.staying));
    await transaction.save(recordsBetween(going, after.going));
  });
}
