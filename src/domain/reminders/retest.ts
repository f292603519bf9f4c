import { derivedReminderId } from '@/src/domain/medicines/pill-schedule';
import { seriesOfPeriod } from '@/src/domain/readings/periods';
import { MINUTE_MS } from '@/src/domain/time/wall-clock';
import type { Reading, Reminder } from '@/src/validators/records';

import { isOneOff } from './recurrence';

export const RETEST_MINUTES = [15, 60, 120] as const;
export type RetestMinutes = (typeof RETEST_MINUTES)[number];
export type RetestReason = 'low' | 'meal';

export function retestReason(period: Reading['period'], isLow: boolean): RetestReason | null {
  if (isLow) return 'low';
  return seriesOfPeriod[period] === 'beforeMeal' ? 'meal' : null;
}

/** The waits that still lie ahead, the likeliest first. */
export function retestChoices(reason: RetestReason, lastChoice: RetestMinutes, ageMs: number): RetestMinutes[] {
  const first = reason === 'low' ? RETEST_MINUTES[0] : lastChoice;
  return [first, ...RETEST_MINUTES.filter((minutes) => minutes !== first)].filter((wait) => wait * MINUTE_MS > ageMs);
}

/** One for each person and reason, so that each retest reuses the reminder instead of leaving a passed one listed. */
export const retestId = (profileId: string, reason: RetestReason): string =>
  derivedReminderId(profileId, `retest-after-${reason}`);

export const isRetest = (reminder: Reminder): boolean =>
  isOneOff(reminder) &&
  (['low', 'meal'] as const).some((reason) => retestId(reminder.profileId, reason) === reminder.id);
