// Whose each column of readings is, where people stand side by side or each under a header of their own.
import { splitUnit } from './amounts';
import { cellsOf } from './column-contents';
import { isSpeltByChance, mentionsCircumstance, splitClock } from './column-names';
import type { GlucoseColumn, Layout } from './layout';
import { datesIn, titledPeople, titleIn } from './row-owners';
import type { Table } from './tables';
import { MAX_PHRASE_WORDS, meaningsOf } from './tags';
import { squash, wordsOf } from './words';

const MAX_NAME_LENGTH = 120;

interface LaidOut {
  table: Table;
  layout: Layout;
}

interface Claim extends LaidOut {
  column: GlucoseColumn;
  /** What its name says beyond glucose, unit and time. */
  name: string;
}

const onlySeemsKnown = (word: string): boolean => word === 'A' || isSpeltByChance(word);

/** "Anna" of "Anna's glucose before lunch (mg/dL)". A small word after "before" or "after" is an event, as in "Pre-gym". */
function unknownWords(name: string): string {
  const words = splitClock(splitUnit(name.slice(0, MAX_NAME_LENGTH)).rest)
    .rest.replace(/['’]s\b/g, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .split(/[\s!-@[-`{-~]+/)
    .filter((word) => squash(word) !== '');
  if (meaningsOf(squash(words.join(''))) && !words.some(onlySeemsKnown)) return '';
  const unknown: string[] = [];
  let isEvent = false;
  for (let at = 0, length = MAX_PHRASE_WORDS; at < words.length; length -= 1) {
    const phrase = words.slice(at, at + length);
    const found = phrase.some(onlySeemsKnown) ? null : meaningsOf(squash(phrase.join('')));
    if (!found && length > 1) continue;
    if (!found && !(isEvent && /^[a-z]/.test(words[at]))) unknown.push(words[at]);
    isEvent = /^(before|after)$/.test(found?.findLast((meaning) => meaning !== 'filler') ?? '');
    at += length;
    length = MAX_PHRASE_WORDS + 1;
  }
  return unknown.join(' ');
}

/** It has a column for each way of measuring, perhaps in words that are not known. */
const isDeviceExport = ({ names, glucose }: Layout): boolean =>
  glucose.every(({ label }) => label) && mentionsCircumstance(names[0]);

function claimsOf({ table, layout }: LaidOut): Claim[] {
  if (layout.person >= 0 || isDeviceExport(layout)) return [];
  return layout.glucose
    .filter(({ index }) => cellsOf(table.rows, index, 1).length > 0)
    .map((column) => ({ table, layout, column, name: unknownWords(layout.names[column.index]) }));
}

/** The tables that go over dates of another. One shared date may be where one ends and the next begins. */
function overlapping(tables: readonly LaidOut[]): Set<Table> {
  const firstWith = new Map<string, Table>();
  const found = new Set<Table>();
  for (const { table, layout } of tables) {
    const dates = [...new Set(datesIn(table.rows, layout.date))];
    const earlier = dates.flatMap((date) => firstWith.get(date) ?? []);
    if (earlier.length >= Math.min(2, dates.length)) for (const each of [table, ...earlier]) found.add(each);
    for (const date of dates) firstWith.set(date, table);
  }
  return found;
}

/** Whether columns for the same time of day go by different names. */
function hasRivals(claims: readonly Claim[], nameOf: (claim: Claim) => string): boolean {
  const nameAt = new Map<number | undefined, string>();
  return claims.some((claim) => {
    const slot = claim.column.clock?.minute ?? claim.column.tag?.usualMinute;
    const name = nameOf(claim).toLowerCase();
    if (!nameAt.has(slot)) nameAt.set(slot, name);
    return nameAt.get(slot) !== name;
  });
}

const nameOf = ({ name }: Claim): string => name;
const ownerOf = ({ name, table }: Claim): string => name || (titleIn(table.rowAbove ?? []) ?? '');

/** A title may be a remark such as "New meter", so titles tell people apart only where dates recur. */
function showSeveralPeople(byTable: readonly Claim[][]): boolean {
  const claims = byTable.flat();
  if (hasRivals(claims.filter(nameOf), nameOf) || byTable.some((own) => hasRivals(own, nameOf))) return true;
  if (!hasRivals(claims, ownerOf)) return false;
  const overlaps = overlapping(byTable.flatMap((own) => own.slice(0, 1)));
  return hasRivals(
    claims.filter(({ table }) => overlaps.has(table)),
    ownerOf,
  );
}

/** Gives each glucose column its owner, if the file's names or titles show more than one. */
export function markOwners(tables: readonly LaidOut[]): void {
  const byTable = tables.map(claimsOf);
  if (!showSeveralPeople(byTable)) return;
  tables.forEach(({ table, layout }, nth) => {
    if (titledPeople(table, layout).length > 0) return;
    const own = byTable[nth];
    for (const claim of own) claim.column.owner = ownerOf(claim);
    if (new Set(own.map(ownerOf)).size > 1) layout.repeatsValues = false;
    const weightWords = wordsOf(layout.names[layout.weight] ?? '');
    layout.weightOwner = own.find(({ name }) => weightWords.includes(wordsOf(name)[0]))?.name;
  });
}
