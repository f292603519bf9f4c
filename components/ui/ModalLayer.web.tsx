import { type KeyboardEvent, type ReactNode, useLayoutEffect, useRef } from 'react';

import type { ModalLayerProps } from './ModalLayer';

/** The browser's own dialog: React Native's Modal leaves the one beneath it exposed to screen readers. */
export function ModalLayer({ label, onClose, children }: ModalLayerProps): ReactNode {
  const dialog = useRef<HTMLDialogElement>(null);
  useLayoutEffect(() => {
    const element = dialog.current;
    element?.showModal();
    return () => element?.close();
  }, []);

  // The owner decides whether it closes, and only the topmost one is asked.
  function askToClose(event: Pick<KeyboardEvent, 'preventDefault' | 'stopPropagation'>): void {
    event.preventDefault();
    event.stopPropagation();
    onClose();
  }

  return (
    <dialog
      ref={dialog}
      aria-label={label}
      onCancel={askToClose}
      onKeyDownCapture={(event) =>
        event.key === 'Escape' &&
        (event.target as Element).closest('dialog') === event.currentTarget &&
        askToClose(event)
      }
      className="h-full max-h-none w-full max-w-none flex-col overflow-clip bg-transparent outline-none backdrop:bg-transparent open:flex"
    >
      {children}
    </dialog>
  );
}
