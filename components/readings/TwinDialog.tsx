import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import type { TwinQuestion } from '@/hooks/readings/use-twin-question';
import { useFormat } from '@/hooks/ui/use-format';
import type { GlucoseUnit } from '@/src/domain/readings/units';
import { entryText } from '@/src/i18n/reading-entry-text';

export function TwinDialog({ twin, answer, unit }: TwinQuestion & { unit: GlucoseUnit }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Dialog
      title={t('readings.entry.twin.title')}
      closeLabel={t('readings.entry.twin.cancel')}
      onClose={() => answer(false)}
    >
      <Text className="mb-1">{t('readings.entry.twin.body', { reading: entryText(twin, unit, format) })}</Text>
      <Button kind="secondary" label={t('readings.entry.twin.confirm')} onPress={() => answer(true)} />
    </Dialog>
  );
}
