import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { IsTextFixed } from '@/components/charts/ChartText';
import { OutOfSight } from '@/components/charts/OutOfSight';
import { PeriodHistogram } from '@/components/charts/PeriodHistogram';
import { TimeOfDayChart } from '@/components/charts/TimeOfDayChart';
import { GlucoseChart, WeightChart } from '@/components/charts/TrendCharts';
import { InLanguage } from '@/components/language/InLanguage';
import type { ChartOrder } from '@/hooks/reports/use-report-actions';
import { type Pictured, useReportPictures } from '@/hooks/reports/use-report-pictures';
import { chartsOf, type Report } from '@/src/reports/report';

const CHARTS = { glucose: GlucoseChart, timeOfDay: TimeOfDayChart, histogram: PeriodHistogram, weight: WeightChart };
const WIDTHS = { wide: 820, narrow: 360, half: 390 };

/** On paper the first chart has a row to itself, and the others pair up. Narrow ones stay legible on a phone. */
const picturesOf = (report: Report): Pictured[] =>
  chartsOf(report).flatMap((chart, index) =>
    (index === 0 ? (['wide', 'narrow'] as const) : (['half'] as const)).map((size) => ({ chart, size })),
  );

// A picture has the screen's density, which on a desktop monitor is too coarse for paper.
const ENLARGED = Platform.OS === 'web' && { transform: [{ scale: 2 / devicePixelRatio }], transformOrigin: 'top left' };

/** Draws a report's charts in light colours and at the standard text size, to take their pictures. */
export function ChartStage({ order }: { order: ChartOrder }): ReactNode {
  const { frame, takePictures } = useReportPictures(order);
  const { data, profile } = order.report;
  return (
    <OutOfSight scheme="light" width={WIDTHS.wide} onDrawn={takePictures}>
      <InLanguage format={order.format}>
        <IsTextFixed value>
          {picturesOf(order.report).map((picture, index) => {
            const [Chart, width] = [CHARTS[picture.chart], WIDTHS[picture.size]];
            return (
              <View
                key={index}
                ref={frame(index, picture)}
                collapsable={false}
                className="bg-card"
                style={{ width, ...ENLARGED }}
              >
                <Chart still data={data} profile={profile} width={width} />
              </View>
            );
          })}
        </IsTextFixed>
      </InLanguage>
    </OutOfSight>
  );
}
