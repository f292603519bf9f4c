import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/ui/use-format';
import { glucoseScales } from '@/src/domain/readings/units';
import { glucoseAmountText, offScaleNote } from '@/src/i18n/glucose-text';

import { Figure } from './Figure';
import type { ChartProps } from './TrendCharts';

export function MainFigures({ data: { stats }, profile: { glucoseUnit } }: ChartProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const scale = glucoseScales[glucoseUnit];
  const title = t('charts.stats.title', { unit: scale.symbol });
  if (stats.status !== 'ready') {
    return (
      <Card title={title}>
        <Text variant="strong">{t('charts.notEnoughData')}</Text>
        <Text tone="muted">{t('charts.empty')}</Text>
      </Card>
    );
  }
  const { bandCounts, count } = stats;
  const note = offScaleNote(stats.offScaleCounts, glucoseUnit, format);
  return (
    <Card title={title}>
      <View className="-mt-2 flex-row flex-wrap gap-x-5 gap-y-1">
        <Figure name="average" value={format.amount(stats.meanMgdl, scale) + (note ? '*' : '')} />
        <Figure name="inRange" value={format.percent(bandCounts.inRange, count)} />
        <Figure name="lows" value={format.number(bandCounts.low)} tone={bandCounts.low > 0 ? 'low' : 'ink'} />
        <Figure name="min" value={glucoseAmountText(stats.lowest, glucoseUnit, format)} />
        <Figure name="max" value={glucoseAmountText(stats.highest, glucoseUnit, format)} />
        <Figure name="count" value={format.number(count)} />
      </View>
      {note !== undefined && <Text variant="small" tone="muted" className="-mt-2">{`* ${note}`}</Text>}
    </Card>
  );
}
