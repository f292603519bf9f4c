// Answers that screens offer, apart from the code that applies them so that it need not load with the screens.

/** With 'evening', the clock has 12 hours and the last of a day's several times is after noon. */
export const CLOCK_KINDS = ['24', '12', 'evening'] as const;
export type ClockKind = (typeof CLOCK_KINDS)[number];

/** The answer that a column of names does not tell people apart. No name is equal to it, since names are trimmed. */
export const EVERYONE = ' ';
