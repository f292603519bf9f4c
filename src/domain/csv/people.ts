import { isBlank } from './amounts';
import { EVERYONE } from './answers';

export interface PersonFinding {
  /** As first written. The empty name stands for rows without one. */
  names: string[];
  /** Null until the user has chosen. */
  chosen: string | null;
}

/** Whose readings a file holds, and whose are wanted. */
export class People {
  private readonly names = new Map<string, string>();
  private readonly wanted: string | undefined;
  private above = '';

  constructor(private readonly chosen: string | undefined) {
    this.wanted = chosen?.toLowerCase();
  }

  isWanted(cell: string, isWrittenOnce: boolean): boolean {
    const name = isBlank(cell) ? (isWrittenOnce ? this.above : '') : cell.trim();
    this.above = name;
    const key = name.toLowerCase();
    if (!this.names.has(key)) this.names.set(key, name);
    return this.wanted === undefined || this.wanted === EVERYONE || this.wanted === key;
  }

  /** Whether a column is wanted. Without an owner, it is everyone's. */
  wantsColumnOf(owner: string | undefined): boolean {
    return owner === undefined || this.isWanted(owner, false);
  }

  /** Null when there is nobody to choose between. A chosen name that the file lacks counts as no answer. */
  finding(): PersonFinding | null {
    const chosen = this.chosen === EVERYONE ? EVERYONE : (this.names.get(this.wanted ?? EVERYONE) ?? null);
    const isSettled =
      this.names.size === 0 || (this.names.size === 1 && (this.chosen === undefined || chosen !== null));
    return isSettled ? null : { names: [...this.names.values()], chosen };
  }
}
