/** Lower case, without accents, spaces or punctuation: "Før måltidet" and "FØR_MALTIDET" give the same. */
export const squash = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z0-9\u00df-\u024f\u0370-\u1fff\u3040-\ud7ff]/g, '');

/** The squashed words of a name, which may be joined by capitals or signs: "bgTarget.low" has three. */
export const wordsOf = (text: string): string[] =>
  text
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .split(/[\s!-/:-@[-`{-~]+/)
    .map(squash)
    .filter((word) => word !== '');

/** A list as the tables write it: phrases separated by commas. */
export const phrasesOf = (list: string): string[] => list.split(',').map(squash);

/** Tests whether a text is one of the phrases of a list. */
export function oneOf(list: string): (text: string) => boolean {
  const phrases = new Set(phrasesOf(list));
  return (text) => phrases.has(squash(text));
}

const MIN_INNER_STEM = 5;

/** Tests whether a text holds one of the stems of a list. A short one must start a word: "karate" holds no "rate". */
export function mentioning(list: string): (text: string) => boolean {
  const stems = phrasesOf(list);
  const anywhere = new RegExp(stems.filter((stem) => stem.length >= MIN_INNER_STEM).join('|') || '^ ');
  const atStart = new RegExp(`^(${stems.join('|')})`);
  return (text) => anywhere.test(squash(text)) || wordsOf(text).some((word) => atStart.test(word));
}

const MAX_PHRASE_RUN = 80;

/** Reads squashed text as a run of known phrases and gives their meanings, or null when anything is left over. */
export function phraseReader<Meaning extends string>(
  table: Record<Meaning, string>,
): (squashed: string) => Meaning[] | null {
  const meanings = new Map<string, Meaning>();
  for (const meaning in table) for (const phrase of phrasesOf(table[meaning])) meanings.set(phrase, meaning);
  const longest = Math.max(...[...meanings.keys()].map((phrase) => phrase.length));
  return (squashed) => {
    if (squashed.length > MAX_PHRASE_RUN) return null;
    // Worked from the end, so that the longest phrase is taken only when the rest can be read too: "bg level", not "bgl".
    const rest: (Meaning[] | undefined)[] = [];
    rest[squashed.length] = [];
    for (let start = squashed.length - 1; start >= 0; start -= 1) {
      for (let end = Math.min(start + longest, squashed.length); end > start && !rest[start]; end -= 1) {
        const after = rest[end];
        const meaning = after && meanings.get(squashed.slice(start, end));
        if (meaning) rest[start] = [meaning, ...after];
      }
    }
    return rest[0] ?? null;
  };
}

/** Files repeat their dates, values and tags, so each spelling is worked out once. */
export function remembering<Result extends NonNullable<unknown> | null>(
  read: (text: string) => Result,
): (text: string) => Result {
  const known = new Map<string, Result>();
  let lastText: string | undefined;
  let last: Result;
  return (text) => {
    // A cell often repeats the one above, and comparing is cheaper than looking up.
    if (text === lastText) return last;
    let result = known.get(text);
    if (result === undefined) known.set(text, (result = read(text)));
    lastText = text;
    return (last = result);
  };
}

/** Cuts text to a length without splitting an emoji. */
export const cutTo = (text: string, length: number): string =>
  text.length > length ? text.slice(0, length).replace(/[\ud800-\udbff]$/, '') : text;
