import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import type { Backups } from '@/hooks/backup/use-backup';
import { type Copy, useCopies } from '@/hooks/backup/use-copies';
import { useFormat } from '@/hooks/ui/use-format';
import { useMomentText } from '@/hooks/ui/use-moment-text';
import { countsText } from '@/src/i18n/count-text';

import { buttonState, TaskState } from './TaskState';

export function CopiesCard({ backups }: { backups: Backups }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const momentText = useMomentText();
  const { copies, erase, add } = useCopies();
  const [erasing, setErasing] = useState<Copy | null>(null);
  const factsOf = (copy: Copy): { when: string; counts: string } => ({
    when: momentText(copy.madeAt),
    counts: countsText(copy.counts, format),
  });
  if (copies.length === 0) return null;
  return (
    <Card title={t('account.safekeeping.copies.title')}>
      <Text variant="small">{t('account.safekeeping.copies.about')}</Text>
      {copies.map((copy) => (
        <View key={copy.id} testID="copy" className="gap-2 border-t border-divider pt-3">
          <View>
            <Text variant="strong">
              {t(`account.safekeeping.copies.${copy.holds === 'unsent' ? 'unsentAt' : 'madeAt'}`, factsOf(copy))}
            </Text>
            <Text variant="small" tone="muted">
              {factsOf(copy).counts}
            </Text>
          </View>
          <Button
            kind="secondary"
            label={t(`account.safekeeping.copies.${copy.holds === 'unsent' ? 'add' : 'bringBack'}`)}
            {...buttonState(backups, copy.id, 'restore')}
            onPress={() => (copy.holds === 'unsent' ? add(copy) : backups.open(copy))}
          />
          <Button
            kind="quiet"
            label={t('account.safekeeping.copies.erase')}
            disabled={backups.busy !== null}
            onPress={() => setErasing(copy)}
          />
          <TaskState backups={backups} at={copy.id} />
        </View>
      ))}
      {erasing && (
        <ConfirmDialog
          title={t('account.safekeeping.copies.eraseTitle')}
          body={t('account.safekeeping.copies.eraseBody', factsOf(erasing))}
          confirmLabel={t('account.safekeeping.copies.eraseConfirm')}
          onClose={() => setErasing(null)}
          onConfirm={() => {
            setErasing(null);
            erase(erasing);
          }}
        />
      )}
    </Card>
  );
}
