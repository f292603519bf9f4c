/** A phone's bundle holds every module already. */
export const NEEDED_OFFLINE: (() => Promise<unknown>)[] = [];
