import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Band } from '@/src/domain/readings/bands';

const LOOKS = {
  low: { tint: 'bg-lowTint', glyph: ArrowDown },
  inRange: { tint: 'bg-inRangeTint', glyph: Check },
  high: { tint: 'bg-highTint', glyph: ArrowUp },
};

export function BandBadge({ band }: { band: Band }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className={`flex-row items-center gap-1 rounded-full px-2 py-0.5 ${LOOKS[band].tint}`}>
      <Icon glyph={LOOKS[band].glyph} tone={band} size={14} />
      <Text variant="tab" tone={band}>
        {t(`readings.band.${band}`)}
      </Text>
    </View>
  );
}
