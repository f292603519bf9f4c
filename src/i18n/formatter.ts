import type { TFunction } from 'i18next';

import { type Scale, shownText } from '@/src/domain/readings/units';
import { DAY_MS, type DayRange, MINUTE_MS } from '@/src/domain/time/wall-clock';

import { translatorOf } from '.';
import type { Language } from './languages';

/** Words, numbers and dates in one language. A report can have another than the app. */
export interface Formatter {
  language: Language;
  t: TFunction;
  /** A stored value in a unit, without its symbol: "7.0". */
  amount(stored: number, scale: Scale): string;
  /** "7.0 mmol/L". */
  quantity(stored: number, scale: Scale): string;
  number(value: number): string;
  /** Never rounds a share that exists to 0%, nor a partial one to 100%. */
  percent(part: number, whole: number): string;
  time(minuteOfDay: number): string;
  /** "14 Mar 2026". */
  date(day: number): string;
  /** "Sat, 14 Mar 2026". */
  dateWithWeekday(day: number): string;
  /** "14 Mar". */
  dayAndMonth(day: number): string;
  weekday(day: number): string;
  fullWeekday(day: number): string;
  month(day: number): string;
  monthAndYear(day: number): string;
  dayRange(range: DayRange): string;
}

/** `uses24HourClock` is the phone's own switch, which overrides the locale's habit. */
export function createFormatter(
  languageTag: string,
  uses24HourClock?: boolean | null,
  language: Language = 'en',
): Formatter {
  // Digits and calendar are fixed so that a chart, a meter and a doctor's copy all show the same figures.
  // They replace the tag's own extensions, because Hermes on iOS ignores them as options.
  const locale = `${languageTag.replace(/-[a-z]-.*/i, '')}-u-ca-gregory-nu-latn`;
  const numbers = new Intl.NumberFormat(locale);
  const decimalMark = numbers.format(1.5).includes(',') ? ',' : '.';

  // Intl is slow on phones, so each format is built on first use and each result is kept.
  function wallClock(unitMs: number, options: Intl.DateTimeFormatOptions): (value: number) => string {
    let intl: Intl.DateTimeFormat | undefined;
    const known = new Map<number, string>();
    return (value) => {
      intl ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
      if (!known.has(value)) known.set(value, intl.format(value * unitMs));
      return known.get(value) as string;
    };
  }

  const hourCycle = uses24HourClock == null ? undefined : uses24HourClock ? 'h23' : 'h12';
  const amount = (stored: number, scale: Scale): string => shownText(stored, scale).replace('.', decimalMark);
  const date = wallClock(DAY_MS, { day: 'numeric', month: 'short', year: 'numeric' });
  return {
    language,
    t: translatorOf(language),
    amount,
    quantity: (stored, scale) => `${amount(stored, scale)} ${scale.symbol}`,
    number: (value) => numbers.format(value),
    percent(part, whole) {
      const rounded = Math.round((100 * part) / whole);
      if (rounded === 0 && part > 0) return '<1%';
      return rounded === 100 && part < whole ? '>99%' : `${rounded}%`;
    },
    time: wallClock(MINUTE_MS, { hour: 'numeric', minute: '2-digit', hourCycle }),
    date,
    dateWithWeekday: wallClock(DAY_MS, { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' }),
    dayAndMonth: wallClock(DAY_MS, { day: 'numeric', month: 'short' }),
    weekday: wallClock(DAY_MS, { weekday: 'short' }),
    fullWeekday: wallClock(DAY_MS, { weekday: 'long' }),
    month: wallClock(DAY_MS, { month: 'short' }),
    monthAndYear: wallClock(DAY_MS, { month: 'short', year: 'numeric' }),
    dayRange: ({ firstDay, lastDay }) =>
      firstDay === lastDay ? date(firstDay) : `${date(firstDay)} – ${date(lastDay)}`,
  };
}
