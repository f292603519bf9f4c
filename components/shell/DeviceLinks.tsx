import type { ReactNode } from 'react';

import { useQuickActions } from '@/hooks/quick-actions/use-quick-actions';
import { useWatch } from '@/hooks/watch/use-watch';

/** Connects the logbook to the icon's quick actions and the watch. */
export function DeviceLinks(): ReactNode {
  useQuickActions();
  useWatch();
  return null;
}
