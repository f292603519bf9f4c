import { useStore } from '@/hooks/storage/use-store';
import { useStoreQuery } from '@/hooks/storage/use-store-query';
import { medicineById } from '@/src/db/medicines/medicines';
import { type TickChoices, tickChoices } from '@/src/db/medicines/ticks';
import { type Medicine, stateAt } from '@/src/domain/medicines/medicine';
import { duePeriods, dueTimes } from '@/src/domain/medicines/timetable';
import { hasEnded } from '@/src/domain/reminders/recurrence';
import { DAY_MS, dayOf } from '@/src/domain/time/wall-clock';
import type { Reading } from '@/src/validators/records';

import { DOSE_KINDS } from './use-doses';
import { usePills } from './use-pills';

export type { TickChoices };

/** What a reading can tick: the pills in use, those with the nearest dose first, and any others that it names. */
export function useTickablePills(profileId: string, wallTime: number, reading?: Reading): Medicine[] {
  const store = useStore();
  const inUse = usePills(profileId).filter((medicine) =>
    [wallTime, Infinity]
      .map((at) => stateAt(medicine, at))
      .some((state) => state.active && !hasEnded(state, dayOf(wallTime))),
  );
  const named = reading?.pillIds.flatMap((id) => medicineById(store)(id) ?? []) ?? [];
  const around = { after: wallTime - DAY_MS, until: wallTime + DAY_MS };
  const distance = (medicine: Medicine): number =>
    Math.min(DAY_MS, ...dueTimes(duePeriods(medicine), around).map((time) => Math.abs(time - wallTime)));
  return [...new Set([...inUse, ...named])].sort((a, b) => distance(a) - distance(b));
}

/** The pill that a reading's id stands for, which after a merge is another. */
export function useCurrentPillId(): (id: string) => string {
  const store = useStore();
  return (id) => medicineById(store)(id)?.id ?? id;
}

export function useTickChoices(medicine: Medicine, wallTime: number, reading?: Reading): TickChoices | undefined {
  const loaded = useStoreQuery({
    kinds: DOSE_KINDS,
    subject: ['tickChoices', medicine.id, reading?.id, wallTime],
    load: (store) => tickChoices(store, medicine, wallTime, reading),
  });
  return loaded.status === 'ready' ? loaded.data : undefined;
}
