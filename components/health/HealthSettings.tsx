import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/Choices';
import { Toggle } from '@/components/ui/Toggle';
import { type HealthStore, useHealthSettings } from '@/hooks/health/use-health';
import { useProfiles } from '@/hooks/profiles/use-profiles';
import { useFormat } from '@/hooks/ui/use-format';

import { ImportSummary } from './ImportSummary';

export function HealthSettings({ health }: { health: HealthStore }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const profiles = useProfiles();
  const settings = useHealthSettings(health);
  const { storeName: store, profileId, isOn, denied, waiting, busyWith, imported } = settings;
  return (
    <>
      <Card>
        <ChoiceField
          label={t('device.health.owner')}
          hint={t('device.health.ownerHint')}
          options={profiles.map(({ id, name }) => ({ value: id, label: name }))}
          value={profileId}
          onChange={settings.linkTo}
        />
        {(['write', 'read'] as const).map((access) => (
          <Toggle
            key={access}
            label={t(`device.health.${access}`, { store })}
            hint={t(`device.health.${access}Hint`)}
            isOn={isOn[access]}
            disabled={profileId === null || busyWith !== null}
            onChange={(wanted) => settings.turn(access, wanted)}
          />
        ))}
      </Card>
      {denied && (
        <Banner
          kind="warning"
          message={`${t(`device.health.denied.${denied}`, { store })} ${t(`device.health.howToAllow.${settings.platform}`)}`}
          action={{ label: t('device.health.openSettings', { store }), run: health.openSettings }}
        />
      )}
      {waiting > 0 && (
        <Banner
          kind="warning"
          message={t('device.health.waiting', { count: waiting, shown: format.number(waiting), store })}
          action={{ label: t('common.tryAgain'), run: settings.retryWrites }}
        />
      )}
      <Button
        label={t('device.health.import', { store })}
        disabled={!isOn.read}
        busy={busyWith === 'import'}
        onPress={settings.runImport}
      />
      {imported && <ImportSummary result={imported} mayBeHidden={health.hidesReadDenial} />}
    </>
  );
}
