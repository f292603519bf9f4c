import type { Store } from '@/src/db/store';

/** The watch app is for Apple Watch only. */
export function startWatch(_store: Store): void {}
