import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/ui/Choices';
import { TextField } from '@/components/ui/TextField';
import { Toggle } from '@/components/ui/Toggle';
import type { PillForm } from '@/hooks/medicines/use-pill-form';
import { unitOf } from '@/src/domain/medicines/amounts';
import { AMOUNT_KINDS, isInsulinIn, type PillFormValues } from '@/src/validators/medicines/pill-form';

/** How much of a pill is taken. */
export function PillDose({ form }: { form: PillForm }): ReactNode {
  const { t } = useTranslation();
  const { values, errors } = form;
  const { amountKind, times, dose } = values;
  const isInsulin = isInsulinIn(values);
  const isByTime = amountKind === 'byTime' && times.length > 0;
  const kinds = AMOUNT_KINDS.filter((kind) => kind !== 'byTime' || isByTime || times.length > 1);

  function choose(kind: PillFormValues['amountKind']): void {
    form.set('amountKind', kind);
    if (kind === 'byTime' && dose)
      form.set(
        'times',
        times.map((row) => ({ ...row, dose })),
      );
    if (kind === 'varies') form.set('dose', unitOf(dose) ?? dose);
  }

  return (
    <>
      {!isByTime && !(amountKind === 'varies' && isInsulin) && (
        <TextField
          label={t(amountKind === 'varies' ? 'pills.unit' : 'pills.dose')}
          hint={t(
            amountKind === 'varies' ? 'pills.unitExample' : isInsulin ? 'pills.insulinExample' : 'pills.doseExample',
          )}
          value={dose}
          error={errors.dose}
          onChangeText={(text) => form.set('dose', text)}
        />
      )}
      <ChoiceField
        label={t('pills.amount.label')}
        hint={amountKind === 'same' ? undefined : t(`pills.amount.${amountKind}Hint`)}
        options={kinds.map((value) => ({ value, label: t(`pills.amount.${value}`) }))}
        value={kinds.includes(amountKind) ? amountKind : 'same'}
        onChange={choose}
      />
      <Toggle
        label={t('pills.insulin')}
        hint={t('pills.insulinHint')}
        isOn={isInsulin}
        onChange={(isOn) => form.set('isInsulin', isOn)}
      />
    </>
  );
}
