import type { ChartData, ChartEvents, ChartPoint } from '@/src/domain/charts/chart-data';
import type { ChartWindow } from '@/src/domain/charts/chart-range';
import type { TargetRange } from '@/src/domain/readings/bands';
import type { Series } from '@/src/domain/readings/periods';
import type { GlucoseUnit, Scale } from '@/src/domain/readings/units';
import type { Profile, Reading } from '@/src/validators/records';

export type LineName = Series | 'weight';

export interface Line {
  name: LineName;
  points: readonly ChartPoint[];
  /** Given where the lines' targets differ. */
  target?: TargetRange;
}

export interface Plotted {
  lines: readonly Line[];
  lows: readonly Reading[];
  window: ChartWindow;
  scale: Scale;
  glucoseUnit: GlucoseUnit;
  /** The range to shade. */
  band?: TargetRange;
  events?: ChartEvents;
}

export interface ChartProps {
  data: ChartData;
  profile: Profile;
}

export interface CardOptions {
  /** Of the whole card. Given from outside, so that the drawing need not wait for the card's own layout. */
  width: number;
  /** For a picture of the chart: no hints or buttons. */
  still?: boolean;
  onSelectDay?(day: number): void;
}
