import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useIsSignedIn } from '@/hooks/account/use-account';
import type { Backups, PlaceName } from '@/hooks/backup/use-backup';

import { buttonState, TaskState } from './TaskState';

export function BackupCard({ name, backups }: { name: PlaceName; backups: Backups }): ReactNode {
  const { t } = useTranslation();
  const needsSignIn = !useIsSignedIn() && name === 'account';
  return (
    <Card title={t(`account.backup.${name}.title`)}>
      <Text variant="small">{t(`account.backup.${name}.about`)}</Text>
      {needsSignIn ? (
        <Button kind="secondary" label={t('account.signIn.title')} onPress={() => router.navigate('/sign-in')} />
      ) : (
        <>
          <Button
            label={t(`account.backup.${name}.backUp`)}
            {...buttonState(backups, name, 'backUp')}
            onPress={() => backups.backUp(name)}
          />
          <Button
            kind="secondary"
            label={t(`account.backup.${name}.restore`)}
            {...buttonState(backups, name, 'restore')}
            onPress={() => backups.open(name)}
          />
        </>
      )}
      <TaskState backups={backups} at={name} />
    </Card>
  );
}
