import type { ReactNode } from 'react';

import { MultiChoiceField } from '@/components/ui/Choices';
import { usePills } from '@/hooks/use-pills';
import type { ReadingForm } from '@/hooks/use-reading-form';
import { t } from '@/src/i18n';

export function PillPicker({ form }: { form: ReadingForm }): ReactNode {
  const pills = usePills(form.profile.id);
  return (
    <MultiChoiceField
      label={t('readings.pillsTaken')}
      hint={pills.length === 0 ? t('readings.editor.noPills') : undefined}
      options={pills.map(({ id, name }) => ({ value: id, label: name }))}
      values={form.values.pillIds}
      onChange={(pillIds) => form.set('pillIds', pillIds)}
    />
  );
}
