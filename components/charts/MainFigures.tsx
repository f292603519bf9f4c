import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/ui/use-format';
import type { Stats } from '@/src/domain/charts/stats';
import { glucoseScales } from '@/src/domain/readings/units';
import { averageText, glucoseAmountText, offScaleNote } from '@/src/i18n/glucose-text';

import { Figure } from './Figure';
import type { ChartProps } from './lines';

export function MainFigures({ data: { stats, before }, profile: { glucoseUnit } }: ChartProps): ReactNode {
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
  const both = (textOf: (of: Stats) => string) => ({ value: textOf(stats), before: before && textOf(before.stats) });
  const note = offScaleNote(stats.offScaleCounts, glucoseUnit, format);
  const noteBefore = before && offScaleNote(before.stats.offScaleCounts, glucoseUnit, format);
  const notes = [
    note && `* ${note}`,
    before && t('charts.stats.wasIn', { range: format.dayRange(before.range) }),
    noteBefore && `* ${noteBefore}`,
  ].filter(Boolean);
  return (
    <Card title={title}>
      <View className="-mt-2 flex-row flex-wrap gap-x-5 gap-y-1">
        <Figure name="average" {...both((of) => averageText(of, glucoseUnit, format))} />
        <Figure name="inRange" {...both((of) => format.percent(of.bandCounts.inRange, of.count))} />
        <Figure
          name="lows"
          {...both((of) => format.number(of.bandCounts.low))}
          tone={stats.bandCounts.low > 0 ? 'low' : 'ink'}
        />
        <Figure name="min" {...both((of) => glucoseAmountText(of.lowest, glucoseUnit, format))} />
        <Figure name="max" {...both((of) => glucoseAmountText(of.highest, glucoseUnit, format))} />
        <Figure name="count" {...both((of) => format.number(of.count))} />
      </View>
      {notes.length > 0 && (
        <Text variant="small" tone="muted" className="-mt-2">
          {notes.join(' ')}
        </Text>
      )}
    </Card>
  );
}
