import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useActiveProfile, useProfileActions, useProfiles } from '@/hooks/profiles/use-profiles';
import { useLatestReadings, useShownProfiles } from '@/hooks/profiles/use-shown-profiles';
import { useToday } from '@/hooks/ui/use-clock';
import { useFormat } from '@/hooks/ui/use-format';
import { bandOf } from '@/src/domain/readings/bands';
import { glucoseScales, weightScales } from '@/src/domain/readings/units';
import { wallTimeOf } from '@/src/domain/time/wall-clock';
import { glucoseText } from '@/src/i18n/glucose-text';
import { whenText } from '@/src/i18n/medicines/dose-text';
import type { Profile } from '@/src/validators/records';

interface Props {
  onChosen?(): void;
  onEdit?(id: string): void;
}

/** The profiles as a list in which a tap makes one active. */
export function ProfileChoices({ onChosen, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const active = useActiveProfile();
  const { activate } = useProfileActions();
  const [all, shown] = [useProfiles(), useShownProfiles()];
  const latest = useLatestReadings(shown);
  const format = useFormat();
  const today = useToday();

  function detailOf(profile: Profile): string {
    if (!shown.includes(profile)) return t('profiles.device.hidden');
    const reading = latest[profile.id];
    if (!reading) return `${glucoseScales[profile.glucoseUnit].symbol} · ${weightScales[profile.weightSystem].symbol}`;
    return t('profiles.latest', {
      value: glucoseText(reading, profile.glucoseUnit, format),
      band: t(`readings.band.${bandOf(reading, profile)}`),
      when: whenText(wallTimeOf(reading), today, format),
    });
  }

  return (
    <View role="radiogroup" aria-label={t('profiles.title')}>
      {(onEdit ? all : shown).map((profile) => {
        const { id, name } = profile;
        return (
          <Row
            key={id}
            title={name}
            details={[detailOf(profile)]}
            glyph={id === active.id ? CircleCheck : Circle}
            isChosen={id === active.id}
            onPress={() => {
              if (!shown.includes(profile)) return onEdit?.(id);
              activate(id);
              onChosen?.();
            }}
            control={
              onEdit && (
                <IconButton glyph={Pencil} label={t('profiles.editNamed', { name })} onPress={() => onEdit(id)} />
              )
            }
          />
        );
      })}
    </View>
  );
}
