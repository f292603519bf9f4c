import { groupByPeriod } from '@/src/domain/charts/stats';
import { PERIODS } from '@/src/domain/readings/periods';
import { dayOfMoment, firstDayOfMonth, monthOf } from '@/src/domain/time/wall-clock';
import { t } from '@/src/i18n';
import type { Formatter } from '@/src/i18n/formatter';
import type { Reading } from '@/src/validators/records';

import { type Report } from './report';

export interface Section {
  title: string;
  readings: Reading[];
}

function periodSections(readings: readonly Reading[]): Section[] {
  const groups = groupByPeriod(readings);
  const logged = PERIODS.filter((period) => groups[period].length > 0);
  return logged.map((period) => ({ title: t(`readings.period.${period}`), readings: groups[period] }));
}

function monthSections(readings: readonly Reading[], format: Formatter): Section[] {
  const sections: Section[] = [];
  let nextMonthStart = -Infinity;
  for (const reading of readings) {
    const day = dayOfMoment(reading);
    if (day >= nextMonthStart) {
      nextMonthStart = firstDayOfMonth(monthOf(day) + 1);
      sections.push({ title: format.monthAndYear(day), readings: [] });
    }
    sections[sections.length - 1].readings.push(reading);
  }
  return sections;
}

/** One for each month, or each period, that has readings. */
export const sectionsOf = ({ grouping, readings }: Report, format: Formatter): Section[] =>
  grouping === 'date' ? monthSections(readings, format) : periodSections(readings);
