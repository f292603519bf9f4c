import { type ReactNode, useEffectEvent, useLayoutEffect, useRef } from 'react';

import { Cover } from '@/components/lock/Cover';

import type { SheetLayerProps } from './SheetLayer';
import { TapShield } from './TapShield';

const TAB_STOPS = ':is(button, input, textarea, [tabindex]):not(:disabled, [tabindex="-1"], [data-edge])';

const isUnderDialog = (): boolean => document.querySelector('dialog[open]') !== null;

/**
 * Not the browser's modal dialog, whose opening styles the whole page again. So it sends Tab round, hears Escape and
 * gives the focus back by itself. Hidden, it keeps its size, so that the sheet stays measured.
 */
export function SheetLayer({ label, isShown, isLeaving, onClose, children }: SheetLayerProps): ReactNode {
  const layer = useRef<HTMLDivElement>(null);
  const focusEnd = (end: 0 | -1): void =>
    [...(layer.current?.querySelectorAll<HTMLElement>(TAB_STOPS) ?? [])].at(end)?.focus();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    if (isUnderDialog()) return;
    if (event.key === 'Escape') onClose();
    // From the layer itself or from nowhere, Tab could go to the screen behind.
    if (event.key === 'Tab' && !layer.current?.contains(document.activeElement?.parentElement ?? null)) {
      event.preventDefault();
      focusEnd(event.shiftKey ? -1 : 0);
    }
  });

  // As a popover it lies above toasts, and beneath every dialog that opens later.
  useLayoutEffect(() => void layer.current?.togglePopover?.(true), []);

  useLayoutEffect(() => {
    const element = layer.current;
    if (!isShown || !element) return;
    const opener = document.activeElement as HTMLElement | null;
    element.focus({ preventScroll: true });
    const listener = (event: KeyboardEvent): void => onKey(event);
    addEventListener('keydown', listener, true);
    return () => {
      removeEventListener('keydown', listener, true);
      // React gives the focus back to where it was before the change, so this has to come after it.
      requestAnimationFrame(() => {
        if ([document.body, element].includes(document.activeElement as HTMLElement))
          opener?.focus({ preventScroll: true });
      });
    };
  }, [isShown]);

  return (
    <div
      ref={layer}
      popover="manual"
      tabIndex={-1}
      style={{ opacity: isLeaving ? 0 : 1 }}
      {...(isShown && { role: 'dialog', 'aria-modal': true, 'aria-label': label })}
      className={`fixed inset-0 flex h-full w-full flex-col overflow-clip bg-transparent p-0 outline-none ${isShown ? '' : 'invisible'}`}
    >
      {isShown && <span data-edge tabIndex={0} onFocus={() => focusEnd(-1)} />}
      {children}
      {isShown && <span data-edge tabIndex={0} onFocus={() => focusEnd(0)} />}
      {isShown && <TapShield />}
      {isShown && <Cover />}
    </div>
  );
}
