import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import { ThemeScope } from './ThemeScope';

interface Props {
  label: string;
  /** For Escape and Android's back button. */
  onClose(): void;
  children: ReactNode;
}

/** A layer above the screen that holds the focus. Every modal goes through here. */
export function Overlay({ label, onClose, children }: Props): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <ThemeScope>{children}</ThemeScope>
    </Modal>
  );
}
