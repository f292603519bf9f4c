import type { ReactNode } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
// The package's index would load every kind of chart that it has.
import { VictoryLine } from 'victory-native/lib/components/victory-line';

import { useFormat } from '@/hooks/ui/use-format';
import { usePalette } from '@/hooks/ui/use-theme';
import { MIN_POINTS_FOR_LINE } from '@/src/domain/charts/chart-data';

import { Axes } from './Axes';
import { plotText } from './chart-text';
import { EventRules } from './EventRules';
import type { Plotted } from './lines';
import { LOOKS, type Mark, markerPath } from './marks';
import type { PlotFrame } from './plot-frame';
import { TargetShading } from './TargetShading';

interface Props {
  plotted: Plotted;
  frame: PlotFrame;
  marks: readonly Mark[];
  selected?: Mark;
  onSelect(mark: Mark): void;
}

const LOW_RADIUS = 4.5;
/** In place of the default group, which adds a clip path that no line here needs. */
const PLAIN_GROUP = <G />;

/** The drawing alone. */
export function Plot({ plotted, frame, marks, selected, onSelect }: Props): ReactNode {
  const palette = usePalette();
  const format = useFormat();
  const { lines, scale } = plotted;
  const { width, height, padding, domain, innerWidth, xOf, yOf } = frame;
  const radius = Math.min(4.5, Math.max(2.5, innerWidth / Math.max(1, ...lines.map((line) => line.points.length)) / 3));

  // One path for each kind: a component per marker makes a month slow to draw on a phone.
  const markersOf = (name: Mark['name'], size: number): string =>
    marks
      .filter((mark) => mark.name === name)
      .map(({ at, value }) => markerPath(LOOKS[name].marker, xOf(at), yOf(value), size))
      .join('');

  function selectNearest({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    const distance = (mark: Mark): number => Math.hypot(xOf(mark.at) - locationX, yOf(mark.value) - locationY);
    onSelect(marks.reduce((nearest, mark) => (distance(mark) < distance(nearest) ? mark : nearest)));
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
          <TargetShading band={plotted.band} lines={lines} frame={frame} />
          <Axes frame={frame} />
          {plotted.events && <EventRules events={plotted.events} frame={frame} />}
          {lines
            .filter((line) => line.points.length >= MIN_POINTS_FOR_LINE)
            .map(({ name, points }) => (
              <VictoryLine
                key={name}
                {...{ width, height, padding, domain }}
                standalone={false}
                groupComponent={PLAIN_GROUP}
                data={points.map(({ at, value }) => ({ x: at, y: scale.fromStored(value) }))}
                style={{
                  data: { stroke: palette[LOOKS[name].tone], strokeWidth: 2, strokeDasharray: LOOKS[name].dash },
                }}
              />
            ))}
          {lines.map(({ name }) => (
            <Path key={name} fill={palette[LOOKS[name].tone]} d={markersOf(name, radius)} />
          ))}
          {plotted.lows.length > 0 && <Path testID="low-marks" fill={palette.low} d={markersOf('low', LOW_RADIUS)} />}
          {selected && (
            <Path
              d={markerPath('circle', xOf(selected.at), yOf(selected.value), 10)}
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
