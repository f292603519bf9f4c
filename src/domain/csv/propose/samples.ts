// What a header's columns hold, judged from a spread of its rows.
import { isBlank } from '../cells/amounts';
import { type Name, readName } from '../cells/names';
import type { Sheet } from '../file/rows';
import type { Table } from '../recipe';

type Cells = readonly string[];

export interface Sample {
  /** In the order of the file. */
  rows: Cells[];
  /** Neighbouring rows, from the top. */
  opening: Cells[];
  columns: SampledColumn[];
}

export interface SampledColumn {
  written: string;
  name: Name;
  /** The filled ones. */
  cells: string[];
}

const SPREAD_ROWS = 200;
const ROWS_FOR_EACH_COLUMN = 12;

/** Rows from all over the tables, and with them the first that fill each column, however seldom it is used. */
export function sampleOf(names: readonly string[], tables: readonly Table[], sheets: readonly Sheet[]): Sample {
  const total = tables.reduce((sum, { firstRow, endRow }) => sum + endRow - firstRow, 0);
  // An odd step does not keep landing on the same test of the day.
  const step = Math.floor(total / SPREAD_ROWS) | 1;
  const counts = names.map(() => 0);
  let wanting = names.map((_, at) => at);
  const [rows, opening]: Cells[][] = [[], []];
  let seen = 0;
  for (const { sheet, firstRow, endRow } of tables) {
    for (let row = firstRow; row < endRow; row += 1, seen += 1) {
      const cells = sheets[sheet].rows[row];
      let isWanted = false;
      for (let nth = 0; nth < wanting.length; nth += 1)
        isWanted ||= !!cells[wanting[nth]] && cells[wanting[nth]] !== '0' && !isBlank(cells[wanting[nth]]);
      if (!isWanted && seen % step !== 0 && seen >= SPREAD_ROWS) continue;
      // A lone cell of words is a remark or a title, and says nothing about its column.
      const filled = cells.filter(Boolean);
      if (filled.length === 1 && !/^\d/.test(filled[0])) continue;
      if (seen < SPREAD_ROWS) opening.push(cells);
      rows.push(cells);
      if (isWanted)
        wanting = wanting.filter((at) => isBlank(cells[at] ?? '') || (counts[at] += 1) < ROWS_FOR_EACH_COLUMN);
    }
  }
  const columns = names.map((written, at) => ({
    written,
    name: readName(written),
    cells: rows.map((cells) => cells[at] ?? '').filter((cell) => !isBlank(cell)),
  }));
  return { rows, opening, columns };
}

export function shareOf<Item>(items: readonly Item[], test: (item: Item) => unknown): number {
  const known = new Map([...new Set(items)].map((item) => [item, test(item)]));
  return items.filter((item) => known.get(item)).length / (items.length || 1);
}

export const medianOf = (values: readonly number[]): number => [...values].sort((a, b) => a - b)[values.length >> 1];
