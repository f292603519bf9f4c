import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/use-format';
import { bandOf } from '@/src/domain/bands';
import { glucoseScales, weightScales } from '@/src/domain/units';
import { minuteOfDay, wallTimeOf } from '@/src/domain/wall-clock';
import { t } from '@/src/i18n';
import type { Profile, Reading } from '@/src/validators/records';

import { BandBadge } from './BandBadge';

interface Props {
  reading: Reading;
  profile: Profile;
  onMenu(reading: Reading): void;
  /** A mouse reports the end of a swipe as a press. */
  isSwiping: boolean;
}

export function ReadingRow({ reading, profile, onMenu, isSwiping }: Props): ReactNode {
  const format = useFormat();
  const scale = glucoseScales[profile.glucoseUnit];
  const band = bandOf(reading, profile);
  const period = t(`readings.period.${reading.period}`);
  const time = format.time(minuteOfDay(wallTimeOf(reading)));
  const weight = reading.weightKg === null ? '' : format.quantity(reading.weightKg, weightScales[profile.weightSystem]);
  const extras = [weight, reading.note].filter(Boolean).join(' · ');
  const hasPills = reading.pillIds.length > 0;
  const name = [format.quantity(reading.glucoseMgdl, scale), t(`readings.band.${band}`), period, time].join(', ');
  const edit = (): void => router.navigate({ pathname: '/reading', params: { id: reading.id, profileId: profile.id } });

  return (
    <View className="mx-4 mb-2 flex-row items-center rounded-2xl border border-divider bg-card">
      <Pressable
        role="button"
        testID="reading"
        aria-label={[name, hasPills && t('readings.pillsTaken'), extras].filter(Boolean).join(', ')}
        onPress={() => isSwiping || edit()}
        className="flex-1 gap-0.5 py-2 pl-4 active:opacity-60"
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="figure" tone={band}>
            {format.amount(reading.glucoseMgdl, scale)}
            <Text variant="small" tone="muted" className="font-normal">{` ${scale.symbol}`}</Text>
          </Text>
          <BandBadge band={band} />
        </View>
        <View className="flex-row items-center gap-2">
          <Text variant="small" className="shrink">{`${period} · ${time}`}</Text>
          {hasPills && <Icon glyph={Pill} tone="secondary" size={16} />}
        </View>
        {extras !== '' && (
          <Text variant="small" tone="muted" numberOfLines={1}>
            {extras}
          </Text>
        )}
      </Pressable>
      <IconButton
        glyph={EllipsisVertical}
        label={t('readings.actions', { reading: name })}
        onPress={() => onMenu(reading)}
      />
    </View>
  );
}
