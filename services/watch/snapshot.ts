import { activeProfile } from '@/src/db/profiles/profiles';
import type { Store } from '@/src/db/store';
import { type Band, bandOf } from '@/src/domain/readings/bands';
import { likelyPeriod, type Period, PERIODS } from '@/src/domain/readings/periods';
import { glucoseScales, type GlucoseUnit, shownValue } from '@/src/domain/readings/units';
import { dayOf, minuteOfDay, MINUTES_IN_DAY, wallTimeOf } from '@/src/domain/time/wall-clock';
import { t } from '@/src/i18n';
import type { Formatter } from '@/src/i18n/formatter';
import { glucoseText } from '@/src/i18n/glucose-text';
import { WATCH_VERSION } from '@/src/validators/watch/watch';

const READING_COUNT = 5;
const USUAL_MGDL = 100;

const WORDS = {
  add: 'readings.add',
  empty: 'readings.empty.title',
  period: 'readings.editor.period',
  save: 'common.save',
  dismiss: 'common.dismiss',
  begin: 'device.watch.begin',
  waiting: 'device.watch.waiting',
  notSaved: 'device.watch.notSaved',
} as const;

/** All that the watch shows, already rounded and worded, so that no rule is written a second time in Swift. */
export interface Snapshot {
  version: number;
  /** Steps count the unit's last digit: 56 is 5.6 mmol/L. */
  profile: {
    id: string;
    name: string;
    unit: GlucoseUnit;
    symbol: string;
    decimals: number;
    lowestStep: number;
    highestStep: number;
    startStep: number;
  } | null;
  readings: { id: string; value: string; band: Band; bandLabel: string; period: string; time: string }[];
  periods: { id: Period; label: string }[];
  likelyPeriods: { fromMinute: number; period: Period }[];
  words: Record<keyof typeof WORDS, string>;
}

const SHARED = {
  version: WATCH_VERSION,
  likelyPeriods: Array.from({ length: MINUTES_IN_DAY }, (_, minute) => minute)
    .filter((minute) => minute === 0 || likelyPeriod(minute) !== likelyPeriod(minute - 1))
    .map((fromMinute) => ({ fromMinute, period: likelyPeriod(fromMinute) })),
};

export async function watchSnapshot(store: Store, format: Formatter): Promise<Snapshot> {
  const profile = activeProfile(store);
  const shared = {
    ...SHARED,
    periods: PERIODS.map((id) => ({ id, label: t(`readings.period.${id}`) })),
    words: Object.fromEntries(Object.entries(WORDS).map(([name, key]) => [name, t(key)])) as Snapshot['words'],
  };
  if (!profile) return { ...shared, profile: null, readings: [] };
  const latest = (await store.readings.latest(profile.id, READING_COUNT)).records.slice(0, READING_COUNT);
  const scale = glucoseScales[profile.glucoseUnit];
  const step = (value: number): number =>
    Math.round(Math.min(scale.max, Math.max(scale.min, value)) * 10 ** scale.decimals);
  return {
    ...shared,
    profile: {
      id: profile.id,
      name: profile.name,
      unit: profile.glucoseUnit,
      symbol: scale.symbol,
      decimals: scale.decimals,
      lowestStep: step(scale.min),
      highestStep: step(scale.max),
      startStep: step(shownValue(latest[0]?.glucoseMgdl ?? USUAL_MGDL, scale)),
    },
    readings: latest.map((reading) => {
      const band = bandOf(reading, profile);
      const wallTime = wallTimeOf(reading);
      return {
        id: reading.id,
        value: glucoseText(reading, profile.glucoseUnit, format),
        band,
        bandLabel: t(`readings.band.${band}`),
        period: t(`readings.period.${reading.period}`),
        time: `${format.dayAndMonth(dayOf(wallTime))}, ${format.time(minuteOfDay(wallTime))}`,
      };
    }),
  };
}
