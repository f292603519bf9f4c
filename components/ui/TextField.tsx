import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useTapShield } from '@/hooks/ui/use-tap-shield';
import { usePalette } from '@/hooks/ui/use-theme';

import { Field, type FieldProps, inputBox } from './Field';
import { memoControl } from './memo-control';

interface Props extends FieldProps, Omit<TextInputProps, 'onFocus' | 'onBlur' | 'onChange'> {
  large?: boolean;
  /** Shown beside the input. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export const TextField = memoControl(function TextField({
  label,
  hint,
  error,
  className,
  large,
  accessory,
  ...input
}: Props): ReactNode {
  const shield = useTapShield();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const size = large ? 'text-2xl font-extrabold' : 'text-base';
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <View className="flex-row flex-wrap items-center gap-3">
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={palette.muted}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          onChange={shield.lower}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className={`${inputBox(isFocused, Boolean(error))} ${size} w-36 grow text-ink web:outline-none ${input.multiline ? 'min-h-20' : ''}`}
          {...input}
        />
        {accessory}
      </View>
    </Field>
  );
});
