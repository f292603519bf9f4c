/** A page has no say in the browser's picture of its tab, beyond the cover that it draws when hidden. */
export const hideFromAppSwitcher = (): (() => void) => () => undefined;
