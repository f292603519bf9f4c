import { useCallback, useRef, useState } from 'react';

import type { ChartRange } from '@/src/domain/charts/chart-range';

/** A day that the window must hold. The newest window has none, so that it moves on at midnight. */
export type ChartDay = number | 'newest';

interface ChartView {
  range: ChartRange;
  day: ChartDay;
  setRange(range: ChartRange): void;
  goTo(day: ChartDay): void;
  /** Makes this day of the present window the one that another range opens at. */
  keepInView(day: number): void;
}

export function useChartView(): ChartView {
  const [view, setView] = useState<Pick<ChartView, 'range' | 'day'>>({ range: 'week', day: 'newest' });
  const kept = useRef<ChartDay>('newest');
  return {
    ...view,
    setRange: (range) => setView({ range, day: kept.current }),
    goTo(day) {
      kept.current = day;
      setView({ range: view.range, day });
    },
    keepInView: useCallback((day) => void (kept.current = day), []),
  };
}
