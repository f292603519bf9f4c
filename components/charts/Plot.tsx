import type { ReactNode } from 'react';
import { type GestureResponderEvent, Platform, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { VictoryAxis, VictoryLine } from 'victory-native';

import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-theme';
import { timeTicks, valueTicks, wallTimeSpan } from '@/src/domain/chart-axes';
import { MIN_POINTS_FOR_LINE } from '@/src/domain/chart-data';

import { plotText, tickText } from './chart-text';
import { LINE_LOOKS, type LinePoint, markerPath, type Plotted, pointsOf } from './lines';

export interface PlotProps extends Plotted {
  width: number;
  height: number;
  fontSize: number;
  selected?: LinePoint;
  onSelect?(point: LinePoint): void;
}

const FONT_FAMILY = Platform.select({ web: 'system-ui, sans-serif', default: 'System' });
const CHARACTER_WIDTH = 0.6;

/** The drawing alone. It needs at least one point. */
export default function Plot({ width, height, fontSize, selected, onSelect, ...plotted }: PlotProps): ReactNode {
  const { lines, window, scale, band } = plotted;
  const palette = usePalette();
  const format = useFormat();
  const points = pointsOf(lines);
  const values = [...points.map((point) => point.value), ...(band ?? [])].map(scale.fromStored);
  const yTicks = valueTicks(Math.min(...values), Math.max(...values));
  const [start, end] = wallTimeSpan(window);
  const [bottom, top] = [yTicks[0], yTicks[yTicks.length - 1]];

  const widthOf = (text: string): number => text.length * fontSize * CHARACTER_WIDTH;
  const left = Math.max(...yTicks.map((tick) => widthOf(format.number(tick)))) + 8;
  const padding = { left, right: 10, top: fontSize / 2 + 2, bottom: fontSize + 14 };
  const innerWidth = width - padding.left - padding.right;
  const xOf = (at: number): number => left + ((at - start) / (end - start)) * innerWidth;
  const yOf = (stored: number): number =>
    padding.top + ((top - scale.fromStored(stored)) / (top - bottom)) * (height - padding.top - padding.bottom);
  const xTicks = timeTicks(window, Math.floor(innerWidth / (widthOf(tickText(end - 1, window, format)) + 10)));

  const frame = { standalone: false, width, height, padding, domain: { x: [start, end], y: [bottom, top] } as Domain };
  const tickLabels = { fill: palette.muted, fontSize, fontFamily: FONT_FAMILY, padding: 5 };
  const radius = Math.min(4.5, Math.max(2.5, innerWidth / Math.max(...lines.map((line) => line.points.length)) / 3));

  function selectNearest({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    const distance = (point: LinePoint): number => Math.hypot(xOf(point.at) - locationX, yOf(point.value) - locationY);
    onSelect?.(points.reduce((nearest, point) => (distance(point) < distance(nearest) ? point : nearest)));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={plotText(plotted, format)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={selectNearest}
    >
      <View aria-hidden pointerEvents="none">
        <Svg width={width} height={height}>
          {band && (
            <Rect
              x={left}
              y={yOf(band[1])}
              width={innerWidth}
              height={yOf(band[0]) - yOf(band[1])}
              fill={palette.inRangeTint}
              stroke={palette.inRange}
              strokeWidth={0.5}
            />
          )}
          <VictoryAxis
            {...frame}
            dependentAxis
            tickValues={yTicks}
            tickFormat={format.number}
            style={{ axis: { stroke: 'none' }, grid: { stroke: palette.divider }, tickLabels }}
          />
          <VictoryAxis
            {...frame}
            tickValues={xTicks}
            tickFormat={(at: number) => tickText(at, window, format)}
            style={{ axis: { stroke: palette.outline }, ticks: { stroke: palette.outline, size: 4 }, tickLabels }}
          />
          {lines
            .filter((line) => line.points.length >= MIN_POINTS_FOR_LINE)
            .map(({ name, points: own }) => (
              <VictoryLine
                {...frame}
                key={name}
                data={own.map(({ at, value }) => ({ x: at, y: scale.fromStored(value) }))}
                style={{
                  data: {
                    stroke: palette[LINE_LOOKS[name].tone],
                    strokeWidth: 2,
                    strokeDasharray: LINE_LOOKS[name].dash,
                  },
                }}
              />
            ))}
          {/* One path per line: a component per marker makes a month slow to draw on a phone. */}
          {lines.map(({ name, points: own }) => (
            <Path
              key={name}
              fill={palette[LINE_LOOKS[name].tone]}
              d={own.map(({ at, value }) => markerPath(LINE_LOOKS[name].marker, xOf(at), yOf(value), radius)).join('')}
            />
          ))}
          {selected && (
            <Path
              d={markerPath('circle', xOf(selected.at), yOf(selected.value), 9)}
              fill="none"
              stroke={palette.ink}
              strokeWidth={2}
            />
          )}
        </Svg>
      </View>
    </View>
  );
}

type Domain = Record<'x' | 'y', [number, number]>;
