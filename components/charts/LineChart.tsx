import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/use-format';
import { useTextScale } from '@/hooks/use-text-scale';
import { t } from '@/src/i18n';

import { pointText } from './chart-text';
import { Legend } from './Legend';
import { type LinePoint, type Plotted, pointsOf } from './lines';
import Plot from './Plot';

interface Props extends Plotted {
  title: string;
  height: number;
  bandLabel?: string;
  footnote?: string;
  /** For a picture of the chart: no hints or buttons, and standard text size in the drawing. */
  still?: boolean;
}

const AXIS_FONT_SIZE = 12;
const MAX_AXIS_SCALE = 1.6;

export function LineChart({ title, height, bandLabel, footnote, still, ...plotted }: Props): ReactNode {
  const format = useFormat();
  const textScale = Math.min(useTextScale(), still ? 1 : MAX_AXIS_SCALE);
  const [width, setWidth] = useState(0);
  const [tapped, setTapped] = useState<LinePoint>();
  const [showsValues, setShowsValues] = useState(false);
  const points = pointsOf(plotted.lines);
  const selected = points.find(
    ({ name, at, value }) => name === tapped?.name && at === tapped.at && value === tapped.value,
  );
  const hasPoints = points.length > 0;

  return (
    <Card title={title}>
      {/* A screen that is hidden measures as zero wide; keeping the last width avoids a redraw on return. */}
      <View
        className="gap-3"
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      >
        {hasPoints && (
          <View style={{ height }}>
            {width > 0 && (
              <Plot
                {...plotted}
                width={width}
                height={height}
                fontSize={AXIS_FONT_SIZE * textScale}
                selected={selected}
                onSelect={setTapped}
              />
            )}
          </View>
        )}
        <Legend lines={plotted.lines} bandLabel={hasPoints ? bandLabel : undefined} />
        {hasPoints && (
          <Text
            variant="small"
            tone={selected ? 'ink' : 'muted'}
            aria-live="polite"
            className={selected ? 'font-bold' : ''}
          >
            {selected
              ? pointText(selected, plotted, format)
              : `${t(`charts.bucket.${plotted.window.bucket}`)} ${still ? '' : t('charts.tapHint')}`}
          </Text>
        )}
        {footnote !== undefined && (
          <Text variant="small" tone="muted">
            {footnote}
          </Text>
        )}
        {hasPoints && !still && (
          <Button
            kind="quiet"
            label={t(showsValues ? 'charts.hideValues' : 'charts.showValues')}
            onPress={() => setShowsValues(!showsValues)}
          />
        )}
        {showsValues &&
          points
            .sort((a, b) => a.at - b.at)
            .map((point, index) => (
              <Text key={index} variant="small">
                {pointText(point, plotted, format)}
              </Text>
            ))}
      </View>
    </Card>
  );
}
