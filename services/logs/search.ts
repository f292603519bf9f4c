import { format } from '@/services/locale';
import { loggedDays, readLogged } from '@/src/db/logs/logged';
import { medicineById } from '@/src/db/medicines/medicines';
import type { Store } from '@/src/db/store';
import { isFiltering, type LogFilter, matcherOf } from '@/src/domain/logs/filter';
import { timelineOf, type TimelineRow } from '@/src/domain/logs/timeline';
import { dayOf, type DayRange } from '@/src/domain/time/wall-clock';
import { t } from '@/src/i18n';
import { entryName } from '@/src/i18n/entries/entry-text';
import { pillTextsOf } from '@/src/i18n/medicines/dose-text';
import type { Profile } from '@/src/validators/records';

export interface Search extends LogFilter, Partial<DayRange> {}

export interface Found {
  /** Newest first. */
  rows: TimelineRow[];
  /** Older days are left to search. */
  hasMore: boolean;
}

const FIRST_STEP_DAYS = 6;
/** Few enough to read and check between two key presses. */
const READINGS_PER_STEP = 2000;
const FRAME_MS = 16;

const nextTask = (): Promise<void> => new Promise((resume) => setTimeout(resume));

export type PillsRow = Extract<TimelineRow, { kind: 'reading' | 'dose' }>;

export const pillsTextOf = (store: Store, row: PillsRow): string =>
  pillTextsOf(row, medicineById(store), format).join(', ');

/** The words by which a row can be found. */
function textOf(row: TimelineRow, store: Store, profile: Profile): string {
  if (row.kind === 'sensor') return '';
  if (row.kind === 'entry') return `${entryName(row.entry, profile.weightSystem, format)} ${row.entry.note}`;
  if (row.kind === 'dose') return pillsTextOf(store, row);
  const { note, pillIds, weightKg } = row.reading;
  const withPills = pillIds.length === 0 && !row.doses ? note : `${note} ${pillsTextOf(store, row)}`;
  return weightKg === null ? withPills : `${withPills} ${t('charts.series.weight')}`;
}

export const isOneDay = ({ firstDay, lastDay }: Search): boolean => firstDay !== undefined && firstDay === lastDay;

/** Searches back in whole days until at least `count` rows match, so its cost follows how far it has to look. */
export async function searchTimeline(
  store: Store,
  profile: Profile,
  search: Search,
  count: number,
  signal?: AbortSignal,
): Promise<Found> {
  const { firstDay = -Infinity, lastDay = Infinity } = search;
  const days = loggedDays(store, profile.id, { firstDay, lastDay });
  const matches = matcherOf(search, profile, (row) => textOf(row, store, profile));
  const sensors = isFiltering(search) || isOneDay(search) ? 'unfolded' : 'folded';
  const rows: TimelineRow[] = [];
  let step = FIRST_STEP_DAYS;
  let pausedAt = performance.now();
  while (days.length > 0 && rows.length < count) {
    if (signal?.aborted) throw new Error('The search was replaced by another');
    // Days that are in memory arrive at once, which would leave no room for a key press.
    const pause = performance.now() - pausedAt > FRAME_MS && nextTask().then(() => (pausedAt = performance.now()));
    const next = days.splice(-step);
    const range = { firstDay: next[0], lastDay: next[next.length - 1] };
    const [logged] = await Promise.all([readLogged(store, profile.id, range), pause]);
    for (const row of timelineOf(logged, sensors).filter(matches).reverse()) {
      const isEnough = rows.length >= count && dayOf(row.wallTime) !== dayOf(rows[rows.length - 1].wallTime);
      if (isEnough) return { rows, hasMore: true };
      rows.push(row);
    }
    step = Math.ceil(step * Math.min(4, READINGS_PER_STEP / logged.readings.length));
  }
  return { rows, hasMore: days.length > 0 };
}
