import type { PlatformCloud } from './types';

/** A browser has none. Each phone has its own file. */
export const platformCloud: PlatformCloud | null = null;
