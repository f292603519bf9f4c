import type { ReactNode } from 'react';

import { useHealthWrites } from '@/hooks/use-health';
import { useQuickActions } from '@/hooks/use-quick-actions';
import { useWatch } from '@/hooks/use-watch';

/** Connects the logbook to the health store, the icon's quick actions and the watch. */
export function DeviceLinks(): ReactNode {
  useHealthWrites();
  useQuickActions();
  useWatch();
  return null;
}
