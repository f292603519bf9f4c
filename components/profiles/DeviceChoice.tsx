import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MultiChoiceField } from '@/components/ui/Choices';
import { Text } from '@/components/ui/Text';
import { useProfiles } from '@/hooks/profiles/use-profiles';
import { useDeviceChoice, useShownProfiles } from '@/hooks/profiles/use-shown-profiles';

/** For Logs, after signing in to an account that has several people. */
export function DeviceQuestion(): ReactNode {
  const { t } = useTranslation();
  const profiles = useProfiles();
  const { isToAsk, choose } = useDeviceChoice();
  if (!isToAsk) return null;
  return (
    <Card title={t('profiles.device.question')}>
      <Text variant="small">{t('profiles.device.questionHint')}</Text>
      <Button
        kind="secondary"
        label={t('profiles.device.everyone')}
        onPress={() => choose(profiles.map(({ id }) => id))}
      />
      {profiles.map(({ id, name }) => (
        <Button key={id} kind="secondary" label={t('profiles.device.only', { name })} onPress={() => choose([id])} />
      ))}
    </Card>
  );
}

export function DeviceChoice(): ReactNode {
  const { t } = useTranslation();
  const profiles = useProfiles();
  const shownIds = useShownProfiles().map(({ id }) => id);
  const { choose } = useDeviceChoice();
  if (profiles.length < 2) return null;
  return (
    <Card>
      <MultiChoiceField
        label={t('profiles.device.label')}
        hint={t('profiles.device.hint')}
        options={profiles.map(({ id, name }) => ({ value: id, label: name }))}
        values={shownIds}
        onChange={(ids) => ids.length > 0 && choose(ids)}
      />
    </Card>
  );
}
