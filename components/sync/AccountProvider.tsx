import type { ReactNode } from 'react';

export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
