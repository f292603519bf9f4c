import { useRef, useState } from 'react';
import * as z from 'zod';

import { type Form, useForm } from '@/hooks/forms/use-form';
import { useRetestOffer } from '@/hooks/reminders/use-retest';
import { useStore } from '@/hooks/storage/use-store';
import { useStoreQuery } from '@/hooks/storage/use-store-query';
import { useCurrentMinute } from '@/hooks/ui/use-clock';
import { useToast } from '@/hooks/ui/use-toast';
import { newId } from '@/services/ids';
import { format } from '@/services/locale';
import { deviceZone } from '@/services/time-zone';
import { activeProfile } from '@/src/db/profiles/profiles';
import { bringBackIfDeleted } from '@/src/db/profiles/recovery';
import { updateReading } from '@/src/db/readings/readings';
import { type PillById, pillsTakenWith } from '@/src/domain/medicines/pill-labels';
import { type Band, bandOf } from '@/src/domain/readings/bands';
import { entryTime, nextEntry } from '@/src/domain/readings/entry-time';
import { type Habit, HABIT_READINGS, habitOf } from '@/src/domain/readings/habit';
import { readingId } from '@/src/domain/readings/reading-id';
import { weightScales } from '@/src/domain/readings/units';
import { dayOf, dayOfMoment, wallTimeAt } from '@/src/domain/time/wall-clock';
import { t } from '@/src/i18n';
import { glucoseAmountText } from '@/src/i18n/glucose-text';
import { entryText, savedText } from '@/src/i18n/reading-entry-text';
import { dateAndTimeOf } from '@/src/validators/readings/moment-form';
import {
  type ReadingDraft,
  type ReadingFields,
  readingFormSchema,
  type ReadingFormValues,
  typedReading,
} from '@/src/validators/readings/reading-form';
import type { Profile, Reading } from '@/src/validators/records';

import { type TwinQuestion, useTwinQuestion } from './use-twin-question';

export interface ReadingForm extends Form<ReadingFormValues> {
  /** Both as they were when the form opened: a unit changed on another device must not reinterpret typed digits. */
  profile: Profile;
  reading?: Reading;
  band: Band | null;
  twinQuestion: TwinQuestion | null;
  /** Saves, and starts on the next entry of a paper log. */
  submitAndContinue(): Promise<boolean>;
  /** Says what `submitAndContinue` last saved. A toast would lie under the sheet. */
  lastSaved: string | null;
}

const NO_HABIT: Habit = [];
const EMPTY: ReadingDraft = { glucose: '', weight: '', pillIds: [], note: '' };
const wallTimeNow = (): number => wallTimeAt(Date.now(), deviceZone);

/** Read once per opening, so that the entries of a paper log do not shift each other's times. */
function useHabit(profileId: string, isNeeded: boolean): Habit {
  const habit = useStoreQuery({
    kinds: [],
    subject: ['habit', profileId, isNeeded],
    load: async (store) =>
      isNeeded ? habitOf((await store.readings.latest(profileId, HABIT_READINGS)).records) : NO_HABIT,
  });
  return habit.status === 'ready' ? habit.data : NO_HABIT;
}

function draftOf(reading: Reading, { glucoseUnit, weightSystem }: Profile): ReadingDraft {
  const { weightKg, period, pillIds, note } = reading;
  const glucose = glucoseAmountText(reading, glucoseUnit, format);
  const weight = weightKg === null ? '' : format.amount(weightKg, weightScales[weightSystem]);
  return { glucose, weight, period, pillIds, note, ...dateAndTimeOf(reading) };
}

