// Times from a 12-hour clock that were written without AM and PM.
import { MINUTES_IN_DAY } from '@/src/domain/wall-clock';

import type { ClockKind } from './answers';
import type { Draft } from './draft';
import { namesTimeOfDay, NO_TAG, readTag, type Tag } from './tags';
import type { Clock } from './when';
import { directionOf } from './years';

export interface ClockFinding {
  /** Null until the user has chosen. */
  kind: ClockKind | null;
  /** A time that is in the morning as written, and may be meant for later. */
  exampleMinute: number;
}

type Timed = Draft & { clock: Clock };

const HALF_DAY = MINUTES_IN_DAY / 2;
const WAKING_MINUTE = 5 * 60;
/** So many tests between one and five are likelier in the afternoon. */
const SMALL_HOURS_SHARE = 0.25;

const isOpen = ({ clock }: Timed): boolean => clock.spelling === 'oneDigit' || clock.spelling === 'twoDigits';

/** A note that says only "bedtime" is no period, but it does tell the half of the day. */
const tagOf = ({ tag, note }: Timed): Tag => (tag === NO_TAG && note !== '' ? readTag(note) : tag);

const namesHalfOfDay = (tag: Tag): boolean => namesTimeOfDay(tag) && (tag.period !== null || !tag.side);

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
  const isUnsettled = isOpen(list[last]) && !namesHalfOfDay(tagOf(list[last]));
  if (isUnsettled && minutes[last] !== minutes[0] && minutes.every((minute) => minute < HALF_DAY))
    minutes[last] += HALF_DAY;
  return minutes;
}

const movesBy = (place: typeof minutesOf, lists: readonly Timed[][]): { draft: Timed; minute: number }[] =>
  lists.flatMap((list) =>
    place(list).flatMap((minute, at) => (minute === list[at].clock.minute ? [] : { draft: list[at], minute })),
  );

/** Hours before ten are written as "7:05", and never as "07:05". */
function hasBareHours(timed: readonly Timed[]): boolean {
  const early = timed.filter((draft) => isOpen(draft) && draft.clock.minute < 10 * 60);
  return early.length > 0 && early.every(({ clock }) => clock.spelling === 'oneDigit');
}

function seemsTwelveHour(lists: readonly Timed[][], moved: readonly Timed[]): boolean {
  const timed = lists.flat();
  const falling = lists.filter((list) =>
    list.some(({ clock }, at) => at > 0 && clock.minute < list[at - 1].clock.minute),
  );
  if (timed.some(({ clock, isClockFromName }) => clock.spelling === 'withHalfDay' && !isClockFromName)) return true;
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
  const moves = movesBy(minutesOf, lists);
  const lateMoves = movesBy(minutesEndingLate, lists);
  const moved = moves.map(({ draft }) => draft);
  const hasSigns = moves.length > 0 && seemsTwelveHour(lists, moved);
  // 7:00 and then 9:30 shows nothing, and may still be morning and evening.
  const mayEndLate = lateMoves.length > moves.length && hasBareHours(lists.flat());
  if (!hasSigns && !mayEndLate) return null;
  const finding = { kind: chosen ?? null, exampleMinute: (hasSigns ? moves : lateMoves)[0].draft.clock.minute };
  for (const { draft, minute } of { '24': [], '12': moves, evening: lateMoves }[chosen ?? '24']) {
    draft.clock = { ...draft.clock, minute };
    movedLines.push(draft.line);
  }
  return finding;
}
