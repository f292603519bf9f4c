import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { IsTextFixed } from '@/components/charts/ChartText';
import { OutOfSight } from '@/components/charts/OutOfSight';
import { PeriodHistogram } from '@/components/charts/PeriodHistogram';
import { GlucoseChart, WeightChart } from '@/components/charts/TrendCharts';
import type { ChartOrder } from '@/hooks/reports/use-report-actions';
import { useReportPictures } from '@/hooks/reports/use-report-pictures';

// On paper the glucose chart has a row to itself and the last two share one. Narrow ones stay legible on a phone.
const CHARTS = [
  { chart: 'glucose', Chart: GlucoseChart, width: 820 },
  { chart: 'narrowGlucose', Chart: GlucoseChart, width: 360 },
  { chart: 'histogram', Chart: PeriodHistogram, width: 390 },
  { chart: 'weight', Chart: WeightChart, width: 390 },
] as const;

// A picture has the screen's density, which on a desktop monitor is too coarse for paper.
const ENLARGED = Platform.OS === 'web' && { transform: [{ scale: 2 / devicePixelRatio }], transformOrigin: 'top left' };

/** Draws a report's charts in light colours and at the standard text size, to take their pictures. */
export function ChartStage({ order }: { order: ChartOrder }): ReactNode {
  const { frame, takePictures } = useReportPictures(order);
  const { data, profile } = order.report;
  const drawn = CHARTS.filter(({ chart }) => chart !== 'weight' || data.weight.length > 0);
  return (
    <OutOfSight scheme="light" width={CHARTS[0].width} onDrawn={takePictures}>
      <IsTextFixed value>
        {drawn.map(({ chart, Chart, width }) => (
          <View key={chart} ref={frame(chart)} collapsable={false} className="bg-card" style={{ width, ...ENLARGED }}>
            <Chart still data={data} profile={profile} width={width} />
          </View>
        ))}
      </IsTextFixed>
    </OutOfSight>
  );
}
