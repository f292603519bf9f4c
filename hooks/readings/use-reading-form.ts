import { useEffect, useEffectEvent, useRef, useState } from 'react';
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
import { activeProfile, updateProfile } from '@/src/db/profiles/profiles';
import { bringBackIfDeleted } from '@/src/db/profiles/recovery';
import { saveReading } from '@/src/db/readings/readings';
import { type Band, bandOf } from '@/src/domain/readings/bands';
import { entryTime, otherLikelyMinute } from '@/src/domain/readings/entry-time';
import { type Habit, HABIT_READINGS, habitOf } from '@/src/domain/readings/habit';
import { readingId } from '@/src/domain/readings/reading-id';
import { otherGlucoseUnit, weightScales } from '@/src/domain/readings/units';
import { type Cell, cellAt } from '@/src/domain/sheet/cells';
import {
  dayFromText,
  dayOf,
  dayOfMoment,
  minuteFromText,
  wallTimeAt,
  wallTimeFrom,
  wallTimeOf,
} from '@/src/domain/time/wall-clock';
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
import type { Profile, Reading, Unstamped } from '@/src/validators/records';

import { usePaperLog } from './use-paper-log';
import { type TwinQuestion, useTwinQuestion } from './use-twin-question';

export interface ReadingForm extends Form<ReadingFormValues> {
  /** Both as they were when the form opened: a unit changed on another device must not reinterpret typed digits. */
  profile: Profile;
  reading?: Reading;
  band: Band | null;
  twinQuestion: TwinQuestion | null;
  /** Set while the refused number looks like the other unit's. It changes the profile's unit and keeps what was typed. */
  switchUnit?(): void;
  /** The other time of day that today's reading may well have been taken at. */
  otherMinute?: number;
  /** Where a new reading stands in the sheet, if it was opened from there or is for a past date. */
  cell?: Cell;
  /** The sheet's next empty cell. Null when there is none. */
  nextCell?: Cell | null;
  moveTo(cell: Cell): void;
  /** Saves, and moves to the next empty cell. */
  submitAndContinue(): Promise<'continued' | 'ended' | 'refused'>;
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

const inCell = ({ day, period }: Cell): ReadingDraft => ({ ...EMPTY, sheetDay: day, period });

/** Edits `existing`, or adds a reading, for a cell of the sheet if one is given. The habit is read once it `isOpen`. */
export function useReadingForm(current: Profile, existing?: Reading, firstCell?: Cell, isOpen = true): ReadingForm {
  const store = useStore();
  const toast = useToast();
  const retestOffer = useRetestOffer();
  const [{ opened, reading, initial }] = useState(() => ({
    opened: current,
    reading: existing,
    initial: existing ? draftOf(existing, current) : firstCell ? inCell(firstCell) : EMPTY,
  }));
  const [profile, setProfile] = useState(opened);
  const habit = useHabit(profile.id, isOpen && !reading);
  const minute = useCurrentMinute();
  const twins = useTwinQuestion(profile);
  const [lastSaved, setLastSaved] = useState<string | null>(null);
  const submitted = useRef({ thenContinue: false, glucose: '', hasEnded: false });
  const unit = profile.glucoseUnit;
  const shownGlucose =
    reading && unit === opened.glucoseUnit ? { stored: reading.glucoseMgdl, text: initial.glucose } : undefined;
  const shownWeight = reading?.weightKg ? { stored: reading.weightKg, text: initial.weight } : undefined;

  async function save(fields: ReadingFields, changed: Partial<ReadingFields>): Promise<void> {
    await bringBackIfDeleted(store, current);
    const saved = await saveReading(store, reading ?? newReading(fields), reading && changed, form.values.ticks);
    // The reading is stored by now, so a failure to look ahead must not pass for a failed save.
    const next =
      submitted.current.thenContinue &&
      (await paperLog.findNext(cellAt(wallTimeOf(saved), saved.period)).catch(() => null));
    submitted.current.hasEnded = !next;
    if (next) {
      setLastSaved(t('readings.saved', { value: entryText(saved, unit, format) }));
      // Digits typed during the save begin the next number: 145 must not become 45.
      const sent = submitted.current.glucose;
      return form.reset(inCell(next), ({ glucose }) => ({
        glucose: glucose.startsWith(sent) ? glucose.slice(sent.length) : '',
      }));
    }
    const name = activeProfile(store)?.id === profile.id ? undefined : profile.name;
    toast.show({
      message: savedText(saved, unit, format, dayOf(wallTimeNow()), name),
      ...retestOffer(saved, profile, reading),
    });
  }

  function newReading(fields: ReadingFields): Unstamped<Reading> {
    const id = readingId(dayOfMoment(fields), newId());
    const origin = { source: 'manual', healthSampleId: null, joinedWeightKg: null } as const;
    return { ...fields, ...origin, id, profileId: profile.id, deleted: false };
  }

  // Built only to check the values: it is too large to build at every key press.
  const schema = z.lazy(() =>
    readingFormSchema({
      profile,
      moment: reading,
      habit,
      shownGlucose,
      shownWeight,
      now: Date.now,
      zone: deviceZone,
    }),
  );
  // Its first run is by far its slowest, so a form that is drawn ahead gets that over with.
  const rehearse = useEffectEvent(() => isOpen || schema.safeParse({ ...EMPTY, glucose: '20' }));
  useEffect(() => void rehearse(), []);

  const form = useForm({
    initial,
    stored: reading,
    together: [
      ['glucoseMgdl', 'offScale'],
      ['takenAt', 'utcOffsetMinutes'],
    ],
    schema,
    confirm: reading ? undefined : twins.confirm,
    save,
  });

  function submit(thenContinue: boolean): Promise<boolean> {
    if (!form.isSaving) submitted.current = { thenContinue, glucose: form.values.glucose, hasEnded: false };
    return form.submit();
  }

  const now = wallTimeAt(minute, deviceZone);
  const values = { ...form.values, ...entryTime(form.values, habit, now) };
  const wallTime = wallTimeFrom(dayFromText(values.date), minuteFromText(values.time));
  const isInSheet = form.values.sheetDay !== undefined;
  const isPaper = !reading && values.time !== '' && (isInSheet ? wallTime >= 0 : dayOf(wallTime) < dayOf(now));
  const cell = isPaper ? cellAt(wallTime, values.period) : undefined;
  const paperLog = usePaperLog(profile, habit, cell);
  const glucose = typedReading(values.glucose, unit, shownGlucose);
  const isOtherUnit = 'key' in glucose && glucose.values?.otherUnit !== undefined && form.errors.glucose !== undefined;

  function switchUnit(): void {
    const glucoseUnit = otherGlucoseUnit(unit);
    updateProfile(store, current, { glucoseUnit }).then(
      () => setProfile({ ...profile, glucoseUnit }),
      toast.showFailure,
    );
  }

  return {
    ...form,
    values,
    profile,
    reading,
    lastSaved,
    cell,
    nextCell: paperLog.next,
    band: 'key' in glucose ? null : bandOf({ ...glucose, period: values.period }, profile),
    twinQuestion: twins.question,
    otherMinute: otherLikelyMinute(form.values, habit, now),
    switchUnit: isOtherUnit ? switchUnit : undefined,
    // Moving through the sheet's days and periods types nothing that could be lost.
    isDirty: isInSheet ? [values.glucose, values.weight, values.note, ...values.pillIds].some(Boolean) : form.isDirty,
    set(field, value) {
      form.set(field, value);
      // A time chosen before midnight must keep its day.
      if (field === 'time' && !isInSheet) form.set('date', values.date);
    },
    moveTo: (to) =>
      form.reset(inCell(to), ({ date: _date, time: _time, period: _period, sheetDay: _day, ...typed }) => typed),
    submit: () => submit(false),
    submitAndContinue: async () =>
      !(await submit(true)) ? 'refused' : submitted.current.hasEnded ? 'ended' : 'continued',
  };
}
