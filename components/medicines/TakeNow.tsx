import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useTakeNow } from '@/hooks/medicines/use-dose-form';
import { useRecentlyTaken } from '@/hooks/medicines/use-doses';
import { useToday } from '@/hooks/ui/use-clock';
import { useFormat } from '@/hooks/ui/use-format';
import type { Medicine } from '@/src/domain/medicines/medicine';
import { dayOf } from '@/src/domain/time/wall-clock';
import { whenText } from '@/src/i18n/medicines/dose-text';

/** "Last taken 14:10, 2 today", and the button beside it. */
export function TakeNow({ medicine, title }: { medicine: Medicine; title?: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const takeNow = useTakeNow();
  const taken = useRecentlyTaken(medicine.profileId)?.filter(({ pillId }) => pillId === medicine.id) ?? [];
  const last = taken.at(-1);
  const count = taken.filter(({ wallTime }) => dayOf(wallTime) === today).length;
  const action = t('doses.takeNow');
  return (
    <View className="flex-row flex-wrap items-center justify-end pl-4">
      <View className="min-w-32 flex-1">
        {title && <Text variant="strong">{title}</Text>}
        {last && (
          <Text variant="small" tone="muted">
            {t(count > 0 ? 'doses.lastTakenToday' : 'doses.lastTaken', {
              when: whenText(last.wallTime, today, format),
              count,
            })}
          </Text>
        )}
      </View>
      <Button
        kind="quiet"
        label={action}
        spokenLabel={t('doses.actionOn', { action, dose: medicine.name })}
        onPress={() => takeNow(medicine)}
      />
    </View>
  );
}
