/** A phone's bundle holds every module already. */
export const preloadForOffline = (_loadScreens: () => Promise<unknown>): (() => void) | undefined => undefined;
