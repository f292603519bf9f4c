import type { DayRange } from '@/src/domain/time/wall-clock';

import type { KeyIndex } from './key-index';

const DAYS_PER_BLOCK = 32;

export interface OutboxBlock {
  key: string;
  profileId: string;
  range: DayRange;
}

/** A key for each block of days that may hold queued records, so that sync finds them without reading the history. */
export class OutboxBlocks {
  private readonly prefix: string;

  constructor(
    tableName: string,
    private readonly keys: KeyIndex,
  ) {
    this.prefix = `outbox/${tableName}/`;
  }

  keyOf(profileId: string, day: number): string {
    return `${this.prefix}${profileId}/${Math.floor(day / DAYS_PER_BLOCK)}`;
  }

  list(): OutboxBlock[] {
    return this.keys.keysUnder(this.prefix).map((key) => {
      const [profileId, block] = key.slice(this.prefix.length).split('/');
      const firstDay = Number(block) * DAYS_PER_BLOCK;
      return { key, profileId, range: { firstDay, lastDay: firstDay + DAYS_PER_BLOCK - 1 } };
    });
  }
}
