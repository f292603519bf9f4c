import { type Form, useForm } from '@/hooks/forms/use-form';
import { useStore } from '@/hooks/storage/use-store';
import { useToast } from '@/hooks/ui/use-toast';
import { accountFailureText } from '@/services/account/failure-text';
import { withSession } from '@/services/account/session';
import { failedWith } from '@/services/api/request';
import { t } from '@/src/i18n';
import { passwordChangeFormSchema } from '@/src/validators/account/account-form';
import type { PasswordChange } from '@/src/validators/api';

export function usePasswordForm(): Form<PasswordChange> {
  const store = useStore();
  const toast = useToast();
  return useForm({
    initial: { password: '', newPassword: '' },
    schema: passwordChangeFormSchema,
    describeFailure: (error) =>
      failedWith(error, 'wrongPassword') ? t('account.passwordChange.currentIsWrong') : accountFailureText(error),
    async save(change) {
      await withSession(store, (api) => api.changePassword(change));
      toast.show({ message: t('account.passwordChange.done') });
    },
  });
}
