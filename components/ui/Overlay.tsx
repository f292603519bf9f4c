import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import { Cover } from '@/components/lock/Cover';
import { useIsLocked } from '@/hooks/use-lock';

import { ThemeScope } from './ThemeScope';

interface Props {
  label: string;
  /** For Escape and Android's back button. */
  onClose(): void;
  children: ReactNode;
}

/**
 * A layer above the screen that holds the focus. Every modal goes through here, so that none stays above the lock.
 * The lock unmounts the children: keep a draft in the component that renders the overlay.
 */
export function Overlay({ label, onClose, children }: Props): ReactNode {
  if (useIsLocked()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <ThemeScope>
        {children}
        <Cover />
      </ThemeScope>
    </Modal>
  );
}
