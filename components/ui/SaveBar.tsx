import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Form } from '@/hooks/forms/use-form';
import { useIsSlow } from '@/hooks/ui/use-is-slow';

import { Banner } from './Banner';
import { Button } from './Button';
import { Text } from './Text';

interface Props<Values> {
  form: Form<Values>;
  label?: string;
  onSaved?(): void;
  /** For a form with more than one way to submit. */
  onPress?(): void;
  /** Another button, before Save. */
  children?: ReactNode;
}

/** The Save button with whatever stopped it. The field at fault may be scrolled out of view, so the bar says so too. */
export function SaveBar<Values>({ form, label, onSaved, onPress, children }: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const isSlow = useIsSlow(form.isSaving);
  return (
    <>
      {form.failure !== null && <Banner kind="error" message={form.failure} />}
      {Object.keys(form.errors).length > 0 && (
        <Text variant="small" tone="low" className="text-center">
          {t('common.checkFields')}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {children}
        <Button
          grow
          label={label ?? t('common.save')}
          busy={isSlow}
          onPress={onPress ?? (() => void form.submit().then((isSaved) => isSaved && onSaved?.()))}
        />
      </View>
    </>
  );
}
