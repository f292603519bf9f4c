import { useState } from 'react';

import { type Form, useForm } from '@/hooks/forms/use-form';
import { useNotifier } from '@/hooks/reminders/use-notifier';
import { useStore } from '@/hooks/storage/use-store';
import { useToday } from '@/hooks/ui/use-clock';
import { newId } from '@/services/ids';
import { deviceZone } from '@/services/time-zone';
import { bringBackIfDeleted } from '@/src/db/profiles/recovery';
import { deletePill, savePill } from '@/src/db/reminders/reminders';
import { PILL_DEFAULTS } from '@/src/domain/medicines/pill-history';
import { isSameLabel } from '@/src/domain/medicines/pill-labels';
import { pillFormSchema, type PillFormValues, pillNamed } from '@/src/validators/medicines/pill-form';
import type { Pill, PillLabel, Profile } from '@/src/validators/records';
import { RECURRENCE_FIELDS, recurrenceValues } from '@/src/validators/reminders/recurrence-form';

import { usePills } from './use-pills';

export interface PillForm extends Form<PillFormValues> {
  /** Another of the person's pills that has the typed name. */
  namesake?: Pill;
  /** The stored name and dose, once either has been edited. */
  replacedLabel?: PillLabel;
  remove(): Promise<void>;
}

/** Edits `existing`, or adds a pill. */
export function usePillForm(profile: Profile, existing?: Pill): PillForm {
  const store = useStore();
  const notifier = useNotifier();
  const today = useToday();
  const [{ id, opened }] = useState(() => ({ id: existing?.id ?? newId(), opened: existing }));
  const blank = { ...PILL_DEFAULTS, id, profileId: profile.id, name: '', deleted: false };
  const pill = opened ?? blank;
  // The name that it already has was asked about when it was given.
  const namesakes = usePills(profile.id).filter((other) => other.id !== id && !pillNamed(pill.name, [other]));
  const { name, dose, times, active, followUp, labelRef } = pill;
  const choices = { isCorrection: false, isSecondEntry: false };
  const form = useForm({
    initial: { name, dose, times, active, followUp, labelRef, ...recurrenceValues(pill), ...choices },
    schema: pillFormSchema(today, namesakes),
    stored: opened,
    together: [RECURRENCE_FIELDS, ['name', 'labelRef']],
    async save({ isCorrection, ...fields }, { isCorrection: _choice, ...changes }) {
      await bringBackIfDeleted(store, profile);
      await savePill(store, { pill: { ...blank, ...fields }, changes, isCorrection }, deviceZone);
      if (fields.active && fields.times.length > 0) void notifier.askPermission();
    },
  });
  const typed = { name: form.values.name.trim(), dose: form.values.dose.trim() };
  return {
    ...form,
    namesake: pillNamed(typed.name, namesakes),
    replacedLabel: opened && !isSameLabel(opened, typed) ? opened : undefined,
    remove: () => deletePill(store, id),
  };
}
