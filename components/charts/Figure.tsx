import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, type Tone } from '@/components/ui/Text';

interface Props {
  name: 'average' | 'inRange' | 'count' | 'min' | 'max' | 'lows' | 'sd' | 'cv';
  value: string;
  tone?: Tone;
}

/** Three to a row on a phone, and six on a tablet. */
export function Figure({ name, value, tone }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible testID={`stat-${name}`} className="min-w-[28%] max-w-full md:min-w-[14%]">
      <Text variant="small" tone="muted">
        {t(`charts.stats.${name}`)}
      </Text>
      <Text variant="figure" tone={tone}>
        {value}
      </Text>
    </View>
  );
}
