import { deviceZone } from '@/services/time-zone';
import { lastLabResults } from '@/src/db/entries/entries';
import { readLogged } from '@/src/db/logs/logged';
import { readDosesOf } from '@/src/db/medicines/doses';
import { medicineById, medicinesOf } from '@/src/db/medicines/medicines';
import type { Store } from '@/src/db/store';
import { dueBy } from '@/src/domain/medicines/doses';
import { dayOf, wallTimeAt } from '@/src/domain/time/wall-clock';
import type { ReportSource } from '@/src/reports/report';
import type { Profile } from '@/src/validators/records';
import type { ReportOptions } from '@/src/validators/reports/report-form';

const LAB_RESULTS_SHOWN = 2;

/** Reads all that a report is made from. */
export async function readReportSource(store: Store, profile: Profile, options: ReportOptions): Promise<ReportSource> {
  const { range, grouping, isSummaryOnly } = options;
  const logged = await readLogged(store, profile.id, range);
  const next = { firstDay: range.lastDay + 1, lastDay: range.lastDay + 1 };
  const dayAfter = grouping === 'sheet' ? await readLogged(store, profile.id, next) : undefined;
  const pillById = medicineById(store);
  const wallNow = wallTimeAt(store.now(), deviceZone);
  const soFar = { ...range, lastDay: Math.min(range.lastDay, dayOf(wallNow)) };
  const doses = dueBy(await readDosesOf(store, profile.id, soFar), wallNow);
  const medicines = medicinesOf(store, profile.id);
  const labResults = await lastLabResults(store, profile.id, range.lastDay, LAB_RESULTS_SHOWN);
  const chosen = { profile, range, grouping, isSummaryOnly };
  return { ...logged, ...chosen, dayAfter, now: wallNow, labResults, medicines, doses, pillById };
}
