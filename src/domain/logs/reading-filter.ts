import { type Band, bandOf, type Targets } from '@/src/domain/readings/bands';
import type { Period } from '@/src/domain/readings/periods';
import type { GlucoseValue } from '@/src/domain/readings/units';

/** Each part narrows the result, and an empty one lets everything through. */
export interface ReadingFilter {
  /** Every word must occur somewhere in the note or the pills. */
  text: string;
  bands: readonly Band[];
  periods: readonly Period[];
}

export const NO_FILTER: ReadingFilter = { text: '', bands: [], periods: [] };

export const isFiltering = ({ text, bands, periods }: ReadingFilter): boolean =>
  text.trim() !== '' || bands.length > 0 || periods.length > 0;

/** Without case or accents. Phones type a curly apostrophe, and imported notes have a straight one. */
const searchable = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();

export function matcherOf<Reading extends GlucoseValue & { period: Period }>(
  { text, bands, periods }: ReadingFilter,
  targets: Targets,
  textOf: (reading: Reading) => string,
): (reading: Reading) => boolean {
  const words = searchable(text).split(/\s+/).filter(Boolean);
  function hasWords(held: string): boolean {
    if (held === '') return false;
    const folded = searchable(held);
    return words.every((word) => folded.includes(word));
  }
  return (reading) =>
    (periods.length === 0 || periods.includes(reading.period)) &&
    (bands.length === 0 || bands.includes(bandOf(reading, targets))) &&
    (words.length === 0 || hasWords(textOf(reading)));
}
