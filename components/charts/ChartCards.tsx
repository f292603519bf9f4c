import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { glucoseChartsOf } from '@/src/domain/charts/chart-data';

import { BelowFold } from './BelowFold';
import type { CardOptions, ChartProps } from './lines';
import { MainFigures } from './MainFigures';
import { PeriodHistogram } from './PeriodHistogram';
import { SpreadCard } from './SpreadCard';
import { TimeOfDayChart } from './TimeOfDayChart';
import { GlucoseChart, WeightChart } from './TrendCharts';

const CHARTS = { glucose: GlucoseChart, timeOfDay: TimeOfDayChart };

export const ChartCards = memo(function ChartCards(props: ChartProps & CardOptions): ReactNode {
  const { data, profile, still } = props;
  const [First, Second] = glucoseChartsOf(data).map((name) => CHARTS[name]);
  return (
    <>
      <MainFigures data={data} profile={profile} />
      <First {...props} />
      <BelowFold isNeededNow={still}>
        {Second && <Second {...props} />}
        <View className="gap-4 md:flex-row">
          {data.stats.status === 'ready' && (
            <View className="md:flex-1">
              <SpreadCard stats={data.stats} before={data.before?.stats} unit={profile.glucoseUnit} />
            </View>
          )}
          <View className="md:flex-1">
            <PeriodHistogram data={data} profile={profile} />
          </View>
        </View>
        {data.showsWeight && <WeightChart {...props} />}
      </BelowFold>
    </>
  );
});
