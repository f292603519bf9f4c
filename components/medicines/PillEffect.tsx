import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/Choices';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Text } from '@/components/ui/Text';
import type { PillEffect, PillForm } from '@/hooks/medicines/use-pill-form';
import { useToday, useWallNow } from '@/hooks/ui/use-clock';
import { useFormat } from '@/hooks/ui/use-format';
import { whenText } from '@/src/i18n/medicines/dose-text';
import { effectText } from '@/src/i18n/medicines/effect-text';
import { STARTS } from '@/src/validators/medicines/pill-form';

/** Stands above Save, so that it is in sight whatever has been scrolled to. */
export function EffectLine({ effect }: { effect: PillEffect }): ReactNode {
  const text = effectText(effect, useWallNow(), useFormat());
  if (!text) return null;
  return (
    <Text variant="small" role="status" testID="effect" className="font-bold">
      {text}
    </Text>
  );
}

/** When a change starts, and with which dose. */
export function StartCard({ form, effect }: { form: PillForm; effect: PillEffect }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { start, startDate } = form.values;
  return (
    <Card>
      <ChoiceField
        label={t('pills.start.label')}
        hint={t(`pills.start.${start}Hint`)}
        options={STARTS.map((value) => ({ value, label: t(`pills.start.${value}`) }))}
        value={start}
        onChange={(chosen) => form.set('start', chosen)}
      />
      {start === 'date' && (
        <DateTimeField
          mode="date"
          label={t('pills.start.dateField')}
          value={startDate}
          error={form.errors.startDate}
          onChange={(date) => form.set('startDate', date)}
        />
      )}
      {effect.options.length > 1 && effect.options.includes(effect.next) && (
        <ChoiceField
          label={t('pills.start.nextDose')}
          options={effect.options.map((value) => ({ value, label: whenText(value, today, format, true) }))}
          value={effect.next}
          onChange={(firstDue) => form.set('firstDue', firstDue)}
        />
      )}
    </Card>
  );
}
