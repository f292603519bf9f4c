import { useMemo } from 'react';

import { useStore, useStoreValue } from '@/hooks/storage/use-store';
import { useCurrentMinute } from '@/hooks/ui/use-clock';
import { deviceZone } from '@/services/time-zone';
import { type PillChoice, pillChoices } from '@/src/domain/medicines/pill-choices';
import { dayFromText, minuteFromText, wallTimeAt, wallTimeFrom } from '@/src/domain/time/wall-clock';
import { isClockTime, type Pill, type Reading } from '@/src/validators/records';
import { isUsableDate } from '@/src/validators/reminders/recurrence-form';

export function usePills(profileId: string): Pill[] {
  const pills = useStoreValue((store) => store.pills.live);
  return useMemo(
    () => pills.filter((pill) => pill.profileId === profileId).sort((a, b) => a.name.localeCompare(b.name)),
    [pills, profileId],
  );
}

export const useStoredPill = (id: string | undefined): Pill | undefined =>
  useStoreValue((store) => (id === undefined ? undefined : store.pills.get(id)));

/** A pill's times whose reminder is switched off. */
export function useSilentTimes(): (pill: Pill) => string[] {
  const reminders = useStoreValue((store) => store.reminders.live);
  return ({ id }) => reminders.flatMap(({ pillId, enabled, time }) => (pillId === id && !enabled ? time : []));
}

/** What a reading at this date and time can tick. */
export function usePillChoices(
  profileId: string,
  when: { date: string; time: string },
  reading?: Reading,
): PillChoice[] {
  const store = useStore();
  const pills = usePills(profileId);
  const now = useCurrentMinute();
  const wallTime =
    isUsableDate(when.date) && isClockTime(when.time)
      ? wallTimeFrom(dayFromText(when.date), minuteFromText(when.time))
      : wallTimeAt(now, deviceZone);
  const draft = { wallTime, pillIds: reading?.pillIds ?? [], pillLabels: reading?.pillLabels };
  return pillChoices(pills, draft, (id) => store.pills.get(id), deviceZone);
}
