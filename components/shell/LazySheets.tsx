import type { ReactNode } from 'react';

import { lazyCode, useLazyCode } from '@/hooks/shell/use-lazy-code';
import { useSignal } from '@/hooks/storage/use-signal';

import { lazyPart, PendingSheet } from './lazy-part';

const sheets = lazyCode(() => import('./sheets'));

export const loadSheets = sheets.load;
export const EntryEditor = lazyPart(sheets, 'EntryEditor', PendingSheet);

/** There as soon as something has loaded its code. */
export function ReadingSheet(): ReactNode {
  const loaded = useSignal(sheets.loaded);
  return loaded && <loaded.ReadingSheet />;
}

/** For a route that needs the sheet now: loads its code, or says why it cannot. */
export function WithSheets({ children }: { children: ReactNode }): ReactNode {
  const code = useLazyCode(sheets);
  return code.status === 'ready' ? children : <PendingSheet state={code} />;
}
