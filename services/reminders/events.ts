import { Platform } from 'react-native';

import { createSignal } from '@/services/signal';
import { currentToast } from '@/services/ui/toasts';
import { underCurrentOwner } from '@/src/db/medicines/answers';
import type { Store } from '@/src/db/store';
import { t } from '@/src/i18n';
import type { DueItem } from '@/src/validators/records';

import { answerDue, snoozeDue } from './answers';
import { notifierFor } from './device-notifier';
import { deviceSystem } from './device-system';
import type { NotificationEvent } from './system';
import { dueText } from './wording';

/** What a tapped notification was for, until a screen has opened for it. */
export const tappedItem = createSignal<DueItem | null>(null);

/** A browser may show no buttons. Medicines have theirs on Logs, and need a toast only if nothing showed. */
async function offerInPage(store: Store, id: string, due: DueItem[]): Promise<void> {
  const isMedicine = due[0].type === 'medicine';
  if (isMedicine && (await deviceSystem.shown()).some((shown) => shown.id === id)) return;
  currentToast.set({
    message: isMedicine ? dueText(store, due) : `${due[0].name} · ${dueText(store, due)}`,
    action: { label: t('reminders.button.snooze'), run: () => void snoozeDue(store, due) },
    stays: true,
  });
}

/** Resolves to false when an answer or a snooze could not be stored. */
export async function handleNotificationEvent(store: Store, event: NotificationEvent): Promise<boolean> {
  const { kind, id, pressedAt } = event;
  const due = event.due.flatMap((item) => underCurrentOwner(store, { ...item, pressedAt }));
  void notifierFor(store).refill();
  if (due.length === 0) return true;
  if (kind === 'taken' || kind === 'skipped') return answerDue(store, due, kind);
  if (kind === 'snoozed') return snoozeDue(store, due);
  if (kind === 'tapped') tappedItem.set(due[0]);
  else if (Platform.OS === 'web') await offerInPage(store, id, due);
  return true;
}
