import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useFormat } from '@/hooks/ui/use-format';
import { usePalette } from '@/hooks/ui/use-theme';
import { MIN_POINTS_FOR_LINE } from '@/src/domain/charts/chart-data';
import { limitsText, rangeText } from '@/src/i18n/glucose-text';
import { lowCountText } from '@/src/i18n/phrases';

import { ChartText } from './ChartText';
import type { Plotted } from './lines';
import { LOOKS, type Mark, markerPath } from './marks';

function Entry({ sign, children }: { sign: Mark['name'] | 'band'; children: ReactNode }): ReactNode {
  const palette = usePalette();
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      {sign === 'band' ? (
        <View className="h-3 w-4 border border-inRange bg-inRangeTint" />
      ) : (
        <View aria-hidden>
          <Svg width={14} height={14}>
            <Path d={markerPath(LOOKS[sign].marker, 7, 7, 5)} fill={palette[LOOKS[sign].tone]} />
          </Svg>
        </View>
      )}
      <ChartText variant="small" className="shrink">
        {children}
      </ChartText>
    </View>
  );
}

export function Legend({ lines, lows, band, glucoseUnit }: Plotted): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isByMeal = lines.some((line) => line.target);
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {lines.map(({ name, points, target }) => (
        <Entry key={name} sign={name}>
          {t(`charts.series.${name}`)}
          {target && ` ${t('charts.ownTarget', { range: limitsText(target, glucoseUnit, format) })}`}
          {points.length < MIN_POINTS_FOR_LINE && (
            <ChartText variant="small" tone="muted">{`: ${t('charts.notEnoughData')}`}</ChartText>
          )}
        </Entry>
      ))}
      {lows.length > 0 && <Entry sign="low">{lowCountText(lows.length, format)}</Entry>}
      {band && (
        <Entry sign="band">
          {t(isByMeal ? 'charts.commonTarget' : 'charts.target', { range: rangeText(band, glucoseUnit, format) })}
        </Entry>
      )}
    </View>
  );
}
