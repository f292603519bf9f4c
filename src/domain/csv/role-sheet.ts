import type { Column } from './column-contents';
import type { Role } from './roles';

/** What about a table's columns a person should look at. */
export type ColumnDoubt = 'dates' | 'dateParts' | 'times' | 'kinds' | 'readings';

/** The roles given so far to a table's columns. */
export class RoleSheet {
  readonly roles: Role[];
  readonly doubts = new Set<ColumnDoubt>();
  /** Columns of numbers that may or may not be readings. */
  readonly mayBeReadings: Column[] = [];

  constructor(
    readonly columns: readonly Column[],
    readonly rows: readonly string[][],
  ) {
    this.roles = columns.map(() => 'unused');
  }

  columnsOf(role: Role): Column[] {
    return this.columns.filter(({ index }) => this.roles[index] === role);
  }

  free(): Column[] {
    return this.columnsOf('unused');
  }

  has(role: Role): boolean {
    return this.roles.includes(role);
  }

  give(role: Role, ...columns: Column[]): void {
    for (const { index } of columns) this.roles[index] = role;
  }

  doubt(about: ColumnDoubt): void {
    this.doubts.add(about);
  }
}
