import { type Band, bandOf, type Targets } from '@/src/domain/readings/bands';
import { type Period, PERIODS, SERIES, seriesOfPeriod } from '@/src/domain/readings/periods';

import type { TimelineRow } from './timeline';

export const PART_NAMES = [...new Set([...SERIES, ...PERIODS, 'low', 'weight'] as const)];

/** What stands behind one mark of a chart or one cell of the sheet, between two wall times. */
export interface Part {
  name: (typeof PART_NAMES)[number];
  firstAt: number;
  lastAt: number;
}

/** Each field narrows the result, and an empty one lets everything through. */
export interface LogFilter {
  /** Every word must occur somewhere in the row's text. */
  text: string;
  bands: readonly Band[];
  periods: readonly Period[];
  part?: Part;
}

export const NO_FILTER: LogFilter = { text: '', bands: [], periods: [] };

export const isFiltering = ({ text, bands, periods, part }: LogFilter): boolean =>
  text.trim() !== '' || bands.length > 0 || periods.length > 0 || part !== undefined;

/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_FORMS: Record<string, string> = {
  ...{ ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th', ł: 'l', ø: 'o', đ: 'd', ð: 'd', ħ: 'h', ŧ: 't', ı: 'i', ς: 'σ' },
  // Phones type a curly apostrophe, and imported notes have a straight one.
  ...{ '‘': "'", '’': "'" },
};
const UNPLAIN = new RegExp(`[\\u0300-\\u036f${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Without case or accents. */
const searchable = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(UNPLAIN, (character) => PLAIN_FORMS[character] ?? '');

function isInPart(row: TimelineRow, { name, firstAt, lastAt }: Part, targets: Targets): boolean {
  if (row.wallTime < firstAt || row.wallTime > lastAt) return false;
  if (row.kind !== 'reading') return name === 'weight' && row.kind === 'entry' && row.entry.weightKg !== null;
  const { reading } = row;
  if (name === 'weight') return reading.weightKg !== null;
  if (name === 'low') return bandOf(reading, targets) === 'low';
  return name === reading.period || name === seriesOfPeriod[reading.period];
}

export function matcherOf(
  { text, bands, periods, part }: LogFilter,
  targets: Targets,
  textOf: (row: TimelineRow) => string,
): (row: TimelineRow) => boolean {
  const words = searchable(text).split(/\s+/).filter(Boolean);
  function hasWords(held: string): boolean {
    if (held === '') return false;
    const folded = searchable(held);
    return words.every((word) => folded.includes(word));
  }
  return (row) =>
    (periods.length === 0 || (row.kind === 'reading' && periods.includes(row.reading.period))) &&
    (bands.length === 0 || (row.kind === 'reading' && bands.includes(bandOf(row.reading, targets)))) &&
    (!part || isInPart(row, part, targets)) &&
    (words.length === 0 || hasWords(textOf(row)));
}
