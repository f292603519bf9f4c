import { isBlank } from './amounts';
import { EVERYONE } from './answers';
import { cellsOf } from './column-contents';
import type { LaidOut } from './layout';

export interface PersonFinding {
  /** As first written. The empty name stands for rows without one. */
  names: string[];
  /** Null until the user has chosen. */
  chosen: string | null;
}

/** Whether a name holds for the rows below it: the first row has one, and most others do not. */
function isNameWrittenOnce(rows: readonly string[][], column: number): boolean {
  const first = rows.find((cells) => cells.some((cell) => /\d/.test(cell)));
  return !isBlank(first?.[column] ?? '') && cellsOf(rows, column).length * 2 <= rows.length;
}

/** Whose readings a file holds, and whose are wanted. */
export class People {
  private readonly names = new Map<string, string>();
  private readonly wanted: string | undefined;
  private above = '';

  constructor(private readonly chosen: string | undefined) {
    this.wanted = chosen?.toLowerCase();
  }

  private isWanted(cell: string, isWrittenOnce: boolean): boolean {
    const name = isBlank(cell) ? (isWrittenOnce ? this.above : '') : cell.trim();
    this.above = name;
    const key = name.toLowerCase();
    if (!this.names.has(key)) this.names.set(key, name);
    return this.wanted === undefined || this.wanted === EVERYONE || this.wanted === key;
  }

  /** What has no owner is everyone's. */
  wants(owner: string | undefined): boolean {
    return owner === undefined || this.isWanted(owner, false);
  }

  /** Gives a test of whether a row is of the wanted person. It must see the table's rows from the top down. */
  wantedRows({ table, layout: { person, owners } }: LaidOut): (cells: readonly string[], line: number) => boolean {
    const isWrittenOnce = person >= 0 && isNameWrittenOnce(table.rows, person);
    if (person >= 0) return (cells) => this.isWanted(cells[person] ?? '', isWrittenOnce);
    if (owners.length === 0) return () => true;
    let at = 0;
    return (_, line) => {
      while (at + 1 < owners.length && owners[at + 1].line <= line) at += 1;
      return this.wants(owners[at].name);
    };
  }

  /** Null when there is nobody to choose between. A chosen name that the file lacks counts as no answer. */
  finding(): PersonFinding | null {
    const chosen = this.chosen === EVERYONE ? EVERYONE : (this.names.get(this.wanted ?? EVERYONE) ?? null);
    const isSettled =
      this.names.size === 0 || (this.names.size === 1 && (this.chosen === undefined || chosen !== null));
    return isSettled ? null : { names: [...this.names.values()], chosen };
  }
}
