import type { ReactNode } from 'react';

import { useFormat } from '@/hooks/use-format';
import type { ChartData } from '@/src/domain/chart-data';
import { SERIES } from '@/src/domain/periods';
import { glucoseScales, weightScales } from '@/src/domain/units';
import { t } from '@/src/i18n';
import { targetText } from '@/src/i18n/phrases';
import type { Profile } from '@/src/validators/records';

import { LineChart } from './LineChart';

export interface ChartProps {
  data: ChartData;
  profile: Profile;
  /** For a picture of the chart, as in a report. */
  still?: boolean;
}

export function GlucoseChart({ data, profile, still }: ChartProps): ReactNode {
  const format = useFormat();
  const scale = glucoseScales[profile.glucoseUnit];
  const { other } = data.byPeriod;
  return (
    <LineChart
      title={t('charts.glucose', { unit: scale.symbol })}
      height={240}
      still={still}
      window={data.window}
      scale={scale}
      lines={SERIES.map((name) => ({ name, points: data.glucose[name] }))}
      band={[profile.targetLowMgdl, profile.targetHighMgdl]}
      bandLabel={t('charts.target', { range: targetText(profile, format) })}
      footnote={
        other.status === 'ready'
          ? t('charts.otherNotDrawn', { count: other.count, shown: format.number(other.count) })
          : undefined
      }
    />
  );
}

export function WeightChart({ data, profile, still }: ChartProps): ReactNode {
  const scale = weightScales[profile.weightSystem];
  return (
    <LineChart
      title={t('charts.weight', { unit: scale.symbol })}
      height={170}
      still={still}
      window={data.window}
      scale={scale}
      lines={[{ name: 'weight', points: data.weight }]}
    />
  );
}
