// In a row with several readings: the part of the day of each, and the columns that belong to it.
import { DAWN, EVENING, isMorning, minutesApart, numberedMinute, tellsTimeOfDay } from '../apply/times';
import { isSide, mealOf, usualMinute } from '../cells/slots';
import { SMALL_HOURS_WORDS } from '../cells/vocabulary';
import type { WhenReader } from '../cells/when';
import { mentioning } from '../cells/words';
import { positionsOf, type Role, type Slot } from '../recipe';
import type { Guess } from './roles';
import { medianOf, type Sample } from './samples';

const mentionsSmallHours = mentioning(SMALL_HOURS_WORDS);
const minuteOf = ({ slot, minute }: Guess): number => minute ?? usualMinute(slot);
const isMeal = (slot: Slot | undefined): slot is 'breakfast' | 'lunch' | 'dinner' =>
  slot === 'breakfast' || slot === 'lunch' || slot === 'dinner';

function settleSlots(guesses: Guess[], { columns }: Sample, glucose: readonly number[]): void {
  const has = (...roles: Role[]): boolean => positionsOf(guesses, ...roles).length > 0;
  const named = glucose.map((at) => guesses[at].slot);
  glucose.forEach((at, nth) => {
    const guess = guesses[at];
    const { slot } = guess;
    const ask = (doubt: Guess['doubt'], likely = slot): Guess =>
      Object.assign(guess, { slot: likely, doubt: guess.doubt ?? doubt });
    if (isSide(slot)) {
      // "2 h after" follows the meal that the column before it names, and "Before" precedes the next.
      const neighbour = slot === 'after' ? named.slice(0, nth).findLast((each) => !isSide(each)) : named[nth + 1];
      const meal = !(slot === 'before' && neighbour?.startsWith('before')) && mealOf(neighbour);
      if (meal) guess.slot = `${slot}_${meal}`;
      else if (!has('period', 'time') && !columns[positionsOf(guesses, 'date')[0]]?.cells[0]?.includes(':'))
        ask('side');
    } else if (isMeal(slot)) ask('side', `${/\d/.test(columns[at].written) ? 'after' : 'before'}_${slot}`);
    else if (
      slot === 'night' &&
      guess.minute === undefined &&
      nth > 0 &&
      nth === glucose.length - 1 &&
      !named.includes('bedtime') &&
      !mentionsSmallHours(columns[at].written)
    )
      ask('night', 'bedtime');
    const isNumbered =
      named.length > 1 && !has('time') && !slot && guess.minute === undefined && /^\D*\d\D*$/.test(columns[at].written);
    if (isNumbered) guess.minute = numberedMinute(nth + 1);
  });
}

/** Each of `members` with the nearest glucose column on one side, short of the next member. Null if one has none. */
function neighbours(members: readonly number[], glucose: readonly number[], side: -1 | 1): number[] | null {
  const found = members.map((at, nth) => {
    const limit = members[nth + side] ?? side * Infinity;
    const between = glucose.filter((each) => side * each > side * at && side * each < side * limit);
    return between.at(side < 0 ? -1 : 0);
  });
  return found.includes(undefined) ? null : (found as number[]);
}

function attach(
  guesses: Guess[],
  sample: Sample,
  glucose: readonly number[],
  members: number[],
  whenOf: WhenReader,
): void {
  const { role } = guesses[members[0]];
  const [left, right] = [neighbours(members, glucose, -1), neighbours(members, glucose, 1)];
  // A lone note or weight is the row's, and so is a lone time before all the readings.
  if (members.length === 1 && (role === 'time' ? !left || glucose.every((at) => at < members[0]) : role !== 'dose'))
    return;
  const misfit = (hosts: number[]): number =>
    hosts.reduce((sum, host, nth) => {
      const minutes = sample.columns[members[nth]].cells.flatMap((cell) => whenOf(cell).clock?.minute ?? []);
      const fits = [0, 720].map((shift) => minutesApart(medianOf(minutes) + shift, minuteOf(guesses[host])));
      return sum + (tellsTimeOfDay(guesses[host].slot) ? Math.min(fits[0], fits[1] + 60) || 0 : 0);
    }, 0);
  const lead = left && right && role === 'time' ? misfit(left) - misfit(right) : 0;
  const hosts = lead > 0 ? right : (left ?? right);
  const isSure = members.length > 1 ? !left !== !right || lead !== 0 : lead !== 0;
  members.forEach((at, nth) => {
    guesses[at].of = hosts?.[nth];
    if (!isSure && sample.columns[at].cells.length > 0) guesses[at].doubt ??= 'belongs';
  });
}

