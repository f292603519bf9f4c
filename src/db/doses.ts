import { doseKey, doseRecord, type DoseStatus, doseStatuses, inTimeOrder, widened } from '@/src/domain/reminders/doses';
import { reminderTimetable } from '@/src/domain/reminders/timetable';
import { type DayRange, dayOf, type Zone } from '@/src/domain/wall-clock';
import type { Dose, DueItem, Unstamped } from '@/src/validators/records';

import type { Store } from './store';

/** One person's doses that were due or answered in the range, in time order. */
export async function readDosesOf(store: Store, profileId: string, range: DayRange, zone: Zone): Promise<DoseStatus[]> {
  const pills = store.pills.live.filter((pill) => pill.profileId === profileId);
  const [doses, readings] = await Promise.all([
    store.doses.live(profileId, widened(range)),
    pills.length > 0 ? store.readings.live(profileId, widened(range)) : [],
  ]);
  const reminders = store.reminders.live.filter((reminder) => reminder.profileId === profileId);
  return doseStatuses(range, { pills, reminders, doses, readings, zone, pillById: (id) => store.pills.get(id) });
}

/** Everyone's. */
export async function readDoses(store: Store, range: DayRange, zone: Zone): Promise<DoseStatus[]> {
  const ofEach = await Promise.all(store.profiles.live.map(({ id }) => readDosesOf(store, id, range, zone)));
  return ofEach.flat().sort(inTimeOrder);
}

/** Everyone's doses and other reminders of one day, in time order. */
export async function readDay(store: Store, day: number, zone: Zone): Promise<DoseStatus[]> {
  const range = { firstDay: day, lastDay: day };
  const others = store.reminders.live
    .filter(({ type, profileId }) => type !== 'medicine' && isLiveProfile(store, profileId))
    .flatMap((reminder) => reminderTimetable(reminder, range, zone))
    .map((item) => ({ ...item, answer: null }));
  return [...(await readDoses(store, range, zone)), ...others].sort(inTimeOrder);
}

const isLiveProfile = (store: Store, id: string): boolean => store.profiles.get(id)?.deleted === false;

/** A notification can outlast its person: they may have been merged into another profile, or deleted. */
function underCurrentProfile(store: Store, due: DueItem): DueItem[] {
  const source = store.pills.get(due.sourceId) ?? store.reminders.get(due.sourceId);
  const profileId = [due.profileId, source?.profileId].find((id) => id && isLiveProfile(store, id));
  return profileId ? [{ ...due, profileId }] : [];
}

async function storedDose(store: Store, { id, profileId }: Unstamped<Dose>): Promise<Dose | undefined> {
  const stored = (await store.doses.find(profileId, [id])).get(id);
  return stored?.deleted ? undefined : stored;
}

/** A dose's record on each side of a change. With no `before`, it was not recorded. */
export interface DoseChange {
  before?: Dose;
  after: Unstamped<Dose>;
}

/** `answer` is the one that the person was looking at, if any. */
export type AnswerableDose = DueItem & { answer?: DoseStatus['answer'] };

/** Leaves alone a dose whose answer the person could not see: a notification may be older than it. */
export function answerDoses(
  store: Store,
  due: readonly AnswerableDose[],
  answer: Dose['answer'],
  zone: Zone,
): Promise<DoseChange[]> {
  return store.write(async (transaction) => {
    const days = due.map(({ wallTime }) => dayOf(wallTime));
    const statuses = await readDoses(store, { firstDay: Math.min(...days), lastDay: Math.max(...days) }, zone);
    const answerNow = new Map(statuses.map((status) => [doseKey(status), status.answer]));
    const isOpen = (item: AnswerableDose): boolean =>
      [null, item.answer].includes(answerNow.get(doseKey(item)) ?? null);
    const doses = due
      .filter(isOpen)
      .flatMap((item) => underCurrentProfile(store, item))
      .map((item) => doseRecord(item, answer, store.now()));
    await transaction.save({ doses });
    return Promise.all(doses.map(async (after) => ({ before: await storedDose(store, after), after })));
  });
}

/** Makes a dose "not recorded" again. */
export function clearAnswer(store: Store, due: DueItem): Promise<DoseChange[]> {
  return store.write(async (transaction) => {
    const before = await storedDose(store, doseRecord(due, 'taken', 0));
    if (!before) return [];
    const after = { ...before, deleted: true };
    await transaction.save({ doses: [after] });
    return [{ before, after }];
  });
}

/** Takes the changes back, except where a dose has been answered again since. */
export function undoDoseChanges(store: Store, changes: readonly DoseChange[]): Promise<void> {
  return store.write(async (transaction) => {
    for (const { before, after } of changes) {
      const stored = await storedDose(store, after);
      const isAsLeft = after.deleted ? !stored : stored?.answeredAt === after.answeredAt;
      if (isAsLeft && isLiveProfile(store, after.profileId))
        await transaction.save({ doses: [before ?? { ...after, deleted: true }] });
    }
  });
}
