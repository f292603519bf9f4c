// What the preview shows of each table's columns.
import type { Period } from '@/src/domain/readings/periods';

import type { ColumnGuess } from './columns';
import type { ColumnDoubt } from './role-sheet';
import { type ColumnUse, hasWhatIsNeeded } from './roles';
import type { Table } from './tables';
import { cutTo } from './words';

export interface ColumnSummary extends ColumnUse {
  name: string;
  /** Some of its cells. None when it is empty. */
  examples: string[];
  /** What its name says. */
  namedPeriod: Period | null;
  /** Its numbers are like readings, and its name does not settle it. */
  mayBeReadings: boolean;
}

export interface TableSummary {
  key: string;
  columns: ColumnSummary[];
  /** What the user is asked to look at. Empty when the columns are settled. */
  doubts: (ColumnDoubt | 'incomplete')[];
}

const EXAMPLES_PER_COLUMN = 2;
const EXAMPLE_LENGTH = 40;

/** Under a later header, numbers that no name vouches for may be the doses that go with the readings above. */
const unvouchedColumns = ({ columns, uses }: ColumnGuess, first: Table): number[] =>
  columns
    .filter(
      ({ index, name, hint }) =>
        uses[index].role === 'glucose' && hint.values === 'unknown' && !first.names.includes(name),
    )
    .map(({ index }) => index);

function doubtsOf({ uses, doubts }: ColumnGuess, unvouched: readonly number[]): TableSummary['doubts'] {
  if (hasWhatIsNeeded(uses)) return unvouched.length > 0 ? [...new Set([...doubts, 'readings' as const])] : doubts;
  return uses.some(({ role }) => role === 'glucose') ? ['incomplete'] : [];
}

/** `chosen` has the user's own roles, by the key of each table, which leave no doubt. */
export function summariesOf(
  tables: readonly Table[],
  guesses: readonly ColumnGuess[],
  chosen: Record<string, readonly ColumnUse[] | undefined> = {},
): TableSummary[] {
  const summaries = tables.map(({ key }, nth): TableSummary => {
    const guess = guesses[nth];
    const unvouched = unvouchedColumns(guess, tables[0]);
    return {
      key,
      doubts: chosen[key] ? [] : doubtsOf(guess, unvouched),
      columns: guess.columns.map(({ index, name, cells, hint }) => ({
        ...(chosen[key] ?? guess.uses)[index],
        name,
        examples: cells.slice(0, EXAMPLES_PER_COLUMN).map((cell) => cutTo(cell, EXAMPLE_LENGTH)),
        namedPeriod: hint.tag.period,
        mayBeReadings: guess.mayBeReadings.includes(index) || unvouched.includes(index),
      })),
    };
  });
  if (!summaries.some(({ columns, doubts }) => doubts.length > 0 || hasWhatIsNeeded(columns)))
    summaries[0].doubts = ['incomplete'];
  return summaries;
}
