/** Lower case, without accents, spaces or punctuation: "Før måltidet" and "FØR_MALTIDET" give the same. */
export const squash = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z0-9\u00df-\u024f\u0370-\u1fff\u3040-\ud7ff]/g, '');

/** The squashed words of a name, which may be joined by capitals or signs: "bgTarget.low" has three. An ideograph is one. */
export const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKC')
    .replace(/([a-z]|BG)([A-Z][a-z]|BG)/g, '$1 $2')
    .replace(/\d+|[\u3040-\ud7ff]/g, ' $& ')
    .split(/[\s!-/:-@[-`{-~‐-‧]+/)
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
  const anywhere = new RegExp(
    stems.filter((stem) => stem.length >= MIN_INNER_STEM || /[\d\u3040-\ud7ff]/.test(stem)).join('|') || '^ ',
  );
  const atStart = new RegExp(`^(${stems.join('|')})`);
  return (text) => anywhere.test(squash(text)) || wordsOf(text).some((word) => atStart.test(word));
}

const MAX_PHRASE_WORDS = 6;
const MAX_COMPOUND_LENGTH = 40;
/** Shorter pieces would spell names by chance: "Lena" is the French "le" and the Dutch "na". */
const MIN_PIECE_LENGTH = 3;

export interface Wording<Meaning> {
  meanings: Meaning[];
  unknown: string[];
}

/** Reads a text as known phrases, the longest first, and as compounds such as "Blutzuckermessung". */
export function phraseReader<Meaning extends string>(
  table: Record<Meaning, string>,
): (text: string) => Wording<Meaning> {
  const known = new Map<string, Meaning>();
  for (const meaning in table) for (const phrase of phrasesOf(table[meaning])) known.set(phrase, meaning);

  function piecesOf(word: string): Meaning[] | undefined {
    for (let end = word.length; end >= MIN_PIECE_LENGTH && word.length <= MAX_COMPOUND_LENGTH; end -= 1) {
      const meaning = known.get(word.slice(0, end));
      const rest = meaning && (end === word.length ? [] : piecesOf(word.slice(end)));
      if (rest) return [meaning, ...rest];
    }
    return undefined;
  }

  return (text) => {
    const words = wordsOf(text);
    const wording: Wording<Meaning> = { meanings: [], unknown: [] };
    for (let at = 0, length; at < words.length; at += length) {
      length = Math.min(MAX_PHRASE_WORDS, words.length - at);
      while (length > 1 && !known.has(words.slice(at, at + length).join(''))) length -= 1;
      const phrase = words.slice(at, at + length).join('');
      const meaning = known.get(phrase);
      const meanings = meaning ? [meaning] : piecesOf(phrase);
      if (meanings) wording.meanings.push(...meanings);
      else if (!/^\d+$/.test(phrase)) wording.unknown.push(phrase);
    }
    return wording;
  };
}

/** Eight hex digits that tell texts apart. */
export function digestOf(text: string): string {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at += 1) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return (hash >>> 0).toString(16).padStart(8, '0');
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
