import { useEffect, useSyncExternalStore } from 'react';

import { useSignal } from '@/hooks/storage/use-signal';
import { lock, startLock } from '@/services/lock';
import { hideFromAppSwitcher } from '@/services/lock/app-switcher';
import { recogniseOwner } from '@/services/lock/biometrics';
import type { LockState } from '@/services/lock/lock';

function useLockValue<Value>(select: (state: LockState) => Value): Value {
  return useSyncExternalStore(lock.state.subscribe, () => select(lock.state.get()));
}

/** True while the lock screen covers the app. */
export const useIsLocked = (): boolean => useLockValue(({ isLocked }) => isLocked);

/** True while an app with a passcode is out of the foreground, so that no data shows on the way back either. */
export const useIsCovered = (): boolean => useLockValue(({ hasPasscode, isInFront }) => hasPasscode && !isInFront);

export const useLockState = (): LockState => useSignal(lock.state);

export function useLockStart(): LockState & { retry(): void } {
  const state = useLockState();
  useEffect(startLock, []);
  useEffect(() => (state.hasPasscode ? hideFromAppSwitcher() : undefined), [state.hasPasscode]);
  return { ...state, retry: startLock };
}

const unlocking = {
  /** Resolves to whether the passcode was right. */
  async withPasscode(code: string): Promise<boolean> {
    const access = await lock.check(code);
    access?.unlock();
    return access !== null;
  },
  withBiometrics: (): void => void lock.unlockWithBiometrics(recogniseOwner),
};

export const useUnlocking = (): typeof unlocking => unlocking;
