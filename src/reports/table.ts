import { type Markup, markup } from './markup';

export interface Row {
  html: Markup;
  /** Its notes and pills, which can make it taller than a line. */
  freeText: string;
  /** What its other cells add to that. */
  extraLines?: number;
}

interface Table {
  kind: 'lows' | 'log' | 'sensor' | 'sheet';
  title: Markup;
  patient: string;
  /** Titles by the class of the column's cells. */
  columns: Record<string, string>;
  rows: readonly Row[];
  /** It moves to the next page rather than be split. */
  isKeptWhole?: boolean;
}

/** Well under the 58 lines of a Letter page, since a row's height is only guessed. */
const LINES_PER_RUN = 30;
const CHARACTERS_PER_LINE = 50;

const likelyLines = ({ freeText, extraLines = 0 }: Row): number =>
  freeText.split('\n').reduce((lines, line) => lines + Math.ceil(line.length / CHARACTERS_PER_LINE), 1 + extraLines);

function runsOf(rows: readonly Row[]): Markup[][] {
  const runs: Markup[][] = [];
  let room = 0;
  for (const row of rows) {
    const lines = likelyLines(row);
    if (lines > room) {
      runs.push([]);
      room = LINES_PER_RUN;
    }
    runs[runs.length - 1].push(row.html);
    room -= lines;
  }
  return runs;
}

/**
 * A list that may run over pages, each of which must name its patient. Chromium repeats the header for that.
 * WebKit does not, so there the styles print the name after each run of rows, which is shorter than a page.
 */
export function longTable({ kind, title, patient, columns, rows, isKeptWhole }: Table): Markup {
  const titles = Object.entries(columns).map(([name, label]) => markup`<th scope="col" class="${name}">${label}</th>`);
  const runs = runsOf(rows).map((run) => markup`<tbody data-patient="${patient}">\n${run}</tbody>`);
  return markup`<table class="list ${kind}${isKeptWhole ? ' whole' : ''}"><thead><tr class="title"><td colspan="${String(titles.length)}">${title} · <bdi>${patient}</bdi></td></tr>\
<tr class="columns">${titles}</tr></thead>${runs}</table>\n`;
}
