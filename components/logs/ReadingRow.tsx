import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Tablets from 'lucide-react-native/icons/tablets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { openReadingEditor } from '@/hooks/logs/open-editors';
import { useFormat } from '@/hooks/ui/use-format';
import { useTextScale } from '@/hooks/ui/use-text-scale';
import { bandOf } from '@/src/domain/readings/bands';
import { weightScales } from '@/src/domain/readings/units';
import { minuteOfDay, wallTimeOf } from '@/src/domain/time/wall-clock';
import { glucoseText } from '@/src/i18n/glucose-text';
import type { Profile, Reading } from '@/src/validators/records';

import { ReadingValue } from './ReadingValue';

export interface ReadingRowProps {
  reading: Reading;
  profile: Profile;
  pillsText: string;
  /** Among search results, where the match may be anywhere in it. */
  showsWholeNote?: boolean;
  onMenu(reading: Reading): void;
  /** A mouse reports the end of a swipe as a press. */
  isSwiping: boolean;
}

const PILL_ICON_SIZE = 18;

function PillsTaken({ text }: { text: string }): ReactNode {
  return (
    <View className="shrink flex-row items-center gap-1">
      <Icon glyph={Tablets} tone="secondary" size={PILL_ICON_SIZE * useTextScale()} />
      <Text variant="small" tone="secondary" className="shrink">
        {text}
      </Text>
    </View>
  );
}

export function ReadingRow({
  reading,
  profile,
  pillsText,
  showsWholeNote,
  onMenu,
  isSwiping,
}: ReadingRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const period = t(`readings.period.${reading.period}`);
  const time = format.time(minuteOfDay(wallTimeOf(reading)));
  const weight = reading.weightKg === null ? '' : format.quantity(reading.weightKg, weightScales[profile.weightSystem]);
  const extras = [weight, reading.note].filter(Boolean).join(' · ');
  const hasPills = reading.pillIds.length > 0 || pillsText !== '';
  const band = t(`readings.band.${bandOf(reading, profile)}`);
  const name = [glucoseText(reading, profile.glucoseUnit, format), band, period, time].join(', ');
  const edit = (): void => openReadingEditor({ profile, id: reading.id });

  return (
    <View className="mx-4 mb-2 flex-row items-center rounded-2xl border border-divider bg-card">
      <Pressable
        role="button"
        testID="reading"
        aria-label={[name, hasPills && t('readings.pillsTaken'), pillsText, extras].filter(Boolean).join(', ')}
        onPress={() => isSwiping || edit()}
        className="flex-1 gap-0.5 py-2 pl-4 active:opacity-60"
      >
        <ReadingValue reading={reading} profile={profile} />
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="small" className="shrink">{`${period} · ${time}`}</Text>
          {hasPills && <PillsTaken text={pillsText || t('readings.pills')} />}
        </View>
        {extras !== '' && (
          <Text variant="small" tone="muted" numberOfLines={showsWholeNote ? undefined : 1}>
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
