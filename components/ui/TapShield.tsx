import { usePathname } from 'expo-router';
import type { ReactNode, SyntheticEvent } from 'react';
import { type GestureResponderEvent, Platform, View } from 'react-native';

import { useIsLocked } from '@/hooks/lock/use-lock';
import { useShieldedSpot, useShieldOnChange, useTapShield } from '@/hooks/ui/use-tap-shield';

const RADIUS = 32;
/** The sheet is at 999. */
const ON_TOP = { zIndex: 1000 };
// In a browser, a press on it would take the focus from the field that has just opened.
const KEEPS_FOCUS: object =
  Platform.OS === 'web' ? { onMouseDown: (event: SyntheticEvent) => event.preventDefault() } : {};

/** An unseen patch over the last tap, which takes the second half of a double tap. Each modal layer needs its own. */
export function TapShield(): ReactNode {
  const spot = useShieldedSpot();
  if (!spot) return null;
  return (
    <View aria-hidden pointerEvents="box-none" className="absolute inset-0 overflow-hidden" style={ON_TOP}>
      <View
        testID="tap-shield"
        collapsable={false}
        className="absolute"
        style={{ left: spot.x - RADIUS, top: spot.y - RADIUS, width: 2 * RADIUS, height: 2 * RADIUS }}
        {...KEEPS_FOCUS}
      />
    </View>
  );
}

function ScreenChanges(): null {
  useShieldOnChange(usePathname());
  useShieldOnChange(useIsLocked());
  return null;
}

/** Notes every tap in the app, and shields it when it leads to another screen. */
export function TapWatcher({ children }: { children: ReactNode }): ReactNode {
  const { noteTap } = useTapShield();
  const note = ({
    nativeEvent,
  }: {
    nativeEvent: Pick<GestureResponderEvent['nativeEvent'], 'pageX' | 'pageY'>;
  }): void => noteTap({ x: nativeEvent.pageX, y: nativeEvent.pageY });
  // On a phone, a touch stays with the view where it began, and a press is handled before its end gets here.
  const listeners =
    Platform.OS === 'web' ? { onPointerDown: () => noteTap(null), onPointerUp: note } : { onTouchStart: note };
  return (
    <View className="flex-1" {...listeners}>
      {children}
      <ScreenChanges />
      <TapShield />
    </View>
  );
}
