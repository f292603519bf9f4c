import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { type Glyph, Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/ui/use-format';
import { minuteOfDay } from '@/src/domain/time/wall-clock';

interface Props {
  glyph: Glyph;
  title: string;
  wallTime: number;
  note?: string;
  /** Among search results, where the match may be anywhere in it. */
  showsWholeNote?: boolean;
  testID: string;
  onPress(): void;
}

/** A row that has no glucose value, and so stands back from the readings. */
export function QuietRow({ glyph, title, wallTime, note, showsWholeNote, testID, onPress }: Props): ReactNode {
  const time = useFormat().time(minuteOfDay(wallTime));
  return (
    <Pressable
      role="button"
      testID={testID}
      aria-label={[title, time, note].filter(Boolean).join(', ')}
      onPress={onPress}
      className="mx-4 mb-2 min-h-11 flex-row items-center gap-3 rounded-2xl border border-divider px-4 py-2 active:opacity-60"
    >
      <Icon glyph={glyph} tone="secondary" size={20} />
      <View className="flex-1">
        <Text variant="strong">
          {title}
          <Text variant="small" className="font-normal">{` · ${time}`}</Text>
        </Text>
        {note ? (
          <Text variant="small" tone="muted" numberOfLines={showsWholeNote ? undefined : 2}>
            {note}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}
