import type { Period } from '@/src/domain/readings/periods';

/**
 * What a column can hold. A flag column is named after a tag, and says yes in the rows where that applies.
 * A labelled note goes into the note after its column's name: "Insulin: 6".
 */
export const ROLES = [
  'glucose',
  'unused',
  'date',
  'time',
  'period',
  'note',
  'labelledNote',
  'weight',
  'pills',
  'person',
  'unit',
  'weightUnit',
  'day',
  'month',
  'year',
  'minute',
  'meridiem',
  'kind',
  'flag',
] as const;
export type Role = (typeof ROLES)[number];

export interface ColumnUse {
  role: Role;
  /** The period that the user gave a glucose column, in place of what its name or each row says. */
  period?: Period;
}

/** Any other role belongs to one column at most. */
const SHARED_ROLES: readonly Role[] = ['glucose', 'time', 'period', 'note', 'labelledNote', 'flag', 'unused'];

export const hasWhatIsNeeded = (uses: readonly ColumnUse[]): boolean =>
  uses.some(({ role }) => role === 'glucose') && uses.some(({ role }) => role === 'date' || role === 'day');

export const withUse = (uses: readonly ColumnUse[], column: number, use: ColumnUse): ColumnUse[] =>
  uses.map((held, at) => {
    if (at === column) return use;
    return held.role === use.role && !SHARED_ROLES.includes(use.role) ? { role: 'unused' } : held;
  });

/** A column that has filled cells, none of which is stored. */
export const isLeftOut = (column: ColumnUse & { examples: readonly string[] }): boolean =>
  column.role === 'unused' && column.examples.length > 0;
