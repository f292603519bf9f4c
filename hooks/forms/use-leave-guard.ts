import { router, useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { useBrowserExits } from './use-browser-exits';
import { useCountAsDraft } from './use-drafts';

/** Goes back, or to Logs when the screen was opened by a link. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

export interface LeaveGuard {
  isAsking: boolean;
  stay(): void;
  discard(): void;
  /** Goes back without asking, for after a save or a delete. */
  leave(): void;
}

/** Holds back any navigation that would throw away typed text, until the user has answered. */
export function useLeaveGuard(isDirty: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const mayLeave = useRef(false);
  useCountAsDraft(isDirty);
  useBrowserExits(isDirty, goBack);

  usePreventRemove(isDirty, ({ data }) =>
    mayLeave.current ? navigation.dispatch(data.action) : setHeldAction(data.action),
  );

  return {
    isAsking: heldAction !== null,
    stay: () => setHeldAction(null),
    discard() {
      setHeldAction(null);
      if (heldAction) navigation.dispatch(heldAction);
    },
    leave() {
      mayLeave.current = true;
      goBack();
    },
  };
}
