import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useConflict } from '@/hooks/sync/use-conflicts';

export function ConflictCard(): ReactNode {
  const { t } = useTranslation();
  const conflict = useConflict();
  if (!conflict) return null;
  const { name, subject, field, kept, other, more } = conflict;
  return (
    <Card title={t('sync.conflict.title')}>
      <View role="status" testID="conflict" className="gap-1">
        <Text variant="small" tone="muted">
          {t('sync.conflict.about', { name, subject })}
        </Text>
        <Text variant="strong">{t('sync.conflict.kept', { field, value: kept })}</Text>
        <Text>{t('sync.conflict.other', { value: other })}</Text>
      </View>
      <Button kind="secondary" label={t('sync.conflict.keep')} onPress={conflict.keep} />
      <Button kind="secondary" label={t('sync.conflict.takeOther')} onPress={conflict.takeOther} />
      {more > 0 && (
        <Text variant="small" tone="muted">
          {t('sync.conflict.more', { count: more })}
        </Text>
      )}
    </Card>
  );
}
