// Diaguard's backup has no header: each "entry" row, with the time and note, is followed by its "measurement" rows.
import { MAX_COLUMNS } from './file-limits';
import type { Role } from './roles';
import type { Rows } from './rows';
import type { Table } from './tables';

export const isDiaguardBackup = (text: string): boolean => /^"?meta"?;"?\d+"?;*\r?\n/.test(text);

const COLUMNS: { kind: string; name: string; role: Role }[] = [
  { kind: '', name: 'Date', role: 'date' },
  { kind: '', name: 'Note', role: 'note' },
  { kind: 'bloodsugar', name: 'Blood sugar (mg/dL)', role: 'glucose' },
  { kind: 'weight', name: 'Weight (kg)', role: 'weight' },
];

/** One row for each entry, with a column for each kind of measurement. */
export function diaguardTable({ rows, lines }: Rows): Table {
  const columns = [...COLUMNS];
  const table: Rows = { rows: [], lines: [] };
  let entry: string[] | undefined;

  function addRow(cells: string[], line: number): string[] {
    table.rows.push(cells);
    table.lines.push(line);
    return cells;
  }

  rows.forEach((row, at) => {
    const [type, ...cells] = row.map((cell) => cell.trim());
    if (type === 'entry') return void (entry = addRow([cells[0] ?? '', cells[1] ?? ''], lines[at]));
    const [kind, ...values] = type === 'measurement' ? cells : [type, ...cells];
    if (!entry || !kind || columns.length >= MAX_COLUMNS) return void addRow(['', row.join(' ')], lines[at]);
    if (!columns.some((column) => column.kind === kind)) columns.push({ kind, name: kind, role: 'unused' });
    const column = columns.findIndex((each) => each.kind === kind);
    const value = values.filter(Boolean).join(' ');
    entry[column] = entry[column] ? `${entry[column]}|${value}` : value;
  });
  return {
    key: 'Diaguard',
    names: columns.map(({ name }) => name),
    roles: columns.map(({ role }) => role),
    delimiter: ';',
    titles: [],
    rows: table.rows.map((cells) => columns.map((_, column) => cells[column] ?? '')),
    lines: table.lines,
  };
}
