import { router } from 'expo-router';
import { useEffect } from 'react';

import { useIsLocked } from '@/hooks/lock/use-lock';
import { useSignal } from '@/hooks/storage/use-signal';
import { useStore, useStoreValue } from '@/hooks/storage/use-store';
import { useToast } from '@/hooks/ui/use-toast';
import { notifierFor } from '@/services/reminders/device-notifier';
import { tappedItem } from '@/services/reminders/events';
import { exactAlarmSettings } from '@/services/reminders/exact-alarms';
import type { Notifier } from '@/services/reminders/notifier';
import type { ScheduleStatus } from '@/services/reminders/refill';
import { startReminders } from '@/services/reminders/service';
import { activeProfileKey } from '@/src/db/profiles/profiles';
import { exactAlarmsAllowedKey } from '@/src/db/reminders/reminders';
import { dayOf, dayToText } from '@/src/domain/time/wall-clock';

export const useNotifier = (): Notifier => notifierFor(useStore());

export const useScheduleStatus = (): ScheduleStatus | null => useSignal(useNotifier().status);

export function useReminderService(): void {
  const store = useStore();
  useEffect(() => startReminders(store), [store]);
}

/** Once the app is unlocked, opens the day of a tapped medicine, or the editor for the person who is to test. */
export function useNotificationTaps(): void {
  const store = useStore();
  const { showFailure } = useToast();
  const tapped = useSignal(tappedItem);
  const isLocked = useIsLocked();
  useEffect(() => {
    if (tapped === null || isLocked) return;
    tappedItem.set(null);
    const { type, profileId, wallTime } = tapped;
    // Pushed, so that an editor which is already open keeps its draft.
    if (type === 'medicine') router.push({ pathname: '/today', params: { date: dayToText(dayOf(wallTime)) } });
    else if (type === 'measure' && store.profiles.live.some(({ id }) => id === profileId)) {
      store.setDeviceValue(activeProfileKey, profileId).catch(showFailure);
      router.push({ pathname: '/reading', params: { profileId } });
    }
  }, [store, showFailure, tapped, isLocked]);
}

/** Null except on Android 12 and later. */
export function useExactAlarms(): { isAllowed: boolean; open(): void } | null {
  const store = useStore();
  const { showFailure } = useToast();
  const isAllowed = useStoreValue(({ device }) => device.get(exactAlarmsAllowedKey));
  const openSettings = exactAlarmSettings;
  if (!openSettings) return null;
  const open = (): void =>
    void openSettings()
      .then((answer) => store.setDeviceValue(exactAlarmsAllowedKey, answer))
      .catch(showFailure);
  return { isAllowed, open };
}
