import * as Notifications from 'expo-notifications';

import { t } from '@/src/i18n';

import type { NotificationEvent, NotificationSystem } from './system';

const CHANNEL = 'reminders';
const CATEGORY = 'reminder';
const SNOOZE_ACTION = 'snooze';

export const deviceSystem: NotificationSystem = {
  async permission() {
    const { granted, canAskAgain, ios } = await Notifications.getPermissionsAsync();
    if (granted || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async askPermission() {
    // Android 13 shows its prompt only once a channel exists.
    await this.prepare();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  async prepare() {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: t('reminders.title'),
      importance: Notifications.AndroidImportance.HIGH,
    });
    // With the app closed, only an action that opens it reaches a listener.
    await Notifications.setNotificationCategoryAsync(CATEGORY, [
      { identifier: SNOOZE_ACTION, buttonTitle: t('reminders.snooze'), options: { opensAppToForeground: true } },
    ]);
  },

  pendingIds: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  async arm({ id, at, title, body }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, categoryIdentifier: CATEGORY },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
    });
  },

  disarm: (id) => Notifications.cancelScheduledNotificationAsync(id),

  listen(listener) {
    // Without a handler, a reminder that comes while the app is open is not shown.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });

    let lastResponse = '';
    const respond = ({ actionIdentifier, notification }: Notifications.NotificationResponse): void => {
      Notifications.clearLastNotificationResponse();
      const event: NotificationEvent = {
        kind: actionIdentifier === SNOOZE_ACTION ? 'snoozed' : 'tapped',
        id: notification.request.identifier,
      };
      // The response that launched the app can come both ways.
      if (lastResponse === event.kind + event.id) return;
      lastResponse = event.kind + event.id;
      // Android leaves a notification up after one of its buttons is pressed.
      Notifications.dismissNotificationAsync(event.id).catch(() => undefined);
      listener(event);
    };
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) respond(launchedBy);

    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(respond),
      Notifications.addNotificationReceivedListener(({ request }) =>
        listener({ kind: 'arrived', id: request.identifier }),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
