import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BandBadge } from '@/components/readings/BandBadge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/ui/use-format';
import type { Plan } from '@/src/domain/csv/plan';
import { bandOf } from '@/src/domain/readings/bands';
import { weightScales } from '@/src/domain/readings/units';
import { glucoseText } from '@/src/i18n/glucose-text';
import type { Profile } from '@/src/validators/records';

const SHOWN = 3;

export function FirstReadings({ profile, plan }: { profile: Profile; plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const first = plan.days
    .slice(0, SHOWN)
    .flatMap((planned) => planned.fresh.slice(0, SHOWN).map((row) => ({ ...planned, row })))
    .slice(0, SHOWN);
  if (first.length === 0) return null;
  return (
    <Card title={t('csv.preview.first')}>
      {first.map(({ day, row, joinedWeights }, index) => {
        const weightKg = row.weightKg ?? joinedWeights?.get(row);
        const weight = weightKg && format.quantity(weightKg, weightScales[profile.weightSystem]);
        const extras = [weight, ...row.pills, row.note].filter(Boolean).join(' · ');
        return (
          <View key={index} accessible testID="previewed-reading" className="gap-0.5">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Text variant="title">{glucoseText(row, profile.glucoseUnit, format)}</Text>
              <BandBadge band={bandOf(row, profile)} />
            </View>
            <Text variant="small">
              {[format.date(day), format.time(row.minute), t(`readings.period.${row.period}`)].join(' · ')}
            </Text>
            {extras !== '' && (
              <Text variant="small" tone="muted" numberOfLines={2}>
                {extras}
              </Text>
            )}
          </View>
        );
      })}
    </Card>
  );
}
