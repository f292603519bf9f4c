import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, type Tone } from '@/components/ui/Text';
import { useIsTextLarge } from '@/hooks/ui/use-large-text';

interface Props {
  name: 'average' | 'inRange' | 'count' | 'min' | 'max' | 'lows' | 'sd' | 'cv' | 'veryLow' | 'veryHigh';
  /** For the two names that mention a limit. */
  limit?: string;
  value: string;
  /** The same figure for the range before. */
  before?: string;
  tone?: Tone;
}

/** Three to a row on a phone, and six on a tablet; with large text, two and three. */
export function Figure({ name, limit, value, before, tone }: Props): ReactNode {
  const { t } = useTranslation();
  const width = useIsTextLarge() ? 'min-w-[45%] md:min-w-[28%]' : 'min-w-[28%] md:min-w-[14%]';
  return (
    <View accessible className={`max-w-full ${width}`}>
      <View testID={`stat-${name}`}>
        <Text variant="small" tone="muted">
          {t(`charts.stats.${name}`, { limit: limit ?? '' })}
        </Text>
        <Text variant="figure" tone={tone}>
          {value}
        </Text>
      </View>
      {before !== undefined && (
        <Text variant="small" tone="muted" testID={`was-${name}`} className="-mt-1">
          {t('charts.stats.was', { value: before })}
        </Text>
      )}
    </View>
  );
}
