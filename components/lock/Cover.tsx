import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsCovered } from '@/hooks/lock/use-lock';

/** Blanks its parent while an app with a passcode is out of the foreground. */
export function Cover(): ReactNode {
  return useIsCovered() ? <View testID="cover" className="absolute inset-0 bg-page" /> : null;
}
