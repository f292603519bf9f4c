import { useEffect } from 'react';

import { startWatch } from '@/services/watch/start';

import { useStore } from './use-store';

export function useWatch(): void {
  const store = useStore();
  useEffect(() => startWatch(store), [store]);
}
