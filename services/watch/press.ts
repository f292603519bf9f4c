import { awaitingAmount } from '@/services/reminders/answers';
import { dueIn, eventKindOf } from '@/services/reminders/buttons';
import { handleNotificationEvent } from '@/services/reminders/events';
import type { Store } from '@/src/db/store';
import { isPressKnown, notePress } from '@/src/db/watch/presses';
import { oneAtATime } from '@/src/domain/one-at-a-time';
import { parsedJson } from '@/src/domain/parsed-json';
import type { WatchPress } from '@/src/validators/watch/watch';

const inTurn = oneAtATime();

/** Does what the same button does on the phone, once. Rejects when that could not be stored. */
export function storeWatchPress(store: Store, press: WatchPress): Promise<'stored' | 'needsAmount'> {
  const { id, notificationId, button, data, pressedAt } = press;
  const event = { kind: eventKindOf(button), id: notificationId, due: dueIn(parsedJson(data)), pressedAt };
  return inTurn(async () => {
    if (!isPressKnown(store, id)) {
      if (!(await handleNotificationEvent(store, event))) throw new Error('The press was not stored');
      await notePress(store, id);
    }
    const isWaiting = awaitingAmount.get().some((item) => item.pressedAt === pressedAt);
    return isWaiting ? 'needsAmount' : 'stored';
  });
}
