import { PERIODS } from '@/src/domain/periods';
import { groupByPeriod } from '@/src/domain/stats';
import { firstDayOfMonth, monthOf } from '@/src/domain/wall-clock';
import { t } from '@/src/i18n';
import type { Formatter } from '@/src/i18n/formatter';
import type { Reading } from '@/src/validators/records';

import { dayOfReading, type Report } from './report';

/** Three blocks with their headers fill a page of Letter or A4. */
const LINES_PER_BLOCK = 16;
const NOTE_CHARACTERS_PER_LINE = 22;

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
    const day = dayOfReading(reading);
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

function likelyLines({ note, pillIds }: Reading): number {
  const noteLines = Math.ceil(note.length / NOTE_CHARACTERS_PER_LINE) + note.split('\n').length - 1;
  return Math.max(1, noteLines, pillIds.length);
}

/**
 * WebKit, which prints on iOS, neither repeats a table's header nor keeps a row whole. It does keep a block whole,
 * so a section is printed as short tables that each have a header.
 */
export function blocksOf(readings: readonly Reading[]): Reading[][] {
  const blocks: Reading[][] = [];
  let room = 0;
  for (const reading of readings) {
    const lines = likelyLines(reading);
    if (lines > room) {
      blocks.push([]);
      room = LINES_PER_BLOCK;
    }
    blocks[blocks.length - 1].push(reading);
    room -= lines;
  }
  return blocks;
}
