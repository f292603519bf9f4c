// How a press on a phone's notification reaches the app: through a listener, and on Android also through a task.

import * as Notifications from 'expo-notifications';

import { parsedJson } from '@/src/domain/parsed-json';

import { dueIn, eventKindOf } from './buttons';
import type { NotificationEvent, ShownNotification } from './system';

/** A task is given the native payload, whose data is still text. */
export function contentOf({ request: { identifier, content } }: Notifications.Notification): ShownNotification {
  const data = content.data ?? parsedJson((content as { dataString?: string }).dataString ?? '');
  return { id: identifier, due: dueIn(data) };
}

let lastPress: { key: string; done: Promise<void> } | undefined;

/** One press can arrive by every way at once. It is dealt with once, unless storing it failed. */
export function respond(
  { actionIdentifier, notification }: Notifications.NotificationResponse,
  listener: (event: NotificationEvent) => Promise<boolean>,
): Promise<void> {
  const event = { kind: eventKindOf(actionIdentifier), ...contentOf(notification) };
  const key = `${event.kind} ${event.id} ${notification.date}`;
  async function deal(): Promise<void> {
    if (!(await listener(event).catch(() => false))) {
      lastPress = undefined;
      return;
    }
    Notifications.clearLastNotificationResponse();
    // Android leaves a notification up after one of its buttons is pressed.
    await Notifications.dismissNotificationAsync(event.id).catch(() => undefined);
  }
  if (lastPress?.key !== key) lastPress = { key, done: deal() };
  return lastPress.done;
}
