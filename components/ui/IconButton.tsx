import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { ColorToken } from '@/constants/colors';

import { type Glyph, Icon } from './Icon';
import { memoControl } from './memo-control';

interface Props {
  label: string;
  glyph: Glyph;
  onPress(): void;
  tone?: ColorToken;
  disabled?: boolean;
}

export const IconButton = memoControl(function IconButton({
  label,
  glyph,
  onPress,
  tone = 'muted',
  disabled,
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-50 ${disabled ? 'opacity-30' : ''}`}
    >
      <Icon glyph={glyph} tone={tone} size={24} />
    </Pressable>
  );
});
