import { timeTicks, valueTicks, wallTimeSpan } from '@/src/domain/charts/chart-axes';
import type { Formatter } from '@/src/i18n/formatter';

import { tickText } from './chart-text';
import type { Plotted } from './lines';

export interface PlotSize {
  width: number;
  height: number;
  fontSize: number;
}

interface Tick {
  pixel: number;
  text: string;
}

/** Where times and values fall in a drawing. */
export interface PlotFrame extends PlotSize {
  padding: Record<'left' | 'right' | 'top' | 'bottom', number>;
  /** Wall times, and values in the unit shown. */
  domain: Record<'x' | 'y', [number, number]>;
  innerWidth: number;
  msPerPixel: number;
  xOf(at: number): number;
  yOf(stored: number): number;
  xTicks: Tick[];
  yTicks: Tick[];
}

const CHARACTER_WIDTH = 0.6;

function storedExtent({ lines, lows, band }: Plotted): [number, number] {
  const targets = [band, ...lines.map((line) => line.target)].filter((target) => target !== undefined);
  const values = [
    ...lines.flatMap(({ points }) => points.map((point) => point.value)),
    ...lows.map((low) => low.glucoseMgdl),
    ...targets.flatMap((target) => [target.targetLowMgdl, target.targetHighMgdl]),
  ];
  // A year of a sensor's lows is more than a call can take as arguments.
  return [values.reduce((a, b) => Math.min(a, b)), values.reduce((a, b) => Math.max(a, b))];
}

/** It needs at least one point or low. */
export function plotFrame(plotted: Plotted, size: PlotSize, format: Formatter): PlotFrame {
  const { window, scale } = plotted;
  const { width, height, fontSize } = size;
  const [min, max] = storedExtent(plotted).map(scale.fromStored);
  const values = valueTicks(min, max);
  const [start, end] = wallTimeSpan(window);
  const [bottom, top] = [values[0], values[values.length - 1]];

  const widthOf = (text: string): number => text.length * fontSize * CHARACTER_WIDTH;
  const left = Math.max(...values.map((value) => widthOf(format.number(value)))) + 8;
  const padding = { left, right: 10, top: fontSize / 2 + 2, bottom: fontSize + 14 };
  const innerWidth = width - padding.left - padding.right;
  const msPerPixel = (end - start) / innerWidth;
  const xOf = (at: number): number => left + (at - start) / msPerPixel;
  const yOfShown = (shown: number): number =>
    padding.top + ((top - shown) / (top - bottom)) * (height - padding.top - padding.bottom);
  const times = timeTicks(window, Math.floor(innerWidth / (widthOf(tickText(end - 1, window, format)) + 10)));

  return {
    ...size,
    padding,
    domain: { x: [start, end], y: [bottom, top] },
    innerWidth,
    msPerPixel,
    xOf,
    yOf: (stored) => yOfShown(scale.fromStored(stored)),
    xTicks: times.map((at) => ({ pixel: xOf(at), text: tickText(at, window, format) })),
    yTicks: values.map((value) => ({ pixel: yOfShown(value), text: format.number(value) })),
  };
}
