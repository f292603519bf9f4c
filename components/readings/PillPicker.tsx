import type { ReactNode } from 'react';

import { MultiChoiceField } from '@/components/ui/Choices';
import { usePillChoices } from '@/hooks/use-pills';
import type { ReadingForm } from '@/hooks/use-reading-form';
import { t } from '@/src/i18n';
import { pillText } from '@/src/i18n/phrases';

export function PillPicker({ form }: { form: ReadingForm }): ReactNode {
  const pills = usePillChoices(form.profile.id, form.values.time, form.values.pillIds);
  return (
    <MultiChoiceField
      label={t('readings.pillsTaken')}
      hint={pills.length === 0 ? t('readings.editor.noPills') : undefined}
      options={pills.map((pill) => ({ value: pill.id, label: pillText(pill) }))}
      values={form.values.pillIds}
      onChange={(pillIds) => form.set('pillIds', pillIds)}
    />
  );
}
