import type { NotificationEvent, NotificationSystem, PlannedNotification, ShownNotification } from './system';

// A long timer does not count the time a computer sleeps, so the clock is looked at this often.
const LONGEST_WAIT_MS = 15_000;

const pending = new Map<string, PlannedNotification>();
const onScreen = new Map<string, ShownNotification & { close(): void }>();
const listeners = new Set<(event: NotificationEvent) => unknown>();
let timer: ReturnType<typeof setTimeout> | undefined;

const emit = (event: NotificationEvent): void => listeners.forEach((listener) => listener(event));

function show({ id, title, body, due }: PlannedNotification): void {
  pending.delete(id);
  try {
    const notification = new Notification(title, { body, tag: id, requireInteraction: true });
    onScreen.set(id, { id, due, close: () => notification.close() });
    notification.onclose = () => onScreen.delete(id);
    notification.onclick = () => {
      window.focus();
      notification.close();
      emit({ kind: 'tapped', id, due });
    };
  } catch {
    // Browsers on Android refuse this call. The page shows every reminder itself too.
  }
  emit({ kind: 'arrived', id, due });
}

function showDueAndWait(): void {
  clearTimeout(timer);
  for (const notification of pending.values()) if (notification.at <= Date.now()) show(notification);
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
  shown: async () => [...onScreen.values()],
  async dismiss(id) {
    onScreen.get(id)?.close();
    onScreen.delete(id);
  },
  listen(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
