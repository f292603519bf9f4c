import type { ReactNode } from 'react';
import { Path, Text } from 'react-native-svg';

import { usePalette } from '@/hooks/ui/use-theme';
import type { ChartEvents } from '@/src/domain/charts/chart-data';

import { FONT_FAMILY } from './Axes';
import type { PlotFrame } from './plot-frame';

const LABEL_GAP = 3;

/** An upright rule for each event. Of labels that would collide, the longer or else the later is kept. */
export function EventRules({ events, frame }: { events: ChartEvents; frame: PlotFrame }): ReactNode {
  const palette = usePalette();
  const { padding, height, width, fontSize, xOf, widthOf } = frame;
  const top = padding.top - 3;
  const labels: { x: number; half: number; label: string }[] = [];
  for (const { at, label } of [...events.marks].sort((a, b) => b.label.length - a.label.length || b.at - a.at)) {
    const half = widthOf(label) / 2;
    const x = Math.max(half, Math.min(xOf(at), width - half));
    if (labels.every((other) => Math.abs(other.x - x) > other.half + half + LABEL_GAP)) labels.push({ x, half, label });
  }
  const rules = events.marks.map(({ at }) => `M${xOf(at)} ${top}V${height - padding.bottom}`);
  return (
    <>
      <Path d={rules.join('')} stroke={palette.ink} strokeWidth={0.75} strokeOpacity={0.6} />
      {labels.map(({ x, label }) => (
        <Text
          key={x}
          x={x}
          y={top - 3}
          textAnchor="middle"
          fill={palette.ink}
          fontSize={fontSize}
          fontFamily={FONT_FAMILY}
        >
          {label}
        </Text>
      ))}
    </>
  );
}
