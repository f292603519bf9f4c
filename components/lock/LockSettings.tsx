import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Toggle } from '@/components/ui/Toggle';
import { useLockState } from '@/hooks/lock/use-lock';
import { useLockSettings } from '@/hooks/lock/use-lock-settings';

import { CurrentPasscodePad, PasscodePad } from './PasscodePad';

export function LockSettings(): ReactNode {
  const { t } = useTranslation();
  const { hasPasscode, usesBiometrics } = useLockState();
  const { step, canUseBiometrics, create, begin, cancel, enter, forbidBiometrics } = useLockSettings();

  if (step) {
    const pad = { title: t(`device.lock.asks.${step.asks}`), onEnter: enter };
    const problem = step.asks === 'new' && step.didDiffer ? t('device.lock.differed') : undefined;
    return (
      <>
        {step.asks === 'current' ? <CurrentPasscodePad {...pad} /> : <PasscodePad {...pad} problem={problem} />}
        <Button kind="quiet" label={t('common.cancel')} onPress={cancel} />
      </>
    );
  }
  return (
    <>
      <Card>
        <Toggle
          label={t('device.lock.toggle')}
          hint={t('device.lock.toggleHint')}
          isOn={hasPasscode}
          onChange={(isOn) => (isOn ? create() : begin('remove'))}
        />
        {hasPasscode && (canUseBiometrics || usesBiometrics) && (
          <Toggle
            label={t('device.lock.useBiometrics')}
            hint={t('device.lock.biometricsHint')}
            isOn={usesBiometrics}
            onChange={(isOn) => (isOn ? begin('biometrics') : forbidBiometrics())}
          />
        )}
        {hasPasscode && <Button kind="secondary" label={t('device.lock.change')} onPress={() => begin('change')} />}
      </Card>
      <Banner message={t('device.lock.limits')} />
    </>
  );
}
