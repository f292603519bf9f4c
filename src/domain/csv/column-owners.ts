// Whose each column of readings is, where people stand side by side or each under a header of their own.
import { splitUnit } from './amounts';
import { cellsOf } from './column-contents';
import { isSpeltByChance, mentionsCircumstance, readName, splitClock } from './column-names';
import type { GlucoseColumn, LaidOut, Layout } from './layout';
import { isCalendarWord, isCapitalised } from './person-column';
import { MAX_PHRASE_WORDS, meaningsOf, NO_TAG } from './tags';
import { squash, wordsOf } from './words';

const MAX_NAME_LENGTH = 120;

interface Claim {
  column: GlucoseColumn;
  /** What its name says beyond glucose, unit and time. */
  name: string;
  namesTime: boolean;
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
  if (isDeviceExport(layout)) return [];
  return layout.glucose
    .filter(({ index }) => cellsOf(table.rows, index, 1).length > 0)
    .map((column) => {
      const written = layout.names[column.index];
      return {
        column,
        name: unknownWords(written),
        namesTime: column.clock !== null || readName(written).tag !== NO_TAG,
      };
    });
}

/** Whether columns for the same time of day go by different names. */
function hasRivals(claims: readonly Claim[]): boolean {
  const nameAt = new Map<number | undefined, string>();
  return claims.some(({ column, name }) => {
    const slot = column.clock?.minute ?? column.tag?.usualMinute;
    if (!nameAt.has(slot)) nameAt.set(slot, name.toLowerCase());
    return nameAt.get(slot) !== name.toLowerCase();
  });
}

const countNames = (claims: readonly Claim[]): number => new Set(claims.map(({ name }) => name.toLowerCase())).size;

function showSeveralPeople(byTable: readonly Claim[][]): boolean {
  // "Glucose April" may head one table and "Glucose May" the next.
  const named = byTable.flat().filter(({ name }) => name && (byTable.length === 1 || !isCalendarWord(name)));
  // "Anna fasting", but not "Fasting (empty stomach)".
  const onPeriods = named.filter(({ name, namesTime }) => namesTime && name.split(' ').every(isCapitalised));
  return hasRivals(named) || byTable.some(hasRivals) || countNames(onPeriods) > 1;
}

/** Gives each glucose column its owner if the columns' names show more than one, and says whether they do. */
export function markColumnOwners(tables: readonly LaidOut[]): boolean {
  const byTable = tables.map(claimsOf);
  if (!showSeveralPeople(byTable)) return false;
  tables.forEach(({ layout }, nth) => {
    const own = byTable[nth];
    for (const { column, name } of own) column.owner = name;
    if (countNames(own) === 1) layout.owners.push({ line: 0, name: own[0].name });
    if (countNames(own) > 1) layout.repeatsValues = false;
    const weightWords = wordsOf(layout.names[layout.weight] ?? '');
    layout.weightOwner = own.find(({ name }) => weightWords.includes(wordsOf(name)[0]))?.name;
  });
  return true;
}
