import { type ReactNode, useEffect, useState } from 'react';

import { loadCharts } from '@/components/charts/LazyCharts';
import type { ChartOrder } from '@/hooks/reports/use-report-actions';

/** Loads the chart library on first use. Unlike `React.lazy`, a failed load fails only this order. */
export function LazyChartStage({ order }: { order: ChartOrder }): ReactNode {
  const [loaded, setLoaded] = useState<Awaited<ReturnType<typeof loadCharts>>>();
  useEffect(() => {
    loadCharts().then(setLoaded, (error: unknown) => order.deliver(Promise.reject(error)));
  }, [order]);
  return loaded && <loaded.ChartStage order={order} />;
}
