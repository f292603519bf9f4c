import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BandBadge } from '@/components/readings/BandBadge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/ui/use-format';
import { usePalette } from '@/hooks/ui/use-theme';
import { MIN_READINGS_FOR_SPREAD, type Stats } from '@/src/domain/charts/stats';
import { BANDS } from '@/src/domain/readings/bands';
import { glucoseScales, type GlucoseUnit } from '@/src/domain/readings/units';
import { extremeLimitText } from '@/src/i18n/glucose-text';
import { readingCountText } from '@/src/i18n/phrases';

import { Figure } from './Figure';

/** How the readings fall into the bands, and how far they scatter. */
export function SpreadCard({ stats, before, unit }: { stats: Stats; before?: Stats; unit: GlucoseUnit }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const { spread, bandCounts, count } = stats;
  const spreadBefore = before?.spread.status === 'ready' ? before.spread : undefined;
  return (
    <Card title={t('charts.stats.bands')}>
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
      <View className="flex-row flex-wrap gap-x-6 gap-y-1">
        {(['veryLow', 'veryHigh'] as const).map((side) => (
          <Figure
            key={side}
            name={side}
            limit={extremeLimitText(side, unit, format)}
            value={format.number(stats.extremeCounts[side])}
            before={before && format.number(before.extremeCounts[side])}
            tone={side === 'veryLow' && stats.extremeCounts.veryLow > 0 ? 'low' : 'ink'}
          />
        ))}
      </View>
      {spread.status === 'ready' ? (
        <View className="flex-row flex-wrap gap-x-6 gap-y-1">
          <Figure
            name="sd"
            value={format.quantity(spread.sdMgdl, glucoseScales[unit])}
            before={spreadBefore && format.amount(spreadBefore.sdMgdl, glucoseScales[unit])}
          />
          <Figure
            name="cv"
            value={format.percent(spread.cvPercent, 100)}
            before={spreadBefore && format.percent(spreadBefore.cvPercent, 100)}
          />
        </View>
      ) : (
        <Text variant="small" tone="muted">
          {t('charts.stats.spreadLater', { needed: MIN_READINGS_FOR_SPREAD })}
        </Text>
      )}
    </Card>
  );
}
