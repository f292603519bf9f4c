import type { DayRange } from '@/src/domain/wall-clock';

// Each reading carries its own sync mark. An outbox key says that a block of days may hold marked readings,
// so that sync finds them without reading the whole history.
export const OUTBOX_PREFIX = 'outbox/';
const DAYS_PER_BLOCK = 32;

export const outboxKey = (profileId: string, day: number): string =>
  `${OUTBOX_PREFIX}${profileId}/${Math.floor(day / DAYS_PER_BLOCK)}`;

export function outboxBlock(key: string): { profileId: string; range: DayRange } {
  const [, profileId, block] = key.split('/');
  const firstDay = Number(block) * DAYS_PER_BLOCK;
  return { profileId, range: { firstDay, lastDay: firstDay + DAYS_PER_BLOCK - 1 } };
}
