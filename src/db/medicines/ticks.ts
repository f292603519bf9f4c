import type { Store } from '@/src/db/store';
import type { Transaction } from '@/src/db/transaction';
import {
  ANSWER_REACH_DAYS,
  derivedDoseId,
  doseRecord,
  type DoseStatus,
  extraDose,
  type LoggedDose,
  widened,
} from '@/src/domain/medicines/doses';
import { type DueChoices, dueChoices, type Tick, type Ticks } from '@/src/domain/medicines/due-choices';
import { type Medicine } from '@/src/domain/medicines/medicine';
import { type DayRange, dayOf, MINUTE_MS, wallTimeOf } from '@/src/domain/time/wall-clock';
import { NO_NAME } from '@/src/validators/record-fields';
import type { Dose, Reading, Unstamped } from '@/src/validators/records';

import { storedDose, storedReading } from './answers';
import { readEveryDose, readStatuses } from './doses';
import { medicineById } from './medicines';

export const daysAround = (wallTime: number): DayRange =>
  widened({ firstDay: dayOf(wallTime), lastDay: dayOf(wallTime) }, ANSWER_REACH_DAYS);

async function dosesOfReading(store: Store, reading: Reading | undefined): Promise<LoggedDose[]> {
  if (!reading) return [];
  const doses = await readEveryDose(store, reading.profileId, daysAround(wallTimeOf(reading)));
  return doses.filter(({ readingId }) => readingId === reading.id);
}

const isAnsweredBy = ({ record }: DoseStatus, dose?: Dose): boolean =>
  [record, ...(record?.twins ?? [])].some((each) => each !== undefined && each.id === dose?.id);

const dueAgain = ({ record: _record, ...status }: DoseStatus): DoseStatus => ({ ...status, answer: null });

export interface TickChoices extends DueChoices {
  /** The dose that the stored reading has for this pill. */
  held?: LoggedDose;
}

/** What a tick at `wallTime` can answer. The editor shows this, and Save stores it. */
export async function tickChoices(
  store: Store,
  medicine: Medicine,
  wallTime: number,
  stored?: Reading,
): Promise<TickChoices> {
  const held = (await dosesOfReading(store, stored)).find(({ pillId }) => pillId === medicine.id);
  const statuses = await readStatuses(store, [medicine], daysAround(wallTime));
  // The dose that this reading answers is open to it, wherever it is moved.
  const open = statuses.map((status) => (isAnsweredBy(status, held) ? dueAgain(status) : status));
  const found = dueChoices(medicine, wallTime, open, true);
  const asStored = (status: DoseStatus): DoseStatus => statuses[open.indexOf(status)];
  const choices = { likely: found.likely && asStored(found.likely), options: found.options.map(asStored) };
  const wasTicked = stored?.pillIds.some((id) => medicineById(store)(id) === medicine);
  // A reading that has moved far from its dose's due time answers afresh.
  const own = statuses.find((status) => isAnsweredBy(status, held) && dayOf(wallTime) === dayOf(wallTimeOf(stored!)));
  if (!own)
    return { ...choices, held, likely: wasTicked && (held?.dueWallTime ?? null) === null ? undefined : choices.likely };
  return {
    held,
    likely: own,
    options: statuses.filter((status) => status === own || choices.options.includes(status)),
  };
}

/** A tick goes with its reading. A dose that was marked taken by itself only loses the link. */
const released = (dose: Dose): Dose =>
  dose.source === 'tick' ? { ...dose, deleted: true } : { ...dose, readingId: null };

async function dosesForTick(
  store: Store,
  medicine: Medicine,
  reading: Unstamped<Reading>,
  tick: Tick,
  stored?: Reading,
): Promise<Unstamped<Dose>[]> {
  const takenWallTime = Math.floor(wallTimeOf(reading) / MINUTE_MS) * MINUTE_MS;
  const { held, likely, options } = await tickChoices(store, medicine, takenWallTime, stored);
  const due = tick.dueWallTime === undefined ? likely : options.find(({ wallTime }) => wallTime === tick.dueWallTime);
  const amount = tick.amount === undefined ? {} : { amount: tick.amount };
  const heldRecord = held && (await storedDose(store, held));
  const isHeld = due ? isAnsweredBy(due, held) : held?.dueWallTime === null;
  if (heldRecord && isHeld) {
    const hasMoved = heldRecord.source === 'tick' && wallTimeOf(stored!) !== wallTimeOf(reading);
    return hasMoved || tick.amount ? [{ ...heldRecord, ...amount, ...(hasMoved && { takenWallTime }) }] : [];
  }

  const link = { readingId: reading.id, ...amount };
  const left = heldRecord ? [released(heldRecord)] : [];
  const taken = due?.answer === 'taken' && (await storedDose(store, due.record!));
  if (taken) return [...left, { ...taken, ...link }];
  const id = derivedDoseId(takenWallTime, `${reading.id}/${medicine.id}`);
  const added = due ? doseRecord(due, 'taken', store.now()) : extraDose(id, medicine, takenWallTime, store.now());
  const ticked = {
    ...added,
    ...(medicine.name === NO_NAME && tick.shown),
    amount: held?.amount ?? null,
    ...link,
    takenWallTime,
    source: 'tick' as const,
  };
  return [...left.filter((each) => each.id !== ticked.id), ticked];
}

/** Stores the doses that a reading's ticks stand for. Call it in the write that saves the reading. */
export async function saveTicks(
  store: Store,
  transaction: Transaction,
  reading: Unstamped<Reading>,
  ticks: Ticks = {},
): Promise<void> {
  const stored = await storedReading(store, reading.profileId, reading.id);
  if (reading.pillIds.length + (stored?.pillIds.length ?? 0) === 0) return;
  const medicinesIn = (ids: readonly string[] = []): Medicine[] => [
    ...new Set(ids.flatMap((id) => medicineById(store)(id) ?? [])),
  ];
  const [before, after] = [medicinesIn(stored?.pillIds), medicinesIn(reading.pillIds)];
  const held = await dosesOfReading(store, stored);
  const doses: Unstamped<Dose>[] = [];
  for (const dose of held.filter(
    ({ pillId }) => before.some(({ id }) => id === pillId) && !after.some(({ id }) => id === pillId),
  ))
    doses.push(released((await storedDose(store, dose))!));
  for (const medicine of after) {
    const tick = ticks[medicine.id];
    // An imported reading names its pills without doses, and stays so until the person chooses one.
    const isUntouched = !tick && before.includes(medicine) && !held.some(({ pillId }) => pillId === medicine.id);
    if (!isUntouched) doses.push(...(await dosesForTick(store, medicine, reading, tick ?? {}, stored)));
  }
  await transaction.save({ doses });
}
