import type { ReactNode } from 'react';

import { Cover } from '@/components/lock/Cover';
import { useIsLocked } from '@/hooks/lock/use-lock';
import { useCountAsOpen } from '@/hooks/ui/use-open-overlays';
import { useShieldOnChange } from '@/hooks/ui/use-tap-shield';

import { ModalLayer, type ModalLayerProps } from './ModalLayer';
import { TapShield } from './TapShield';

/**
 * A layer above the screen that holds the focus. Every modal goes through here, so that none stays above the lock.
 * The lock unmounts the children: keep a draft in the component that renders the overlay.
 */
export function Overlay({ children, ...layer }: ModalLayerProps): ReactNode {
  useShieldOnChange();
  useCountAsOpen();
  if (useIsLocked()) return null;
  return (
    <ModalLayer {...layer}>
      {children}
      <TapShield />
      <Cover />
    </ModalLayer>
  );
}
