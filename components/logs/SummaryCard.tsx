import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DueDoses } from '@/components/medicines/DueDoses';
import { FieldRow } from '@/components/ui/FieldRow';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/ui/use-clock';
import { useFormat } from '@/hooks/ui/use-format';
import type { StatsResult } from '@/src/domain/charts/stats';
import { glucoseScales } from '@/src/domain/readings/units';
import { dayOf, minuteOfDay, wallTimeOf } from '@/src/domain/time/wall-clock';
import { offScaleNote } from '@/src/i18n/glucose-text';
import { dayText, readingCountText } from '@/src/i18n/phrases';
import type { Profile, Reading } from '@/src/validators/records';

import { ReadingValue } from './ReadingValue';

export const TINTED_CARD = 'rounded-2xl border-2 border-primaryEdge bg-primaryTint px-4';

export interface Summary {
  latest: Reading;
  week: StatsResult;
}

function Figure({ label, value, detail }: { label: string; value: string; detail: string }): ReactNode {
  return (
    <View accessible>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text variant="title">
        {value}
        <Text variant="small" tone="muted" className="font-normal">{` ${detail}`}</Text>
      </Text>
    </View>
  );
}

export function SummaryCard({ profile, latest, week }: Summary & { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const wallTime = wallTimeOf(latest);
  const scale = glucoseScales[profile.glucoseUnit];
  const note =
    week.status === 'ready'
      ? offScaleNote(week.offScaleCounts, profile.glucoseUnit, format)
      : t('readings.summary.quietWeek');
  return (
    <View testID="summary" className={`gap-2 py-3 ${TINTED_CARD}`}>
      <View>
        <Text variant="label" tone="primary" heading={2}>
          {t('readings.summary.latest')}
        </Text>
        <ReadingValue reading={latest} profile={profile} />
        <Text variant="small">{`${dayText(dayOf(wallTime), today, format)}, ${format.time(minuteOfDay(wallTime))}`}</Text>
      </View>
      {week.status === 'ready' && (
        <FieldRow>
          <Figure
            label={t('readings.summary.average')}
            value={format.amount(week.meanMgdl, scale)}
            detail={scale.symbol}
          />
          <Figure
            label={t('readings.summary.inRange')}
            value={format.percent(week.bandCounts.inRange, week.count)}
            detail={t('readings.summary.of', { readings: readingCountText(week.count, format) })}
          />
        </FieldRow>
      )}
      {note && (
        <Text variant="small" tone="muted">
          {note}
        </Text>
      )}
      <DueDoses className="-mb-2 border-t border-primaryEdge" />
    </View>
  );
}
