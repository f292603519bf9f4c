import { useEffect } from 'react';

import { useStore } from '@/hooks/storage/use-store';
import { startWatch } from '@/services/watch/start';

export function useWatch(): void {
  const store = useStore();
  useEffect(() => startWatch(store), [store]);
}
