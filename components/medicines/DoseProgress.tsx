import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/ui/use-format';
import type { DoseCounts } from '@/src/domain/medicines/doses';
import { doseCountText } from '@/src/i18n/schedule-text';

export function DoseProgress({ counts }: { counts: DoseCounts }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { taken, skipped, due } = counts;
  if (due === 0) return null;
  return (
    <Card>
      <View className="gap-2">
        <Text variant="strong">{doseCountText(counts, format)}</Text>
        <View
          role="progressbar"
          aria-label={t('doses.progressLabel')}
          aria-valuemin={0}
          aria-valuemax={due}
          aria-valuenow={taken}
          className="h-2 flex-row overflow-hidden rounded-full bg-divider"
        >
          <View className="bg-inRange" style={{ width: `${(100 * taken) / due}%` }} />
          <View className="bg-outline" style={{ width: `${(100 * skipped) / due}%` }} />
        </View>
      </View>
    </Card>
  );
}
