// The times of several readings that share a row.
import { MINUTES_IN_DAY } from '@/src/domain/time/wall-clock';

import { type Draft, isClockFromName } from './draft';
import type { Clock } from './when';

/** Equal values in two columns are two tests, so they must not be given one minute and taken for duplicates. */
export function keepApart(draft: Draft, earlierInRow: readonly Draft[]): void {
  const taken = new Set(earlierInRow.filter(({ value }) => value === draft.value).map(({ tag }) => tag.usualMinute));
  let { usualMinute } = draft.tag;
  while (taken.has(usualMinute)) usualMinute += 1;
  draft.tag = { ...draft.tag, usualMinute: usualMinute % MINUTES_IN_DAY };
}

/** One time on a row with a fasting and a bedtime reading is that of only one of them. */
export function giveTimeToNearest(inRow: readonly Draft[], clock: Clock | null | undefined): void {
  const timed = inRow.filter((draft) => clock && draft.clock?.minute === clock.minute && !isClockFromName(draft));
  const distance = ({ tag }: Draft): number => Math.abs(tag.usualMinute - (clock?.minute ?? 0));
  const nearest = Math.min(...timed.map(distance));
  for (const draft of timed) if (distance(draft) > nearest) draft.clock = null;
}
