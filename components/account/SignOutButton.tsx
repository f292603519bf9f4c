import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnsentNote } from '@/components/sync/UnsentNote';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useAccount, useSignOut, useUnsentCount } from '@/hooks/account/use-account';

function SignOutDialog({
  email,
  isSignedIn,
  onClose,
}: {
  email: string;
  isSignedIn: boolean;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const unsent = useUnsentCount();
  const leave = (logbook: 'keep' | 'remove'): void => {
    onClose();
    void signOut.run(logbook);
  };
  return (
    <Dialog
      title={t(isSignedIn ? 'account.safekeeping.signOut.title' : 'account.safekeeping.signOut.removeTitle')}
      onClose={onClose}
    >
      <Text>
        {isSignedIn ? t('account.safekeeping.signOut.body') : t('account.safekeeping.signOut.removeBody', { email })}
      </Text>
      <UnsentNote count={unsent} email={email} />
      {isSignedIn && <Button label={t('account.safekeeping.signOut.keep')} onPress={() => leave('keep')} />}
      <Button kind="danger" label={t('account.safekeeping.signOut.remove')} onPress={() => leave('remove')} />
    </Dialog>
  );
}

/** Once signed out, it still offers to take the account's logbook off the device. */
export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const [isAsking, setIsAsking] = useState(false);
  if (!account) return null;
  const isSignedIn = account.session === 'active';
  return (
    <>
      <Button
        kind="secondary"
        label={t(isSignedIn ? 'account.signOut' : 'account.safekeeping.signOut.remove')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && <SignOutDialog email={account.email} isSignedIn={isSignedIn} onClose={() => setIsAsking(false)} />}
    </>
  );
}
