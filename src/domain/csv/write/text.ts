import Papa from 'papaparse';

// Without it, Excel reads UTF-8 as the system's code page.
const BYTE_ORDER_MARK = '\ufeff';

// A spreadsheet in another locale would start a new cell at these.
const hasOtherSeparator = (cell: string): boolean => /[;\t]/.test(cell);

export const csvText = (rows: string[][]): string =>
  `${BYTE_ORDER_MARK}${Papa.unparse(rows, { quotes: hasOtherSeparator })}\r\n`;
