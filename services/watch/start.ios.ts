import { AppState } from 'react-native';
import {
  getIsWatchAppInstalled,
  transferUserInfo,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';

import { appLanguage } from '@/services/language';
import { format } from '@/services/locale';
import type { Store } from '@/src/db/store';
import { oneAtATime } from '@/src/domain/one-at-a-time';

import { storeWatchPress } from './press';
import { receiveFromWatch } from './receipt';
import { watchSnapshot } from './snapshot';

let isStarted = false;

/** Runs for as long as the app does, so that deleting the last profile also clears the watch. */
export function startWatch(store: Store): void {
  if (isStarted) return;
  isStarted = true;
  let sentJson: string | undefined;
  const inTurn = oneAtATime();

  // Every message is one JSON text, because the session carries property lists, and those have no null.
  async function sendSnapshot(): Promise<void> {
    if (!(await getIsWatchAppInstalled())) return;
    const json = JSON.stringify(await watchSnapshot(store, format));
    if (json !== sentJson) updateApplicationContext({ json });
    sentJson = json;
  }

  // In turn, so that an older snapshot never overtakes a newer one. The next change makes up for a failure.
  const publish = (): void => void inTurn(sendSnapshot).catch(() => undefined);

  function republish(): void {
    sentJson = undefined;
    publish();
  }

  async function receive(payload: Record<string, unknown> | null): Promise<void> {
    const receipt = await receiveFromWatch(store, payload?.json, storeWatchPress);
    if (receipt) transferUserInfo({ json: JSON.stringify(receipt) });
  }

  watchEvents.addListener('message', receive);
  watchEvents.addListener('user-info', (payloads) => payloads.forEach(receive));
  watchEvents.addListener('installed', republish);
  watchEvents.addListener('reachability', republish);
  AppState.addEventListener('change', (state) => state === 'active' && republish());
  store.subscribe(publish);
  appLanguage.subscribe(publish);
  publish();
}
