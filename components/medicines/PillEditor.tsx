import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecurrenceFields } from '@/components/reminders/RecurrenceFields';
import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/Choices';
import { FormScreen } from '@/components/ui/FormScreen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Toggle } from '@/components/ui/Toggle';
import { usePillForm } from '@/hooks/medicines/use-pill-form';
import { useSilentTimes } from '@/hooks/medicines/use-pills';
import { pillText } from '@/src/i18n/phrases';
import type { Pill, Profile } from '@/src/validators/records';
import { REPEATS } from '@/src/validators/reminders/recurrence-form';

import { PillNameField } from './PillNameField';
import { PillTimes } from './PillTimes';

export function PillEditor({ profile, pill }: { profile: Profile; pill?: Pill }): ReactNode {
  const { t } = useTranslation();
  const form = usePillForm(profile, pill);
  const silentTimesOf = useSilentTimes();
  const { values, errors, namesake, replacedLabel } = form;
  const past = values.isCorrection ? 'correct' : 'keep';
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
        {namesake && (
          <Toggle
            label={t('pills.secondEntry')}
            hint={t('pills.secondEntryHint', { label: pillText(namesake) })}
            isOn={values.isSecondEntry}
            onChange={(isOn) => form.set('isSecondEntry', isOn)}
          />
        )}
        <TextField
          label={t('pills.dose')}
          hint={t('pills.doseExample')}
          value={values.dose}
          error={errors.dose}
          onChangeText={(dose) => form.set('dose', dose)}
        />
        {replacedLabel && (
          <ChoiceField
            paired
            label={t('pills.past.label')}
            hint={t(`pills.past.${past}Hint`, { label: pillText(replacedLabel) })}
            options={(['keep', 'correct'] as const).map((value) => ({ value, label: t(`pills.past.${value}`) }))}
            value={past}
            onChange={(choice) => form.set('isCorrection', choice === 'correct')}
          />
        )}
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
          silentTimes={pill ? silentTimesOf(pill) : []}
          showsProblems={errors.times !== undefined}
          onChange={(times) => form.set('times', times)}
        />
        {pill?.times.some((time) => !values.times.includes(time)) && values.times.length > 0 && (
          <Text variant="small" tone="muted">
            {t('pills.movedHint')}
          </Text>
        )}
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
    </FormScreen>
  );
}
