import { fileScales } from '@/src/domain/csv/file-units';
import type { Question } from '@/src/domain/csv/read-file';
import { minuteToText } from '@/src/domain/time/wall-clock';
import { t } from '@/src/i18n';
import type { Formatter } from '@/src/i18n/formatter';

import { columnName, shortList } from './column-text';

function columnsText({ tables }: Question): string {
  const { columns, doubts } = tables.find((table) => table.doubts.length > 0) ?? tables[0];
  const names = columns.flatMap((column, index) => (column.mayBeReadings ? `“${columnName(column, index)}”` : []));
  const said = doubts.map((doubt) => t(`csv.question.columns.${doubt}`, { names: shortList(names) }));
  return [...said, t('csv.question.columns.check')].join(' ');
}

function unitText({ unit }: Question): string {
  const examples = unit?.doubt?.examples.join(', ') ?? '';
  const label = unit?.doubt?.label;
  return label
    ? t('csv.question.wrongUnit', { examples, label: fileScales[label].symbol })
    : t('csv.question.unit', { examples });
}

export function questionText(question: Question, profileName: string, format: Formatter): string {
  const { about, dates, year, clock } = question;
  switch (about) {
    case 'columns':
      return columnsText(question);
    case 'person':
      return t('csv.question.person', { name: profileName });
    case 'dateOrder':
      return t('csv.question.dateOrder', { example: dates?.doubt?.example.text ?? '' });
    case 'year':
      return t('csv.question.year', { date: format.dayAndMonth(year?.earliest ?? 0) });
    case 'clock':
      return t('csv.question.clock', { time: minuteToText(clock?.exampleMinute ?? 0).replace(/^0/, '') });
    case 'unit':
      return unitText(question);
  }
}
