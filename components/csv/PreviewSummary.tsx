import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { addedBy, addsAnything, type ReadyPreview } from '@/hooks/csv/use-csv-import';
import { useFormat } from '@/hooks/ui/use-format';
import { fileScales } from '@/src/domain/csv/file-units';
import { countOf } from '@/src/domain/csv/findings';
import type { Profile } from '@/src/validators/records';

import { columnName, shortList } from './column-text';
import { Fact } from './Fact';

interface Props {
  fileName: string;
  profile: Profile;
  preview: ReadyPreview;
}

export function PreviewSummary({ fileName, profile, preview: { file, plan } }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const skipped = countOf(plan.skipped);
  const units = file.unit.units.map((unit) => fileScales[unit].symbol).join(', ');
  const { order, doubt } = file.dates;
  const glucoseNames = file.tables.flatMap(({ columns }) =>
    columns.flatMap((column, at) =>
      column.role === 'glucose' && column.examples.length > 0 ? columnName(column, at) : [],
    ),
  );
  const readFiles = file.archived.filter(({ firstLine }) => firstLine !== null).map(({ name }) => name);
  return (
    <Card title={t('csv.preview.title')}>
      <Text variant="figure" role="status">
        {t('csv.preview.counts', { fresh: format.number(plan.count), skipped: format.number(skipped) })}
      </Text>
      {!addsAnything(addedBy(plan)) && (
        <Text>{t(skipped > 0 ? 'csv.preview.nothingNew' : 'csv.preview.noReadings')}</Text>
      )}
      <Fact name={t('csv.preview.profile')} value={profile.name} />
      <Fact name={t('csv.preview.file')} value={fileName} />
      {readFiles.length > 0 && <Fact name={t('csv.preview.readFiles')} value={shortList(readFiles)} />}
      {glucoseNames.length > 0 && (
        <Fact name={t('csv.preview.glucoseFrom')} value={shortList([...new Set(glucoseNames)])} />
      )}
      {plan.range && <Fact name={t('csv.preview.dates')} value={format.dayRange(plan.range)} />}
      {units !== '' && <Fact name={t('csv.preview.unit')} value={units} />}
      <Fact
        name={t('csv.preview.dateOrder')}
        value={t(doubt && order ? `csv.order.${order}` : 'csv.preview.datesClear')}
      />
    </Card>
  );
}
