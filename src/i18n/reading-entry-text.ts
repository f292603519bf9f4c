import type { GlucoseUnit } from '@/src/domain/readings/units';
import { dayOfMoment, minuteOfDay, wallTimeOf } from '@/src/domain/time/wall-clock';
import type { ReadingFields } from '@/src/validators/readings/reading-form';

import type { Formatter } from './formatter';
import { glucoseText } from './glucose-text';

type Entry = Pick<ReadingFields, 'glucoseMgdl' | 'offScale' | 'period' | 'takenAt' | 'utcOffsetMinutes'>;

/** "112 mg/dL, before breakfast, Sat, 14 Mar 2026, 7:00 AM". */
export const entryText = (entry: Entry, unit: GlucoseUnit, format: Formatter): string =>
  format.t('readings.entry.whole', {
    value: glucoseText(entry, unit, format),
    period: format.t(`readings.period.${entry.period}`).toLowerCase(),
    date: format.dateWithWeekday(dayOfMoment(entry)),
    time: format.time(minuteOfDay(wallTimeOf(entry))),
  });

/** Names the date unless it is today, and the person when another's logbook is showing. */
export function savedText(entry: Entry, unit: GlucoseUnit, format: Formatter, today: number, name?: string): string {
  const glucose = glucoseText(entry, unit, format);
  const day = dayOfMoment(entry);
  const value =
    day === today ? glucose : format.t('readings.entry.onDate', { value: glucose, date: format.dateWithWeekday(day) });
  return name === undefined
    ? format.t('readings.saved', { value })
    : format.t('readings.entry.savedFor', { value, name });
}
