import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { usePalette } from '@/hooks/use-theme';
import { MIN_POINTS_FOR_LINE } from '@/src/domain/chart-data';
import { t } from '@/src/i18n';

import { type Line, LINE_LOOKS, markerPath } from './lines';

export function Legend({ lines, bandLabel }: { lines: readonly Line[]; bandLabel?: string }): ReactNode {
  const palette = usePalette();
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {lines.map(({ name, points }) => (
        <View key={name} className="max-w-full flex-row items-center gap-1.5">
          <View aria-hidden>
            <Svg width={14} height={14}>
              <Path d={markerPath(LINE_LOOKS[name].marker, 7, 7, 5)} fill={palette[LINE_LOOKS[name].tone]} />
            </Svg>
          </View>
          <Text variant="small" className="shrink">
            {t(`charts.series.${name}`)}
            {points.length < MIN_POINTS_FOR_LINE && (
              <Text variant="small" tone="muted">{`: ${t('charts.notEnoughData')}`}</Text>
            )}
          </Text>
        </View>
      ))}
      {bandLabel !== undefined && (
        <View className="max-w-full flex-row items-center gap-1.5">
          <View className="h-3 w-4 border border-inRange bg-inRangeTint" />
          <Text variant="small" className="shrink">
            {bandLabel}
          </Text>
        </View>
      )}
    </View>
  );
}
