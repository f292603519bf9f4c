import type { ColorToken } from '@/constants/colors';
import type { ChartPoint } from '@/src/domain/chart-data';
import type { ChartWindow } from '@/src/domain/chart-range';
import type { Series } from '@/src/domain/periods';
import type { Scale } from '@/src/domain/units';

export type LineName = Series | 'weight';
export type Marker = 'circle' | 'square' | 'diamond';

/** Each line has its own marker and dash, so the chart reads without colour. */
export const LINE_LOOKS: Record<LineName, { tone: ColorToken; marker: Marker; dash?: string }> = {
  beforeMeal: { tone: 'secondary', marker: 'circle' },
  afterMeal: { tone: 'primary', marker: 'square' },
  bedtime: { tone: 'ink', marker: 'diamond', dash: '5 4' },
  weight: { tone: 'secondary', marker: 'circle' },
};

export interface Line {
  name: LineName;
  points: readonly ChartPoint[];
}

export interface LinePoint extends ChartPoint {
  name: LineName;
}

export const pointsOf = (lines: readonly Line[]): LinePoint[] =>
  lines.flatMap(({ name, points }) => points.map((point) => ({ ...point, name })));

export interface Plotted {
  lines: readonly Line[];
  window: ChartWindow;
  scale: Scale;
  /** Stored values between which to shade. */
  band?: readonly [number, number];
}

/** An SVG path for a marker centred on x, y. */
export function markerPath(marker: Marker, x: number, y: number, radius: number): string {
  const side = radius * 1.8;
  const tip = radius * 1.3;
  if (marker === 'square') return `M${x - side / 2} ${y - side / 2}h${side}v${side}h${-side}z`;
  if (marker === 'diamond') return `M${x} ${y - tip}l${tip} ${tip}l${-tip} ${tip}l${-tip} ${-tip}z`;
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;
}
