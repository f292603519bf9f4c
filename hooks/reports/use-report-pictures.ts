import { useRef } from 'react';
import type { View } from 'react-native';

import { capture } from '@/services/photos/capture';
import type { ChartPicture } from '@/src/reports/report';

import type { ChartOrder } from './use-report-actions';

export type Pictured = Omit<ChartPicture, 'uri'>;
type Framed = Pictured & { view: View };

interface Stage {
  frame(index: number, picture: Pictured): (view: View | null) => void;
  /** Fills the order with a picture of each framed view. */
  takePictures(): void;
}

async function captureAll(views: readonly Framed[]): Promise<ChartPicture[]> {
  const pictures: ChartPicture[] = [];
  for (const { view, ...picture } of views) pictures.push({ ...picture, uri: await capture(view, 'data-uri') });
  return pictures;
}

export function useReportPictures({ deliver }: ChartOrder): Stage {
  const views = useRef<Framed[]>([]);
  return {
    frame: (index, picture) => (view) => void (view && (views.current[index] = { ...picture, view })),
    takePictures: () => deliver(captureAll([...views.current])),
  };
}
