// Reads an .xlsx workbook's cells as the text that a CSV would hold, with dates and times in ISO form.
import { legacyHookDecode } from '@exodus/bytes/encoding-browser.js';
import { Parser } from 'saxen';

import { DAY_MS } from '@/src/domain/time/wall-clock';

import { type Pace, stageOf } from '../pace';
import { MAX_COLUMNS, MAX_ROWS, UnusableFileError } from './limits';
import { addRow, type Sheet } from './rows';

type Parts = ReadonlyMap<string, Uint8Array>;
type Shown = 'date' | 'dateAndTime' | 'time' | 'percent' | undefined;

interface Visitor {
  open(tag: string, attributes: () => Record<string, string>, decode: (text: string) => string): void;
  /** `text` is what the `v` and `t` elements held since a handler last returned true. */
  close?(tag: string, text: string): boolean;
}

export const WORKBOOK_INDEX = 'xl/workbook.xml';
const STEP_CHARACTERS = 32_768;
/** With the blank ones left of each row's last. A few distant cells would otherwise fill the memory. */
const MAX_CELLS = 20_000_000;
const DAY_OF_1970 = { from1900: 25_569, from1904: 24_107 };
const ESCAPED_CHARACTER = /_x([0-9a-f]{4})_/gi;

async function walk(bytes: Uint8Array | undefined, { open, close }: Visitor, pace: Pace): Promise<void> {
  if (!bytes) return;
  const xml = legacyHookDecode(bytes, 'utf-8');
  const parser = new Parser();
  let [inside, text, isPronunciation] = ['', '', false];
  parser.on('openTag', (name, attributes, decode) => {
    inside = name.slice(name.indexOf(':') + 1);
    isPronunciation ||= inside === 'rPh';
    open(inside, attributes, decode);
  });
  parser.on('text', (part, decode) => {
    if ((inside === 'v' || inside === 't') && !isPronunciation) text += decode(part);
  });
  parser.on('closeTag', (name) => {
    const tag = name.slice(name.indexOf(':') + 1);
    inside = '';
    isPronunciation &&= tag !== 'rPh';
    if (close?.(tag, text)) text = '';
  });
  parser.on('error', () => {
    throw new UnusableFileError('damagedArchive');
  });
  for (let start = 0; start < xml.length; start += STEP_CHARACTERS) {
    parser.write(xml.slice(start, start + STEP_CHARACTERS));
    await pace(start / xml.length);
  }
  parser.end();
}

const unescaped = (text: string): string =>
  text.replace(ESCAPED_CHARACTER, (_, code: string) => String.fromCharCode(parseInt(code, 16)));

function shownBy(id: number, code: string | undefined): Shown {
  const letters = code?.replace(/"[^"]*"|\\.|\[(?![hms]+])[^\]]*]|general/gi, '');
  if (letters && /[dy]|mmm/i.test(letters)) return /h/i.test(letters) ? 'dateAndTime' : 'date';
  if (letters) return /[hs]/i.test(letters) ? 'time' : /%/.test(letters) ? 'percent' : undefined;
  // The built-in formats, with those of East Asian editions.
  if (id === 22) return 'dateAndTime';
  if (id === 9 || id === 10) return 'percent';
  if ((id >= 18 && id <= 21) || (id >= 32 && id <= 35) || (id >= 45 && id <= 47) || id === 55 || id === 56)
    return 'time';
  return (id >= 14 && id <= 17) || (id >= 27 && id <= 36) || (id >= 50 && id <= 58) ? 'date' : undefined;
}

function numberText(value: number, shown: Shown, dayOf1970: number): string {
  if (shown === 'percent') return `${+(value * 100).toPrecision(12)}%`;
  // A reading typed into a cell that is formatted as a date is no day of the year 1900.
  const isMoment = shown && value >= 0 && value < 100_000 && (value > 1000 || value < (shown === 'time' ? 2 : 1));
  if (!isMoment) return String(+value.toPrecision(12));
  // A count is rounded when saved, so 08:05 can come back as 08:04:59.9.
  const iso = new Date(Math.round(value * 86_400) * 1000 - dayOf1970 * DAY_MS).toISOString();
  if (value < 2) return iso.slice(11, 16);
  return Number.isInteger(value) && shown === 'date' ? iso.slice(0, 10) : `${iso.slice(0, 10)} ${iso.slice(11, 16)}`;
}

