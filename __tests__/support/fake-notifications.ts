import type * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const IOS_PENDING_LIMIT = 64;

export interface Held {
  request: Notifications.NotificationRequestInput & { identifier: string };
  at: number;
}

/** Set once by the app's code, so it outlasts a reset of the phone. */
let hasHandler = false;

/** The phone's side of expo-notifications, with its limits. */
export class FakePhone {
  now = () => Date.now();
  pending = new Map<string, Held>();
  /** With a repeating trigger. They count towards the limit. */
  repeating = new Map<string, Held & { everyMs: number }>();
  shown: Held[] = [];
  noticesShownAt: number[] = [];
  /** What Android runs for a button while the app is not in front. */
  taskName?: string;
  mostPending = 0;
  calls = 0;
  isAppInFront = false;
  permission: { granted: boolean; canAskAgain: boolean; ios?: object } = { granted: true, canAskAgain: true };
  /** What the user will answer to the prompt. */
  willAllow = true;
  prompts = 0;
  /** Shown, and still in the notification centre. */
  presented = new Map<string, Held>();
  /** The importance of each Android channel. Once it exists, only the user can change that. */
  channels = new Map<string, number>();
  categories = new Map<string, Notifications.NotificationAction[]>();
  lastResponse: Notifications.NotificationResponse | null = null;
  /** Runs before each call takes effect; it may throw, or never settle. */
  beforeCall: (name: string) => unknown = () => undefined;
  /** The system's threads go on while the app's code runs. */
  afterLastResponseRead: () => void = () => undefined;
  responseListeners = new Set<(response: Notifications.NotificationResponse) => void>();
  arrivalListeners = new Set<(notification: Notifications.Notification) => void>();

  reset() {
    Object.assign(this, new FakePhone());
  }

  /** Shows whatever is due by `until`. */
  deliver(until = this.now()) {
    for (const held of until < Infinity ? this.repeating.values() : []) {
      for (; held.at <= until; held.at += held.everyMs) {
        this.noticesShownAt.push(held.at);
        this.presented.set(held.request.identifier, held);
      }
    }
    for (const held of [...this.pending.values()].filter(({ at }) => at <= until).sort((a, b) => a.at - b.at)) {
      this.pending.delete(held.request.identifier);
      if (this.isAppInFront && !hasHandler) continue;
      this.shown.push(held);
      this.presented.set(held.request.identifier, held);
      this.arrivalListeners.forEach((listener) => listener({ date: held.at, request: held.request } as never));
    }
  }

  respond(identifier: string, actionIdentifier = 'expo.modules.notifications.actions.DEFAULT') {
    const { request, at: date } = this.presented.get(identifier);
    const response = { actionIdentifier, notification: { request, date } } as Notifications.NotificationResponse;
    this.lastResponse = response;
    this.responseListeners.forEach((listener) => listener(response));
  }
}

export const phone = new FakePhone();

const native =
  <Args extends unknown[], Result>(name: string, effect: (...args: Args) => Result) =>
  async (...args: Args) => {
    phone.calls += 1;
    await phone.beforeCall(name);
    return effect(...args);
  };

function listen<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

let parseTrigger;

function schedule(request: Held['request']) {
  // The library's own parser: a trigger of the wrong shape would fire at once on a real phone.
  parseTrigger ??= jest.requireActual('expo-notifications/build/scheduleNotificationAsync').parseTrigger;
  const trigger = parseTrigger(request.trigger);
  const isFull = phone.pending.size + phone.repeating.size >= IOS_PENDING_LIMIT;
  if (trigger?.type === 'timeInterval' && trigger.repeats) {
    if (trigger.seconds < 60) throw new Error('time interval must be at least 60 if repeating');
    const everyMs = trigger.seconds * 1000;
    if (!isFull || phone.repeating.has(request.identifier))
      phone.repeating.set(request.identifier, { request, everyMs, at: phone.now() + everyMs });
    return request.identifier;
  }
  if (trigger?.type !== 'date') throw new Error('Not a date trigger');
  if (trigger.timestamp <= phone.now()) {
    if (Platform.OS === 'ios') throw new Error('time interval must be greater than 0');
    phone.pending.delete(request.identifier);
  } else if (phone.pending.has(request.identifier) || !isFull) {
    phone.pending.set(request.identifier, { request, at: trigger.timestamp });
  }
  phone.mostPending = Math.max(phone.mostPending, phone.pending.size);
  return request.identifier;
}

export const fakeNotifications = () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/NotificationPermissions.types'),
  getPermissionsAsync: native('permission', () => phone.permission),
  requestPermissionsAsync: native('ask', () => {
    phone.prompts += 1;
    return (phone.permission = { granted: phone.willAllow, canAskAgain: phone.willAllow });
  }),
  setNotificationChannelAsync: native('channel', (id: string, { importance }: { importance: number }) => {
    if (Platform.OS === 'android' && !phone.channels.has(id)) phone.channels.set(id, importance);
  }),
  getNotificationChannelAsync: native('readChannel', (id: string) =>
    phone.channels.has(id) ? { id, importance: phone.channels.get(id) } : null,
  ),
  setNotificationCategoryAsync: native('category', (id: string, actions: never) => phone.categories.set(id, actions)),
  getAllScheduledNotificationsAsync: native('list', () =>
    [...phone.pending.values(), ...phone.repeating.values()].map(({ request }) => request),
  ),
  scheduleNotificationAsync: native('schedule', schedule),
  cancelScheduledNotificationAsync: native(
    'cancel',
    (id: string) => void (phone.pending.delete(id) || phone.repeating.delete(id)),
  ),
  getPresentedNotificationsAsync: native('presented', () => [...phone.presented.values()]),
  dismissNotificationAsync: native('dismiss', (id: string) => void phone.presented.delete(id)),
  registerTaskAsync: async (name: string) => void (phone.taskName = name),
  setNotificationHandler: (handler: unknown) => void (hasHandler = handler !== null),
  getLastNotificationResponse() {
    const response = phone.lastResponse;
    phone.afterLastResponseRead();
    return response;
  },
  clearLastNotificationResponse: () => (phone.lastResponse = null),
  addNotificationResponseReceivedListener: (listener: never) => listen(phone.responseListeners, listener),
  addNotificationReceivedListener: (listener: never) => listen(phone.arrivalListeners, listener),
});
