import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Segments } from '@/components/ui/Choices';
import { SaveBar } from '@/components/ui/SaveBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useAccount, useSignInForm } from '@/hooks/account/use-account';

import { PasswordField } from './PasswordField';
import { SignInQuestionDialog } from './SignInQuestionDialog';

const MODES = ['existing', 'new'] as const;
const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

export function SignInForm(): ReactNode {
  const { t } = useTranslation();
  const hasExpired = useAccount()?.session === 'expired';
  const [mode, setMode] = useState<(typeof MODES)[number]>('existing');
  const { form, waiting } = useSignInForm(mode === 'new');
  return (
    <Screen
      title={t('account.signIn.title')}
      footer={<SaveBar form={form} label={t(`account.signIn.${mode}.submit`)} />}
    >
      {hasExpired ? (
        <Banner kind="warning" message={t('account.failure.signedOut')} />
      ) : (
        <Text tone="muted">{t('account.signIn.intro')}</Text>
      )}
      <Segments<(typeof MODES)[number]>
        label={t('account.title')}
        options={MODES.map((value) => ({ value, label: t(`account.signIn.${value}.choice`) }))}
        value={mode}
        onChange={setMode}
      />
      <Card>
        <TextField
          {...AS_TYPED}
          label={t('account.email')}
          inputMode="email"
          autoComplete="email"
          value={form.values.email}
          error={form.errors.email}
          onChangeText={(text) => form.set('email', text)}
        />
        <PasswordField form={form} isNew={mode === 'new'} onSubmit={() => void form.submit()} />
        <TextField
          {...AS_TYPED}
          label={t('account.server')}
          hint={t('account.signIn.serverHint')}
          inputMode="url"
          value={form.values.server}
          error={form.errors.server}
          onChangeText={(text) => form.set('server', text)}
        />
      </Card>
      {waiting && <SignInQuestionDialog {...waiting} />}
    </Screen>
  );
}
