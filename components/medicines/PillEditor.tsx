import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecurrenceFields } from '@/components/reminders/RecurrenceFields';
import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { Toggle } from '@/components/ui/Toggle';
import { usePillForm } from '@/hooks/medicines/use-pill-form';
import { type Medicine, stateAt } from '@/src/domain/medicines/medicine';
import { medicineText } from '@/src/i18n/medicines/dose-text';
import type { Profile } from '@/src/validators/records';
import { REPEATS } from '@/src/validators/reminders/recurrence-form';

import { PillDose } from './PillDose';
import { EffectLine, StartCard } from './PillEffect';
import { PillNameField } from './PillNameField';
import { PillTimes } from './PillTimes';

export function PillEditor({ profile, pill }: { profile: Profile; pill?: Medicine }): ReactNode {
  const { t } = useTranslation();
  const form = usePillForm(profile, pill);
  const { values, errors, namesake, effect } = form;
  const deletion = pill && {
    label: t('pills.delete'),
    title: t('pills.deleteTitle', { name: pill.name }),
    body: t('pills.deleteBody'),
    run: form.remove,
  };
  return (
    <FormScreen
      title={t(pill ? 'pills.edit' : 'pills.add')}
      form={form}
      deletion={deletion}
      aboveSave={effect && <EffectLine effect={effect} />}
    >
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
        {namesake && (
          <Toggle
            label={t('pills.secondEntry')}
            hint={t('pills.secondEntryHint', { label: medicineText(stateAt(namesake, Infinity)) })}
            isOn={values.isSecondEntry}
            onChange={(isOn) => form.set('isSecondEntry', isOn)}
          />
        )}
        <PillDose form={form} />
        <Toggle
          label={t('pills.active')}
          hint={t('pills.activeHint')}
          isOn={values.active}
          onChange={(active) => form.set('active', active)}
        />
      </Card>
      <Card title={t('pills.times')}>
        <PillTimes
          times={values.times}
          hasDoses={values.amountKind === 'byTime'}
          showsProblems={errors.times !== undefined}
          onChange={(times) => form.set('times', times)}
        />
        {values.times.length > 0 && (
          <>
            <RecurrenceFields form={form} repeats={REPEATS} />
            <Toggle
              label={t('reminders.followUp')}
              hint={t('reminders.followUpHint')}
              isOn={values.followUp}
              onChange={(followUp) => form.set('followUp', followUp)}
            />
          </>
        )}
      </Card>
      {effect && <StartCard form={form} effect={effect} />}
    </FormScreen>
  );
}
