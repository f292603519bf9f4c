import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TickFields } from '@/components/medicines/TickFields';
import { MultiChoiceField } from '@/components/ui/Choices';
import { useCurrentPillId, useTickablePills } from '@/hooks/medicines/use-ticks';
import { useWallNow } from '@/hooks/ui/use-clock';
import type { Ticks } from '@/src/domain/medicines/due-choices';
import { labelAt } from '@/src/domain/medicines/medicine';
import { pillText } from '@/src/i18n/phrases';
import { typedWallTime } from '@/src/validators/medicines/dose-form';
import type { ReadingFormValues } from '@/src/validators/readings/reading-form';
import type { Reading } from '@/src/validators/records';

interface Props {
  profileId: string;
  reading?: Reading;
  values: Pick<ReadingFormValues, 'date' | 'time' | 'pillIds' | 'ticks'>;
  onChange(pillIds: string[], ticks: Ticks): void;
}

export function PillPicker({ profileId, reading, values, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const wallNow = useWallNow();
  const wallTime = typedWallTime(values) ?? wallNow;
  const pills = useTickablePills(profileId, wallTime, reading);
  const pillIds = values.pillIds.map(useCurrentPillId());
  const { ticks = {} } = values;

  function choose(ids: string[]): void {
    const next = Object.fromEntries(Object.entries(ticks).filter(([id]) => ids.includes(id)));
    for (const pill of pills.filter(({ id }) => ids.includes(id) && !pillIds.includes(id))) {
      const { name, dose } = labelAt(pill, wallTime);
      next[pill.id] = { shown: { name, dose } };
    }
    onChange(ids, next);
  }

  if (pills.length === 0) return null;
  return (
    <>
      <MultiChoiceField
        label={t('readings.pillsTaken')}
        options={pills.map((pill) => ({ value: pill.id, label: pillText(labelAt(pill, wallTime)) }))}
        values={pillIds}
        onChange={choose}
      />
      {pills
        .filter(({ id }) => pillIds.includes(id))
        .map((pill) => (
          <TickFields
            key={pill.id}
            medicine={pill}
            wallTime={wallTime}
            reading={reading}
            tick={ticks[pill.id]}
            onChange={(tick) => onChange(values.pillIds, { ...ticks, [pill.id]: tick })}
            onUntick={() => choose(pillIds.filter((id) => id !== pill.id))}
          />
        ))}
    </>
  );
}
