import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useAccountDeletionForm } from '@/hooks/account/use-account';
import { useToast } from '@/hooks/ui/use-toast';

import { PasswordField } from './PasswordField';
import { SignOutButton } from './SignOutButton';

function DeletionDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const form = useAccountDeletionForm();
  const toast = useToast();
  const submit = (): void =>
    void form.submit().then((isDeleted) => isDeleted && toast.show({ message: t('account.deletion.done') }));
  return (
    <Dialog title={t('account.deletion.title')} onClose={onClose}>
      <PasswordField form={form} onSubmit={submit} />
      <Text>{t('account.deletion.body')}</Text>
      {form.failure !== null && <Banner kind="error" message={form.failure} />}
      <Button kind="danger" label={t('account.deletion.confirm')} busy={form.isSaving} onPress={submit} />
    </Dialog>
  );
}

export function AccountCard({ email, server }: { email: string; server: string }): ReactNode {
  const { t } = useTranslation();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <Card title={t('account.title')}>
      <View>
        <Text variant="strong">{email}</Text>
        <Text variant="small" tone="muted">
          {server}
        </Text>
      </View>
      <Button kind="secondary" label={t('account.links.title')} onPress={() => router.navigate('/settings/links')} />
      <Button
        kind="secondary"
        label={t('account.passwordChange.title')}
        onPress={() => router.navigate('/settings/password')}
      />
      <SignOutButton />
      <Button kind="danger" label={t('account.deletion.open')} onPress={() => setIsDeleting(true)} />
      {isDeleting && <DeletionDialog onClose={() => setIsDeleting(false)} />}
    </Card>
  );
}
