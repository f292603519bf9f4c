import { type PointerEvent, type ReactNode, type TransitionEvent, useRef, useState } from 'react';

import type { SwipeRowProps } from './SwipeRow';

/** A pointer that has moved less than this sideways is still a tap. */
const SLOP = 10;
const SETTLING = 'transform 180ms ease-out';

let closeOpenRow: (() => void) | undefined;

function becomeOpenRow(close: () => void): void {
  closeOpenRow?.();
  closeOpenRow = close;
}

const Actions = ({ render, close }: { render: SwipeRowProps['renderActions']; close(): void }): ReactNode =>
  render(close);

/** On the browser's own pointer events, which keeps Reanimated and the gesture library out of its launch. */
export function SwipeRow({ actionsWidth, renderActions, children }: SwipeRowProps): ReactNode {
  const slider = useRef<HTMLDivElement>(null);
  const restsOpen = useRef(false);
  const drag = useRef<{ x: number; y: number; isSwipe: boolean }>(null);
  const [isOpen, setIsOpen] = useState(false);

  // Straight to the element: a row is too costly to render for every move.
  function slideTo(distance: number, transition: string): void {
    if (slider.current) Object.assign(slider.current.style, { transition, transform: `translateX(${-distance}px)` });
  }

  function settle(open: boolean): void {
    restsOpen.current = open;
    slideTo(open ? actionsWidth : 0, SETTLING);
    // A row that was dragged all the way back has no slide whose end could be waited for.
    if (!open && !slider.current?.getAnimations().length) setIsOpen(false);
  }
  const close = (): void => settle(false);

  const distanceAt = (x: number, startX: number): number =>
    Math.min(Math.max((restsOpen.current ? actionsWidth : 0) + startX - x, 0), actionsWidth);

  function follow({ clientX, clientY, buttons, pointerId, currentTarget }: PointerEvent): void {
    const start = drag.current;
    if (!start || buttons !== 1) return;
    if (!start.isSwipe) {
      if (Math.abs(clientX - start.x) < Math.max(SLOP, Math.abs(clientY - start.y))) return;
      start.isSwipe = true;
      currentTarget.setPointerCapture(pointerId);
      if (!restsOpen.current) becomeOpenRow(close);
      setIsOpen(true);
    }
    slideTo(distanceAt(clientX, start.x), 'none');
  }

  function release({ clientX, type }: PointerEvent): void {
    const start = drag.current;
    drag.current = null;
    // The browser cancels the pointer when it takes the touch for scrolling.
    const isLifted = type === 'pointerup';
    if (start?.isSwipe && isLifted)
      settle(distanceAt(clientX, start.x) > actionsWidth * (restsOpen.current ? 0.7 : 0.3));
    else if (start && isOpen) close();
  }

  function endSlide({ target }: TransitionEvent): void {
    if (target === slider.current && !restsOpen.current && !drag.current?.isSwipe) setIsOpen(false);
  }

  return (
    <div className="relative overflow-clip">
      <div
        ref={slider}
        className="relative flex select-none flex-col [touch-action:pan-y_pinch-zoom]"
        onPointerDown={({ clientX, clientY }) => (drag.current = { x: clientX, y: clientY, isSwipe: false })}
        onPointerMove={follow}
        onPointerUp={release}
        onPointerCancel={release}
        onTransitionEnd={endSlide}
      >
        {children(isOpen)}
        {isOpen && (
          <div
            className="absolute inset-y-0 left-full flex"
            style={{ width: actionsWidth }}
            onPointerDown={(event) => event.stopPropagation()}
          >
            <Actions render={renderActions} close={close} />
          </div>
        )}
      </div>
    </div>
  );
}
