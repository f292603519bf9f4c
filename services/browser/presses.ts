// Presses on notifications, kept from when the service worker hears one until the page has stored it.
import { oneAtATime } from '@/src/domain/one-at-a-time';

const NAME = 'notification-presses';

export interface Press {
  id: string;
  /** Empty for the notification itself. */
  button: string;
  data: unknown;
  at: number;
}

export async function leavePress(press: Press): Promise<void> {
  const inbox = await caches.open(NAME);
  await inbox.put(`/${NAME}/${encodeURIComponent(press.id)}`, new Response(JSON.stringify(press)));
  const channel = new BroadcastChannel(NAME);
  channel.postMessage(null);
  channel.close();
}

/** Hands over those that wait and those to come, until the result is called. One that `take` declines goes on waiting. */
export function takePresses(take: (press: Press) => Promise<boolean>): () => void {
  async function takeWaiting(): Promise<void> {
    const inbox = await caches.open(NAME);
    for (const key of await inbox.keys()) {
      const kept = await inbox.match(key);
      if (kept && (await take(await kept.json()))) await inbox.delete(key);
    }
  }
  const inTurn = oneAtATime();
  // A browser that refuses the cache has no service worker to leave a press there.
  const look = (): void => void inTurn(takeWaiting).catch(() => undefined);
  const channel = new BroadcastChannel(NAME);
  channel.onmessage = look;
  look();
  return () => channel.close();
}
