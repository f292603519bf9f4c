import type { ReactNode } from 'react';

import { DoseDialogHost } from '@/components/medicines/DoseDialog';
import { useNotificationTaps, useReminderService } from '@/hooks/reminders/use-notifier';

/** Mounted outside the lock: reminders are refilled, answered and snoozed whether or not the app is unlocked. */
export function ReminderService(): ReactNode {
  useReminderService();
  return null;
}

/** Mounted beside the logbook's screens, which it navigates. */
export function ReminderLinks(): ReactNode {
  useNotificationTaps();
  return <DoseDialogHost />;
}
