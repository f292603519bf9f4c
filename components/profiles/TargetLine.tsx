import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Overlay } from '@/components/ui/Overlay';
import { SaveBar } from '@/components/ui/SaveBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useTargetForm } from '@/hooks/profiles/use-target-form';
import { useFormat } from '@/hooks/ui/use-format';
import type { Targets } from '@/src/domain/readings/bands';
import { targetTexts } from '@/src/i18n/glucose-text';

import { TargetFields } from './TargetFields';

interface Props {
  targets: Targets;
  onChange(targets: Omit<Targets, 'glucoseUnit'>): void;
}

function TargetDialog({ targets, onChange, onClose }: Props & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const form = useTargetForm(targets, async (_opened, changed) => onChange(changed));
  const title = t('settings.target.title');
  return (
    <Overlay label={title} onClose={onClose}>
      <Screen
        kind="modal"
        title={title}
        footer={
          <SaveBar form={form} onSaved={onClose}>
            <Button grow kind="secondary" label={t('common.cancel')} onPress={onClose} />
          </SaveBar>
        }
      >
        <TargetFields form={form} />
      </Screen>
    </Overlay>
  );
}

/** A new profile's target in one line, since the usual one is wrong for some, as in pregnancy. */
export function TargetLine({ targets, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className="-my-2 -mr-3 flex-row flex-wrap items-center">
      <Text testID="target-line" className="grow basis-32">
        {t('profiles.target', { range: targetTexts(targets, format).join(' · ') })}
      </Text>
      <Button
        kind="quiet"
        label={t('profiles.changeTarget')}
        spokenLabel={t('profiles.changeTargetSpoken')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TargetDialog targets={targets} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </View>
  );
}
