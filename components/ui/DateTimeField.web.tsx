import { type ReactNode, useState } from 'react';

import { useScheme } from '@/hooks/ui/use-theme';

import type { DateTimeFieldProps } from './DateTimeField';
import { Field, inputBox } from './Field';
import { memoControl } from './memo-control';

export const DateTimeField = memoControl(function DateTimeField({
  mode,
  value,
  onChange,
  ...field
}: DateTimeFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field {...field}>
      <input
        type={mode}
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        value={value}
        max={mode === 'date' ? '9998-12-31' : undefined}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className={`${inputBox(isFocused, Boolean(field.error))} w-full text-base text-ink outline-none`}
        style={{ colorScheme: useScheme() }}
      />
    </Field>
  );
});
