/** A browser keeps no copy of a download. */
export const emptyOutgoingWhenProfileGoes = (): void => undefined;
