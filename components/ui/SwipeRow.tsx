import { type ReactNode, useEffect, useMemo } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIONS_WIDTH = 112;
/** A drag this far sideways is a swipe, unless it has gone as far up or down first. */
const SLOP = 10;
/** A flick counts as the distance it would cover in this many seconds. */
const FLICK_SECONDS = 0.05;
const SLIDE = { duration: 160 };

interface Props {
  /** True from the start of a swipe until the row is back. Setting it to false closes the row at once. */
  isOpen: boolean;
  /** Must keep its identity. */
  onOpenChange(isOpen: boolean): void;
  actions: ReactNode;
  children: ReactNode;
}

/**
 * Slides a list cell's card left, to uncover two icon buttons.
 * The library's Swipeable takes longer to mount than the row it holds.
 */
export function SwipeRow({ isOpen, onOpenChange, actions, children }: Props): ReactNode {
  const offset = useSharedValue(0);
  const slid = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (isOpen) return () => offset.set(0);
  }, [isOpen, offset]);

  const { pan, slideBack } = useMemo(() => {
    const slideBack = (): void => {
      'worklet';
      offset.set(withTiming(0, SLIDE, (isFinished) => isFinished && scheduleOnRN(onOpenChange, false)));
    };
    const pan = Gesture.Pan()
      .withTestId('swipe')
      .activeOffsetX([-SLOP, SLOP])
      .failOffsetY([-SLOP, SLOP])
      .onStart(() => scheduleOnRN(onOpenChange, true))
      .onChange(({ changeX }) => offset.set(Math.min(0, Math.max(-ACTIONS_WIDTH, offset.get() + changeX))))
      .onEnd(({ velocityX }) => {
        if (offset.get() + velocityX * FLICK_SECONDS > -ACTIONS_WIDTH / 2) slideBack();
        else offset.set(withTiming(-ACTIONS_WIDTH, SLIDE));
      });
    return { pan, slideBack };
  }, [offset, onOpenChange]);

  return (
    <>
      {isOpen && (
        <View
          className="absolute bottom-2 right-0 top-0 flex-row items-center justify-evenly"
          style={{ width: ACTIONS_WIDTH }}
        >
          {actions}
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={slid}>
          {children}
          {isOpen && <Pressable aria-hidden tabIndex={-1} onPress={slideBack} className="absolute inset-0" />}
        </Animated.View>
      </GestureDetector>
    </>
  );
}
