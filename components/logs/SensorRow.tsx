import Activity from 'lucide-react-native/icons/activity';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { openDay } from '@/hooks/logs/use-find';
import { useFormat } from '@/hooks/ui/use-format';
import { statsOf } from '@/src/domain/charts/stats';
import { glucoseScales } from '@/src/domain/readings/units';
import { dayOfMoment } from '@/src/domain/time/wall-clock';
import { glucoseAmountText, offScaleNote } from '@/src/i18n/glucose-text';
import { lowCountText, readingCountText } from '@/src/i18n/phrases';
import type { Profile, Reading } from '@/src/validators/records';

interface Props {
  readings: readonly Reading[];
  profile: Profile;
}

/** A sensor's day in one row, which leads to its readings. */
export const SensorRow = memo(function SensorRow({ readings, profile }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const stats = statsOf(readings, profile);
  if (stats.status !== 'ready') return null;
  const { count, bandCounts } = stats;
  const unit = profile.glucoseUnit;
  const note = offScaleNote(stats.offScaleCounts, unit, format);
  return (
    <Pressable
      role="button"
      testID="sensor-day"
      onPress={() => openDay(dayOfMoment(readings[0]))}
      className="mx-4 mb-2 flex-row items-center gap-3 rounded-2xl border border-divider bg-card py-2 pl-4 pr-3 active:opacity-60"
    >
      <Icon glyph={Activity} tone="secondary" size={20} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong">
          {t('readings.sensor.average', { value: format.quantity(stats.meanMgdl, glucoseScales[unit]) })}
        </Text>
        <Text variant="small">
          {t('readings.sensor.details', {
            readings: readingCountText(count, format),
            lowest: glucoseAmountText(stats.lowest, unit, format),
            highest: glucoseAmountText(stats.highest, unit, format),
            share: format.percent(bandCounts.inRange, count),
          })}
          {bandCounts.low > 0 && (
            <Text variant="small" tone="low" className="font-bold">{` · ${lowCountText(bandCounts.low, format)}`}</Text>
          )}
        </Text>
        {note !== undefined && (
          <Text variant="small" tone="muted">
            {note}
          </Text>
        )}
      </View>
      <Icon glyph={ChevronRight} tone="muted" />
    </Pressable>
  );
});
