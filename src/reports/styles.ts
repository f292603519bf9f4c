import { palettes } from '@/constants/colors';

import { markup } from './markup';

const { ink, muted, primary, low, high, outline, divider, card } = palettes.light;

export const PAGE_MARGIN_POINTS = 36;

// Printers drop backgrounds by default, so low and high rely on weight, a word, an arrow and a border.
// A list's row is a flex box: a note can then take a whole line, and WebKit keeps a box on one page but not a table row.
// Only Apple's WebKit knows -apple-system-body.
export const STYLES = markup`
@page { margin: ${String(PAGE_MARGIN_POINTS)}pt; @bottom-right { content: counter(page) " / " counter(pages); font: 10px sans-serif; } }
html { background: ${card}; color: ${ink}; font: 87.5%/1.3 system-ui, sans-serif; -webkit-text-size-adjust: 100%; }
body { max-width: 66em; margin: 0 auto; padding: 16px; }
h1 { margin: 0; padding-bottom: 4px; border-bottom: 2px solid ${primary}; font-size: 1.6rem; overflow-wrap: anywhere; }
h2 { margin: 14px 0 4px; color: ${primary}; font-size: 1.15rem; break-after: avoid; }
h3 { color: ${ink}; font-size: 1.1rem; }
dl { display: flex; flex-wrap: wrap; gap: 4px 28px; margin: 6px 0 0; }
dd { margin: 0; font-weight: bold; }
dt, small, .title, .again { color: ${muted}; }
small { font-size: 0.92em; }
p { margin: 4px 0; }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
tr, img, li { break-inside: avoid; }
th, td { box-sizing: border-box; padding: 1px 5px; text-align: start; }
.stats tr { border-bottom: 1px solid ${divider}; }
.stats thead tr, .columns { border-bottom: 1px solid ${ink}; }
.stats td, .stats thead th + th { text-align: right; }
.stats tbody th { font-weight: normal; }
.stats tbody tr:first-child { border-bottom-color: ${outline}; }
.stats tbody tr:first-child > * { font-weight: bold; }
.stats th, .stats td { padding-inline: 3px; }
.stats td, .sheet .when { white-space: nowrap; }
.stats thead th { vertical-align: bottom; }
.stats .end { font-weight: bold; }
.facts { display: flex; flex-wrap: wrap; gap: 0 28px; }
h1 small { margin-left: 12px; font-size: 1.1rem; font-weight: normal; }
.medicines { margin: 0; padding-left: 1.4em; overflow-wrap: anywhere; }
.charts { margin-top: 10px; orphans: 1; widows: 1; }
.charts img { width: 49%; margin: 4px 0.5% 0; vertical-align: top; }
.charts .wide { width: 99%; }
.charts .narrow { display: none; }
.list { table-layout: fixed; }
.list tr { display: flex; flex-wrap: wrap; }
.list td { overflow-wrap: anywhere; }
.list tbody tr { border-bottom: 1px solid ${divider}; }
.by-date tbody tr { border-bottom: 0; }
.by-date tr + .day, .by-date tbody + tbody .day { border-top: 1px solid ${outline}; }
.title td { padding: 10px 0 2px; }
.title h2, .title h3 { display: inline; margin: 0 8px 0 0; }
.date { width: 11em; } .time { width: 6em; } .period { width: 9.8em; } .glucose { width: 12em; } .weight { width: 5.6em; }
.pills, .note { flex: 1 0 10em; white-space: pre-wrap; }
.lows .glucose { width: 7.4em; }
.log .note { flex-basis: 100%; padding-left: calc(11em + 5px); font-style: italic; }
.log th.note { position: absolute; clip-path: inset(50%); padding: 0; }
.log .note:empty { display: none; }
.whole { break-inside: avoid; }
.figure { flex: 1 0 5em; text-align: right; }
.sheet tr { flex-wrap: nowrap; }
.sheet .date { flex: none; }
.sheet .cell { flex: 0 1 9.5em; min-width: 0; border-left: 1px solid ${divider}; text-align: center; }
.sheet .note { flex: 1 1 12em; min-width: 0; border-left: 1px solid ${divider}; }
.sheet tbody td { padding-block: 3px; }
.sheet tbody .total { border-top: 1px solid ${ink}; font-weight: bold; }
.low, .high { font-weight: bold; }
.low { color: ${low}; } .high { color: ${high}; }
.low b { margin-left: 2px; padding: 0 3px; border: 1px solid; border-radius: 3px; }
.list b { white-space: nowrap; }
@media print {
  html { font-size: 11px; }
  body { max-width: none; padding: 0; }
  @supports (font: -apple-system-body) {
    .list tbody::after { content: attr(data-patient); display: block; color: ${muted}; font-size: 0.85em; text-align: end; }
  }
}
@media screen and (max-width: 50em) {
  .stats, .stats tbody { display: block; }
  .stats thead, .list .columns, .list .again, .list td:empty { display: none; }
  .stats tbody tr { display: grid; grid-template-columns: repeat(auto-fill, minmax(6.5em, 1fr)); row-gap: 6px; padding: 6px 0; }
  .stats tbody th { grid-column: 1 / -1; font-weight: bold; }
  .stats td { text-align: start; }
  .stats td::before, .list td[data-title]::before { content: attr(data-title); display: block; color: ${muted}; font-size: 0.92em; font-weight: normal; }
  .list tbody tr { padding: 2px 0; border-bottom: 1px solid ${divider}; }
  .by-date tr + .day, .by-date tbody + tbody .day { border-top: 0; }
  .list tbody td, .lows td.glucose { width: auto; }
  .list td.date { width: 100%; padding-top: 6px; font-weight: bold; }
  .sheet tr { flex-wrap: wrap; }
  .list td[data-title] { flex: 0 0 25%; border: 0; text-align: start; }
  .sheet td.note { border: 0; }
  .list td.pills, .list td.note { flex-basis: 100%; padding-left: 5px; }
}
@media screen and (max-width: 36em) {
  .charts img, .charts .narrow { display: block; width: 99%; }
  .charts .wide { display: none; }
}
`;
