import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { t } from '@/src/i18n';

export const hasBiometrics = (): Promise<boolean> =>
  getEnrolledLevelAsync().then(
    (level) => level === SecurityLevel.BIOMETRIC_STRONG,
    () => false,
  );

/** The phone's own passcode is not accepted: whoever borrows the phone usually knows it. */
export const recogniseOwner = (): Promise<boolean> =>
  authenticateAsync({
    promptMessage: t('device.lock.biometricsPrompt'),
    cancelLabel: t('common.cancel'),
    fallbackLabel: '',
    disableDeviceFallback: true,
    biometricsSecurityLevel: 'strong',
  }).then(
    ({ success }) => success,
    () => false,
  );
