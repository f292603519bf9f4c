import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, type Tone } from '@/components/ui/Text';
import { useIsTextLarge } from '@/hooks/ui/use-large-text';

interface Props {
  name: 'average' | 'inRange' | 'count' | 'min' | 'max' | 'lows' | 'sd' | 'cv';
  value: string;
  tone?: Tone;
}

/** Three to a row on a phone, and six on a tablet; with large text, two and three. */
export function Figure({ name, value, tone }: Props): ReactNode {
  const { t } = useTranslation();
  const width = useIsTextLarge() ? 'min-w-[45%] md:min-w-[28%]' : 'min-w-[28%] md:min-w-[14%]';
  return (
    <View accessible testID={`stat-${name}`} className={`max-w-full ${width}`}>
      <Text variant="small" tone="muted">
        {t(`charts.stats.${name}`)}
      </Text>
      <Text variant="figure" tone={tone}>
        {value}
      </Text>
    </View>
  );
}
