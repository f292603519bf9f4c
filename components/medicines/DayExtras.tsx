import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { openDose } from '@/hooks/medicines/use-dose-form';
import { useEntryTitle } from '@/hooks/medicines/use-doses';
import { usePills } from '@/hooks/medicines/use-pills';
import { useActiveProfile } from '@/hooks/profiles/use-profiles';
import type { DoseStatus } from '@/src/domain/medicines/doses';
import { stateAt } from '@/src/domain/medicines/medicine';
import { medicineText } from '@/src/i18n/medicines/dose-text';

import { DoseRow } from './DoseRow';
import { TakeNow } from './TakeNow';

/** Under a day's checklist: what was taken besides, and the ways to add to it for the active person. */
export function DayExtras({
  day,
  isToday,
  extras,
}: {
  day: number;
  isToday: boolean;
  extras: readonly DoseStatus[];
}): ReactNode {
  const { t } = useTranslation();
  const profile = useActiveProfile();
  const pills = usePills(profile.id);
  const titleOf = useEntryTitle();
  const [isChoosing, setIsChoosing] = useState(false);
  const asNeeded = pills.filter(
    (pill) => isToday && stateAt(pill, Infinity).active && stateAt(pill, Infinity).times.length === 0,
  );
  const add = (pillId: string): void => {
    setIsChoosing(false);
    openDose({ pillId, day });
  };
  return (
    <View className="gap-3 px-4 pb-4">
      {extras.length > 0 && (
        <Card flush title={t('doses.alsoTaken')}>
          {extras.map((dose) => (
            <DoseRow key={dose.record?.id} showsWhen dose={dose} when={titleOf(dose)} />
          ))}
        </Card>
      )}
      {asNeeded.length > 0 && (
        <Card flush title={t('doses.asNeededFor', { name: profile.name })}>
          {asNeeded.map((pill) => (
            <TakeNow key={pill.id} medicine={pill} title={medicineText(stateAt(pill, Infinity))} />
          ))}
        </Card>
      )}
      {pills.length > 0 && (
        <Button
          kind="secondary"
          glyph={Plus}
          label={t('doses.add')}
          onPress={() => (pills.length === 1 ? add(pills[0].id) : setIsChoosing(true))}
        />
      )}
      {isChoosing && (
        <Dialog title={t('doses.addFor', { name: profile.name })} onClose={() => setIsChoosing(false)}>
          {pills.map((pill) => (
            <Button
              key={pill.id}
              kind="secondary"
              label={medicineText(stateAt(pill, Infinity))}
              onPress={() => add(pill.id)}
            />
          ))}
        </Dialog>
      )}
    </View>
  );
}
