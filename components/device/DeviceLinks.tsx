import type { ReactNode } from 'react';

export function DeviceLinks(): ReactNode {
  return null;
}
