import { lazyPart } from '@/components/shell/lazy-part';
import { lazyCode } from '@/hooks/shell/use-lazy-code';

/** The chart library is a large part of the app, so it stays out of the launch. */
const charts = lazyCode(() => import('./ChartsView'));

export const loadCharts = charts.load;
export const LazyCharts = lazyPart(charts, 'ChartsView');