/** "C7" is line 7 and column 2. */
function placeOf(reference: string): { line: number; column: number } {
  let [column, at] = [0, 0];
  for (; reference.charCodeAt(at) > 64; at += 1) column = column * 26 + reference.charCodeAt(at) - 64;
  return { line: Number(reference.slice(at)), column: column - 1 };
}

/** Words that are merged over several rows, such as a meal or a name, hold for each of them. */
function fillDown(sheet: Sheet, ranges: readonly string[]): void {
  const rowAt = new Map(ranges.length > 0 ? sheet.lines.map((line, row) => [line, row]) : []);
  const starts = new Set<string>();
  for (const [first, last] of ranges.map((range) => range.split(':').map(placeOf))) {
    const top = rowAt.get(first.line) ?? -1;
    const text = sheet.rows[top]?.[first.column];
    if (!last || !text || /\d/.test(text)) continue;
    for (let row = top + 1; sheet.lines[row] <= last.line && !starts.has(`${row} ${first.column}`); row += 1) {
      starts.add(`${row} ${first.column}`);
      const cells = sheet.rows[row];
      while (cells.length <= first.column) cells.push('');
      cells[first.column] ||= text;
    }
  }
}

export async function sheetsOfWorkbook(parts: Parts, pace: Pace): Promise<Sheet[]> {
  const listed: { name: string; id: string }[] = [];
  const paths = new Map<string, string>();
  const codes = new Map<string, string>();
  const styles: Shown[] = [];
  const strings: string[] = [];
  let dayOf1970 = DAY_OF_1970.from1900;
  let isCellStyle = false;
  const contents: Visitor = {
    open(tag, attributes, decode) {
      if (tag === 't' || tag === 'si') return;
      const given = attributes();
      const id = Object.keys(given).find((name) => name.endsWith(':id')) ?? '';
      if (tag === 'sheet') listed.push({ name: decode(given.name ?? ''), id: given[id] });
      if (tag === 'workbookPr' && /1|true/.test(given.date1904)) dayOf1970 = DAY_OF_1970.from1904;
      if (tag === 'Relationship') paths.set(given.Id, `xl/${given.Target?.replace(/^\/xl\//, '')}`);
      if (tag === 'numFmt' && !codes.has(given.numFmtId)) codes.set(given.numFmtId, decode(given.formatCode ?? ''));
      if (tag === 'xf' && isCellStyle) styles.push(shownBy(+given.numFmtId, codes.get(given.numFmtId)));
      isCellStyle ||= tag === 'cellXfs';
    },
    close: (tag, text) => tag === 'si' && strings.push(unescaped(text)) > 0,
  };
  for (const name of [WORKBOOK_INDEX, 'xl/_rels/workbook.xml.rels', 'xl/styles.xml', 'xl/sharedStrings.xml'])
    await walk(parts.get(name), contents, stageOf(pace, 0, 0));

  const sheets: Sheet[] = [];
  let [rowCount, cellCount] = [0, 0];
  for (const [nth, { name, id }] of listed.entries()) {
    const sheet: Sheet = { name, rows: [], lines: [], isCommaSeparated: false };
    const merged: string[] = [];
    let [cells, line, column] = [[] as string[], 0, 0];
    let cell: Record<string, string> = {};
    const rows: Visitor = {
      open(tag, attributes) {
        if (tag === 'row') [cells, line, column] = [[], Number(attributes().r ?? line + 1), -1];
        if (tag === 'c') column = (cell = attributes()).r ? placeOf(cell.r).column : column + 1;
        if (tag === 'mergeCell') merged.push(attributes().ref ?? '');
      },
      close(tag, text) {
        if (tag === 'row') addRow(sheet, cells, line);
        if (tag !== 'c' || text === '') return false;
        if (column >= MAX_COLUMNS || cellCount > MAX_CELLS) throw new UnusableFileError('tooManyColumns');
        for (; cells.length <= column; cellCount += 1) cells.push('');
        if (cell.t === 's') cells[column] = strings[+text] ?? '';
        else if (cell.t === 'b') cells[column] = String(text === '1');
        else
          cells[column] =
            (cell.t ?? 'n') === 'n' ? numberText(+text, styles[+(cell.s ?? 0)], dayOf1970) : unescaped(text);
        return true;
      },
    };
    await walk(parts.get(paths.get(id) ?? ''), rows, stageOf(pace, nth / listed.length, (nth + 1) / listed.length));
    if ((rowCount += sheet.rows.length) > MAX_ROWS) throw new UnusableFileError('tooManyRows');
    fillDown(sheet, merged);
    sheets.push(sheet);
  }
  return sheets;
}
