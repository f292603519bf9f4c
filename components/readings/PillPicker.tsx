import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MultiChoiceField } from '@/components/ui/Choices';
import { useDueTimeText } from '@/hooks/medicines/use-doses';
import { usePillChoices } from '@/hooks/medicines/use-pills';
import { pillText } from '@/src/i18n/phrases';
import type { ReadingFormValues } from '@/src/validators/readings/reading-form';
import type { Reading } from '@/src/validators/records';

interface Props {
  profileId: string;
  reading?: Reading;
  values: Pick<ReadingFormValues, 'date' | 'time' | 'pillIds'>;
  onChange(pillIds: string[]): void;
}

export function PillPicker({ profileId, reading, values, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const timeText = useDueTimeText();
  const { pillIds } = values;
  const pills = usePillChoices(profileId, values, reading);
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
      onChange={onChange}
    />
  );
}
