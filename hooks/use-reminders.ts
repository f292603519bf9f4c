import { useMemo } from 'react';

import { firstWeekday, format } from '@/services/locale';
import { deviceZone } from '@/services/time-zone';
import { notificationIdsKey } from '@/src/db/reminders';
import { seriesOfPeriod } from '@/src/domain/periods';
import { nextWallTime } from '@/src/domain/reminders/occurrences';
import { derivedReminderId, effectiveReminders, EVERY_DAY } from '@/src/domain/reminders/pill-schedule';
import { HOUR_MS, minuteFromText, momentAt } from '@/src/domain/wall-clock';
import { t } from '@/src/i18n';
import { dateAndTimeOf } from '@/src/validators/reading-form';
import type { Reading, Reminder } from '@/src/validators/records';

import { useCurrentMinute } from './use-clock';
import { useNotifier } from './use-notifier';
import { usePills } from './use-pills';
import { useStoreValue } from './use-store';
import { useToast } from './use-toast';

export interface ListedReminder {
  reminder: Reminder;
  isPillPaused: boolean;
  /** Undefined for a one-off whose time has passed. */
  nextWallTime?: number;
}

/** A profile's reminders by time of day, with passed one-offs last. */
export function useReminders(profileId: string): ListedReminder[] {
  const stored = useStoreValue((store) => store.reminders.live);
  const notifications = useStoreValue((store) => store.device.get(notificationIdsKey));
  const pills = usePills(profileId);
  const now = useCurrentMinute();
  return useMemo(() => {
    const paused = new Set<string | null>(pills.flatMap((pill) => (pill.active ? [] : [pill.id])));
    const delivered = new Set(Object.keys(notifications).filter((id) => notifications[id] <= now));
    const own = stored.filter((reminder) => reminder.profileId === profileId);
    const listed = effectiveReminders(pills, own).map((reminder) => ({
      reminder,
      isPillPaused: paused.has(reminder.pillId),
      nextWallTime: nextWallTime(reminder, { now, zone: deviceZone, delivered }),
    }));
    const hasPassed = (item: ListedReminder): number => Number(item.nextWallTime === undefined);
    const minuteOf = (item: ListedReminder): number => minuteFromText(item.reminder.time);
    return listed.sort((a, b) => hasPassed(a) - hasPassed(b) || minuteOf(a) - minuteOf(b));
  }, [stored, notifications, pills, profileId, now]);
}

export const useStoredReminder = (id: string | undefined): Reminder | undefined =>
  useStoreValue((store) => (id === undefined ? undefined : store.reminders.get(id)));

export function useReminderSwitch(): (reminder: Reminder, enabled: boolean) => void {
  const notifier = useNotifier();
  const { showFailure } = useToast();
  return (reminder, enabled) => void notifier.schedule({ ...reminder, enabled }).catch(showFailure);
}

// Day 3 of the count was a Sunday.
const A_SUNDAY = 3;
const WEEKDAYS = EVERY_DAY.map((offset) => (firstWeekday + offset) % 7);

/** The days of the week, named and ordered for the device's locale. */
export const useWeekdays = (): { value: number; label: string }[] =>
  useMemo(() => WEEKDAYS.map((value) => ({ value, label: format.weekday(A_SUNDAY + value) })), []);

const RETEST_AFTER_MS = 2 * HOUR_MS;

/** The toast action that sets a reminder two hours after a before-meal reading, when that is still ahead. */
export function useRetestOffer(): (
  reading: Pick<Reading, 'profileId' | 'period' | 'takenAt'>,
) => { label: string; run(): void } | undefined {
  const notifier = useNotifier();
  const { show, showFailure } = useToast();
  return ({ profileId, period, takenAt }) => {
    if (seriesOfPeriod[period] !== 'beforeMeal' || takenAt + RETEST_AFTER_MS <= Date.now()) return undefined;
    const { date, time } = dateAndTimeOf(momentAt(takenAt + RETEST_AFTER_MS, deviceZone));
    // One id per person, so that each meal reuses the reminder instead of leaving a passed one in the list.
    const id = derivedReminderId(profileId, 'retest');
    const title = t('reminders.retest.title');
    const run = (): void => {
      notifier
        .schedule({
          id,
          profileId,
          type: 'measure',
          title,
          date,
          time,
          repeatDays: [],
          enabled: true,
          pillId: null,
          deleted: false,
        })
        .then(
          () => show({ message: t('reminders.retest.set', { time: format.time(minuteFromText(time)) }) }),
          showFailure,
        );
      void notifier.askPermission();
    };
    return { label: t('reminders.retest.offer'), run };
  };
}
