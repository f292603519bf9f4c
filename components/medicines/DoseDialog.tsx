import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MomentFields } from '@/components/readings/MomentFields';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useIsLocked } from '@/hooks/lock/use-lock';
import { type DoseDraft, useDoseDraft, useDoseForm } from '@/hooks/medicines/use-dose-form';
import { useDoseActions } from '@/hooks/medicines/use-doses';
import { useStoredPill } from '@/hooks/medicines/use-pills';
import { useProfiles } from '@/hooks/profiles/use-profiles';
import { useToday } from '@/hooks/ui/use-clock';
import { useFormat } from '@/hooks/ui/use-format';
import type { Medicine } from '@/src/domain/medicines/medicine';
import { dayFromText } from '@/src/domain/time/wall-clock';
import { whenText } from '@/src/i18n/medicines/dose-text';

import { AmountForm } from './AmountForm';
import { DueChoice } from './DueChoice';

function DoseDialog({
  medicine,
  draft,
  onClose,
}: {
  medicine: Medicine;
  draft: DoseDraft;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const actions = useDoseActions();
  const profiles = useProfiles();
  const form = useDoseForm(medicine, draft);
  const { values, errors, label, options, dueWallTime } = form;
  const { record } = draft;
  const person = profiles.length > 1 && profiles.find(({ id }) => id === medicine.profileId);
  return (
    <Dialog title={label.name} onClose={onClose}>
      {person && <Text tone="muted">{t('readings.editor.forProfile', { name: person.name })}</Text>}
      {dueWallTime !== null && options.length === 0 && (
        <Text tone="muted">{t('doses.dueAt', { when: whenText(dueWallTime, today, format) })}</Text>
      )}
      <AmountForm
        form={form}
        dose={label.dose}
        isInsulin={medicine.isInsulin}
        asked={form.question.asked}
        onSaved={onClose}
      >
        <MomentFields values={values} errors={errors} onChange={form.set} />
        <DueChoice
          label={t('doses.countsAs')}
          options={options}
          day={dayFromText(values.date)}
          value={dueWallTime}
          onChange={form.chooseDue}
        />
      </AmountForm>
      {record && (
        <Button
          kind="danger"
          label={t('doses.delete')}
          onPress={() => {
            onClose();
            actions.clear(record);
          }}
        />
      )}
    </Dialog>
  );
}

/** Shows the dose that any screen, or a notification's Taken, has opened. */
export function DoseDialogHost(): ReactNode {
  const opened = useDoseDraft();
  const medicine = useStoredPill(opened?.draft.pillId);
  if (useIsLocked() || !opened || !medicine) return null;
  const { record, due } = opened.draft;
  return (
    <DoseDialog
      key={record?.id ?? `${medicine.id} ${due?.wallTime}`}
      medicine={medicine}
      draft={opened.draft}
      onClose={opened.close}
    />
  );
}
