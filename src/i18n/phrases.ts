import { StoreError } from '@/src/db/engine/errors';
import { DAY_MS, minuteOfDay, minuteToText, wallTimeOf } from '@/src/domain/time/wall-clock';
import type { Pill, Profile, Reading } from '@/src/validators/records';

import { t } from '.';
import type { Formatter } from './formatter';
import { glucoseText } from './glucose-text';

/** What to tell a person about anything that was thrown. */
export const failureText = (error: unknown): string =>
  t(`common.failure.${error instanceof StoreError ? error.failure : 'unknown'}`);

export const readingCountText = (count: number, format: Formatter): string =>
  t('readings.count', { count, shown: format.number(count) });

export const lowCountText = (count: number, format: Formatter): string =>
  t('charts.lowCount', { count, shown: format.number(count) });

/** "Today", "Yesterday", "Tomorrow" or the date. */
export function dayText(day: number, today: number, format: Formatter): string {
  if (day === today) return t('common.today');
  if (day === today - 1) return t('common.yesterday');
  return day === today + 1 ? t('common.tomorrow') : format.dateWithWeekday(day);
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
  const [, dayOfMonth, month, year] = new Date(wallTime).toUTCString().split(' ');
  const date = `${Number(dayOfMonth)} ${month}`;
  const isThisYear = Number(year) === new Date(today * DAY_MS).getUTCFullYear();
  return t(isNamed ? 'readings.shareTextFor' : 'readings.shareText', {
    name: profile.name,
    value: glucoseText(reading, profile.glucoseUnit, format),
    period: t(`readings.period.${reading.period}`).toLowerCase(),
    when: `${minuteToText(minuteOfDay(wallTime))} ${isThisYear ? date : `${date} ${year}`}`,
  });
}

/** "Metformin 500 mg". */
export const pillText = ({ name, dose }: Pick<Pill, 'name' | 'dose'>): string => `${name} ${dose}`.trim();
