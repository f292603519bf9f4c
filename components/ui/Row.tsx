import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { type Glyph, Icon } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  /** Each is one line under the title. */
  details?: readonly string[];
  glyph?: Glyph;
  onPress(): void;
  /** Makes the row one of a radio group. */
  isChosen?: boolean;
  /** A separate control at the end, in place of the chevron. */
  control?: ReactNode;
}

/** A pressable line of a list, for use in a flush Card. */
export function Row({ title, details = [], glyph, onPress, isChosen, control }: Props): ReactNode {
  const isRadio = isChosen !== undefined;
  return (
    <View className="flex-row items-center">
      <Pressable
        role={isRadio ? 'radio' : 'button'}
        aria-checked={isChosen}
        aria-label={[title, ...details].join(', ')}
        onPress={onPress}
        className="min-h-14 flex-1 flex-row items-center gap-3 px-4 py-2 active:opacity-60"
      >
        {glyph && <Icon glyph={glyph} tone={isChosen === false ? 'muted' : 'primary'} />}
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          {details.map((detail, index) => (
            <Text key={index} variant="small" tone="muted">
              {detail}
            </Text>
          ))}
        </View>
        {!control && !isRadio && <Icon glyph={ChevronRight} tone="muted" />}
      </Pressable>
      {control && <View className="pr-3">{control}</View>}
    </View>
  );
}
