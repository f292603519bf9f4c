// Times from a 12-hour clock that were written without AM and PM.
import { MINUTES_IN_DAY } from '@/src/domain/time/wall-clock';

import { CLOCK_KINDS, type ClockKind } from './answers';
import { type Draft, isClockFromName } from './draft';
import { namesTimeOfDay, NO_TAG, readTag, type Tag } from './tags';
import type { Clock } from './when';
import { directionOf } from './years';

export interface ClockFinding {
  /** Null until the user has chosen. */
  kind: ClockKind | null;
  /** The answers that give different times. */
  kinds: ClockKind[];
  /** A time that is in the morning as written, and may be meant for later. */
  exampleMinute: number;
}

type Timed = Draft & { clock: Clock };

export const HALF_DAY = MINUTES_IN_DAY / 2;
const WAKING_MINUTE = 5 * 60;
/** So many tests between one and five are likelier in the afternoon. */
const SMALL_HOURS_SHARE = 0.25;

/** As written, its time may be in either half of the day. */
export const isOpen = ({ clock }: Draft): boolean => clock?.spelling === 'oneDigit' || clock?.spelling === 'twoDigits';

/** A note that says only "bedtime" is no period, but it does tell the half of the day. */
const tagOf = ({ tag, note }: Timed): Tag => (tag === NO_TAG && note !== '' ? readTag(note) : tag);

const namesHalfOfDay = (tag: Tag): boolean => namesTimeOfDay(tag) && (tag.period !== null || !tag.side);

const isUnsettled = (draft: Timed): boolean => isOpen(draft) && !namesHalfOfDay(tagOf(draft));

/** The timed readings of each day, in the order in which they were written down. */
function dayLists(drafts: readonly Draft[]): Timed[][] {
  const lists: Timed[][] = [];
  for (const draft of drafts) {
    if (!draft.clock || !(draft.date.day > 0)) continue;
    if (lists[lists.length - 1]?.[0].date.day !== draft.date.day) lists.push([]);
    lists[lists.length - 1].push(draft as Timed);
  }
  if (directionOf(lists.map(([first]) => first.date.day)) > 0) return lists;
  // Days may be listed newest first while the rows within a day, or the columns of a row, still run forwards.
  // The likelier way is the one that has the days end sooner.
  const ends = (some: Timed[][]): number =>
    some.reduce((sum, list) => sum + (minutesFrom(WAKING_MINUTE, list).pop() ?? 0), 0);
  const newestFirst = lists.map((list) => [...list].sort((a, b) => b.line - a.line));
  return ends(newestFirst) <= ends(lists) ? newestFirst : lists;
}

/** Each time is the one nearest to its period, or else the earliest that follows the time before it. */
function minutesFrom(start: number, list: readonly Timed[]): number[] {
  let previous = start;
  return list.map((draft) => {
    const { clock } = draft;
    const tag = isOpen(draft) ? tagOf(draft) : NO_TAG;
    const morning = clock.minute % HALF_DAY;
    if (!isOpen(draft)) previous = clock.minute;
    else if (namesHalfOfDay(tag)) {
      const apart = Math.abs(morning - tag.usualMinute);
      const isLater = Math.min(apart, MINUTES_IN_DAY - apart) > HALF_DAY / 2;
      return morning + (isLater ? HALF_DAY : 0);
    } else previous = morning + HALF_DAY * Math.max(0, Math.ceil((previous - morning) / HALF_DAY));
    return previous;
  });
}

function minutesOf(list: readonly Timed[]): number[] {
  const tries = [WAKING_MINUTE, 0].map((start) => minutesFrom(start, list));
  return (tries.find((minutes) => minutes.every((at) => at < MINUTES_IN_DAY)) ?? tries[0]).map(
    (at) => at % MINUTES_IN_DAY,
  );
}

/** The same, where the last of a day's several times is after noon unless it says otherwise. */
function minutesEndingLate(list: readonly Timed[]): number[] {
  const minutes = minutesOf(list);
  const last = list.length - 1;
  if (isUnsettled(list[last]) && minutes[last] !== minutes[0] && minutes.every((minute) => minute < HALF_DAY))
    minutes[last] += HALF_DAY;
  return minutes;
}

