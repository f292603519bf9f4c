import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';

import { usePalette } from '@/hooks/ui/use-theme';

import type { Plotted } from './lines';
import { DOTTED, LOOKS } from './marks';
import type { PlotFrame } from './plot-frame';

interface Props extends Partial<Pick<Plotted, 'band' | 'lines'>> {
  frame: PlotFrame;
}

/** The shaded band, and a dotted rule in a line's colour for each of its limits that lies outside the band. */
export function TargetShading({ band, lines = [], frame }: Props): ReactNode {
  const palette = usePalette();
  const { padding, innerWidth, yOf } = frame;
  return (
    <>
      {band && (
        <Rect
          x={padding.left}
          y={yOf(band.targetHighMgdl)}
          width={innerWidth}
          height={yOf(band.targetLowMgdl) - yOf(band.targetHighMgdl)}
          fill={palette.inRangeTint}
          stroke={palette.inRange}
          strokeWidth={0.5}
        />
      )}
      {lines.map(({ name, target }) => {
        const rules = (['targetLowMgdl', 'targetHighMgdl'] as const)
          .flatMap((limit) => (target && target[limit] !== band?.[limit] ? [target[limit]] : []))
          .map((limit) => `M${padding.left} ${yOf(limit)}h${innerWidth}`);
        const stroke = { stroke: palette[LOOKS[name].tone], ...DOTTED };
        return rules.length > 0 && <Path key={name} {...stroke} d={rules.join('')} />;
      })}
    </>
  );
}
