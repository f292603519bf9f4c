import type { ColorToken } from '@/constants/colors';
import type { ChartPoint } from '@/src/domain/charts/chart-data';
import { type LowGroup, lowsWithin } from '@/src/domain/charts/lows';
import type { Part } from '@/src/domain/logs/filter';
import { wallTimeOf } from '@/src/domain/time/wall-clock';

import type { LineName, Plotted } from './lines';

/** What is drawn at one spot: a point of a line, or the lows of that moment. */
export type Mark = (ChartPoint & { name: LineName }) | (LowGroup & { name: 'low'; at: number; value: number });

type Marker = 'circle' | 'square' | 'diamond' | 'triangle';

/** Each has its own marker, so the chart reads without colour. */
export const LOOKS: Record<Mark['name'], { tone: ColorToken; marker: Marker; dash?: string }> = {
  beforeMeal: { tone: 'beforeMeal', marker: 'circle' },
  afterMeal: { tone: 'afterMeal', marker: 'square' },
  bedtime: { tone: 'bedtime', marker: 'diamond', dash: '5 4' },
  weight: { tone: 'secondary', marker: 'circle' },
  low: { tone: 'low', marker: 'triangle' },
};

/** How a limit outside the shading is drawn. */
export const DOTTED = { strokeWidth: 1.5, strokeDasharray: '2 3' };

/** Lows closer than this would hide each other, and a sensor's would fill the foot of the chart. */
const PIXELS_PER_LOW_MARK = 4;

export function marksOf({ lines, lows }: Plotted, msPerPixel: number): Mark[] {
  return [
    ...lowsWithin(lows, PIXELS_PER_LOW_MARK * msPerPixel).map((group): Mark => ({
      ...group,
      name: 'low',
      at: wallTimeOf(group.lowest),
      value: group.lowest.glucoseMgdl,
    })),
    ...lines.flatMap(({ name, points }) => points.map((point) => ({ ...point, name }))),
  ];
}

/** The rows behind a mark. */
export function partOf(mark: Mark): Part {
  if (mark.name !== 'low') return mark;
  const { readings } = mark;
  return { name: 'low', firstAt: wallTimeOf(readings[0]), lastAt: wallTimeOf(readings[readings.length - 1]) };
}

/** An SVG path for a marker centred on x, y. */
export function markerPath(marker: Marker, x: number, y: number, radius: number): string {
  const side = radius * 1.8;
  const tip = radius * 1.3;
  if (marker === 'square') return `M${x - side / 2} ${y - side / 2}h${side}v${side}h${-side}z`;
  if (marker === 'diamond') return `M${x} ${y - tip}l${tip} ${tip}l${-tip} ${tip}l${-tip} ${-tip}z`;
  if (marker === 'triangle') return `M${x - tip} ${y - radius}h${2 * tip}l${-tip} ${radius + tip}z`;
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;
}
