import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { Work } from '@/hooks/csv/use-csv-import';

export function WorkProgress({ work, onCancel }: { work: Work; onCancel(): void }): ReactNode {
  const { t } = useTranslation();
  const label = t(`csv.working.${work.task}`);
  const percent = Math.floor(work.done * 100);
  return (
    <>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="gap-2 py-1"
      >
        <Text variant="label">{`${label} · ${percent}%`}</Text>
        <View className="h-2 overflow-hidden rounded-full bg-divider">
          <View className="h-2 bg-primary" style={{ width: `${percent}%` }} />
        </View>
      </View>
      <Button kind="secondary" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}
