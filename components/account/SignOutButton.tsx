import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useAccount, useSignOut } from '@/hooks/account/use-account';

import { RemoveLogbookDialog } from './RemoveLogbookDialog';

/** Once signed out, it still offers to take the account's logbook off the device. */
export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const signOut = useSignOut();
  const [asking, setAsking] = useState<'signOut' | 'remove' | null>(null);
  if (!account) return null;
  const isSignedIn = account.session === 'active';
  const close = (): void => setAsking(null);
  const leave = (logbook: 'keep' | 'remove') => (): void => {
    close();
    void signOut.run(logbook);
  };
  return (
    <>
      <Button
        kind="secondary"
        label={t(isSignedIn ? 'account.signOut' : 'account.removal.open')}
        onPress={() => setAsking(isSignedIn ? 'signOut' : 'remove')}
      />
      {asking === 'signOut' && (
        <Dialog title={t('account.safekeeping.signOut.title')} onClose={close}>
          <Text>{t('account.safekeeping.signOut.body')}</Text>
          <Button label={t('account.safekeeping.signOut.keep')} onPress={leave('keep')} />
          <Button kind="secondary" label={t('account.removal.open')} onPress={() => setAsking('remove')} />
        </Dialog>
      )}
      {asking === 'remove' && <RemoveLogbookDialog onRemove={leave('remove')} onClose={close} />}
    </>
  );
}
