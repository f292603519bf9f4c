/** A notification as a browser shows it. `data` comes back with each press. */
export interface BrowserNotification {
  id: string;
  title: string;
  body: string;
  data: unknown;
  /** Chromium shows the first two, and Safari none. */
  buttons: { action: string; title: string }[];
}

const madeByPage = new Set<Notification>();

/** Null during development, before the worker's first install, and where a browser refuses one. */
const worker = (): Promise<ServiceWorkerRegistration> | null =>
  navigator.serviceWorker?.controller ? navigator.serviceWorker.ready : null;

/** Without a worker there are no buttons, a press calls `onPress`, and browsers on Android reject. */
export async function showNotification(notification: BrowserNotification, onPress: () => void): Promise<void> {
  const { id: tag, title, body, data, buttons: actions } = notification;
  const options = { body, tag, data, icon: '/icons/192.png', badge: '/icons/badge.png', requireInteraction: true };
  const registration = worker();
  if (registration) return (await registration).showNotification(title, { ...options, actions } as NotificationOptions);
  const made = new Notification(title, options);
  madeByPage.add(made);
  made.onclose = () => madeByPage.delete(made);
  made.onclick = () => {
    window.focus();
    made.close();
    onPress();
  };
}

export async function shownNotifications(): Promise<Notification[]> {
  return [...madeByPage, ...((await (await worker())?.getNotifications()) ?? [])];
}

export async function closeNotification(id: string): Promise<void> {
  for (const notification of await shownNotifications()) {
    if (notification.tag !== id) continue;
    notification.close();
    madeByPage.delete(notification);
  }
}
