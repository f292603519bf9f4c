import { createContext, useContext } from 'react';

export const LockedContext = createContext(false);

/** True while the lock screen covers the app. For use inside LockGate. */
export const useIsLocked = (): boolean => useContext(LockedContext);
