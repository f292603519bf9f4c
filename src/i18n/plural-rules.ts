// Browsers and Node have Intl.PluralRules.
export {};
