import { closeNotification, showNotification, shownNotifications } from '@/services/browser/notifications';
import { takePresses } from '@/services/browser/presses';

import { buttonTitle, BUTTONS, dueIn, eventKindOf } from './buttons';
import type { NotificationEvent, NotificationSystem, PlannedNotification } from './system';

// A long timer does not count the time a computer sleeps, so the clock is looked at this often.
const LONGEST_WAIT_MS = 15_000;

const pending = new Map<string, PlannedNotification>();
const listeners = new Set<(event: NotificationEvent) => unknown>();
let timer: ReturnType<typeof setTimeout> | undefined;

const emit = (event: NotificationEvent): void => listeners.forEach((listener) => listener(event));

async function show({ id, title, body, due }: PlannedNotification): Promise<void> {
  pending.delete(id);
  const buttons = (due[0].type === 'medicine' ? BUTTONS : (['snooze'] as const)).map((action) => ({
    action,
    title: buttonTitle(action),
  }));
  const onPress = (): void => emit({ kind: 'tapped', id, due });
  // Where the browser refuses, the page still shows the reminder itself.
  await showNotification({ id, title, body, data: { due }, buttons }, onPress).catch(() => undefined);
  emit({ kind: 'arrived', id, due });
}

function showDueAndWait(): void {
  clearTimeout(timer);
  for (const notification of pending.values()) if (notification.at <= Date.now()) void show(notification);
  const waits = [...pending.values()].map(({ at }) => at - Date.now());
  if (waits.length > 0) timer = setTimeout(showDueAndWait, Math.min(LONGEST_WAIT_MS, ...waits));
}

/** Timers in the page: nothing fires once it is closed. */
export const deviceSystem: NotificationSystem = {
  async permission() {
    if (typeof Notification === 'undefined') return 'denied';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  },
  askPermission: async () => void (await Notification.requestPermission()),
  prepare: async () => undefined,
  pendingIds: async () => [...pending.keys()],
  async arm(notification) {
    pending.set(notification.id, notification);
    showDueAndWait();
  },
  disarm: async (id) => void pending.delete(id),
  shown: async () => (await shownNotifications()).map(({ tag, data }) => ({ id: tag, due: dueIn(data) })),
  dismiss: closeNotification,
  listen(listener) {
    listeners.add(listener);
    const stopTaking = takePresses(({ id, button, data, at }) =>
      listener({ kind: eventKindOf(button), id, due: dueIn(data), pressedAt: at }),
    );
    return () => {
      listeners.delete(listener);
      stopTaking();
    };
  },
};
