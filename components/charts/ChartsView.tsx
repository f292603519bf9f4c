import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';

import { SaveToPhotos } from '@/components/reports/SaveToPhotos';
import { Segments } from '@/components/ui/Choices';
import { IconButton } from '@/components/ui/IconButton';
import { Pending } from '@/components/ui/Pending';
import { Text } from '@/components/ui/Text';
import { useCharts } from '@/hooks/use-charts';
import { useFormat } from '@/hooks/use-format';
import { CHART_RANGES, type ChartRange } from '@/src/domain/chart-range';
import { t } from '@/src/i18n';
import { reportFileName } from '@/src/report/file-names';
import type { Profile } from '@/src/validators/records';

import { PeriodHistogram } from './PeriodHistogram';
import { StatsCard } from './StatsCard';
import { type ChartProps, GlucoseChart, WeightChart } from './TrendCharts';

// Reports load their charts through this module too: code that two lazy modules share is moved into the launch bundle.
export { ChartStage } from '@/components/reports/ChartStage';

const ChartCards = memo(function ChartCards(props: ChartProps): ReactNode {
  return (
    <>
      <GlucoseChart {...props} />
      <View className="gap-4 md:flex-row">
        <View className="md:flex-1">
          <StatsCard {...props} />
        </View>
        <View className="md:flex-1">
          <PeriodHistogram {...props} />
        </View>
      </View>
      <WeightChart {...props} />
    </>
  );
});

export function ChartsView({ profile }: { profile: Profile }): ReactNode {
  const format = useFormat();
  const [{ range, stepsBack }, setView] = useState({ range: 'week' as ChartRange, stepsBack: 0 });
  const page = useCharts(profile, range, stepsBack);
  const picture = useRef<View>(null);
  const step = (steps: number) => (): void => setView({ range, stepsBack: stepsBack + steps });
  return (
    <>
      <Segments
        label={t('charts.range.label')}
        options={CHART_RANGES.map((value) => ({ value, label: t(`charts.range.${value}`) }))}
        value={range}
        onChange={(chosen) => setView({ range: chosen, stepsBack: 0 })}
      />
      {page.status !== 'ready' ? (
        <Pending state={page} />
      ) : (
        <>
          <View ref={picture} testID="charts-page" collapsable={false} className="-m-3 gap-4 bg-page p-3">
            <View className="-my-2 flex-row items-center">
              <IconButton
                glyph={ChevronLeft}
                tone="primary"
                label={t('charts.earlier')}
                disabled={!page.data.hasEarlier}
                onPress={step(1)}
              />
              <View className="flex-1">
                {/* A saved picture has no header, so the page itself says whose readings these are. */}
                <Text variant="small" tone="muted" className="text-center">
                  {profile.name}
                </Text>
                <Text variant="strong" testID="chart-window" aria-live="polite" className="text-center">
                  {format.dayRange(page.data.window)}
                </Text>
              </View>
              <IconButton
                glyph={ChevronRight}
                tone="primary"
                label={t('charts.later')}
                disabled={stepsBack === 0}
                onPress={step(-1)}
              />
            </View>
            <ChartCards data={page.data} profile={profile} />
          </View>
          <SaveToPhotos page={picture} fileName={reportFileName(profile.name, page.data.window, 'png')} />
        </>
      )}
    </>
  );
}
