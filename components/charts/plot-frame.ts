import { useTextScale } from '@/hooks/ui/use-text-scale';
import { timeTicks, valueTicks, wallTimeSpan } from '@/src/domain/charts/chart-axes';
import type { Formatter } from '@/src/i18n/formatter';

import { tickText } from './chart-text';
import type { CardOptions, Plotted } from './lines';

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
  widthOf(text: string): number;
  xTicks: Tick[];
  yTicks: Tick[];
}

const CHARACTER_WIDTH = 0.6;
/** Chinese characters are as wide as they are high. */
const FULL_WIDTH = /[\u3000-\u9fff]/g;
const AXIS_FONT_SIZE = 12;
const MAX_AXIS_SCALE = 1.6;
/** A card's padding and border, on both sides. */
const CARD_INSET = 34;

export function usePlotSize({ width, still }: CardOptions, height: number): PlotSize {
  const fontSize = AXIS_FONT_SIZE * Math.min(useTextScale(), still ? 1 : MAX_AXIS_SCALE);
  return { width: width - CARD_INSET, height, fontSize };
}

/** All that a line chart's axis must hold. */
export function storedValues({ lines, lows, band }: Pick<Plotted, 'lines' | 'lows' | 'band'>): number[] {
  const targets = [band, ...lines.map((line) => line.target)].filter((target) => target !== undefined);
  return [
    ...lines.flatMap(({ points }) => points.map((point) => point.value)),
    ...lows.map((low) => low.glucoseMgdl),
    ...targets.flatMap((target) => [target.targetLowMgdl, target.targetHighMgdl]),
  ];
}

interface Framed extends Pick<Plotted, 'window' | 'scale' | 'events'> {
  /** At least one, in the stored unit. */
  values: readonly number[];
}

export function plotFrame(framed: Framed, size: PlotSize, format: Formatter): PlotFrame {
  const { window, scale, events } = framed;
  const { width, height, fontSize } = size;
  // A year of a sensor's lows is more than a call can take as arguments.
  const [min, max] = [Math.min, Math.max].map((pick) => scale.fromStored(framed.values.reduce((a, b) => pick(a, b))));
  const values = valueTicks(min, max);
  const [start, end] = wallTimeSpan(window);
  const [bottom, top] = [values[0], values[values.length - 1]];

  const widthOf = (text: string): number =>
    fontSize * (text.length * CHARACTER_WIDTH + (text.match(FULL_WIDTH)?.length ?? 0) * (1 - CHARACTER_WIDTH));
  const left = Math.max(...values.map((value) => widthOf(format.number(value)))) + 8;
  const padding = { left, right: 10, top: events ? fontSize + 8 : fontSize / 2 + 2, bottom: fontSize + 14 };
  const innerWidth = width - padding.left - padding.right;
  const msPerPixel = (end - start) / innerWidth;
  const xOf = (at: number): number => left + (at - start) / msPerPixel;
  const yOfShown = (shown: number): number =>
    padding.top + ((top - shown) / (top - bottom)) * (height - padding.top - padding.bottom);
  const tickWidth = Math.max(...[start, end - 1].map((at) => widthOf(tickText(at, window, format))));
  const times = timeTicks(window, Math.floor(innerWidth / (tickWidth + 10)));

  return {
    ...size,
    padding,
    domain: { x: [start, end], y: [bottom, top] },
    innerWidth,
    msPerPixel,
    xOf,
    widthOf,
    yOf: (stored) => yOfShown(scale.fromStored(stored)),
    xTicks: times.map((at) => ({ pixel: xOf(at), text: tickText(at, window, format) })),
    yTicks: values.map((value) => ({ pixel: yOfShown(value), text: format.number(value) })),
  };
}
