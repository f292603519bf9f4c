import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';

export interface NoticeProps {
  glyph: Glyph;
  title: string;
  body: string;
  action?: { label: string; run(): void };
}

/** Stands in for a screen's content when there is none, and says what to do next. */
export function Notice({ glyph, title, body, action }: NoticeProps): ReactNode {
  return (
    <View className="w-full max-w-dialog grow items-center justify-center gap-3 self-center px-4 py-8">
      <View className="rounded-full bg-highTint p-5">
        <Icon glyph={glyph} tone="primary" size={40} />
      </View>
      <Text variant="title" heading={2} className="max-w-full text-center">
        {title}
      </Text>
      <Text tone="muted" className="mb-2 max-w-full text-center">
        {body}
      </Text>
      {action && <Button label={action.label} onPress={action.run} />}
    </View>
  );
}
