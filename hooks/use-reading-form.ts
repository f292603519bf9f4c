import { useState } from 'react';

import { newId } from '@/services/ids';
import { format } from '@/services/locale';
import { deviceZone } from '@/services/time-zone';
import { updateReading } from '@/src/db/readings';
import { type Band, bandOf } from '@/src/domain/bands';
import { likelyPeriod } from '@/src/domain/periods';
import { readingId } from '@/src/domain/reading-id';
import { glucoseScales, type Scale, weightScales } from '@/src/domain/units';
import { dayOf, minuteFromText, momentAt, wallTimeOf } from '@/src/domain/wall-clock';
import { t } from '@/src/i18n';
import { type Shown, typedAmount } from '@/src/validators/problems';
import {
  dateAndTimeOf,
  type ReadingFields,
  readingFormSchema,
  type ReadingFormValues,
} from '@/src/validators/reading-form';
import type { Profile, Reading } from '@/src/validators/records';

import { type Form, useForm } from './use-form';
import { useRetestOffer } from './use-reminders';
import { useStore } from './use-store';
import { type Loaded, useStoreQuery } from './use-store-query';
import { useToast } from './use-toast';

export function useReading(profileId: string, id: string): Loaded<Reading | undefined> {
  return useStoreQuery({
    kinds: ['readings'],
    subject: ['reading', profileId, id],
    load: async (store) => (await store.readings.find(profileId, [id])).get(id),
  });
}

const shownAs = (stored: number | null | undefined, scale: Scale): Shown | undefined =>
  stored == null ? undefined : { stored, text: format.amount(stored, scale) };

export interface ReadingForm extends Form<ReadingFormValues> {
  /** The profile as it was when the form opened: a unit changed on another device must not reinterpret typed digits. */
  profile: Profile;
  band: Band | null;
}

/** Edits `existing`, or adds a reading. */
export function useReadingForm(current: Profile, existing?: Reading): ReadingForm {
  const store = useStore();
  const toast = useToast();
  const retestOffer = useRetestOffer();
  const [{ profile, reading, moment }] = useState(() => ({
    profile: current,
    reading: existing,
    moment: existing ?? momentAt(Date.now(), deviceZone),
  }));
  const [followsClock, setFollowsClock] = useState(!reading);
  const scale = glucoseScales[profile.glucoseUnit];
  const shownGlucose = shownAs(reading?.glucoseMgdl, scale);
  const shownWeight = shownAs(reading?.weightKg, weightScales[profile.weightSystem]);
  const { date, time } = dateAndTimeOf(moment);

  async function save(fields: ReadingFields): Promise<void> {
    if (reading) await updateReading(store, reading, { ...fields, deleted: false });
    else {
      const id = readingId(dayOf(wallTimeOf(fields)), newId());
      await store.save({
        readings: [
          {
            ...fields,
            id,
            profileId: profile.id,
            source: 'manual',
            healthSampleId: null,
            offScale: null,
            joinedWeightKg: null,
            deleted: false,
          },
        ],
      });
    }
    toast.show({
      message: t('readings.saved', { value: format.quantity(fields.glucoseMgdl, scale) }),
      action: reading ? undefined : retestOffer({ ...fields, profileId: profile.id }),
    });
  }

  const form = useForm({
    initial: {
      glucose: shownGlucose?.text ?? '',
      weight: shownWeight?.text ?? '',
      date,
      time,
      period: reading?.period ?? likelyPeriod(minuteFromText(time)),
      pillIds: reading?.pillIds ?? [],
      note: reading?.note ?? '',
    },
    schema: readingFormSchema({ profile, moment, shownGlucose, shownWeight, now: Date.now, zone: deviceZone }),
    save,
  });

  const glucose = typedAmount(form.values.glucose, scale, shownGlucose);
  return {
    ...form,
    profile,
    band: typeof glucose === 'number' ? bandOf({ glucoseMgdl: glucose, period: form.values.period }, profile) : null,
    set(field, value) {
      form.set(field, value);
      if (field === 'period') setFollowsClock(false);
      if (field === 'time' && value && followsClock) form.set('period', likelyPeriod(minuteFromText(String(value))));
    },
  };
}
