import { useSyncExternalStore } from 'react';

import type { Signal } from '@/services/signal';

export const useSignal = <Value>(signal: Signal<Value>): Value => useSyncExternalStore(signal.subscribe, signal.get);
