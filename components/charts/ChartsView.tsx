import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Segments } from '@/components/ui/Choices';
import { Pending } from '@/components/ui/Pending';
import { RangeStepper } from '@/components/ui/RangeStepper';
import { type ChartDay, useChartView } from '@/hooks/charts/use-chart-view';
import { useCharts } from '@/hooks/charts/use-charts';
import { useColumnWidth } from '@/hooks/ui/use-column-width';
import { CHART_RANGES } from '@/src/domain/charts/chart-range';
import type { Profile } from '@/src/validators/records';

import { BelowFold } from './BelowFold';
import { ChartCards } from './ChartCards';
import { SaveToPhotos } from './SaveToPhotos';

// Reports load their charts through this module too: code that two lazy modules share is moved into the launch bundle.
export { ChartStage } from '@/components/reports/ChartStage';

export function ChartsView({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const view = useChartView();
  const page = useCharts(profile, view.range, view.day);
  const { width, onLayout } = useColumnWidth();
  const stepTo = (day?: ChartDay): (() => void) | undefined => (day === undefined ? undefined : () => view.goTo(day));
  return (
    <View className="gap-4" onLayout={onLayout}>
      <Segments
        label={t('charts.range.label')}
        options={CHART_RANGES.map((value) => ({ value, label: t(`charts.range.${value}`) }))}
        value={view.range}
        onChange={view.setRange}
      />
      {page.status !== 'ready' ? (
        <Pending state={page} />
      ) : (
        <>
          <RangeStepper
            testID="chart-window"
            range={page.data.window}
            onEarlier={stepTo(page.data.earlier)}
            onLater={stepTo(page.data.later)}
            onToday={() => view.goTo('newest')}
          />
          <ChartCards data={page.data} profile={profile} width={width} onSelectDay={view.keepInView} />
          <BelowFold>
            <SaveToPhotos data={page.data} profile={profile} width={width} />
          </BelowFold>
        </>
      )}
    </View>
  );
}
