import { type ReactNode, useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

let openRow: SwipeableMethods | null = null;

export interface SwipeRowProps {
  actionsWidth: number;
  renderActions(close: () => void): ReactNode;
  /** `isOpen` holds from the start of a swipe until the row is back. */
  children(isOpen: boolean): ReactNode;
}

/** Slides left to uncover its actions, and closes whichever row was open before. */
export function SwipeRow({ actionsWidth, renderActions, children }: SwipeRowProps): ReactNode {
  const row = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);
  const onStart = useCallback(() => {
    if (openRow !== row.current) openRow?.close();
    openRow = row.current;
    setIsOpen(true);
  }, []);
  const onClosed = useCallback(() => setIsOpen(false), []);
  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      onSwipeableOpenStartDrag={onStart}
      onSwipeableClose={onClosed}
      // Empty while covered, or a screen reader and the Tab key would still reach the buttons.
      renderRightActions={(_progress, _offset, { close }) => (
        <View style={{ width: actionsWidth }}>{isOpen && renderActions(close)}</View>
      )}
    >
      {children(isOpen)}
    </Swipeable>
  );
}
