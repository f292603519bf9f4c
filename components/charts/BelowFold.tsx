import { type ReactNode, useDeferredValue } from 'react';

/** Draws its children just after the rest of the screen, so that what is in view does not wait for them. */
export const BelowFold = ({ children }: { children: ReactNode }): ReactNode => useDeferredValue(children, null);
