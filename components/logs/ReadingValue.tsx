import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BandBadge } from '@/components/readings/BandBadge';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/ui/use-format';
import { bandOf } from '@/src/domain/readings/bands';
import { glucoseScales } from '@/src/domain/readings/units';
import { glucoseAmountText } from '@/src/i18n/glucose-text';
import type { Profile, Reading } from '@/src/validators/records';

/** The number with its unit, and its band. */
export function ReadingValue({ reading, profile }: { reading: Reading; profile: Profile }): ReactNode {
  const format = useFormat();
  const band = bandOf(reading, profile);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <Text variant="figure" tone={band}>
        {glucoseAmountText(reading, profile.glucoseUnit, format)}
        {!reading.offScale && (
          <Text
            variant="small"
            tone="muted"
            className="font-normal"
          >{` ${glucoseScales[profile.glucoseUnit].symbol}`}</Text>
        )}
      </Text>
      <BandBadge band={band} />
    </View>
  );
}
