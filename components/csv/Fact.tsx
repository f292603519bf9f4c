import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** A name and its value on one line, or on two when they need the room. */
export function Fact({ name, value }: { name: string; value: string }): ReactNode {
  return (
    <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-4">
      <Text tone="muted">{name}</Text>
      <Text variant="strong" className="max-w-full shrink">
        {value}
      </Text>
    </View>
  );
}
