import { memo, type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';

import type { CardOptions } from './LineChart';
import { MainFigures } from './MainFigures';
import { PeriodHistogram } from './PeriodHistogram';
import { SpreadCard } from './SpreadCard';
import { type ChartProps, GlucoseChart, WeightChart } from './TrendCharts';

type Props = ChartProps & CardOptions;

const LowerCards = memo(function LowerCards(props: Props): ReactNode {
  const { data, profile } = props;
  return (
    <>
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
    </>
  );
});

export const ChartCards = memo(function ChartCards(props: Props): ReactNode {
  // What lies below the fold follows a frame later. A picture needs it all at once.
  const lower = useDeferredValue(props, props.still ? props : null);
  return (
    <>
      <MainFigures data={props.data} profile={props.profile} />
      <GlucoseChart {...props} />
      {lower && <LowerCards {...lower} />}
    </>
  );
});
