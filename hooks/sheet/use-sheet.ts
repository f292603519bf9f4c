import { type Loaded, useStoreQuery } from '@/hooks/storage/use-store-query';
import { useToday } from '@/hooks/ui/use-clock';
import { readLogged, TIMELINE_KINDS } from '@/src/db/logs/logged';
import { readSheetPeriods } from '@/src/db/sheet/periods';
import type { Period } from '@/src/domain/readings/periods';
import { type Sheet, sheetOf } from '@/src/domain/sheet/sheet';
import type { DayRange } from '@/src/domain/time/wall-clock';
import type { Profile } from '@/src/validators/records';

export const DAYS_ON_SHEET = 7;

export interface SheetPage extends Sheet {
  range: DayRange;
  /** The columns that are there even when empty. */
  periods: Period[];
}

/** The week that ends on `lastDay`, or today. */
export function useSheet(profile: Profile, lastDay?: number): Loaded<SheetPage> {
  const today = useToday();
  const end = lastDay ?? today;
  return useStoreQuery({
    kinds: TIMELINE_KINDS,
    subject: ['sheet', profile.id],
    view: [profile, end],
    async load(store) {
      const range = { firstDay: end - DAYS_ON_SHEET + 1, lastDay: end };
      // The last row's bedtime may be past midnight.
      const [logged, periods] = await Promise.all([
        readLogged(store, profile.id, { ...range, lastDay: end + 1 }),
        readSheetPeriods(store, profile),
      ]);
      const days = Array.from({ length: DAYS_ON_SHEET }, (_, index) => range.firstDay + index);
      return { ...sheetOf(logged, days, periods, profile), range, periods };
    },
  });
}
