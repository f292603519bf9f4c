import { AppState } from 'react-native';

import { MINUTE_MS } from '@/src/domain/time/wall-clock';

/** Calls `listener` as each minute begins and on return to the foreground, where timers have stood still. */
export function onEachMinute(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const waitForNextMinute = (): void => {
    timer = setTimeout(
      () => {
        waitForNextMinute();
        listener();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  };
  waitForNextMinute();
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
