import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

const SCREEN_PADDING = 16;

/** The width of a screen's content. Until it is measured it is taken from the window, which on a phone is already exact. */
export function useColumnWidth(): { width: number; onLayout(event: LayoutChangeEvent): void } {
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * SCREEN_PADDING);
  // A screen that is hidden measures as zero wide; keeping the last width avoids a redraw on return.
  return { width, onLayout: ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width) };
}
