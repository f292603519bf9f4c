import { useEffect, useState } from 'react';

import { lock } from '@/services/lock';
import { hasBiometrics, recogniseOwner } from '@/services/lock/biometrics';
import type { Grant } from '@/services/lock/lock';
import { t } from '@/src/i18n';

import { useToast } from './use-toast';

type Goal = 'change' | 'remove' | 'biometrics';

type Step =
  | { asks: 'current'; goal: Goal }
  | { asks: 'new'; grant?: Grant; didDiffer?: boolean }
  | { asks: 'again'; grant?: Grant; first: string };

export interface LockSettings {
  canUseBiometrics: boolean;
  /** Which passcode the pad is asking for, if any. */
  step: Step | null;
  create(): void;
  begin(goal: Goal): void;
  cancel(): void;
  forbidBiometrics(): void;
  /** Resolves to false when the digits were refused. */
  enter(code: string): Promise<boolean>;
}

export function useLockSettings(): LockSettings {
  const toast = useToast();
  const [step, setStep] = useState<Step | null>(null);
  const [canUseBiometrics, setCanUseBiometrics] = useState(false);
  useEffect(() => void hasBiometrics().then(setCanUseBiometrics), []);
  // A change left half done must not be finished by whoever picks the phone up.
  useEffect(() => lock.state.subscribe(() => lock.state.get().isLocked && setStep(null)), []);

  async function finish(change: Promise<void>, message: string): Promise<void> {
    await change.then(() => toast.show({ message }), toast.showFailure);
    setStep(null);
  }

  async function pursue(goal: Goal, grant: Grant): Promise<void> {
    if (goal === 'change') setStep({ asks: 'new', grant });
    else if (goal === 'remove') await finish(grant.removePasscode(), t('device.lock.removed'));
    else if (await recogniseOwner()) await finish(grant.allowBiometrics(), t('device.lock.biometricsOn'));
    else await finish(Promise.resolve(), t('device.lock.biometricsFailed'));
  }

  async function enter(code: string): Promise<boolean> {
    if (step?.asks === 'current') {
      const grant = await lock.check(code);
      if (!grant) return false;
      await pursue(step.goal, grant);
    } else if (step?.asks === 'new') setStep({ asks: 'again', grant: step.grant, first: code });
    else if (code === step?.first) {
      await finish(step.grant ? step.grant.replacePasscode(code) : lock.createPasscode(code), t('device.lock.saved'));
    } else {
      setStep({ asks: 'new', grant: step?.grant, didDiffer: true });
      return false;
    }
    return true;
  }

  return {
    canUseBiometrics,
    step,
    create: () => setStep({ asks: 'new' }),
    begin: (goal) => setStep({ asks: 'current', goal }),
    cancel: () => setStep(null),
    forbidBiometrics: () => void lock.forbidBiometrics().catch(toast.showFailure),
    enter,
  };
}
