import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { BelowFold } from './BelowFold';
import type { CardOptions } from './LineChart';
import { MainFigures } from './MainFigures';
import { PeriodHistogram } from './PeriodHistogram';
import { SpreadCard } from './SpreadCard';
import { type ChartProps, GlucoseChart, WeightChart } from './TrendCharts';

export const ChartCards = memo(function ChartCards(props: ChartProps & CardOptions): ReactNode {
  const { data, profile, still } = props;
  return (
    <>
      <MainFigures data={data} profile={profile} />
      <GlucoseChart {...props} />
      <BelowFold isNeededNow={still}>
        <View className="gap-4 md:flex-row">
          {data.stats.status === 'ready' && (
            <View className="md:flex-1">
              <SpreadCard stats={data.stats} unit={profile.glucoseUnit} />
            </View>
          )}
          <View className="md:flex-1">
            <PeriodHistogram data={data} profile={profile} />
          </View>
        </View>
        <WeightChart {...props} />
      </BelowFold>
    </>
  );
});
