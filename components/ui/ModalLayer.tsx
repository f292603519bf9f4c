import type { ReactNode } from 'react';
import { Modal } from 'react-native';

export interface ModalLayerProps {
  label: string;
  /** For Escape and Android's back button. */
  onClose(): void;
  children: ReactNode;
}

export function ModalLayer({ label, onClose, children }: ModalLayerProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
