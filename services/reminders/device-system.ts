import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import * as z from 'zod';

import { t } from '@/src/i18n';
import { dueItemSchema } from '@/src/validators/records';

import type { NotificationEvent, NotificationSystem, ShownNotification } from './system';

const CHANNEL = 'reminders';
const CATEGORIES = { reminder: ['snooze'], medicine: ['taken', 'skip', 'snooze'] } as const;
const EVENT_OF_BUTTON: Record<string, NotificationEvent['kind']> = {
  taken: 'taken',
  skip: 'skipped',
  snooze: 'snoozed',
};

const dataSchema = z.object({ due: z.array(dueItemSchema) });

const contentOf = ({ request }: Notifications.Notification): ShownNotification => ({
  id: request.identifier,
  due: dataSchema.safeParse(request.content.data).data?.due ?? [],
});

/** The permission says nothing of a channel. Below the default importance, Android makes no sound. */
async function isChannelSilent(): Promise<boolean> {
  const channel = Platform.OS === 'android' ? await Notifications.getNotificationChannelAsync(CHANNEL) : null;
  const { NONE, MIN, LOW } = Notifications.AndroidImportance;
  return channel !== null && [NONE, MIN, LOW].includes(channel.importance);
}

// Without a handler, a reminder that comes while the app is in front is not shown, so this waits for no screen.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const deviceSystem: NotificationSystem = {
  async permission() {
    const { granted, canAskAgain, ios } = await Notifications.getPermissionsAsync();
    if (granted || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL)
      return (await isChannelSilent()) ? 'silenced' : 'granted';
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
    for (const [category, buttons] of Object.entries(CATEGORIES)) {
      // With the app closed, only an action that opens it reaches a listener.
      const actions = buttons.map((identifier) => ({
        identifier,
        buttonTitle: t(`reminders.button.${identifier}`),
        options: { opensAppToForeground: true },
      }));
      await Notifications.setNotificationCategoryAsync(category, actions);
    }
  },

  pendingIds: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  async arm({ id, at, title, body, due }) {
    const isMedicine = due[0].type === 'medicine';
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: true,
        data: { due },
        categoryIdentifier: isMedicine ? 'medicine' : 'reminder',
        // Any lower level is held back by a Focus or the notification summary.
        interruptionLevel: isMedicine ? 'timeSensitive' : 'active',
      },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
    });
  },

  disarm: (id) => Notifications.cancelScheduledNotificationAsync(id),
  shown: async () => (await Notifications.getPresentedNotificationsAsync()).map(contentOf),
  dismiss: (id) => Notifications.dismissNotificationAsync(id),

  listen(listener) {
    let lastPress = '';
    async function respond({ actionIdentifier, notification }: Notifications.NotificationResponse): Promise<void> {
      const event = { kind: EVENT_OF_BUTTON[actionIdentifier] ?? 'tapped', ...contentOf(notification) };
      // The response that launched the app can come both ways.
      if (lastPress === event.kind + event.id) return;
      lastPress = event.kind + event.id;
      if (!(await listener(event))) {
        lastPress = '';
        return;
      }
      Notifications.clearLastNotificationResponse();
      // Android leaves a notification up after one of its buttons is pressed.
      await Notifications.dismissNotificationAsync(event.id).catch(() => undefined);
    }

    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener((response) => void respond(response)),
      Notifications.addNotificationReceivedListener(
        (notification) => void listener({ kind: 'arrived', ...contentOf(notification) }),
      ),
    ];
    // Asked after listening, so that no press falls between the two.
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) void respond(launchedBy);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
