import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { Toggle } from '@/components/ui/Toggle';
import { usePillForm } from '@/hooks/use-pills';
import { t } from '@/src/i18n';
import type { Pill, Profile } from '@/src/validators/records';

import { PillNameField } from './PillNameField';
import { PillTimes } from './PillTimes';

export function PillEditor({ profile, pill }: { profile: Profile; pill?: Pill }): ReactNode {
  const form = usePillForm(profile.id, pill);
  const { values, errors } = form;
  const deletion = pill && {
    label: t('pills.delete'),
    title: t('pills.deleteTitle', { name: pill.name }),
    body: t('pills.deleteBody'),
    run: form.remove,
  };
  return (
    <FormScreen title={t(pill ? 'pills.edit' : 'pills.add')} form={form} deletion={deletion}>
      <Card title={t('readings.editor.forProfile', { name: profile.name })}>
        <PillNameField
          label={t('pills.name')}
          value={values.name}
          error={errors.name}
          onChange={(name, labelRef) => {
            form.set('name', name);
            form.set('labelRef', labelRef);
          }}
        />
        <TextField
          label={t('pills.dose')}
          hint={t('pills.doseExample')}
          value={values.dose}
          error={errors.dose}
          onChangeText={(dose) => form.set('dose', dose)}
        />
        <Toggle
          label={t('pills.active')}
          hint={t('pills.activeHint')}
          isOn={values.active}
          onChange={(active) => form.set('active', active)}
        />
      </Card>
      <PillTimes times={values.times} error={errors.times} onChange={(times) => form.set('times', times)} />
    </FormScreen>
  );
}
