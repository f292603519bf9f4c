import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useTextScale } from '@/hooks/ui/use-text-scale';

import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { memoControl } from './memo-control';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  role: 'radio' | 'checkbox';
  label: string;
  isChosen: boolean;
  onPress(): void;
  className: string;
}

const Chip = memoControl(function Chip({ role, label, isChosen, onPress, className }: ChipProps): ReactNode {
  const colors = isChosen ? 'border-primary bg-primary' : 'border-outline bg-card';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isChosen}
      onPress={onPress}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1 rounded-xl border px-3 py-1 active:opacity-70 ${colors} ${className}`}
    >
      {role === 'checkbox' && isChosen && <Icon glyph={Check} tone="onPrimary" size={16} />}
      <Text
        variant="small"
        tone={isChosen ? 'onPrimary' : 'ink'}
        className={`min-w-0 shrink text-center ${isChosen ? 'font-bold' : ''}`}
      >
        {label}
      </Text>
    </Pressable>
  );
});

interface SingleProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  /** Two to a row, for options that come in pairs. */
  paired?: boolean;
}

/** Beyond it, half of a small phone's row is too narrow for a word. */
const LARGEST_PAIRED_TEXT = 1.6;

/** One of several, with no visible label. */
export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  paired,
}: SingleProps<Value>): ReactNode {
  const pairedWidth = useTextScale() > LARGEST_PAIRED_TEXT ? 'basis-full' : 'basis-2/5';
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isChosen={option.value === value}
          onPress={() => onChange(option.value)}
          className={paired ? `grow ${pairedWidth}` : 'grow'}
        />
      ))}
    </View>
  );
}

export function ChoiceField<Value extends string | number>({
  hint,
  error,
  className,
  ...choice
}: FieldProps & SingleProps<Value>): ReactNode {
  return (
    <Field label={choice.label} hint={hint} error={error} className={className}>
      <Segments {...choice} />
    </Field>
  );
}

interface MultipleProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange(values: Value[]): void;
}

export function MultiChoiceField<Value extends string | number>({
  options,
  values,
  onChange,
  ...field
}: MultipleProps<Value>): ReactNode {
  return (
    <Field {...field}>
      <View role="group" aria-label={field.label} className="flex-row flex-wrap gap-2">
        {options.map(({ value, label }) => {
          const isChosen = values.includes(value);
          const toggled = isChosen ? values.filter((other) => other !== value) : [...values, value];
          return (
            <Chip
              key={value}
              role="checkbox"
              label={label}
              isChosen={isChosen}
              onPress={() => onChange(toggled)}
              className=""
            />
          );
        })}
      </View>
    </Field>
  );
}
