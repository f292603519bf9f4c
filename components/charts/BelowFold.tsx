import { type ReactNode, useDeferredValue } from 'react';

interface Props {
  /** For a picture, which needs everything at once. */
  isNeededNow?: boolean;
  children: ReactNode;
}

/** Draws its children just after the rest of the screen, so that what is in view does not wait for them. */
export function BelowFold({ isNeededNow, children }: Props): ReactNode {
  const later = useDeferredValue(children, null);
  return isNeededNow ? children : later;
}
