/** A browser fetches only the language in use. */
export const BUILT_IN = {};
