import { v5 as uuidFromName } from 'uuid';

import { seriesOfPeriod } from '@/src/domain/readings/periods';
import { MINUTE_MS } from '@/src/domain/time/wall-clock';
import type { Reading } from '@/src/validators/records';

const ID_SPACE = '0f8f6a52-6d1c-4c8e-9a43-5b7f1c2d9e60';

export const RETEST_MINUTES = [15, 60, 120] as const;
export const RETEST_REASONS = ['low', 'meal'] as const;
export type RetestMinutes = (typeof RETEST_MINUTES)[number];
export type RetestReason = (typeof RETEST_REASONS)[number];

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
  uuidFromName(`${profileId}/retest-after-${reason}`, ID_SPACE);
