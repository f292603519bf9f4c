import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { useFormat } from '@/hooks/ui/use-format';
import { usePalette } from '@/hooks/ui/use-theme';
import { targetOfPeriod } from '@/src/domain/readings/bands';
import { PERIODS, seriesOfPeriod } from '@/src/domain/readings/periods';
import { glucoseScales } from '@/src/domain/readings/units';
import { averageText, offScaleNote } from '@/src/i18n/glucose-text';
import { lowCountText, readingCountText } from '@/src/i18n/phrases';

import { ChartText, ChartTitle } from './ChartText';
import type { ChartProps } from './lines';

/** The bars run sideways and their labels are real text, so all eight names fit at any text size. */
export function PeriodHistogram({ data, profile }: ChartProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const scale = glucoseScales[profile.glucoseUnit];
  const bars = PERIODS.flatMap((period) => {
    const stats = data.byPeriod[period];
    return stats.status === 'ready' ? [{ period, ...stats }] : [];
  });
  const longest = Math.max(
    ...bars.flatMap((bar) => [bar.meanMgdl, targetOfPeriod(bar.period, profile).targetHighMgdl]),
  );
  return (
    <Card>
      <ChartTitle>{t('charts.histogram', { unit: scale.symbol })}</ChartTitle>
      {bars.length === 0 && <ChartText tone="muted">{t('charts.notEnoughData')}</ChartText>}
      {bars.map(({ period, meanMgdl, count, bandCounts, offScaleCounts }) => {
        const backgroundColor = palette[seriesOfPeriod[period] ?? 'outline'];
        const note = offScaleNote(offScaleCounts, profile.glucoseUnit, format);
        const before = data.before?.byPeriod[period];
        return (
          <View key={period} accessible testID={`bar-${period}`} className="-mt-1 gap-1">
            <View className="flex-row items-end justify-between gap-2">
              <ChartText variant="small" className="shrink">
                {t(`readings.period.${period}`)}
                <ChartText variant="small" tone="muted">{` · ${readingCountText(count, format)}`}</ChartText>
                {bandCounts.low > 0 && (
                  <ChartText variant="small" tone="low">{` · ${lowCountText(bandCounts.low, format)}`}</ChartText>
                )}
                {before?.status === 'ready' && (
                  <ChartText
                    variant="small"
                    tone="muted"
                  >{` · ${t('charts.stats.was', { value: averageText(before, profile.glucoseUnit, format) })}`}</ChartText>
                )}
              </ChartText>
              <ChartText variant="strong">{format.amount(meanMgdl, scale)}</ChartText>
            </View>
            <View className="h-2.5 rounded-sm bg-page">
              <View className="h-2.5 rounded-sm" style={{ width: `${(100 * meanMgdl) / longest}%`, backgroundColor }} />
            </View>
            {note !== undefined && (
              <ChartText variant="small" tone="muted">
                {note}
              </ChartText>
            )}
          </View>
        );
      })}
    </Card>
  );
}
