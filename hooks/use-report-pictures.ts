import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

import { capture } from '@/services/photos/capture';
import type { ChartPicture } from '@/src/report/report';

import type { ChartOrder } from './use-report-actions';

type Chart = ChartPicture['chart'];

interface Stage {
  frame(chart: Chart): (view: View | null) => void;
  onLayout(event: LayoutChangeEvent): void;
}

const nextFrame = (): Promise<number> => new Promise(requestAnimationFrame);

async function captureAll(views: ReadonlyMap<Chart, View>): Promise<ChartPicture[]> {
  // A line chart draws in the render after its layout, and a phone mounts that a frame later.
  await nextFrame();
  await nextFrame();
  const pictures: ChartPicture[] = [];
  for (const [chart, view] of [...views]) pictures.push({ chart, uri: await capture(view, 'data-uri') });
  return pictures;
}

/** Fills the order with a picture of each framed view, once the stage around them has been laid out. */
export function useReportPictures({ deliver }: ChartOrder): Stage {
  const views = useRef(new Map<Chart, View>());
  const [isLaidOut, setIsLaidOut] = useState(false);
  useEffect(() => {
    if (isLaidOut) deliver(captureAll(views.current));
  }, [isLaidOut, deliver]);
  return {
    frame: (chart) => (view) => void (view && views.current.set(chart, view)),
    onLayout: ({ nativeEvent }) => nativeEvent.layout.width > 0 && setIsLaidOut(true),
  };
}
