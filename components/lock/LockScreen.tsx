import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useLockState, useUnlocking } from '@/hooks/lock/use-lock';

import { CurrentPasscodePad } from './PasscodePad';

/** Keeps the hidden screens from raising the keyboard or taking Android's back button. */
function holdInput(): () => void {
  Keyboard.dismiss();
  const keyboard = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
  const leaveApp = (): boolean => {
    BackHandler.exitApp();
    return true;
  };
  const back = Platform.OS === 'android' ? BackHandler.addEventListener('hardwareBackPress', leaveApp) : undefined;
  return () => {
    keyboard.remove();
    back?.remove();
  };
}

export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const { usesBiometrics, isInFront } = useLockState();
  const { withPasscode, withBiometrics } = useUnlocking();
  const [showsHelp, setShowsHelp] = useState(false);
  const hasPrompted = useRef(false);
  useEffect(holdInput, []);
  useEffect(() => {
    // Only once: the prompt itself takes the app out of the foreground and back.
    if (!isInFront || hasPrompted.current) return;
    hasPrompted.current = true;
    withBiometrics();
  }, [isInFront, withBiometrics]);

  const screen = (
    <View className="absolute inset-0">
      <Screen kind="root" title={t('common.appName')}>
        <CurrentPasscodePad
          title={t('device.lock.enter')}
          onEnter={withPasscode}
          onBiometrics={usesBiometrics ? withBiometrics : undefined}
        />
        {showsHelp ? (
          <Banner message={t(Platform.OS === 'web' ? 'device.lock.forgotInBrowser' : 'device.lock.forgotOnPhone')} />
        ) : (
          <Button kind="quiet" label={t('device.lock.forgot')} onPress={() => setShowsHelp(true)} />
        )}
      </Screen>
    </View>
  );
  if (Platform.OS !== 'ios') return screen;
  // On iOS an open mail composer or print preview lies above the app's own views, and this lies above those.
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{screen}</FullWindowOverlay>;
}
