import type { Store } from '@/src/db/store';
import { saveChange } from '@/src/db/sync/change';
import type { Edits, Transaction } from '@/src/db/transaction';
import { doseKey, doseRecord, type DoseStatus, extraDose, type LoggedDose } from '@/src/domain/medicines/doses';
import type { Medicine } from '@/src/domain/medicines/medicine';
import { readingId } from '@/src/domain/readings/reading-id';
import { MAX_LATENESS_MS } from '@/src/domain/reminders/occurrences';
import { dayOf, MINUTE_MS, wallTimeAt, type Zone } from '@/src/domain/time/wall-clock';
import type { Dose, DueItem, Reading, Unstamped } from '@/src/validators/records';

import { readDosesOf } from './doses';
import { medicineById } from './medicines';

/** A notification can outlast its person or its pill: either may have been merged into another, or deleted. */
export function underCurrentOwner<Due extends DueItem>(store: Store, due: Due): Due[] {
  const source = due.type === 'medicine' ? medicineById(store)(due.sourceId) : store.reminders.get(due.sourceId);
  if (!source || store.profiles.get(source.profileId)?.deleted !== false) return [];
  return [{ ...due, sourceId: source.id, profileId: source.profileId }];
}

export const storedDose = async (
  store: Store,
  { id, profileId }: Pick<Dose, 'id' | 'profileId'>,
): Promise<Dose | undefined> => {
  const stored = (await store.doses.find(profileId, [id])).get(id);
  return stored?.deleted ? undefined : stored;
};

export async function storedReading(store: Store, profileId: string, id?: string | null): Promise<Reading | undefined> {
  const stored = id ? (await store.readings.find(profileId, [id])).get(id) : undefined;
  return stored?.deleted ? undefined : stored;
}

/** A dose's record on each side of a change. With no `before`, there was none. */
export interface DoseWrite {
  before?: Dose;
  after: Unstamped<Dose>;
  /** The reading that lost its tick with it. */
  unticked?: Pick<Reading, 'id' | 'pillIds'>;
}

async function write(store: Store, transaction: Transaction, doses: readonly Unstamped<Dose>[]): Promise<DoseWrite[]> {
  await transaction.save({ doses });
  return Promise.all(doses.map(async (after) => ({ before: await storedDose(store, after), after })));
}

/** A dose that is taken back leaves its reading too, which would otherwise go on naming the pill. */
async function takeBack(store: Store, transaction: Transaction, dose: LoggedDose): Promise<DoseWrite[]> {
  const writes: DoseWrite[] = [];
  for (const record of [dose, ...(dose.twins ?? [])]) {
    const before = await storedDose(store, record);
    if (!before) continue;
    const reading = await storedReading(store, before.profileId, before.readingId);
    const pillIds = reading?.pillIds.filter((id) => (medicineById(store)(id)?.id ?? id) !== dose.pillId) ?? [];
    const unticked = reading && pillIds.length < reading.pillIds.length ? reading : undefined;
    const after = { ...before, deleted: true };
    await transaction.save({ doses: [after], readings: unticked && [{ ...unticked, pillIds }] });
    writes.push({ before, after, unticked });
  }
  return writes;
}

export const removeDose = (store: Store, dose: LoggedDose): Promise<DoseWrite[]> =>
  store.write((transaction) => takeBack(store, transaction, dose));

/** `answer` is the one that the person was looking at, if any. `pressedAt` is for an answer that arrives late. */
export type AnswerableDose = DueItem & { answer?: DoseStatus['answer']; pressedAt?: number };

export const wallMinuteAt = (instant: number, zone: Zone): number =>
  Math.floor(wallTimeAt(instant, zone) / MINUTE_MS) * MINUTE_MS;

/** Those of `due` that can take an answer. One whose answer the person could not see cannot: a notification may be older. */
export async function stillOpen(store: Store, due: readonly AnswerableDose[]): Promise<AnswerableDose[]> {
  const open = new Map<string, AnswerableDose>();
  for (const item of due.flatMap((each) => underCurrentOwner(store, each))) {
    const day = dayOf(item.wallTime);
    const statuses = await readDosesOf(store, item.profileId, { firstDay: day, lastDay: day });
    const { answer = null } = statuses.find((status) => doseKey(status) === doseKey(item)) ?? {};
    if (answer === null || (answer === 'skipped' && item.answer === answer)) open.set(doseKey(item), item);
  }
  return [...open.values()];
}

export function answerDoses(
  store: Store,
  due: readonly AnswerableDose[],
  answer: Dose['answer'],
  zone: Zone,
): Promise<DoseWrite[]> {
  return store.write(async (transaction) => {
    const doses = (await stillOpen(store, due)).map((item) => {
      const wallNow = wallMinuteAt(Math.min(item.pressedAt ?? Infinity, store.now()), zone);
      // Filling in an earlier day says nothing of the time.
      const isNow = dayOf(item.wallTime) >= dayOf(wallNow) || wallNow - item.wallTime <= MAX_LATENESS_MS;
      return { ...doseRecord(item, answer, store.now()), takenWallTime: answer === 'taken' && isNow ? wallNow : null };
    });
    return write(store, transaction, doses);
  });
}

export interface NewDose {
  medicine: Medicine;
  wallTime: number;
  amount: number | null;
  /** Without it, the dose is an extra one, and gets its id from `uuid`. */
  due?: AnswerableDose;
  uuid: string;
}

export function addDose(store: Store, { medicine, wallTime, amount, due, uuid }: NewDose): Promise<DoseWrite[]> {
  return store.write(async (transaction) => {
    const added = due
      ? (await stillOpen(store, [due])).map((item) => doseRecord(item, 'taken', store.now()))
      : [extraDose(readingId(dayOf(wallTime), uuid), medicine, wallTime, store.now())];
    return write(
      store,
      transaction,
      added.map((dose) => ({ ...dose, amount, takenWallTime: wallTime })),
    );
  });
}

/** `dose` is as the person saw it. */
export function changeDose(store: Store, dose: LoggedDose, fields: Partial<Dose>): Promise<unknown> {
  const { wallTime: _wallTime, isInsulin: _isInsulin, units: _units, twins: _twins, ...seen } = dose;
  return store.write((transaction) => saveChange(store, transaction, 'doses', seen, fields));
}

/** Takes the writes back, except where a dose has been answered again since. Resolves to whether it took any back. */
export function undoDoseWrites(store: Store, writes: readonly DoseWrite[]): Promise<boolean> {
  return store.write(async (transaction) => {
    let isUndone = false;
    for (const { before, after, unticked } of writes) {
      const { profileId } = after;
      const stored = await storedDose(store, after);
      const isAsLeft = after.deleted
        ? !stored
        : stored?.answeredAt === after.answeredAt && stored.readingId === after.readingId;
      if (!isAsLeft || store.profiles.get(profileId)?.deleted !== false) continue;
      const edits: Edits = { doses: [before ?? { ...after, deleted: true }] };
      const reading = await storedReading(store, profileId, unticked?.id);
      if (reading) edits.readings = [{ ...reading, pillIds: [...new Set([...reading.pillIds, after.pillId])] }];
      await transaction.save(edits);
      isUndone = true;
    }
    return isUndone;
  });
}
