// Apps' files that have no header, each known by its first row and given one.
import { MAX_COLUMNS } from './limits';
import type { Rows, Sheet } from './rows';

const DIAGUARD_NAMES: Record<string, string> = {
  bloodsugar: 'Blood sugar (mg/dL)',
  weight: 'Weight (kg)',
  hba1c: 'HbA1c (%)',
};
const DIAGUARD_INSULINS = ['Bolus', 'Correction bolus', 'Basal'];

/** Each "entry" row, with the time and note, is followed by its "measurement" rows. They are made one row. */
function diaguardRows({ rows, lines }: Rows): Rows {
  const names = ['Date', 'Note'];
  const table: Rows = { rows: [names], lines: [1] };
  let entry: string[] | undefined;
  rows.forEach(([type, ...cells], at) => {
    if (type !== 'measurement' || !entry || names.length >= MAX_COLUMNS) {
      table.rows.push(type === 'entry' ? (entry = cells.slice(0, 2)) : [type]);
      return void table.lines.push(lines[at]);
    }
    const [kind, ...values] = cells;
    const named =
      kind === 'insulin' ? DIAGUARD_INSULINS : [Object.hasOwn(DIAGUARD_NAMES, kind) ? DIAGUARD_NAMES[kind] : kind];
    for (const [nth, name] of named.entries()) {
      const column = names.includes(name) ? names.indexOf(name) : names.push(name) - 1;
      while (entry.length <= column) entry.push('');
      entry[column] = [entry[column], values[nth]].filter(Boolean).join('|');
    }
  });
  return table;
}

export function withHeader(sheet: Sheet): Sheet {
  const first = sheet.rows[0]?.join(' ') ?? '';
  if (/^meta \d+ *$/.test(first)) return { ...sheet, ...diaguardRows(sheet) };
  if (!/^\d{4}-\d\d-\d\dT\S+ 1\d{12} \d* [A-Za-z]/.test(first)) return sheet;
  const nightscoutNames = ['dateString', 'date', 'sgv', 'direction', 'device'];
  return { ...sheet, rows: [nightscoutNames, ...sheet.rows], lines: [1, ...sheet.lines] };
}