/** Edits `existing`, or adds a reading. */
export function useReadingForm(current: Profile, existing?: Reading): ReadingForm {
  const store = useStore();
  const toast = useToast();
  const retestOffer = useRetestOffer();
  const [{ profile, reading, initial, pillsAtOpening }] = useState(() => ({
    profile: current,
    reading: existing,
    pillsAtOpening: store.pills.all,
    initial: existing ? draftOf(existing, current) : EMPTY,
  }));
  const habit = useHabit(profile.id, !reading);
  const minute = useCurrentMinute();
  const twins = useTwinQuestion(profile);
  const [lastSaved, setLastSaved] = useState<string | null>(null);
  const submitted = useRef({ thenContinue: false, glucose: '' });
  const unit = profile.glucoseUnit;
  const shownGlucose = reading && { stored: reading.glucoseMgdl, text: initial.glucose };
  const shownWeight = reading?.weightKg ? { stored: reading.weightKg, text: initial.weight } : undefined;

  /** A pill that went with its profile meanwhile has lost its name in the store. */
  const pillById: PillById = (id) =>
    [...store.pills.live, ...pillsAtOpening].find((pill) => pill.id === id) ?? store.pills.get(id);

  async function save(fields: ReadingFields, changed: Partial<ReadingFields>): Promise<void> {
    await bringBackIfDeleted(store, current);
    const pills = pillsTakenWith({ ...reading, ...fields }, pillById);
    const labels = changed.pillIds && { pillLabels: pills.length > 0 ? pills : undefined };
    const saved = reading
      ? await updateReading(store, reading, { ...changed, ...labels, deleted: false })
      : await add({ ...fields, ...labels });
    if (submitted.current.thenContinue) {
      setLastSaved(t('readings.saved', { value: entryText(saved, unit, format) }));
      const next = nextEntry({ ...dateAndTimeOf(saved), period: saved.period }, wallTimeNow());
      // Digits typed during the save begin the next number: 145 must not become 45.
      const sent = submitted.current.glucose;
      return form.reset({ ...EMPTY, ...next }, ({ glucose }) => ({
        glucose: glucose.startsWith(sent) ? glucose.slice(sent.length) : '',
      }));
    }
    const name = activeProfile(store)?.id === profile.id ? undefined : profile.name;
    toast.show({
      message: savedText(saved, unit, format, dayOf(wallTimeNow()), name),
      ...(!reading && retestOffer(fields, profile)),
    });
  }

  async function add(fields: ReadingFields & Pick<Reading, 'pillLabels'>): Promise<ReadingFields> {
    const id = readingId(dayOfMoment(fields), newId());
    const origin = { source: 'manual', healthSampleId: null, joinedWeightKg: null } as const;
    await store.save({ readings: [{ ...fields, ...origin, id, profileId: profile.id, deleted: false }] });
    return fields;
  }

  const form = useForm({
    initial,
    stored: reading,
    together: [
      ['glucoseMgdl', 'offScale'],
      ['takenAt', 'utcOffsetMinutes'],
    ],
    // Built only to check the values: it is too large to build at every key press.
    schema: z.lazy(() =>
      readingFormSchema({
        profile,
        moment: reading,
        habit,
        shownGlucose,
        shownWeight,
        now: Date.now,
        zone: deviceZone,
      }),
    ),
    confirm: reading ? undefined : twins.confirm,
    save,
  });

  function submit(thenContinue: boolean): Promise<boolean> {
    if (!form.isSaving) submitted.current = { thenContinue, glucose: form.values.glucose };
    return form.submit();
  }

  const values = { ...form.values, ...entryTime(form.values, habit, wallTimeAt(minute, deviceZone)) };
  const glucose = typedReading(values.glucose, unit, shownGlucose);
  return {
    ...form,
    values,
    profile,
    reading,
    lastSaved,
    band: 'key' in glucose ? null : bandOf({ ...glucose, period: values.period }, profile),
    twinQuestion: twins.question,
    // Moving through a paper log's days and periods types nothing that could be lost.
    isDirty:
      lastSaved === null ? form.isDirty : [values.glucose, values.weight, values.note, ...values.pillIds].some(Boolean),
    set(field, value) {
      form.set(field, value);
      // A time chosen before midnight must keep its day.
      if (field === 'time') form.set('date', values.date);
    },
    submit: () => submit(false),
    submitAndContinue: () => submit(true),
  };
}
