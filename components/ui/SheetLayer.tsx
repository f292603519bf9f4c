import { type ReactNode, useEffect } from 'react';
import { Keyboard, View } from 'react-native';

import type { ModalLayerProps } from './ModalLayer';

export interface SheetLayerProps extends ModalLayerProps {
  isShown: boolean;
  /** It is out of sight already, but holds touches and the focus until its route has gone. */
  isLeaving?: boolean;
}

/** Hidden, it keeps its size and stays measured. Its route takes Back, and hides the screen beneath from a reader. */
export function SheetLayer({ isShown, isLeaving, children }: SheetLayerProps): ReactNode {
  useEffect(() => (isShown ? Keyboard.dismiss : undefined), [isShown]);
  return (
    <View
      testID="sheet-layer"
      collapsable={false}
      aria-hidden={!isShown}
      pointerEvents={isShown ? 'auto' : 'none'}
      className="absolute inset-0"
      style={{ opacity: isShown && !isLeaving ? 1 : 0 }}
    >
      {children}
    </View>
  );
}
