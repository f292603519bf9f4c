import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { useFormat } from '@/hooks/ui/use-format';
import { usePalette } from '@/hooks/ui/use-theme';
import type { DenseHour, Dot, Percentile, TimeOfDay } from '@/src/domain/charts/time-of-day';
import { type Band, commonRange, targetOfPeriod, targetOfSeries } from '@/src/domain/readings/bands';
import { PERIODS } from '@/src/domain/readings/periods';
import { glucoseScales } from '@/src/domain/readings/units';
import { HOUR_MS, MINUTE_MS } from '@/src/domain/time/wall-clock';
import { limitsText, rangeText } from '@/src/i18n/glucose-text';

import { Axes } from './Axes';
import { extremesText, timeOfDayText } from './chart-text';
import { ChartText, ChartTitle } from './ChartText';
import { LegendEntry, LegendRow } from './Legend';
import type { CardOptions, ChartProps } from './lines';
import { markerPath } from './marks';
import { plotFrame, type PlotFrame, storedValues, usePlotSize } from './plot-frame';
import { TargetShading } from './TargetShading';

const ONE_DAY = { firstDay: 0, lastDay: 0, bucket: 'reading' } as const;
const BAND_OPACITY = { outer: 0.2, inner: 0.45 };
/** Above this many, dots are drawn small. */
const FEW_DOTS = 200;

/** Each hour's value stands at its middle, and the ends reach the edges of their hours. */
function along(run: readonly DenseHour[], percent: Percentile, { xOf, yOf }: PlotFrame): string[] {
  const point = ({ hour, percentiles }: DenseHour, part: number): string =>
    `${xOf((hour + part) * HOUR_MS)} ${yOf(percentiles[percent])}`;
  return [point(run[0], 0), ...run.map((hour) => point(hour, 0.5)), point(run[run.length - 1], 1)];
}

function Drawing({ runs, curves, dots, frame }: TimeOfDay & { frame: PlotFrame }): ReactNode {
  const palette = usePalette();
  const area = (low: Percentile, high: Percentile): string =>
    runs.map((run) => `M${[...along(run, high, frame), ...along(run, low, frame).reverse()].join('L')}z`).join('');
  const spot = ({ minute, glucoseMgdl }: Dot): [number, number] => [
    Math.round(10 * frame.xOf(minute * MINUTE_MS)) / 10,
    Math.round(10 * frame.yOf(glucoseMgdl)) / 10,
  ];
  const lines = [
    ...runs.map((run) => along(run, 50, frame)),
    ...curves.map((run) => run.map((dot) => spot(dot).join(' '))),
  ];
  const radius = dots.length > FEW_DOTS ? 1.25 : 3;
  // A stroke of no length with round ends is the shortest way to write a dot.
  const dotsOf = (band: Band): ReactNode => {
    const d = dots.flatMap((dot) => (dot.band === band ? `M${spot(dot).join(' ')}h.1` : [])).join('');
    const stroke = palette[band === 'high' ? 'high' : 'secondary'];
    return (
      d !== '' && <Path testID={`${band}-dots`} d={d} stroke={stroke} strokeWidth={2 * radius} strokeLinecap="round" />
    );
  };
  const lows = [...dots, ...curves.flat()].filter((dot) => dot.band === 'low');
  return (
    <>
      {runs.length > 0 && (
        <>
          <Path testID="outer-band" d={area(5, 95)} fill={palette.secondary} fillOpacity={BAND_OPACITY.outer} />
          <Path d={area(25, 75)} fill={palette.secondary} fillOpacity={BAND_OPACITY.inner} />
        </>
      )}
      {lines.length > 0 && (
        <Path
          testID="day-line"
          d={lines.map((points) => `M${points.join('L')}`).join('')}
          fill="none"
          stroke={palette.ink}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      )}
      {dotsOf('inRange')}
      {dotsOf('high')}
      {lows.length > 0 && (
        <Path fill={palette.low} d={lows.map((dot) => markerPath('triangle', ...spot(dot), radius + 1)).join('')} />
      )}
    </>
  );
}

/** Every reading by its clock time, whatever its period or day. */
export function TimeOfDayChart({ data, profile, ...options }: ChartProps & CardOptions): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const size = usePlotSize(options, 220);
  const { stats, byPeriod, timeOfDay } = data;
  if (stats.status !== 'ready') return null;

  const unit = profile.glucoseUnit;
  const scale = glucoseScales[unit];
  const targets = PERIODS.filter((each) => byPeriod[each].status === 'ready').map((each) =>
    targetOfPeriod(each, profile),
  );
  const band = commonRange(targets);
  // A range that is wider than the shading gets dotted limits, as on the line chart.
  const lines = data.series
    .map((name) => ({ name, points: [], target: targetOfSeries(name, profile) }))
    .filter(({ target }) => !band || limitsText(target, unit, format) !== limitsText(band, unit, format));
  const values = [stats.lowest.glucoseMgdl, stats.highest.glucoseMgdl, ...storedValues({ lines, lows: [], band })];
  const frame = plotFrame({ window: ONE_DAY, scale, values }, size, format);
  const isDense = timeOfDay.runs.length > 0;
  const { bandCounts } = stats;
  return (
    <Card>
      <ChartTitle>{t('charts.timeOfDay.title', { unit: scale.symbol })}</ChartTitle>
      <View className="gap-3">
        <View accessible role="img" testID="time-of-day" aria-label={timeOfDayText(data, unit, format)}>
          <View aria-hidden>
            <Svg width={frame.width} height={frame.height}>
              <TargetShading band={band} lines={lines} frame={frame} />
              <Axes frame={frame} />
              <Drawing {...timeOfDay} frame={frame} />
            </Svg>
          </View>
        </View>
        <LegendRow>
          {isDense && (
            <>
              <LegendEntry sign="line">{t('charts.timeOfDay.median')}</LegendEntry>
              <LegendEntry sign={{ opacity: BAND_OPACITY.inner + BAND_OPACITY.outer }}>
                {t('charts.timeOfDay.inner')}
              </LegendEntry>
              <LegendEntry sign={{ opacity: BAND_OPACITY.outer }}>{t('charts.timeOfDay.outer')}</LegendEntry>
            </>
          )}
          {timeOfDay.dots.some((dot) => dot.band === 'high') && (
            <LegendEntry sign="high">{t('readings.band.high')}</LegendEntry>
          )}
          {bandCounts.low > 0 && <LegendEntry sign="low">{t('readings.band.low')}</LegendEntry>}
          {band && (
            <LegendEntry sign="band">
              {t(new Set(targets).size > 1 ? 'charts.timeOfDay.commonTarget' : 'charts.target', {
                range: rangeText(band, unit, format),
              })}
            </LegendEntry>
          )}
          {lines.map(({ name, target }) => (
            <LegendEntry key={name} sign={{ dotted: name }}>
              {`${t(`charts.series.${name}`)} ${t('charts.ownTarget', { range: limitsText(target, unit, format) })}`}
            </LegendEntry>
          ))}
        </LegendRow>
        <ChartText variant="small" tone="muted">
          {isDense && `${t('charts.timeOfDay.dots')} `}
          {extremesText(data, unit, format)}
        </ChartText>
      </View>
    </Card>
  );
}
