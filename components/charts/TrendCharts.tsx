import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/ui/use-format';
import { commonRange, targetOfSeries } from '@/src/domain/readings/bands';
import { glucoseScales, weightScales } from '@/src/domain/readings/units';
import { offScaleNote } from '@/src/i18n/glucose-text';

import { LineChart } from './LineChart';
import type { CardOptions, ChartProps } from './lines';

export function GlucoseChart({ data, profile, ...options }: ChartProps & CardOptions): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { glucoseUnit } = profile;
  const { window, lows, stats, byPeriod, series, events } = data;
  const scale = glucoseScales[glucoseUnit];
  const isByMeal = series.some((name) => profile.mealTargets?.[name]);
  const lines = series.map((name) => ({
    name,
    points: data.glucose[name],
    target: isByMeal ? targetOfSeries(name, profile) : undefined,
  }));
  // Nothing that is high or low for its own line may sit in the shading.
  const band = commonRange(series.length > 0 ? series.map((name) => targetOfSeries(name, profile)) : [profile]);
  const { other } = byPeriod;
  return (
    <LineChart
      {...options}
      title={t('charts.glucose', { unit: scale.symbol })}
      height={240}
      plotted={{ lines, lows, window, scale, glucoseUnit, band, events }}
      footnotes={[
        isByMeal && t('charts.dottedLimits'),
        stats.status === 'ready' && offScaleNote(stats.offScaleCounts, glucoseUnit, format),
        other.status === 'ready' &&
          t('charts.otherNotDrawn', { count: other.count, shown: format.number(other.count) }),
      ]}
    />
  );
}

export function WeightChart({ data, profile, ...options }: ChartProps & CardOptions): ReactNode {
  const { t } = useTranslation();
  const scale = weightScales[profile.weightSystem];
  const lines = [{ name: 'weight', points: data.weight }] as const;
  return (
    <LineChart
      {...options}
      title={t('charts.weight', { unit: scale.symbol })}
      height={170}
      plotted={{ lines, lows: [], window: data.window, scale, glucoseUnit: profile.glucoseUnit }}
    />
  );
}
