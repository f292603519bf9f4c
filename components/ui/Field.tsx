import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

/** A control with its label above, and its error or hint below. The control repeats the label for screen readers. */
export function Field({
  label,
  hint,
  error,
  className = '',
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  // Phones do not read out a new "alert" by themselves.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="small" tone="low" role="alert" className="font-bold">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function inputBox(isFocused: boolean, hasError: boolean): string {
  const border = hasError ? 'border-low' : isFocused ? 'border-focus' : 'border-outline';
  return `min-h-12 rounded-xl border-2 bg-card px-3 py-2 ${border}`;
}
