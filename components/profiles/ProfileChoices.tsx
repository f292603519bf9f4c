import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useActiveProfile, useProfileActions, useProfiles } from '@/hooks/profiles/use-profiles';
import { glucoseScales, weightScales } from '@/src/domain/readings/units';

interface Props {
  onChosen?(): void;
  onEdit?(id: string): void;
}

/** The profiles as a list in which a tap makes one active. */
export function ProfileChoices({ onChosen, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const active = useActiveProfile();
  const { activate } = useProfileActions();
  return (
    <View role="radiogroup" aria-label={t('profiles.title')}>
      {useProfiles().map(({ id, name, glucoseUnit, weightSystem }) => (
        <Row
          key={id}
          title={name}
          details={[`${glucoseScales[glucoseUnit].symbol} · ${weightScales[weightSystem].symbol}`]}
          glyph={id === active.id ? CircleCheck : Circle}
          isChosen={id === active.id}
          onPress={() => {
            activate(id);
            onChosen?.();
          }}
          control={
            onEdit && <IconButton glyph={Pencil} label={t('profiles.editNamed', { name })} onPress={() => onEdit(id)} />
          }
        />
      ))}
    </View>
  );
}