/** The same, where every time is after noon unless it says otherwise. */
const minutesAllLate = (list: readonly Timed[]): number[] =>
  minutesOf(list).map((minute, at) => (isUnsettled(list[at]) ? (minute % HALF_DAY) + HALF_DAY : minute));

const movesBy = (place: typeof minutesOf, lists: readonly Timed[][]): { draft: Timed; minute: number }[] =>
  lists.flatMap((list) =>
    place(list).flatMap((minute, at) => (minute === list[at].clock.minute ? [] : { draft: list[at], minute })),
  );

/** A program puts the time in the date's cell or gives each row a period, and a spreadsheet then drops the zero of "07:05". */
const seemsExported = ({ column, tag }: Timed): boolean => column.time < 0 || tag.period === 'other';

/** Whether a person may have typed the times on a 12-hour clock. Programs write "07:05". */
function mayBeTyped(timed: readonly Timed[]): boolean {
  const early = timed.filter((draft) => isOpen(draft) && draft.clock.minute < 10 * 60);
  if (early.length > 0) return early.every(({ clock }) => clock.spelling === 'oneDigit');
  return !timed.some(seemsExported);
}

function seemsTwelveHour(lists: readonly Timed[][], moved: readonly Timed[]): boolean {
  const timed = lists.flat();
  const falling = lists.filter((list) =>
    list.some(({ clock }, at) => at > 0 && clock.minute < list[at - 1].clock.minute),
  );
  if (timed.some((draft) => draft.clock.spelling === 'withHalfDay' && !isClockFromName(draft))) return true;
  // "07:05" is how a 24-hour clock is written, so it takes a habit of falling times to doubt it.
  if (!timed.some(({ clock }) => clock.spelling === 'oneDigit')) {
    return falling.length >= Math.max(2, lists.filter((list) => list.length > 1).length / 2);
  }
  return (
    falling.length > 0 ||
    moved.some((draft) => namesTimeOfDay(tagOf(draft))) ||
    moved.length >= timed.length * SMALL_HOURS_SHARE
  );
}

/** Null when the times are plainly as written. On a 12-hour clock, sets each reading's time and lists those moved. */
export function settleHalfDays(
  drafts: readonly Draft[],
  chosen: ClockKind | undefined,
  movedLines: number[],
): ClockFinding | null {
  if (drafts.some(({ clock }) => clock?.spelling === 'fullDay')) return null;
  const lists = dayLists(drafts);
  const moves = {
    '24': [],
    '12': movesBy(minutesOf, lists),
    evening: movesBy(minutesEndingLate, lists),
    pm: movesBy(minutesAllLate, lists),
  };
  const moved = moves[12].map(({ draft }) => draft);
  const hasSigns = moved.length > 0 && seemsTwelveHour(lists, moved);
  // A 9:30, alone or after a 7:00, shows nothing and may still be in the evening.
  const lone = lists.filter((list) =>
    list.every((draft) => draft.clock.minute === list[0].clock.minute && !seemsExported(draft)),
  );
  const doubted = moves.evening.length > moved.length ? moves.evening : movesBy(minutesAllLate, lone);
  if (!hasSigns && !(doubted.length > 0 && mayBeTyped(lists.flat()))) return null;
  const results = CLOCK_KINDS.map((kind) => moves[kind].map(({ draft, minute }) => `${draft.line} ${minute}`).join());
  const finding = {
    kind: chosen ?? null,
    kinds: CLOCK_KINDS.filter((kind, nth) => kind === chosen || results.indexOf(results[nth]) === nth),
    exampleMinute: (hasSigns ? moves[12] : doubted)[0].draft.clock.minute,
  };
  for (const { draft, minute } of moves[chosen ?? '24']) {
    draft.clock = { ...draft.clock, minute };
    movedLines.push(draft.line);
  }
  return finding;
}
