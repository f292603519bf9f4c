import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { ThemeScope } from '@/components/ui/ThemeScope';
import type { ColorScheme } from '@/constants/colors';

interface Props {
  scheme: ColorScheme;
  width: number;
  /** Called once, when the children are ready to be captured. */
  onDrawn(): void;
  children: ReactNode;
}

/** Draws its children where nobody sees them, to have their picture taken. */
export function OutOfSight({ scheme, width, onDrawn, children }: Props): ReactNode {
  const isLaidOut = useRef(false);
  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.width === 0 || isLaidOut.current) return;
    isLaidOut.current = true;
    // A phone reports a layout before it has mounted the views.
    requestAnimationFrame(() => requestAnimationFrame(onDrawn));
  }
  return (
    <View aria-hidden pointerEvents="none" className="absolute h-px w-px overflow-hidden">
      <ThemeScope scheme={scheme} className="absolute">
        <View testID="chart-stage" onLayout={onLayout} style={{ width }}>
          {children}
        </View>
      </ThemeScope>
    </View>
  );
}
