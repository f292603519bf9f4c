import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useFormat } from '@/hooks/ui/use-format';
import { usePalette } from '@/hooks/ui/use-theme';
import { MIN_POINTS_FOR_LINE } from '@/src/domain/charts/chart-data';
import type { Series } from '@/src/domain/readings/periods';
import { limitsText, rangeText } from '@/src/i18n/glucose-text';
import { lowCountText } from '@/src/i18n/phrases';

import { ChartText } from './ChartText';
import type { Plotted } from './lines';
import { DOTTED, LOOKS, type Mark, markerPath } from './marks';

/** A marker, the target's shading, a line, an upright rule, a series' dotted limit, or an area of this opacity. */
type SignName = Mark['name'] | 'high' | 'band' | 'line' | 'rule' | { dotted: Series } | { opacity: number };

const PLAIN_SIGNS: Partial<Record<string, string>> = {
  high: 'h-2 w-2 rounded-full bg-high',
  band: 'h-3 w-4 border border-inRange bg-inRangeTint',
  line: 'h-0.5 w-4 bg-ink',
  rule: 'h-4 w-px bg-ink',
};

function Sign({ sign }: { sign: SignName }): ReactNode {
  const palette = usePalette();
  if (typeof sign === 'object' && 'opacity' in sign) return <View className="h-3 w-4 bg-secondary" style={sign} />;
  if (typeof sign === 'string' && PLAIN_SIGNS[sign]) return <View className={PLAIN_SIGNS[sign]} />;
  const { marker, tone } = LOOKS[typeof sign === 'object' ? sign.dotted : (sign as Mark['name'])];
  return (
    <View aria-hidden>
      <Svg width={14} height={14}>
        {typeof sign === 'object' ? (
          <Path d="M0 7h14" stroke={palette[tone]} {...DOTTED} />
        ) : (
          <Path d={markerPath(marker, 7, 7, 5)} fill={palette[tone]} />
        )}
      </Svg>
    </View>
  );
}

export function LegendEntry({ sign, children }: { sign: SignName; children: ReactNode }): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Sign sign={sign} />
      <ChartText variant="small" className="shrink">
        {children}
      </ChartText>
    </View>
  );
}

export function LegendRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-x-4 gap-y-1">{children}</View>;
}

export function Legend({ lines, lows, band, glucoseUnit, events }: Plotted): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isByMeal = lines.some((line) => line.target);
  return (
    <LegendRow>
      {lines.length === 0 && (
        <ChartText variant="small" tone="muted">
          {t('charts.notEnoughData')}
        </ChartText>
      )}
      {lines.map(({ name, points, target }) => (
        <LegendEntry key={name} sign={name}>
          {t(`charts.series.${name}`)}
          {target && ` ${t('charts.ownTarget', { range: limitsText(target, glucoseUnit, format) })}`}
          {points.length < MIN_POINTS_FOR_LINE && (
            <ChartText variant="small" tone="muted">{`: ${t('charts.notEnoughData')}`}</ChartText>
          )}
        </LegendEntry>
      ))}
      {lows.length > 0 && <LegendEntry sign="low">{lowCountText(lows.length, format)}</LegendEntry>}
      {band && (
        <LegendEntry sign="band">
          {t(isByMeal ? 'charts.commonTarget' : 'charts.target', { range: rangeText(band, glucoseUnit, format) })}
        </LegendEntry>
      )}
      {events && <LegendEntry sign="rule">{events.legend}</LegendEntry>}
    </LegendRow>
  );
}
