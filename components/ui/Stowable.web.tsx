import { type ReactNode, useLayoutEffect, useRef } from 'react';

import type { StowableProps } from './Stowable';

/** Stowed children are out of the document, so a form filler or a page search cannot come upon them either. */
export function Stowable({ isStowed, children }: StowableProps): ReactNode {
  const content = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    const element = content.current;
    const holder = element?.parentElement;
    if (!isStowed || !element) return;
    // A browser's first layout of such fields is by far its slowest, so that is got over with here.
    element.getBoundingClientRect();
    element.remove();
    return () => holder?.append(element);
  }, [isStowed]);
  // React adds and removes only the outer element.
  return (
    <div className="contents">
      <div ref={content} className="flex min-h-0 shrink flex-col">
        {children}
      </div>
    </div>
  );
}
