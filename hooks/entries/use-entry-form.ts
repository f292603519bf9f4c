import { useState } from 'react';

import { type Form, useForm } from '@/hooks/forms/use-form';
import { useDelete } from '@/hooks/logs/use-delete';
import { useStore } from '@/hooks/storage/use-store';
import { useCurrentMinute } from '@/hooks/ui/use-clock';
import { useToast } from '@/hooks/ui/use-toast';
import { newId } from '@/services/ids';
import { format } from '@/services/locale';
import { deviceZone } from '@/services/time-zone';
import { a1cUnitKey, updateEntry } from '@/src/db/entries/entries';
import { activeProfile } from '@/src/db/profiles/profiles';
import { bringBackIfDeleted } from '@/src/db/profiles/recovery';
import type { Store } from '@/src/db/store';
import { a1cScales } from '@/src/domain/entries/a1c';
import { EMPTY_ENTRY } from '@/src/domain/entries/entry';
import { readingId } from '@/src/domain/readings/reading-id';
import { weightScales } from '@/src/domain/readings/units';
import { dayOfMoment, momentAt } from '@/src/domain/time/wall-clock';
import { t } from '@/src/i18n';
import { entryName } from '@/src/i18n/entries/entry-text';
import { type EntryDraft, entryFormSchema } from '@/src/validators/entries/entry-form';
import { dateAndTimeOf } from '@/src/validators/readings/moment-form';
import type { LogEntry, Profile } from '@/src/validators/records';

export interface EntryForm extends Form<Required<EntryDraft>> {
  /** As it was when the form opened: a unit changed on another device must not reinterpret typed digits. */
  profile: Profile;
  remove?(): void;
}

function draftOf(store: Store, profile: Profile, entry?: LogEntry): EntryDraft {
  const { weightKg, a1c, note } = entry ?? EMPTY_ENTRY;
  return {
    weight: weightKg === null ? '' : format.amount(weightKg, weightScales[profile.weightSystem]),
    a1c: a1c ? format.amount(a1c.value, a1cScales[a1c.unit]) : '',
    a1cUnit: a1c?.unit ?? store.device.get(a1cUnitKey) ?? (profile.glucoseUnit === 'mgdl' ? 'percent' : 'mmolMol'),
    note,
    ...(entry && dateAndTimeOf(entry)),
  };
}

/** Edits `existing`, or adds an entry. */
export function useEntryForm(current: Profile, existing?: LogEntry): EntryForm {
  const store = useStore();
  const toast = useToast();
  const deleteWithUndo = useDelete();
  const [{ profile, entry, initial }] = useState(() => ({
    profile: current,
    entry: existing,
    initial: draftOf(store, current, existing),
  }));
  const { weightSystem } = profile;
  const shownWeight = entry?.weightKg ? { stored: entry.weightKg, text: initial.weight } : undefined;

  const form = useForm({
    initial,
    stored: entry,
    together: [['takenAt', 'utcOffsetMinutes']],
    schema: entryFormSchema({ weightSystem, shownWeight, moment: entry, now: Date.now, zone: deviceZone }),
    async save(fields, changed) {
      await bringBackIfDeleted(store, current);
      if (changed.a1c) await store.setDeviceValue(a1cUnitKey, changed.a1c.unit);
      const added = { ...EMPTY_ENTRY, ...fields, id: readingId(dayOfMoment(fields), newId()), profileId: profile.id };
      if (entry) await updateEntry(store, entry, { ...changed, deleted: false });
      else await store.save({ entries: [added] });
      const key = activeProfile(store)?.id === profile.id ? 'entries.saved' : 'entries.savedFor';
      toast.show({ message: t(key, { entry: entryName(fields, weightSystem, format), name: profile.name }) });
    },
  });

  const values = { ...dateAndTimeOf(momentAt(useCurrentMinute(), deviceZone)), ...form.values };
  return {
    ...form,
    values,
    profile,
    set(field, value) {
      form.set(field, value);
      // A time chosen before midnight must keep its day.
      if (field === 'time') form.set('date', values.date);
    },
    remove:
      existing &&
      (() =>
        deleteWithUndo({
          message: t('entries.deleted', {
            entry: entryName(existing, weightSystem, format),
            date: format.date(dayOfMoment(existing)),
          }),
          setDeleted: (deleted) => updateEntry(store, existing, { deleted }),
        })),
  };
}
