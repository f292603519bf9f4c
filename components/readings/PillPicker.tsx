import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MultiChoiceField } from '@/components/ui/Choices';
import { useDueTimeText } from '@/hooks/use-doses';
import { usePillChoices } from '@/hooks/use-pills';
import type { ReadingForm } from '@/hooks/use-reading-form';
import { pillText } from '@/src/i18n/phrases';

export function PillPicker({ form }: { form: ReadingForm }): ReactNode {
  const { t } = useTranslation();
  const timeText = useDueTimeText();
  const { pillIds } = form.values;
  const pills = usePillChoices(form.profile.id, form.values, form.reading);
  const doses = pills.flatMap(({ pillId, name, dueWallTime }) =>
    pillIds.includes(pillId) && dueWallTime !== undefined
      ? t('pills.doseAt', { name, time: timeText(dueWallTime) })
      : [],
  );
  const countsAs = doses.length > 0 ? t('pills.countsAs', { doses: doses.join(', ') }) : undefined;
  return (
    <MultiChoiceField
      label={t('readings.pillsTaken')}
      hint={pills.length === 0 ? t('readings.editor.noPills') : countsAs}
      options={pills.map((pill) => ({ value: pill.pillId, label: pillText(pill) }))}
      values={pillIds}
      onChange={(ids) => form.set('pillIds', ids)}
    />
  );
}
