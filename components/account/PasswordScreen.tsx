import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useIsSignedIn } from '@/hooks/account/use-account';
import { usePasswordForm } from '@/hooks/account/use-password-form';

import { PasswordField } from './PasswordField';
import { SignedOutNotice } from './SignedOutNotice';

export function PasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const form = usePasswordForm();
  if (!useIsSignedIn()) {
    return (
      <Screen title={t('account.passwordChange.title')}>
        <SignedOutNotice />
      </Screen>
    );
  }
  return (
    <FormScreen title={t('account.passwordChange.title')} form={form}>
      <Text tone="muted">{t('account.passwordChange.intro')}</Text>
      <Card>
        <PasswordField form={form} field="password" label={t('account.passwordChange.current')} />
        <PasswordField form={form} field="newPassword" label={t('account.passwordChange.new')} isNew />
      </Card>
    </FormScreen>
  );
}
