import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Toggle } from '@/components/ui/Toggle';
import type { TargetForm } from '@/hooks/profiles/use-target-form';
import { SERIES } from '@/src/domain/readings/periods';
import { type LimitField, LIMITS, type RangeName } from '@/src/validators/profiles/target-form';

export function TargetFields({ form, whose }: { form: TargetForm; whose?: string }): ReactNode {
  const { t } = useTranslation();
  const limitFields = (name: RangeName): ReactNode =>
    LIMITS.map((limit) => {
      const field: LimitField = `${name}${limit}`;
      const label = t(`settings.target.limit${limit}`, { unit: form.unit });
      return (
        <TextField
          key={field}
          label={label}
          aria-label={name === 'general' ? label : `${t(`charts.series.${name}`)}, ${label}`}
          inputMode="decimal"
          value={form.values[field]}
          error={form.errors[field]}
          onChangeText={(text) => form.set(field, text)}
        />
      );
    });
  return (
    <>
      <Text tone="muted">{t('settings.target.intro')}</Text>
      <Card title={whose}>{limitFields('general')}</Card>
      <Card title={t('settings.target.byMeal.title')}>
        <Text variant="small" tone="muted">
          {t('settings.target.byMeal.intro')}
        </Text>
        {SERIES.map((name) => (
          <View key={name} className="gap-3">
            <Toggle
              label={t(`settings.target.byMeal.${name}`)}
              isOn={form.values[name]}
              onChange={(isOn) => form.set(name, isOn)}
            />
            {form.values[name] && limitFields(name)}
          </View>
        ))}
      </Card>
    </>
  );
}
