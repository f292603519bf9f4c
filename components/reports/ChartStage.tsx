import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { PeriodHistogram } from '@/components/charts/PeriodHistogram';
import { GlucoseChart, WeightChart } from '@/components/charts/TrendCharts';
import { ThemeScope } from '@/components/ui/ThemeScope';
import type { ChartOrder } from '@/hooks/use-report-actions';
import { useReportPictures } from '@/hooks/use-report-pictures';

// The document gives the glucose chart a row to itself and puts the other two side by side.
const CHARTS = [
  { chart: 'glucose', Chart: GlucoseChart, width: 960 },
  { chart: 'histogram', Chart: PeriodHistogram, width: 475 },
  { chart: 'weight', Chart: WeightChart, width: 475 },
] as const;

// A picture has the screen's density, which on a desktop monitor is too coarse for paper.
const ENLARGED = Platform.OS === 'web' && { transform: [{ scale: 2 / devicePixelRatio }], transformOrigin: 'top left' };

/** Draws a report's charts out of sight, in light colours and at a page's width, to take their pictures. */
export function ChartStage({ order }: { order: ChartOrder }): ReactNode {
  const { frame, onLayout } = useReportPictures(order);
  const { data, profile } = order.report;
  const drawn = CHARTS.filter(({ chart }) => chart !== 'weight' || data.weight.length > 0);
  return (
    <View aria-hidden pointerEvents="none" className="absolute h-px w-px overflow-hidden">
      <ThemeScope scheme="light" className="absolute">
        <View testID="chart-stage" onLayout={onLayout} style={{ width: CHARTS[0].width }}>
          {drawn.map(({ chart, Chart, width }) => (
            <View key={chart} ref={frame(chart)} collapsable={false} className="bg-card" style={{ width, ...ENLARGED }}>
              <Chart still data={data} profile={profile} />
            </View>
          ))}
        </View>
      </ThemeScope>
    </View>
  );
}
