import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import type { Form } from '@/hooks/forms/use-form';
import { useFormat } from '@/hooks/ui/use-format';
import { unitOf } from '@/src/domain/medicines/amounts';
import { amountText } from '@/src/i18n/medicines/dose-text';

interface Props {
  form: Pick<Form<{ amount: string }>, 'values' | 'errors' | 'set' | 'submit' | 'failure' | 'isSaving'>;
  dose: string;
  isInsulin: boolean;
  /** An amount that is far from the usual, and has been asked about. */
  asked: number | null;
  onSaved(): void;
  /** Further fields, between the amount and Save. */
  children?: ReactNode;
}

/** The body of a dialog that asks how much was taken. */
export function AmountForm({ form, dose, isInsulin, asked, onSaved, children }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = unitOf(dose) ?? `× ${dose}`;
  const isAsking = asked !== null && Number(form.values.amount.replace(',', '.')) === asked;
  const amount = amountText({ dose, isInsulin, amount: asked }, format);
  const save = (): void => void form.submit().then((isSaved) => isSaved && onSaved());
  return (
    <>
      <TextField
        large
        autoFocus={form.values.amount === ''}
        inputMode="decimal"
        label={isInsulin ? t('doses.amountInUnits') : unit ? t('doses.amountIn', { unit }) : t('doses.amount')}
        value={form.values.amount}
        error={form.errors.amount}
        onChangeText={(text) => form.set('amount', text)}
        onSubmitEditing={isAsking ? undefined : save}
      />
      {children}
      {isAsking && <Banner kind="warning" message={t('doses.unusual', { amount })} />}
      {form.failure && <Banner kind="error" message={form.failure} />}
      <Button
        label={isAsking ? t('doses.confirmAmount', { amount }) : t('common.save')}
        busy={form.isSaving}
        onPress={save}
      />
    </>
  );
}
