// Apps' files that have no header, each known by its first line.
import { MAX_COLUMNS } from './file-limits';
import type { Role } from './roles';
import type { Rows } from './rows';
import type { Table } from './tables';

type BareTable = Rows & Pick<Table, 'key' | 'names' | 'roles'>;

const DIAGUARD_COLUMNS: { kind: string; name: string; role: Role }[] = [
  { kind: '', name: 'Date', role: 'date' },
  { kind: '', name: 'Note', role: 'note' },
  { kind: 'bloodsugar', name: 'Blood sugar (mg/dL)', role: 'glucose' },
  { kind: 'weight', name: 'Weight (kg)', role: 'weight' },
];

/** Each "entry" row, with the time and note, is followed by its "measurement" rows. They are made one row. */
function diaguardTable({ rows, lines }: Rows): BareTable {
  const columns = [...DIAGUARD_COLUMNS];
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
    rows: table.rows.map((cells) => columns.map((_, column) => cells[column] ?? '')),
    lines: table.lines,
  };
}

function nightscoutTable(rows: Rows): BareTable {
  const names = ['dateString', 'date', 'sgv', 'direction', 'device'];
  return {
    ...rows,
    key: 'Nightscout',
    names,
    roles: ['date', 'unused', 'glucose', 'unused', 'unused'],
  };
}

/** Each pattern captures the separator. */
const FORMATS = [
  { firstLine: /^"?meta"?(;)"?\d+"?;*\r?\n/, tableOf: diaguardTable },
  { firstLine: /^"?\d{4}-\d\d-\d\dT[\d:.Z+-]+"?([,\t])1\d{12}\1\d*\1"?[A-Za-z ]*"?\1/, tableOf: nightscoutTable },
];

interface HeaderlessFormat {
  delimiter: string;
  tableOf(rows: Rows): BareTable;
}

export function headerlessFormatOf(text: string): HeaderlessFormat | undefined {
  return FORMATS.flatMap(({ firstLine, tableOf }) => {
    const delimiter = firstLine.exec(text)?.[1];
    return delimiter ? { delimiter, tableOf } : [];
  })[0];
}
