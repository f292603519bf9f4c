import { type Markup, markup } from './markup';

interface Table {
  kind: 'lows' | 'log';
  title: Markup;
  /** Titles by the class of the column's cells. */
  columns: Record<string, string>;
  rows: readonly Markup[];
}

/** A list that may run over pages. Its title is in the header, which print repeats at the top of each. */
export function longTable({ kind, title, columns, rows }: Table): Markup {
  const titles = Object.entries(columns).map(([name, label]) => markup`<th scope="col" class="${name}">${label}</th>`);
  return markup`<table class="list ${kind}"><thead><tr class="title"><td colspan="${String(titles.length)}">${title}</td></tr>\
<tr class="columns">${titles}</tr></thead><tbody>\n${rows}</tbody></table>\n`;
}
