import { useMemo, useState } from 'react';

import { newId } from '@/services/ids';
import { savePill } from '@/src/db/reminders';
import { dueFirst } from '@/src/domain/reminders/pill-schedule';
import { minuteFromText } from '@/src/domain/wall-clock';
import type { Pill } from '@/src/validators/records';
import { pillFormSchema, type PillFormValues } from '@/src/validators/reminder-form';

import { type Form, useForm } from './use-form';
import { useNotifier } from './use-notifier';
import { useStore, useStoreValue } from './use-store';

export function usePills(profileId: string): Pill[] {
  const pills = useStoreValue((store) => store.pills.live);
  return useMemo(
    () => pills.filter((pill) => pill.profileId === profileId).sort((a, b) => a.name.localeCompare(b.name)),
    [pills, profileId],
  );
}

export const useStoredPill = (id: string | undefined): Pill | undefined =>
  useStoreValue((store) => (id === undefined ? undefined : store.pills.get(id)));

/** The active pills, those due near `time` first, then any paused or deleted ones that the reading already names. */
export function usePillChoices(profileId: string, time: string, takenIds: readonly string[]): Pill[] {
  const store = useStore();
  const [namedAtOpening] = useState(takenIds);
  const active = usePills(profileId).filter((pill) => pill.active);
  const former = namedAtOpening.filter((id) => !active.some((pill) => pill.id === id));
  return [...dueFirst(active, minuteFromText(time)), ...former.flatMap((id) => store.pills.get(id) ?? [])];
}

/** Edits `pill`, or adds one. */
export function usePillForm(profileId: string, pill?: Pill): Form<PillFormValues> & { remove(): Promise<void> } {
  const store = useStore();
  const notifier = useNotifier();
  const [id] = useState(() => pill?.id ?? newId());
  const { name = '', dose = '', times = [], active = true, labelRef = null } = pill ?? {};
  const form = useForm({
    initial: { name, dose, times, active, labelRef },
    schema: pillFormSchema,
    async save(fields) {
      await savePill(store, { ...fields, id, profileId, deleted: false });
      if (fields.active && fields.times.length > 0) void notifier.askPermission();
    },
  });
  return { ...form, remove: async () => pill && savePill(store, { ...pill, deleted: true }) };
}
