import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { useFormat } from '@/hooks/ui/use-format';
import { dayOf } from '@/src/domain/time/wall-clock';

import { BelowFold } from './BelowFold';
import { ChartText, ChartTitle } from './ChartText';
import { Legend } from './Legend';
import type { CardOptions, Plotted } from './lines';
import { MarkList, SelectedMark } from './MarkDetails';
import { type Mark, marksOf } from './marks';
import { Plot } from './Plot';
import { plotFrame, storedValues, usePlotSize } from './plot-frame';

interface Props extends CardOptions {
  title: string;
  height: number;
  plotted: Plotted;
  footnotes?: readonly (string | false | undefined)[];
}

export function LineChart({ title, width, height, plotted, footnotes = [], still, onSelectDay }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const size = usePlotSize({ width, still }, height);
  const [tapped, setTapped] = useState<Mark>();

  const isEmpty = plotted.lows.length === 0 && plotted.lines.every((line) => line.points.length === 0);
  const frame = isEmpty ? null : plotFrame({ ...plotted, values: storedValues(plotted) }, size, format);
  const marks = frame ? marksOf(plotted, frame.msPerPixel) : [];
  const selected = marks.find(
    ({ name, at, value }) => name === tapped?.name && at === tapped.at && value === tapped.value,
  );
  const isInteractive = !isEmpty && !still;
  const notes = [
    !isEmpty && t(`charts.bucket.${plotted.window.bucket}`),
    marks.some((mark) => mark.name === 'low' && mark.readings.length > 1) && t('charts.lowsShareMarks'),
    ...footnotes,
  ].filter(Boolean);

  function select(mark: Mark): void {
    setTapped(mark);
    onSelectDay?.(dayOf(mark.at));
  }

  return (
    <Card>
      <ChartTitle>{title}</ChartTitle>
      <View className="gap-3">
        {frame && <Plot {...{ plotted, frame, marks, selected }} onSelect={select} />}
        <BelowFold isNeededNow={still}>
          {isInteractive && <SelectedMark mark={selected} plotted={plotted} />}
          <Legend {...plotted} band={isEmpty ? undefined : plotted.band} />
          {notes.length > 0 && (
            <ChartText variant="small" tone="muted">
              {notes.join(' ')}
            </ChartText>
          )}
          {isInteractive && <MarkList marks={marks} plotted={plotted} />}
        </BelowFold>
      </View>
    </Card>
  );
}
