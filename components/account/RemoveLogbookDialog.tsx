import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useAccount, useUnsentCount } from '@/hooks/account/use-account';
import { useBackups } from '@/hooks/backup/use-backup';
import { useSyncNow, useSyncStatus } from '@/hooks/sync/use-sync';
import { useFormat } from '@/hooks/ui/use-format';

interface Props {
  /** Another account is signing in, so the logbook's own cannot be synced from here. */
  isSigningIn?: boolean;
  onRemove(): void;
  onClose(): void;
}

function SyncFirst(): ReactNode {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const { isBusy, run } = useSyncNow();
  return (
    <>
      <Button label={t('account.sync.now')} busy={isBusy} onPress={run} />
      {status.state === 'error' && <Banner kind="error" message={status.message} />}
    </>
  );
}

/** The one way that a logbook leaves the device. */
export function RemoveLogbookDialog({ isSigningIn, onRemove, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const account = useAccount();
  const unsent = useUnsentCount();
  const backups = useBackups();
  function signIn(): void {
    onClose();
    router.navigate('/sign-in');
  }
  const sync =
    account?.session === 'active' ? <SyncFirst /> : <Button label={t('account.removal.signIn')} onPress={signIn} />;
  return (
    <Dialog title={t('account.removal.title')} onClose={onClose}>
      <Text>{account ? t('account.removal.owned', { email: account.email }) : t('account.removal.unowned')}</Text>
      {account && !!unsent && (
        <>
          <Banner
            kind="warning"
            message={t('account.removal.unsent', { count: unsent, shown: format.number(unsent) })}
          />
          {!isSigningIn && sync}
        </>
      )}
      <Button
        kind="secondary"
        label={t('account.backup.file.backUp')}
        busy={backups.busy !== null}
        onPress={() => backups.backUp('file')}
      />
      {backups.failure && <Banner kind="error" message={backups.failure.message} />}
      <Button
        kind="danger"
        label={t(unsent ? 'account.removal.discard' : 'account.removal.confirm')}
        disabled={unsent === undefined}
        onPress={onRemove}
      />
    </Dialog>
  );
}
