import { AppState, Platform } from 'react-native';

import { onEachMinute } from '@/services/clock';
import { format } from '@/services/locale';
import { createSignal } from '@/services/signal';
import { currentToast } from '@/services/toasts';
import { deviceZone } from '@/services/time-zone';
import { firingReminders } from '@/src/db/reminders';
import type { Store } from '@/src/db/store';
import { reminderIdOf } from '@/src/domain/reminders/occurrences';
import { t } from '@/src/i18n';
import { failureText } from '@/src/i18n/phrases';

import { deviceSystem } from './device-system';
import { Notifier } from './notifier';
import type { NotificationEvent } from './system';
import { reminderDetail } from './wording';

let notifier: Notifier | undefined;

/** One for the screens and the background task alike, so that their refills queue instead of overlapping. */
export const notifierFor = (store: Store): Notifier =>
  (notifier ??= new Notifier({ store, system: deviceSystem, zone: deviceZone, format }));

/** The profile whose measure reminder was tapped, until a screen has opened the editor for it. */
export const profileToMeasure = createSignal<string | null>(null);

function snooze(store: Store, reminderId: string): void {
  notifierFor(store)
    .snooze(reminderId)
    .then(
      () => currentToast.set({ message: t('reminders.snoozed') }),
      (error: unknown) => currentToast.set({ message: failureText(error), isError: true }),
    );
}

function handle(store: Store, { kind, id }: NotificationEvent): void {
  void notifierFor(store).refill();
  const reminder = firingReminders(store).find((each) => each.id === reminderIdOf(id));
  if (!reminder) return;
  if (kind === 'snoozed') snooze(store, reminder.id);
  if (kind === 'tapped' && reminder.type === 'measure') profileToMeasure.set(reminder.profileId);
  // A browser's notification cannot have buttons, so the page offers Snooze.
  if (kind === 'arrived' && Platform.OS === 'web') {
    const action = { label: t('reminders.snooze'), run: () => snooze(store, reminder.id) };
    currentToast.set({ message: `${reminder.title} · ${reminderDetail(store, reminder)}`, action, stays: true });
  }
}

/** Refills now and at everything that can change what should be pending, until the result is called. */
export function startReminders(store: Store): () => void {
  const refill = (): void => void notifierFor(store).refill();
  let offset = deviceZone(Date.now());

  // Nothing tells an open app of a new zone or of a permission granted in the browser's menu, so it looks.
  function refillIfUnsettled(): void {
    const status = notifierFor(store).status.get();
    const previousOffset = offset;
    offset = deviceZone(Date.now());
    if (offset !== previousOffset || status?.hasFailed || (status?.isNeeded && status.permission !== 'granted'))
      refill();
  }

  const foreground = AppState.addEventListener('change', (state) => state === 'active' && refill());
  const stops = [
    () => foreground.remove(),
    store.subscribe(
      ({ profiles, pills, reminders }) => profiles.length + pills.length + reminders.length > 0 && refill(),
    ),
    deviceSystem.listen((event) => handle(store, event)),
    onEachMinute(refillIfUnsettled),
  ];
  refill();
  return () => stops.forEach((stop) => stop());
}
