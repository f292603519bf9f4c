import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { type Glyph, Icon } from './Icon';
import { Text } from './Text';

/** Something that may be acted on, told without the weight of a banner. */
export function QuietLine({ glyph, text, onPress }: { glyph: Glyph; text: string; onPress(): void }): ReactNode {
  return (
    <Pressable role="button" onPress={onPress} className="min-h-11 flex-row items-center gap-2 active:opacity-60">
      <Icon glyph={glyph} tone="secondary" size={20} />
      <Text variant="small" tone="secondary" className="flex-1">
        {text}
      </Text>
    </Pressable>
  );
}
