import type { Store } from '@/src/db/store';
import type { Period } from '@/src/domain/readings/periods';
import { periodsInUse, SHEET_PERIODS } from '@/src/domain/sheet/cells';
import type { Profile } from '@/src/validators/records';

const RECENT_DAYS = 14;

/** The sheet's columns, in the order of the day: those chosen for this person, or else those lately in use. */
export async function readSheetPeriods(store: Store, { id, sheetPeriods }: Profile): Promise<Period[]> {
  if (sheetPeriods) return SHEET_PERIODS.filter((period) => sheetPeriods.includes(period));
  const pages = await store.readings.load(id, store.readings.days(id).slice(-RECENT_DAYS));
  return periodsInUse(pages.flatMap((page) => page.live));
}
