// Whose each of a file's logs is, where their titles or their readings show more than one person.
import { cellsOf, sampleOf } from './column-contents';
import { mentionsCircumstance, namedRole, readName } from './column-names';
import { markColumnOwners } from './column-owners';
import type { Draft } from './draft';
import { listOn } from './file-days';
import { breaksIn, type Log, logsOf, placeOf, type ReadTable } from './logs';
import { isCalendarWord, isCapitalised } from './person-column';
import type { Table } from './tables';
import { NO_TAG } from './tags';

/** A day is compared with so many of the earlier logs that have it. */
const MAX_COMPARED = 4;

/** "Anna Berg" or "Anna's log", but not "New meter", "May Log" or "Week Two". */
function isWrittenAsName(title: string): boolean {
  const words = title.split(' ');
  const saysNothingKnown = words
    .map(readName)
    .every(({ values, tag, role }) => values === 'unknown' && tag === NO_TAG && (role ?? 'person') === 'person');
  const isName = /['’]s\b/.test(title) || (words.every(isCapitalised) && saysNothingKnown);
  return isName && !isCalendarWord(title) && !mentionsCircumstance(title);
}

/** A column of names that tells none of its table's rows apart holds one name. */
const nameInColumn = ({ names, rows }: Table): string | undefined =>
  names.flatMap((name, at) => (namedRole(name).role === 'person' ? cellsOf(sampleOf(rows), at, 1) : []))[0];

/** A title holds for the untitled logs below it in its file. */
function titlesOf(logs: readonly Log[]): Map<Log, string> {
  const titles = new Map<Log, string>();
  let above = '';
  logs.forEach((log, nth) => {
    const { file } = log.table;
    const previous = logs[nth - 1];
    if (!log.title && previous?.table === log.table) return void titles.set(log, titles.get(previous) ?? '');
    above = log.title || (previous?.table.file === file ? above : '');
    titles.set(
      log,
      nameInColumn(log.table) ?? [above, file.name.replace(/.*\/|\.\w+$/g, '')].find(isWrittenAsName) ?? above,
    );
  });
  return titles;
}

/** Whether each has values that the other lacks for the same kind of test. An export that repeats another has not. */
function disagree(first: readonly Draft[], second: readonly Draft[], tagsCount: boolean): boolean {
  const kindOf = ({ column, tag }: Draft): string =>
    `${column.isSensor} ${column.clock?.minute ?? (tagsCount ? tag : column.tag)?.usualMinute}`;
  const addsTo = (own: readonly Draft[], other: readonly Draft[]): boolean => {
    const values = new Set(other.map(({ value }) => value));
    const kinds = new Set(own.filter(({ value }) => !values.has(value)).map(kindOf));
    return kinds.size > 0 && other.some((draft) => kinds.has(kindOf(draft)));
  };
  return addsTo(first, second) && addsTo(second, first);
}

/** The pairs of logs that disagree about two days. One such day may be where a log ends and the next begins. */
function rivalsAmong(titles: ReadonlyMap<Log, string>): [Log, Log][] {
  const rivals: [Log, Log][] = [];
  const holders = new Map<number, { log: Log; drafts: Draft[] }[]>();
  for (const [log, title] of titles) {
    const days = new Map<number, Draft[]>();
    for (const draft of log.drafts) listOn(days, draft.date.day).push(draft);
    const disputed = new Map<Log, number>();
    for (const [day, drafts] of days) {
      for (const earlier of listOn(holders, day).slice(-MAX_COMPARED)) {
        const isSameTitle = titles.get(earlier.log) === title;
        if (!disagree(earlier.drafts, drafts, isSameTitle)) continue;
        const count = (disputed.get(earlier.log) ?? 0) + 1;
        disputed.set(earlier.log, count);
        if (count === (isSameTitle ? 2 : Math.min(2, days.size))) rivals.push([earlier.log, log]);
      }
      listOn(holders, day).push({ log, drafts });
    }
  }
  return rivals;
}

/** Notes in the layouts whose each log or column is, and says whether the file seems to hold several people. */
export function markOwners(all: readonly ReadTable[], settleDates: () => void): boolean {
  const tables = all.filter(({ layout }) => layout.person < 0);
  const breaks = tables.map(breaksIn);
  if (breaks.flat().length < 2) return markColumnOwners(tables);
  settleDates();
  const titles = titlesOf(tables.flatMap((table, nth) => logsOf(table, breaks[nth])));
  const rivals = rivalsAmong(titles);
  const named = [...titles].filter(
    ([{ drafts, table }, title]) => drafts.length > 0 && (title === nameInColumn(table) || isWrittenAsName(title)),
  );
  const areSeveral = rivals.length > 0 || new Set(named.map(([, title]) => title)).size > 1;
  const isByTitle = areSeveral && rivals.every(([first, second]) => titles.get(first) !== titles.get(second));
  if (!isByTitle && markColumnOwners(tables)) return true;
  if (!areSeveral) return false;
  for (const [log, title] of titles) log.layout.owners.push({ line: log.line, name: isByTitle ? title : placeOf(log) });
  return true;
}
