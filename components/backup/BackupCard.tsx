import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useIsSignedIn } from '@/hooks/use-account';
import type { Backups, SourceName } from '@/hooks/use-backup';
import { t } from '@/src/i18n';

interface Props {
  name: SourceName;
  about: string;
  backups: Backups;
}

export function BackupCard({ name, about, backups }: Props): ReactNode {
  const needsSignIn = !useIsSignedIn() && name === 'account';
  const { busy, failure } = backups;
  const stateOf = (doing: 'backUp' | 'restore'): { busy: boolean; disabled: boolean } => {
    const isThisOne = busy?.at === name && busy.doing === doing;
    return { busy: isThisOne, disabled: busy !== null && !isThisOne };
  };
  return (
    <Card title={t(`account.backup.${name}.title`)}>
      <Text variant="small">{about}</Text>
      {failure?.at === name && <Banner kind="error" message={failure.message} />}
      {needsSignIn && (
        <Button kind="secondary" label={t('account.signIn.title')} onPress={() => router.navigate('/sign-in')} />
      )}
      {!needsSignIn && name !== 'replaced' && (
        <Button
          label={t(`account.backup.${name}.backUp`)}
          {...stateOf('backUp')}
          onPress={() => backups.backUp(name)}
        />
      )}
      {!needsSignIn && (
        <Button
          kind="secondary"
          label={t(`account.backup.${name}.restore`)}
          {...stateOf('restore')}
          onPress={() => backups.open(name)}
        />
      )}
    </Card>
  );
}
