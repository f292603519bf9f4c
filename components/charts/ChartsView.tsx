import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Segments } from '@/components/ui/Choices';
import { IconButton } from '@/components/ui/IconButton';
import { Pending } from '@/components/ui/Pending';
import { Text } from '@/components/ui/Text';
import { useChartView } from '@/hooks/charts/use-chart-view';
import { useCharts } from '@/hooks/charts/use-charts';
import { useColumnWidth } from '@/hooks/ui/use-column-width';
import { useFormat } from '@/hooks/ui/use-format';
import { CHART_RANGES } from '@/src/domain/charts/chart-range';
import type { Profile } from '@/src/validators/records';

import { BelowFold } from './BelowFold';
import { ChartCards } from './ChartCards';
import { SaveToPhotos } from './SaveToPhotos';

// Reports load their charts through this module too: code that two lazy modules share is moved into the launch bundle.
export { ChartStage } from '@/components/reports/ChartStage';

export function ChartsView({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const view = useChartView();
  const page = useCharts(profile, view.range, view.day);
  const { width, onLayout } = useColumnWidth();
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
          <View className="-my-3 flex-row items-center">
            <IconButton
              glyph={ChevronLeft}
              tone="primary"
              label={t('charts.earlier')}
              disabled={!page.data.earlier}
              onPress={() => page.data.earlier && view.goTo(page.data.earlier)}
            />
            <Text variant="strong" testID="chart-window" aria-live="polite" className="flex-1 text-center">
              {format.dayRange(page.data.window)}
            </Text>
            <IconButton
              glyph={ChevronRight}
              tone="primary"
              label={t('charts.later')}
              disabled={!page.data.later}
              onPress={() => page.data.later && view.goTo(page.data.later)}
            />
          </View>
          <ChartCards data={page.data} profile={profile} width={width} onSelectDay={view.keepInView} />
          <BelowFold>
            <SaveToPhotos data={page.data} profile={profile} width={width} />
          </BelowFold>
        </>
      )}
    </View>
  );
}
