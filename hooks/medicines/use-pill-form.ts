import { useState } from 'react';

import { type Form, useForm } from '@/hooks/forms/use-form';
import { useNotifier } from '@/hooks/reminders/use-notifier';
import { useStore } from '@/hooks/storage/use-store';
import { useStoreQuery } from '@/hooks/storage/use-store-query';
import { useWallNow } from '@/hooks/ui/use-clock';
import { newId } from '@/services/ids';
import { deviceZone } from '@/services/time-zone';
import { addPill, deletePill, editPill, readDosesNear } from '@/src/db/medicines/pills';
import { bringBackIfDeleted } from '@/src/db/profiles/recovery';
import { type Medicine, stateAt } from '@/src/domain/medicines/medicine';
import { edited, type EditResult, type PillEdit } from '@/src/domain/medicines/pill-edit';
import { PILL_DEFAULTS } from '@/src/domain/medicines/pill-history';
import { duePeriods, lastDueTime } from '@/src/domain/medicines/timetable';
import { dayOf } from '@/src/domain/time/wall-clock';
import {
  editFrom,
  pillFormSchema,
  type PillFormValues,
  pillNamed,
  pillValues,
} from '@/src/validators/medicines/pill-form';
import type { Profile } from '@/src/validators/records';

import { DOSE_KINDS } from './use-doses';
import { usePills } from './use-pills';

export type PillEffect = EditResult & { edit: PillEdit };

export interface PillForm extends Form<PillFormValues> {
  /** Another of the person's pills that has the typed name. */
  namesake?: Medicine;
  /** What Save would do, once it would change more than a setting. */
  effect?: PillEffect;
  remove(): Promise<void>;
}

/** Edits `existing`, which follows the store, or adds a pill. */
export function usePillForm(profile: Profile, existing?: Medicine): PillForm {
  const store = useStore();
  const notifier = useNotifier();
  const wallNow = useWallNow();
  const today = dayOf(wallNow);
  const [{ id, opened }] = useState(() => ({ id: existing?.id ?? newId(), opened: existing }));
  const newest = existing?.deleted === false ? existing : opened;
  const shown = opened && stateAt(opened, Infinity);
  const pill = shown ?? { ...PILL_DEFAULTS, id, profileId: profile.id, name: '', deleted: false };
  // The name that it already has was asked about when it was given.
  const namesakes = usePills(profile.id).filter((other) => other.id !== id && !pillNamed(pill.name, [other]));
  const near = useStoreQuery({
    kinds: DOSE_KINDS,
    subject: ['dosesNear', id],
    view: [today, newest?.id],
    load: async () => (newest ? readDosesNear(store, newest, wallNow) : []),
  });
  const lastDue = newest && lastDueTime(duePeriods(newest), wallNow);
  const schema = pillFormSchema({ today, pill, namesakes, lastDay: lastDue && dayOf(lastDue) });
  const form = useForm({
    initial: pillValues(pill, today),
    schema,
    async save(typed) {
      const { name, active, settings, dosage, schedule } = typed;
      await bringBackIfDeleted(store, profile);
      // The first dose is the one that was announced, whatever has arrived since.
      const firstDue = effect?.options.includes(effect.next) ? effect.next : typed.firstDue;
      if (opened && shown) await editPill(store, opened, editFrom(shown, { ...typed, firstDue }), deviceZone);
      else await addPill(store, { ...pill, name, active, ...settings, ...dosage, ...schedule }, deviceZone);
      if (active && schedule.times.length > 0) void notifier.askPermission();
    },
  });

  function effectOf(values: PillFormValues): PillEffect | undefined {
    // An unfinished start date must not take away the card that holds it.
    const typed = schema.safeParse(values).data ?? schema.safeParse({ ...values, start: 'now' }).data;
    if (!typed || !newest || !shown || near.status !== 'ready') return undefined;
    const edit = editFrom(shown, typed);
    if ((edit.name ?? edit.dosage ?? edit.schedule ?? edit.active) === undefined) return undefined;
    return { ...edited(newest, edit, { wallNow, statuses: near.data }), edit };
  }

  const effect: PillEffect | undefined = effectOf(form.values);
  return {
    ...form,
    effect,
    namesake: pillNamed(form.values.name, namesakes),
    remove: () => deletePill(store, id, deviceZone),
  };
}
