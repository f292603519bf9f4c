import { useMemo } from 'react';

import { useRecentDoses } from '@/hooks/medicines/use-doses';
import { usePills } from '@/hooks/medicines/use-pills';
import { useStore, useStoreValue } from '@/hooks/storage/use-store';
import { useCurrentMinute } from '@/hooks/ui/use-clock';
import { useToast } from '@/hooks/ui/use-toast';
import { firstWeekday, format } from '@/services/locale';
import { deviceZone } from '@/services/time-zone';
import { setTimeRinging } from '@/src/db/medicines/pills';
import { notificationIdsKey, snoozesKey } from '@/src/db/reminders/reminders';
import { answeredKeys } from '@/src/domain/medicines/doses';
import type { Alarm } from '@/src/domain/reminders/alarms';
import { listReminders, type ListedReminder } from '@/src/domain/reminders/listing';
import type { DayRule } from '@/src/domain/reminders/recurrence';
import { recurrenceText, weekdaysFrom, weekdayText } from '@/src/i18n/schedule-text';
import type { Reminder } from '@/src/validators/records';

import { useNotifier } from './use-notifier';

export function useReminders(profileId: string): ListedReminder[] {
  const stored = useStoreValue((store) => store.reminders.live);
  const notifications = useStoreValue((store) => store.device.get(notificationIdsKey));
  const snoozes = useStoreValue((store) => store.device.get(snoozesKey));
  const recent = useRecentDoses();
  const doses = recent.status === 'ready' ? recent.data : undefined;
  const pills = usePills(profileId);
  const now = useCurrentMinute();
  return useMemo(
    () =>
      listReminders(
        pills,
        stored.filter((reminder) => reminder.profileId === profileId),
        {
          delivered: new Map(Object.entries(notifications).filter(([, at]) => at <= now)),
          answered: answeredKeys(doses ?? []),
          zone: deviceZone,
          snoozes,
          now,
        },
      ),
    [stored, notifications, snoozes, doses, pills, profileId, now],
  );
}

export const useStoredReminder = (id: string | undefined): Reminder | undefined =>
  useStoreValue((store) => (id === undefined ? undefined : store.reminders.get(id)));

export function useReminderSwitch(): (alarm: Alarm, enabled: boolean) => void {
  const store = useStore();
  const notifier = useNotifier();
  const { showFailure } = useToast();
  return ({ id, type, time }, enabled) => {
    const reminder = type === 'medicine' ? undefined : store.reminders.get(id);
    (reminder ? notifier.schedule(reminder, { enabled }) : setTimeRinging(store, id, time, enabled)).catch(showFailure);
  };
}

/** The days of the week, named and ordered for the device's locale. */
export const useWeekdays = (): { value: number; label: string }[] =>
  useMemo(() => weekdaysFrom(firstWeekday).map((value) => ({ value, label: weekdayText(value, format) })), []);

const describeRule = (rule: DayRule): string => recurrenceText(rule, format, firstWeekday);
export const useRecurrenceText = (): typeof describeRule => describeRule;
