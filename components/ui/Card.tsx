import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

const SOFT_SHADOW = { boxShadow: '0 1px 4px rgba(61, 40, 20, 0.1)' };

interface Props {
  title?: string;
  /** For rows that bring their own padding. */
  flush?: boolean;
  className?: string;
  children: ReactNode;
}

export function Card({ title, flush, className = '', children }: Props): ReactNode {
  return (
    <View
      style={SOFT_SHADOW}
      className={`rounded-2xl border border-divider bg-card ${flush ? 'py-1' : 'gap-4 p-4'} ${className}`}
    >
      {title !== undefined && (
        <Text variant="label" tone="muted" heading={2} className={flush ? 'px-4 pb-1 pt-3' : ''}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}
