import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { PressSpringProps } from './PressSpring';

const SPRING = 'motion-safe:[transition:transform_220ms_cubic-bezier(0.3,1.5,0.6,1)] active:[transform:scale(0.97)]';

/** The browser draws the spring, which keeps Reanimated out of its launch. */
export function PressSpring({ grow, className, ...pressable }: PressSpringProps): ReactNode {
  return <Pressable className={`${className} max-w-full ${grow ? 'grow' : ''} ${SPRING}`} {...pressable} />;
}
