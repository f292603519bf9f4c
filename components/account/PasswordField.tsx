import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import type { Form } from '@/hooks/forms/use-form';
import { MIN_PASSWORD_LENGTH } from '@/src/validators/api';

interface Props<Field extends string> {
  form: Form<Record<NoInfer<Field>, string>>;
  field?: Field;
  label?: string;
  isNew?: boolean;
  onSubmit?(): void;
}

export function PasswordField<Field extends string = 'password'>(props: Props<Field>): ReactNode {
  const { t } = useTranslation();
  const { form, field = 'password' as Field, label = t('account.password'), isNew, onSubmit } = props;
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      label={label}
      hint={isNew ? t('account.signIn.passwordHint', { min: MIN_PASSWORD_LENGTH }) : undefined}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      value={form.values[field]}
      error={form.errors[field]}
      onChangeText={(text) => form.set(field, text)}
      onSubmitEditing={onSubmit}
      accessory={
        <IconButton
          label={t(isShown ? 'account.hidePassword' : 'account.showPassword')}
          glyph={isShown ? EyeOff : Eye}
          onPress={() => setIsShown(!isShown)}
        />
      }
    />
  );
}
