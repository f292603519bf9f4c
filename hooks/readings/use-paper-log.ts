import { useRef } from 'react';

import { useStore } from '@/hooks/storage/use-store';
import { useStoreQuery } from '@/hooks/storage/use-store-query';
import { deviceZone } from '@/services/time-zone';
import { readSheetPeriods } from '@/src/db/sheet/periods';
import type { Habit } from '@/src/domain/readings/habit';
import type { Period } from '@/src/domain/readings/periods';
import { type Cell, DAYS_LOOKED_AHEAD, nextEmptyCell } from '@/src/domain/sheet/cells';
import { wallTimeAt } from '@/src/domain/time/wall-clock';
import type { Profile } from '@/src/validators/records';

interface PaperLog {
  /** Null where the paper log ends, and undefined until that is known. */
  next: Cell | null | undefined;
  findNext(after: Cell): Promise<Cell | null>;
}

/** Follows the sheet from `cell`, which is missing while the editor is not used for a paper log. */
export function usePaperLog(profile: Profile, habit: Habit, cell: Cell | undefined): PaperLog {
  const store = useStore();
  // Read once, so that the columns cannot change under someone who is typing without looking.
  const periods = useRef<Period[]>(undefined);

  async function findNext(after: Cell): Promise<Cell | null> {
    periods.current ??= await readSheetPeriods(store, profile);
    const days = { firstDay: after.day, lastDay: after.day + DAYS_LOOKED_AHEAD + 1 };
    const readings = await store.readings.live(profile.id, days);
    return nextEmptyCell(after, { periods: periods.current, habit, readings, now: wallTimeAt(Date.now(), deviceZone) });
  }

  const next = useStoreQuery({
    kinds: cell ? ['readings'] : [],
    subject: ['next cell', profile.id, cell, habit.length],
    load: async () => cell && findNext(cell),
  });
  return { next: next.status === 'ready' ? next.data : undefined, findNext };
}
