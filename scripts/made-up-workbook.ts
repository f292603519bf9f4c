// Writes .xlsx workbooks the way spreadsheets do, for tests and benchmarks.
import { strToU8, zipSync } from 'fflate';

import { DAY_MS } from '@/src/domain/time/wall-clock';

/** A `Date` is a date cell at its UTC time, and `{ time }` a time cell in minutes. */
export type WorkbookCell = string | number | Date | { time: number } | { percent: number } | null;

interface Options {
  /** By sheet, such as "B1:C1". */
  merged?: Record<string, string[]>;
  isFrom1904?: boolean;
}

const escaped = (text: string): string => text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
const lettersOf = (column: number): string =>
  (column < 26 ? '' : lettersOf(Math.floor(column / 26) - 1)) + String.fromCharCode(65 + (column % 26));
const STYLES = `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="[$-409]dd/mm/yyyy\\ hh:mm"/><numFmt numFmtId="165" formatCode="0.0&quot; days&quot;"/></numFmts>
<cellStyleXfs><xf numFmtId="14"/></cellStyleXfs><cellXfs><xf numFmtId="165"/><xf numFmtId="164"/><xf numFmtId="20"/><xf numFmtId="10"/></cellXfs></styleSheet>`;

export function workbookOf(
  sheets: Record<string, WorkbookCell[][]>,
  { merged = {}, isFrom1904 = false }: Options = {},
): Uint8Array {
  const strings = new Map<string, number>();
  function contentOf(cell: NonNullable<WorkbookCell>): string {
    if (typeof cell === 'number') return `><v>${cell}</v>`;
    if (typeof cell === 'string')
      return ` t="s"><v>${strings.get(cell) ?? strings.set(cell, strings.size).size - 1}</v>`;
    if (cell instanceof Date) return ` s="1"><v>${+cell / DAY_MS + (isFrom1904 ? 24_107 : 25_569)}</v>`;
    return 'time' in cell ? ` s="2"><v>${cell.time / 1440}</v>` : ` s="3"><v>${cell.percent / 100}</v>`;
  }
  const parts: Record<string, string> = { '[Content_Types].xml': '<Types/>', 'xl/styles.xml': STYLES };
  const names = Object.keys(sheets);
  names.forEach((name, nth) => {
    const rows = sheets[name].map((cells, row) => {
      const filled = cells.map((cell, column) =>
        cell === null ? '' : `<c r="${lettersOf(column)}${row + 1}"${contentOf(cell)}</c>`,
      );
      return `<row r="${row + 1}">${filled.join('')}</row>`;
    });
    const merges = (merged[name] ?? []).map((range) => `<mergeCell ref="${range}"/>`);
    parts[`xl/worksheets/sheet${nth}.xml`] =
      `<worksheet><sheetData>${rows.join('')}</sheetData><mergeCells>${merges.join('')}</mergeCells></worksheet>`;
  });
  const listed = names.map((name, nth) => `<sheet name="${escaped(name)}" r:id="r${nth}"/>`);
  const related = names.map((_, nth) => `<Relationship Id="r${nth}" Target="worksheets/sheet${nth}.xml"/>`);
  parts['xl/workbook.xml'] =
    `<workbook><workbookPr date1904="${isFrom1904}"/><sheets>${listed.join('')}</sheets></workbook>`;
  parts['xl/_rels/workbook.xml.rels'] = `<Relationships>${related.join('')}</Relationships>`;
  parts['xl/sharedStrings.xml'] =
    `<sst>${[...strings.keys()].map((text) => `<si><r><t>${escaped(text)}</t></r><rPh><t>ruby</t></rPh></si>`).join('')}</sst>`;
  return zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])), { level: 1 });
}

/** A meter's download: a reading every half hour, from the start of 2020. */
export const longWorkbook = (rows: number): Uint8Array =>
  workbookOf({
    Readings: [
      ['Date', 'Time', 'Glucose (mg/dL)', 'Note'],
      ...Array.from({ length: rows }, (_, row): WorkbookCell[] => [
        new Date(Date.UTC(2020, 0, 1 + Math.floor(row / 48))),
        { time: (row % 48) * 30 },
        70 + ((row * 37) % 150),
        row % 50 === 0 ? 'after a walk' : null,
      ]),
    ],
  });
