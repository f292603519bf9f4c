import type { ReactNode } from 'react';

import { useBackgroundSync, useReturnToSignIn } from '@/hooks/sync/use-sync';

function ReturnToSignIn(): null {
  useReturnToSignIn();
  return null;
}

export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const hasExpired = useBackgroundSync();
  return (
    <>
      {children}
      {hasExpired && <ReturnToSignIn />}
    </>
  );
}
