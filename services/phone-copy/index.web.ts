/** A browser has no backup of its own to go along with. */
export const phoneCopyOf = (): null => null;
