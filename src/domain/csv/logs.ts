// Cuts a table into logs: runs of rows that may each be another person's.
import { placeName } from './answers';
import { namedRole } from './column-names';
import { readMonthTitle } from './dates';
import type { Draft } from './draft';
import type { LaidOut } from './layout';
import { filledCells } from './rows';

const MAX_TITLE_LENGTH = 40;

export type ReadTable = LaidOut & { drafts: readonly Draft[] };

/** A header, a title, or the row after blank ones. */
interface Break {
  line: number;
  title: string;
  isHeader: boolean;
}

export interface Log extends LaidOut, Break {
  drafts: Draft[];
}

function titleIn(cells: readonly string[]): string {
  const parts = filledCells(cells.flatMap((cell) => cell.split(':'))).map((part) => part.trim());
  // "Patient: Anna".
  const [title = '', other] = parts.slice(parts.length === 2 && namedRole(parts[0]).role === 'person' ? 1 : 0);
  return other || title.length > MAX_TITLE_LENGTH || /\d/.test(title) || readMonthTitle(title) ? '' : title;
}

export function breaksIn({ table: { rows, lines, headers }, layout: { date, day } }: LaidOut): Break[] {
  const breaks = headers.map(({ line, rowAbove }) => ({ line, title: titleIn(rowAbove), isHeader: true }));
  const dateColumn = date < 0 ? day : date;
  for (let at = 0; at < rows.length; at += 1) {
    const cell = rows[at][dateColumn] ?? '';
    const title = (cell[0] >= '0' && cell[0] <= '9') || /\d/.test(cell) ? '' : titleIn(rows[at]);
    const followsGap = at > 0 && lines[at] > lines[at - 1] + 1 && !rows[at - 1].join('').includes('\n');
    if (title || followsGap) breaks.push({ line: lines[at], title, isHeader: false });
  }
  return breaks.sort((a, b) => a.line - b.line);
}

/** Whether the dates go back into those above, as they do not after a remark. */
function startsOver(above: readonly Draft[], below: readonly Draft[]): boolean {
  const ends = (drafts: readonly Draft[]): number[] => [drafts[0].date.day, drafts[drafts.length - 1].date.day];
  const [first, last] = ends(above);
  return ends(below).some((day) => (day - last) * (last - first) < 0);
}

/** A log starts at each header, and at another break if the dates start over or its title has started one before. */
export function logsOf({ drafts, ...laidOut }: ReadTable, breaks: readonly Break[]): Log[] {
  const logs: Log[] = [];
  const titles = new Set<string>();
  let unfilled: Break | undefined;
  let next = 0;
  for (const [nth, each] of breaks.entries()) {
    const start = unfilled && !each.isHeader ? { ...unfilled, title: each.title || unfilled.title } : each;
    const from = next;
    if (nth + 1 === breaks.length) next = drafts.length;
    while (next < drafts.length && drafts[next].line < breaks[nth + 1].line) next += 1;
    unfilled = from === next ? start : undefined;
    if (unfilled) continue;
    const own = drafts.slice(from, next);
    const above = logs[logs.length - 1];
    if (start.isHeader || titles.has(start.title) || startsOver(above.drafts, own)) {
      logs.push({ ...laidOut, ...start, drafts: own });
      if (start.title) titles.add(start.title);
    } else for (const draft of own) above.drafts.push(draft);
  }
  // A table of weights is someone's too.
  return logs.length > 0 ? logs : [{ ...laidOut, ...breaks[0], drafts: [] }];
}

export const placeOf = ({ table: { file, firstColumn }, line }: Log): string =>
  placeName({ file: file.name, line: line - file.firstLine + 1, column: firstColumn });
