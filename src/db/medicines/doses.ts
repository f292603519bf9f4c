import type { Store } from '@/src/db/store';
import { doseKey, doseRecord, type DoseStatus, doseStatuses, inTimeOrder, widened } from '@/src/domain/medicines/doses';
import { lacksHistory, withKnownStart } from '@/src/domain/medicines/pill-history';
import { asPill, hasOwnDoses } from '@/src/domain/medicines/reminder-history';
import { reminderTimetable } from '@/src/domain/medicines/timetable';
import { folded } from '@/src/domain/profiles/namesakes';
import { type DayRange, dayOf, minuteFromText, minuteOfDay, type Zone } from '@/src/domain/time/wall-clock';
import type { Dose, DueItem, Pill, Reminder, Unstamped } from '@/src/validators/records';

import { doseLogStartOf } from './dose-log-start';

/** One person's doses that were due or answered in the range, in time order. */
export async function readDosesOf(store: Store, profileId: string, range: DayRange, zone: Zone): Promise<DoseStatus[]> {
  const isOwn = (record: { profileId: string }): boolean => record.profileId === profileId;
  const ownPills = store.pills.all.filter(isOwn);
  const medicines = [...ownPills, ...store.reminders.all.filter(isOwn).filter(hasOwnDoses).map(asPill)];
  const [doses, readings, start] = await Promise.all([
    store.doses.live(profileId, widened(range)),
    ownPills.length > 0 ? store.readings.live(profileId, widened(range)) : [],
    medicines.some(lacksHistory) ? doseLogStartOf(store, profileId) : 0,
  ]);
  const pills = medicines.map((pill) => withKnownStart(pill, start));
  return doseStatuses(range, { pills, doses, readings, zone, pillById: (id) => store.pills.get(id) });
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

const isLiveProfile = (store: Store, id: string): boolean => store.profiles.live.some((each) => each.id === id);

const labelKey = ({ name, dose }: Pick<Pill, 'name' | 'dose'>): string => folded(`${name} ${dose}`);

/** The live pill or reminder that a merge kept in place of the one that `due` names. */
function twinOf(store: Store, due: DueItem): Pill | Reminder | undefined {
  const isAtThatTime = (time: string): boolean => minuteFromText(time) === minuteOfDay(due.wallTime);
  const removed = store.pills.get(due.sourceId);
  const candidates = removed
    ? store.pills.live.filter((pill) =>
        [pill, ...pill.formerLabels].some((label) => labelKey(label) === labelKey(removed)),
      )
    : store.reminders.live.filter(
        ({ pillId, type, title: name }) =>
          pillId === null && type === due.type && labelKey({ name, dose: '' }) === labelKey(due),
      );
  const own = candidates.filter(({ profileId }) => profileId === due.profileId);
  return own.find((each) => ('times' in each ? each.times : [each.time]).some(isAtThatTime)) ?? own[0];
}

/** A notification can outlast its person: they may have been merged into another profile, or deleted. */
export function underCurrentProfile<Due extends DueItem>(store: Store, due: Due): Due[] {
  if (isLiveProfile(store, due.profileId)) return [due];
  const source = store.pills.get(due.sourceId) ?? store.reminders.get(due.sourceId);
  if (!source || !isLiveProfile(store, source.profileId)) return [];
  const moved = { ...due, profileId: source.profileId };
  return [{ ...moved, sourceId: ((source.deleted && twinOf(store, moved)) || source).id }];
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
      .flatMap((item) => underCurrentProfile(store, item))
      .filter(isOpen)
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
