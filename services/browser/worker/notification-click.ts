import { leavePress } from '../presses';

/** The tab that was last in front, if one has the logbook open and so holds the storage lock. */
async function logbookWindow(clients: Clients): Promise<WindowClient | undefined> {
  const { held = [] } = await navigator.locks.query();
  const windows = await clients.matchAll({ type: 'window', includeUncontrolled: true });
  return held.length > 0 ? windows.find(({ frameType }) => frameType === 'top-level') : undefined;
}

/** The page alone writes to the logbook, so a press is left for it, and it is opened if it has been closed. */
export async function passOnPress({ action, notification }: NotificationEvent, clients: Clients): Promise<void> {
  await leavePress({ id: notification.tag, button: action, data: notification.data, at: Date.now() });
  notification.close();
  const page = await logbookWindow(clients);
  await (page ? page.focus() : clients.openWindow('/'));
}
