import { useRef } from 'react';
import type { View } from 'react-native';

import { capture } from '@/services/photos/capture';
import type { ChartPicture } from '@/src/reports/report';

import type { ChartOrder } from './use-report-actions';

type Chart = ChartPicture['chart'];

interface Stage {
  frame(chart: Chart): (view: View | null) => void;
  /** Fills the order with a picture of each framed view. */
  takePictures(): void;
}

async function captureAll(views: ReadonlyMap<Chart, View>): Promise<ChartPicture[]> {
  const pictures: ChartPicture[] = [];
  for (const [chart, view] of [...views]) pictures.push({ chart, uri: await capture(view, 'data-uri') });
  return pictures;
}

export function useReportPictures({ deliver }: ChartOrder): Stage {
  const views = useRef(new Map<Chart, View>());
  return {
    frame: (chart) => (view) => void (view && views.current.set(chart, view)),
    takePictures: () => deliver(captureAll(views.current)),
  };
}