/** `glucose` and `others` are those of one table, where several stand side by side. */
function settleBlock(guesses: Guess[], sample: Sample, glucose: number[], others: number[], whenOf: WhenReader): void {
  settleSlots(guesses, sample, glucose);
  const times = others.filter((at) => guesses[at].role === 'time');
  const isGrid =
    glucose.length > 1 &&
    (times.length === glucose.length || glucose.some((at) => guesses[at].slot ?? guesses[at].minute));
  const groups = new Map<string, number[]>();
  for (const at of others) {
    const guess = guesses[at];
    const { slot, minute } = sample.columns[at].name;
    const isAlike = (host: number): boolean =>
      slot ? [guesses[host].slot, sample.columns[host].name.slot].includes(slot) : guesses[host].minute === minute;
    const ofMeal = (host: number): boolean =>
      !slot?.startsWith('after') && !!mealOf(slot) && guesses[host].slot === `before_${mealOf(slot)}`;
    if (isSide(slot) || (!slot && minute === undefined)) {
      groups.set(guess.role, [...(groups.get(guess.role) ?? []), at]);
    } else {
      guess.of = glucose.find(isAlike) ?? glucose.find(ofMeal);
      guess.slot = guess.of !== undefined ? undefined : isMeal(slot) ? `before_${slot}` : slot;
      if (guess.role === 'time' && guess.of === undefined && times.length > 1) guess.role = 'unused';
    }
  }
  for (const members of isGrid ? groups.values() : []) {
    // Two insulins may stand beside one reading, and each name then keeps to a side of its own.
    const alternates = neighbours(members, glucose, -1) ?? neighbours(members, glucose, 1);
    const nameOf = (at: number): string => (alternates ? '' : sample.columns[at].written);
    for (const name of new Set(members.map(nameOf)))
      attach(
        guesses,
        sample,
        glucose,
        members.filter((at) => nameOf(at) === name),
        whenOf,
      );
  }
  const rowTimes = times.filter((at) => guesses[at].role === 'time' && guesses[at].of === undefined);
  const rankOf = (at: number): number =>
    sample.columns[at].cells.length > 0 ? sample.columns[at].name.rank : Infinity;
  for (const at of rowTimes.sort((a, b) => rankOf(a) - rankOf(b)).slice(1)) guesses[at] = { role: 'unused' };
}

export function settleGrid(guesses: Guess[], sample: Sample, whenOf: WhenReader): void {
  const starts = [0, ...positionsOf(guesses, 'date', 'day').slice(1), Infinity];
  starts.slice(1).forEach((end, nth) => {
    const within = (...roles: Role[]): number[] =>
      positionsOf(guesses, ...roles).filter((at) => at >= starts[nth] && at < end);
    settleBlock(guesses, sample, within('glucose'), within('time', 'dose', 'note', 'weight', 'pills'), whenOf);
  });
}

/** A row runs forward in time, so from its evening on, the small hours are the next date's. */
export function markLateColumns(columns: Guess[]): void {
  let [hasStarted, hasReachedEvening] = [false, false];
  for (const column of columns) {
    if (column.role === 'date' || column.role === 'day') [hasStarted, hasReachedEvening] = [false, false];
    if (column.role !== 'glucose' && !(column.role === 'dose' && column.of === undefined)) continue;
    const minute = minuteOf(column);
    if (minute >= DAWN && (column.slot ?? column.minute) !== undefined) hasReachedEvening = minute >= EVENING;
    column.isLate ??= (hasStarted && hasReachedEvening && (minute >= EVENING || minute < DAWN)) || undefined;
    hasStarted = true;
  }
}

/** A row that starts in the evening and goes through the night may end on the next morning, or on its own date's. */
export function askAboutMornings(columns: Guess[]): void {
  let [hasPassedNight, hasHadMorning] = [false, false];
  for (const column of columns) {
    if (column.role === 'date' || column.role === 'day') [hasPassedNight, hasHadMorning] = [false, false];
    if (column.role !== 'glucose') continue;
    const minute = minuteOf(column);
    if (minute < DAWN && column.isLate) hasPassedNight = true;
    if (!isMorning(minute)) continue;
    if (!hasPassedNight) hasHadMorning = true;
    else if (!hasHadMorning && column.isLate === undefined) Object.assign(column, { isLate: true, doubt: 'morning' });
  }
}
