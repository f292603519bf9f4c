import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useIsSignedIn } from '@/hooks/account/use-account';
import { appleInstallState, useInstallPrompt } from '@/hooks/browser/use-erasure-risk';

import { SaveBackupButton } from './SaveBackupButton';

interface Props {
  onAppleInstall(): void;
  onDecline(): void;
  onClose(): void;
}

export function SafeguardsDialog({ onAppleInstall, onDecline, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const prompt = useInstallPrompt();
  const isSignedIn = useIsSignedIn();
  const closeAnd = (act: () => void) => (): void => {
    onClose();
    act();
  };
  const install = appleInstallState() === 'inBrowser' ? onAppleInstall : prompt && closeAnd(prompt);
  const signIn = closeAnd(() => router.navigate('/sign-in'));
  return (
    <Dialog title={t('browser.erasure.title')} closeLabel={t('browser.erasure.close')} onClose={onClose}>
      <Text className="mb-1">{t('browser.erasure.body')}</Text>
      {install && <Button kind="secondary" label={t('browser.erasure.install')} onPress={install} />}
      {!isSignedIn && <Button kind="secondary" label={t('browser.erasure.signIn')} onPress={signIn} />}
      <SaveBackupButton />
      <Button kind="quiet" label={t('browser.erasure.decline')} onPress={closeAnd(onDecline)} />
    </Dialog>
  );
}
