import { StoreError } from '@/src/db/engine/errors';
import { DAY_MS, dayOf, minuteOfDay, minuteToText, wallTimeOf } from '@/src/domain/time/wall-clock';
import type { Pill, Profile, Reading } from '@/src/validators/records';

import { t } from '.';
import { createFormatter, type Formatter } from './formatter';
import { glucoseText } from './glucose-text';

/** What to tell a person about anything that was thrown. */
export const failureText = (error: unknown): string =>
  t(`common.failure.${error instanceof StoreError ? error.failure : 'unknown'}`);

export const readingCountText = (count: number, format: Formatter): string =>
  format.t('readings.count', { count, shown: format.number(count) });

export const lowCountText = (count: number, format: Formatter): string =>
  format.t('charts.lowCount', { count, shown: format.number(count) });

/** "Today", "Yesterday", "Tomorrow" or the date. */
export function dayText(day: number, today: number, format: Formatter): string {
  if (day === today) return format.t('common.today');
  if (day === today - 1) return format.t('common.yesterday');
  return day === today + 1 ? format.t('common.tomorrow') : format.dateWithWeekday(day);
}

/** The time is 24-hour and the month a word, so that a reader in another locale cannot mistake either. */
export function shareText(
  reading: Reading,
  profile: Profile,
  today: number,
  format: Formatter,
  isNamed = false,
): string {
  const wallTime = wallTimeOf(reading);
  const year = new Date(wallTime).getUTCFullYear();
  const isThisYear = year === new Date(today * DAY_MS).getUTCFullYear();
  return format.t(isNamed ? 'readings.shareTextFor' : 'readings.shareText', {
    name: profile.name,
    value: glucoseText(reading, profile.glucoseUnit, format),
    period: format.t(`readings.period.${reading.period}`).toLowerCase(),
    when: format.t(isThisYear ? 'readings.shareWhen' : 'readings.shareWhenInYear', {
      time: minuteToText(minuteOfDay(wallTime)),
      day: new Date(wallTime).getUTCDate(),
      month: createFormatter(format.language).month(dayOf(wallTime)),
      year,
    }),
  });
}

/** "Metformin 500 mg". */
export const pillText = ({ name, dose }: Pick<Pill, 'name' | 'dose'>): string => `${name} ${dose}`.trim();
