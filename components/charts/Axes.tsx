import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Path, Text } from 'react-native-svg';

import { usePalette } from '@/hooks/ui/use-theme';

import type { PlotFrame } from './plot-frame';

export const FONT_FAMILY = Platform.select({ web: 'system-ui, sans-serif', default: 'System' });
const TICK_LENGTH = 4;
const LABEL_GAP = 5;

/** VictoryAxis builds several components for each tick and measures each label, which costs more than the lines do. */
export function Axes({ frame }: { frame: PlotFrame }): ReactNode {
  const palette = usePalette();
  const { padding, innerWidth, height, fontSize, xTicks, yTicks } = frame;
  const foot = height - padding.bottom;
  const across = (y: number): string => `M${padding.left} ${y}h${innerWidth}`;
  const font = { fill: palette.muted, fontSize, fontFamily: FONT_FAMILY };
  return (
    <>
      <Path stroke={palette.divider} d={yTicks.map(({ pixel }) => across(pixel)).join('')} />
      <Path
        stroke={palette.outline}
        d={across(foot) + xTicks.map(({ pixel }) => `M${pixel} ${foot}v${TICK_LENGTH}`).join('')}
      />
      {yTicks.map(({ pixel, text }, index) => (
        <Text key={index} {...font} textAnchor="end" x={padding.left - LABEL_GAP} y={pixel + fontSize / 3}>
          {text}
        </Text>
      ))}
      {xTicks.map(({ pixel, text }, index) => (
        <Text key={index} {...font} textAnchor="middle" x={pixel} y={foot + LABEL_GAP + fontSize}>
          {text}
        </Text>
      ))}
    </>
  );
}
