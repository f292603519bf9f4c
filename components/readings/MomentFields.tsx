import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/ui/DateTimeField';
import { FieldRow } from '@/components/ui/FieldRow';
import type { DateAndTime } from '@/src/validators/readings/moment-form';

interface Props {
  values: DateAndTime;
  errors: Partial<DateAndTime>;
  onChange(field: keyof DateAndTime, value: string): void;
}

export function MomentFields({ values, errors, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldRow>
      {(['date', 'time'] as const).map((mode) => (
        <DateTimeField
          key={mode}
          mode={mode}
          label={t(`common.${mode}`)}
          value={values[mode]}
          error={errors[mode]}
          onChange={(value) => onChange(mode, value)}
        />
      ))}
    </FieldRow>
  );
}
