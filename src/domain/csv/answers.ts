// Answers that screens offer, apart from the code that applies them so that it need not load with the screens.

/** Times without AM or PM. With 'evening', the last of a day's several times is after noon, and with 'pm' all are. */
export const CLOCK_KINDS = ['24', '12', 'evening', 'pm'] as const;
export type ClockKind = (typeof CLOCK_KINDS)[number];

/** The answer that a column of names does not tell people apart. No name is equal to it, since names are trimmed. */
export const EVERYONE = ' ';

/** Where a log starts. `file` is empty outside an archive. */
interface Place {
  file: string;
  line: number;
  column?: number;
}

/** What a log without a name is chosen by: "@14", "2.csv@1", or "@1:4" beside another. */
export const placeName = ({ file, line, column }: Place): string => `${file}@${line}${column ? `:${column}` : ''}`;

export function placeIn(name: string): Place | null {
  const [, file, line, column] = /^(.*)@(\d+)(?::(\d+))?$/.exec(name) ?? [];
  return line ? { file, line: +line, column: +column || undefined } : null;
}
