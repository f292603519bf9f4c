import { useEffect } from 'react';

import { preloadForOffline } from '@/services/preload';

export const usePreload = (loadScreens: () => Promise<unknown>): void =>
  useEffect(() => preloadForOffline(loadScreens), [loadScreens]);
