import { useEffect, useState } from 'react';

import { useToast } from '@/hooks/ui/use-toast';
import { lock } from '@/services/lock';
import { hasBiometrics, recogniseOwner } from '@/services/lock/biometrics';
import type { OwnerAccess } from '@/services/lock/lock';
import { t } from '@/src/i18n';

type Goal = 'change' | 'remove' | 'biometrics';

type Step =
  | { asks: 'current'; goal: Goal }
  | { asks: 'new'; access?: OwnerAccess; didDiffer?: boolean }
  | { asks: 'again'; access?: OwnerAccess; first: string };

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

  async function carryOut(goal: Goal, access: OwnerAccess): Promise<void> {
    if (goal === 'change') setStep({ asks: 'new', access });
    else if (goal === 'remove') await finish(access.removePasscode(), t('device.lock.removed'));
    else if (await recogniseOwner()) await finish(access.allowBiometrics(), t('device.lock.biometricsOn'));
    else await finish(Promise.resolve(), t('device.lock.biometricsFailed'));
  }

  async function enter(code: string): Promise<boolean> {
    if (step?.asks === 'current') {
      const access = await lock.check(code);
      if (!access) return false;
      await carryOut(step.goal, access);
    } else if (step?.asks === 'new') setStep({ asks: 'again', access: step.access, first: code });
    else if (code === step?.first) {
      await finish(step.access ? step.access.replacePasscode(code) : lock.createPasscode(code), t('device.lock.saved'));
    } else {
      setStep({ asks: 'new', access: step?.access, didDiffer: true });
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
