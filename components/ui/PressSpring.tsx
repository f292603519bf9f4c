import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const SPRING = { duration: 220, dampingRatio: 0.6 };

export interface PressSpringProps extends PressableProps {
  grow?: boolean;
}

/** A Pressable that gives a little under the finger, and springs back. */
export function PressSpring({ grow, ...pressable }: PressSpringProps): ReactNode {
  const scale = useSharedValue(1);
  const pressed = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View style={[pressed, { maxWidth: '100%', flexGrow: grow ? 1 : 0 }]}>
      <Pressable
        onPressIn={() => scale.set(withSpring(0.97, SPRING))}
        onPressOut={() => scale.set(withSpring(1, SPRING))}
        {...pressable}
      />
    </Animated.View>
  );
}
