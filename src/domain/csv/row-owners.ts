// Whose each row is: by a column of names, or by a title such as "Mum" above each person's log.
import { isBlank } from './amounts';
import { cellsOf } from './column-contents';
import { readMonthTitle } from './dates';
import type { Layout } from './layout';
import type { People } from './people';
import type { Table } from './tables';

const MAX_TITLE_LENGTH = 40;
const MAX_TITLED_PEOPLE = 50;
/** So many of the dates under a title must have occurred before it. */
const REPEATED_SHARE = 1 / 3;

/** Whether a name holds for the rows below it: the first row has one, and most others do not. */
function isNameWrittenOnce(rows: readonly string[][], column: number): boolean {
  const first = rows.find((cells) => cells.some((cell) => /\d/.test(cell)));
  return !isBlank(first?.[column] ?? '') && cellsOf(rows, column).length * 2 <= rows.length;
}

export function titleIn(cells: readonly string[]): string | undefined {
  const [title, other] = cells.map((cell) => cell.trim()).filter(Boolean);
  const isTitle = title && !other && title.length <= MAX_TITLE_LENGTH && !/\d/.test(title) && !readMonthTitle(title);
  return isTitle ? title : undefined;
}

export const datesIn = (rows: readonly string[][], column: number): string[] =>
  rows.map((cells) => (cells[column] ?? '').replace(/\d\d?:\d\d.*/, '').trim()).filter((cell) => /\d/.test(cell));

/** The titles after which the dates start over, as they do not after a remark, and then also the one above them all. */
export function titledPeople(
  { rows, lines, titles }: Table,
  { date, glucose }: Layout,
): { line: number; name: string }[] {
  if (date < 0 || glucose.length === 0) return [];
  const starts: number[] = [];
  for (let at = 0; at < rows.length; at += 1) {
    if (!rows[at][glucose[0].index] && !/\d/.test(rows[at][date] ?? '') && titleIn(rows[at])) starts.push(at);
  }
  if (starts.length === 0) return [];

  const people = [
    {
      line: 0,
      name:
        titleIn(
          titles
            .slice(0, -1)
            .filter((cell) => cell.trim())
            .slice(-1),
        ) ?? '',
    },
  ];
  const before = datesIn(rows.slice(0, starts[0]), date);
  const seen = new Set(before);
  let last = before.pop();
  starts.forEach((start, nth) => {
    const dates = datesIn(rows.slice(start, starts[nth + 1]), date);
    if (dates.filter((each) => each !== last && seen.has(each)).length > dates.length * REPEATED_SHARE) {
      people.push({ line: lines[start], name: titleIn(rows[start]) ?? '' });
      seen.clear();
    }
    for (last of dates) seen.add(last);
  });
  return people.length > 1 ? people.slice(0, MAX_TITLED_PEOPLE) : [];
}

/** Gives a test of whether a row is of the wanted person. It must see a table's rows from the top down. */
export function wantedRows(
  table: Table,
  layout: Layout,
  people: People,
): (cells: readonly string[], line: number) => boolean {
  const { person } = layout;
  if (person >= 0) {
    const isWrittenOnce = isNameWrittenOnce(table.rows, person);
    return (cells) => people.isWanted(cells[person] ?? '', isWrittenOnce);
  }
  const owners = [...new Set(layout.glucose.flatMap(({ owner }) => owner ?? []))];
  if (owners.length === 1) return () => people.isWanted(owners[0], false);
  const titled = titledPeople(table, layout);
  return (_, line) =>
    titled.length === 0 || people.isWanted(titled.findLast((title) => title.line < line)?.name ?? '', false);
}
