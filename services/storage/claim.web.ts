import type { Obstacle } from './claim';

const LOCK_NAME = 'glucose-log';
// A reloading page holds the lock for a moment longer; that is not worth a message.
const QUIET_WAIT_MS = 400;

/** Resolves once this is the only tab using the storage, and keeps it so until the tab closes. */
export function claimStorage(onObstacle: (obstacle: Obstacle) => void): Promise<void> {
  return new Promise((resolve, reject) => {
    if (!navigator.locks) return onObstacle('insecurePage');
    let isOurs = false;
    // On a slow processor the wait is over before the answer is heard, so only a request that is still queued counts.
    const notice = setTimeout(async () => {
      const { pending } = await navigator.locks.query();
      if (!isOurs && pending?.some(({ name }) => name === LOCK_NAME)) onObstacle('otherTab');
    }, QUIET_WAIT_MS);
    navigator.locks
      .request(LOCK_NAME, () => {
        isOurs = true;
        clearTimeout(notice);
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(reject);
  });
}
