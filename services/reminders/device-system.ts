import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '@/src/i18n';

import { buttonTitle } from './buttons';
import { contentOf, respond } from './responses';
import type { NotificationSystem } from './system';

const CHANNEL = 'reminders';
const CATEGORIES = {
  reminder: ['snooze'],
  medicine: ['taken', 'skip', 'snooze'],
  medicineWithAmount: ['taken', 'skip', 'snooze'],
} as const;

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
      return ios?.allowsSound === false || ios?.allowsAlert === false || (await isChannelSilent())
        ? 'silenced'
        : 'granted';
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
      // A closed app on iOS hears only a button that opens it. Android runs a task, which cannot ask for a number.
      const actions = buttons.map((identifier) => ({
        identifier,
        buttonTitle: buttonTitle(identifier),
        options: {
          opensAppToForeground:
            Platform.OS !== 'android' || (category === 'medicineWithAmount' && identifier === 'taken'),
        },
      }));
      await Notifications.setNotificationCategoryAsync(category, actions);
    }
  },

  pendingIds: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  async arm({ id, at, title, body, due, isUrgent }) {
    const forMedicine = due.some(({ asksAmount }) => asksAmount) ? 'medicineWithAmount' : 'medicine';
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: true,
        data: { due },
        categoryIdentifier: due[0].type === 'medicine' ? forMedicine : 'reminder',
        // Any lower level is held back by a Focus or the notification summary.
        interruptionLevel: isUrgent ? 'timeSensitive' : 'active',
      },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
    });
  },

  async armRepeating({ id, everyMs, title, body }) {
    const type = Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, interruptionLevel: 'timeSensitive' },
      trigger: { type, seconds: Math.ceil(everyMs / 1000), repeats: true, channelId: CHANNEL },
    });
  },

  disarm: (id) => Notifications.cancelScheduledNotificationAsync(id),
  shown: async () => (await Notifications.getPresentedNotificationsAsync()).map(contentOf),
  dismiss: (id) => Notifications.dismissNotificationAsync(id),

  listen(listener) {
    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener((response) => void respond(response, listener)),
      Notifications.addNotificationReceivedListener(
        (notification) => void listener({ kind: 'arrived', ...contentOf(notification) }),
      ),
    ];
    // Asked after listening, so that no press falls between the two.
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) void respond(launchedBy, listener);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
