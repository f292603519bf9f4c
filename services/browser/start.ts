/** A phone has its app, and keeps its storage, without being asked. */
export const startInBrowser = (): void => undefined;
