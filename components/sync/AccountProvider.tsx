import type { ReactNode } from 'react';

import { useBackgroundSync } from '@/hooks/use-sync';

export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  useBackgroundSync();
  return children;
}
