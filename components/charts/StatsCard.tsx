import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BandBadge } from '@/components/readings/BandBadge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-theme';
import { BANDS } from '@/src/domain/bands';
import { MIN_READINGS_FOR_SPREAD } from '@/src/domain/stats';
import { glucoseScales } from '@/src/domain/units';
import { t } from '@/src/i18n';
import { glucoseAmountText } from '@/src/i18n/glucose-text';
import { readingCountText } from '@/src/i18n/phrases';

import type { ChartProps } from './TrendCharts';

function Figure({
  name,
  value,
}: {
  name: 'average' | 'min' | 'max' | 'count' | 'sd' | 'cv';
  value: string;
}): ReactNode {
  return (
    <View accessible testID={`stat-${name}`} className="min-w-[31%] max-w-full">
      <Text variant="small" tone="muted">
        {t(`charts.stats.${name}`)}
      </Text>
      <Text variant="figure">{value}</Text>
    </View>
  );
}

export function StatsCard({ data: { stats }, profile }: ChartProps): ReactNode {
  const format = useFormat();
  const palette = usePalette();
  const scale = glucoseScales[profile.glucoseUnit];
  const title = t('charts.stats.title', { unit: scale.symbol });
  if (stats.status !== 'ready') {
    return (
      <Card title={title}>
        <Text variant="strong">{t('charts.notEnoughData')}</Text>
        <Text tone="muted">{t('charts.empty')}</Text>
      </Card>
    );
  }
  const { spread, bandCounts, count } = stats;
  return (
    <Card title={title}>
      <View className="flex-row flex-wrap gap-2">
        <Figure name="average" value={format.amount(stats.meanMgdl, scale)} />
        <Figure name="min" value={glucoseAmountText(stats.lowest, profile.glucoseUnit, format)} />
        <Figure name="max" value={glucoseAmountText(stats.highest, profile.glucoseUnit, format)} />
        <Figure name="count" value={format.number(count)} />
        {spread.status === 'ready' && <Figure name="sd" value={format.amount(spread.sdMgdl, scale)} />}
        {spread.status === 'ready' && <Figure name="cv" value={format.percent(spread.cvPercent, 100)} />}
      </View>
      {spread.status !== 'ready' && (
        <Text variant="small" tone="muted">
          {t('charts.stats.spreadLater', { needed: MIN_READINGS_FOR_SPREAD })}
        </Text>
      )}
      <View className="gap-2">
        <Text variant="label" tone="muted">
          {t('charts.stats.bands')}
        </Text>
        <View className="h-3 flex-row overflow-hidden rounded-full">
          {BANDS.map((band) => (
            <View key={band} style={{ flex: bandCounts[band], backgroundColor: palette[band] }} />
          ))}
        </View>
        <View className="flex-row flex-wrap gap-2">
          {BANDS.map((band) => (
            <View key={band} accessible testID={`share-${band}`} className="min-w-[31%] items-start">
              <BandBadge band={band} />
              <Text variant="title">{format.percent(bandCounts[band], count)}</Text>
              <Text variant="small" tone="muted">
                {readingCountText(bandCounts[band], format)}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}
