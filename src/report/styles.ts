import { palettes } from '@/constants/colors';

import { markup } from './markup';

const { ink, muted, primary, low, high, outline, divider, card } = palettes.light;

export const PAGE_MARGIN_POINTS = 36;

// Printers drop backgrounds by default, so low and high rely on weight, a word, an arrow and a border.
export const STYLES = markup`
@page { margin: ${String(PAGE_MARGIN_POINTS)}pt; @bottom-right { content: counter(page) " / " counter(pages); font: 10px sans-serif; } }
html { background: ${card}; color: ${ink}; font: 81.25%/1.3 system-ui, sans-serif; -webkit-text-size-adjust: 100%; }
body { max-width: 66em; margin: 0 auto; padding: 16px; }
h1 { margin: 0; padding-bottom: 4px; border-bottom: 2px solid ${primary}; font-size: 1.6rem; overflow-wrap: anywhere; }
h2 { margin: 14px 0 4px; color: ${primary}; font-size: 1.15rem; break-after: avoid; }
h3 { display: inline; margin-right: 8px; color: ${ink}; font-size: 1.1rem; }
dl { display: flex; flex-wrap: wrap; gap: 4px 28px; margin: 6px 0 0; }
dd { margin: 0; font-weight: bold; }
dt, small, .title, .again { color: ${muted}; }
p { margin: 4px 0; }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
.block, tr, img { break-inside: avoid; }
th, td { box-sizing: border-box; padding: 1px 5px; border-bottom: 1px solid ${divider}; text-align: start; vertical-align: top; }
thead th { border-bottom-color: ${ink}; }
.stats { overflow-x: auto; }
.stats th { white-space: nowrap; }
.stats td, .stats thead th + th { text-align: right; white-space: nowrap; }
.stats tbody th { font-weight: normal; }
.stats .all > * { border-bottom-color: ${outline}; font-weight: bold; }
.charts img { width: 49%; margin: 4px 0.5% 0; vertical-align: top; }
.charts img:first-of-type { width: 99%; }
.log { table-layout: fixed; }
.title { padding: 8px 5px 0; }
.log td { overflow-wrap: anywhere; }
.log td[dir] { white-space: pre-wrap; }
.by-date tbody td { border-bottom: 0; }
.by-date .day > td { border-top: 1px solid ${outline}; }
th.date { width: 10.2em; } th.time { width: 6em; } th.period { width: 9.4em; }
th.glucose { width: 12em; } th.weight { width: 5.6em; } th.pills { width: 13%; }
.low, .high { font-weight: bold; }
.low { color: ${low}; } .high { color: ${high}; }
.low b { margin-left: 2px; padding: 0 3px; border: 1px solid; border-radius: 3px; }
.log b { white-space: nowrap; }
@media print {
  html { font-size: 11px; }
  body { max-width: none; padding: 0; }
  .stats { overflow: visible; }
}
@media screen { .continued { display: none; } }
@media screen and (max-width: 50em) {
  .charts img { width: 99%; }
  .log, .log tbody { display: block; }
  .log tr { display: flex; flex-wrap: wrap; padding: 2px 0; border-bottom: 1px solid ${divider}; }
  .log td { border: 0; }
  .log .day > td { border: 0; }
  .log .day > td:first-child { width: 100%; padding-top: 8px; font-weight: bold; }
  .log td[dir] { width: 100%; }
  .log thead, .log .again, .log td:empty { display: none; }
}
`;
