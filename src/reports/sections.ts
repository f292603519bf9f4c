import { addToGroup } from '@/src/domain/groups';
import type { TimelineRow } from '@/src/domain/logs/timeline';
import { PERIODS } from '@/src/domain/readings/periods';
import { dayOf, firstDayOfMonth, monthOf } from '@/src/domain/time/wall-clock';
import type { Formatter } from '@/src/i18n/formatter';

import { type DoseDay, doseDays } from './dose-days';
import { type Report } from './report';

/** A sensor's days have a table of their own. */
export type LogRow = Exclude<TimelineRow, { kind: 'sensor' | 'dose' }> | DoseDay;

export interface Section {
  title: string;
  rows: LogRow[];
}

function periodSections(rows: readonly LogRow[], format: Formatter): Section[] {
  const groups = new Map<string | null, LogRow[]>();
  for (const row of rows) addToGroup(groups, row.kind === 'reading' ? row.reading.period : null, row);
  return [...PERIODS, null].flatMap((period) => {
    const title = period ? format.t(`readings.period.${period}`) : format.t('reports.document.withoutReading');
    return groups.has(period) ? { title, rows: groups.get(period)! } : [];
  });
}

function monthSections(rows: readonly LogRow[], format: Formatter): Section[] {
  const sections: Section[] = [];
  let nextMonthStart = -Infinity;
  for (const row of rows) {
    const day = dayOf(row.wallTime);
    if (day >= nextMonthStart) {
      nextMonthStart = firstDayOfMonth(monthOf(day) + 1);
      sections.push({ title: format.monthAndYear(day), rows: [] });
    }
    sections[sections.length - 1].rows.push(row);
  }
  return sections;
}

/** One for each month, or each period, that has rows. */
export function sectionsOf({ grouping, timeline }: Report, format: Formatter): Section[] {
  const rows = [...timeline.filter((row) => row.kind !== 'sensor' && row.kind !== 'dose'), ...doseDays(timeline)].sort(
    (a, b) => a.wallTime - b.wallTime,
  );
  return grouping === 'period' ? periodSections(rows, format) : monthSections(rows, format);
}
