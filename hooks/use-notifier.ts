import { router } from 'expo-router';
import { useEffect } from 'react';

import { exactAlarmSettings } from '@/services/reminders/exact-alarms';
import type { Notifier } from '@/services/reminders/notifier';
import type { ScheduleStatus } from '@/services/reminders/refill';
import { notifierFor, profileToMeasure, startReminders } from '@/services/reminders/service';
import { activeProfileKey } from '@/src/db/profiles';
import { exactAlarmsVisitedKey } from '@/src/db/reminders';

import { useIsLocked } from './use-lock';
import { useSignal } from './use-signal';
import { useStore, useStoreValue } from './use-store';
import { useToast } from './use-toast';

export const useNotifier = (): Notifier => notifierFor(useStore());

export const useScheduleStatus = (): ScheduleStatus | null => useSignal(useNotifier().status);

export function useReminderService(): void {
  const store = useStore();
  useEffect(() => startReminders(store), [store]);
}

/** Opens the editor for the person whose measure reminder was tapped, once the app is unlocked. */
export function useMeasureReminderTaps(): void {
  const store = useStore();
  const { showFailure } = useToast();
  const profileId = useSignal(profileToMeasure);
  const isLocked = useIsLocked();
  useEffect(() => {
    if (profileId === null || isLocked) return;
    profileToMeasure.set(null);
    store.setDeviceValue(activeProfileKey, profileId).catch(showFailure);
    // Pushed, so that an editor which is already open keeps its draft.
    router.push({ pathname: '/reading', params: { profileId } });
  }, [store, showFailure, profileId, isLocked]);
}

/** Null except on Android 12 and later. */
export function useExactAlarms(): { wasVisited: boolean; open(): void } | null {
  const store = useStore();
  const { showFailure } = useToast();
  const wasVisited = useStoreValue(({ device }) => device.get(exactAlarmsVisitedKey));
  const openSettings = exactAlarmSettings;
  if (!openSettings) return null;
  const open = (): void =>
    void openSettings()
      .then(() => store.setDeviceValue(exactAlarmsVisitedKey, true))
      .catch(showFailure);
  return { wasVisited, open };
}
