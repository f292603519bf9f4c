import Delete from 'lucide-react-native/icons/delete';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, Pressable, View } from 'react-native';

import { type Glyph, Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLockState } from '@/hooks/lock/use-lock';
import { useHaptics } from '@/hooks/ui/use-haptics';
import { MAX_WRONG_TRIES, PASSCODE_LENGTH } from '@/src/domain/lock/lock';

interface KeyProps {
  label: string;
  glyph?: Glyph;
  disabled?: boolean;
  onPress(): void;
}

function Key({ label, glyph, disabled, onPress }: KeyProps): ReactNode {
  const box = glyph ? '' : 'border border-outline bg-card';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`min-h-16 w-20 items-center justify-center rounded-2xl active:opacity-50 ${box} ${disabled ? 'opacity-40' : ''}`}
    >
      {glyph ? <Icon glyph={glyph} tone="secondary" size={30} /> : <Text variant="figure">{label}</Text>}
    </Pressable>
  );
}

/** In a browser the keyboard works as well as the pad. */
function useTypedKeys(press: (key: string) => void): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const onKeyDown = ({ key, repeat, ctrlKey, metaKey, altKey }: KeyboardEvent): void => {
      if (/^(\d|Backspace)$/.test(key) && !(repeat || ctrlKey || metaKey || altKey)) press(key);
    };
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
  }, [press]);
}

interface Props {
  title: string;
  problem?: string;
  /** Shown under the problem, and not announced each time it changes. */
  countdown?: string;
  /** Resolves to false when the digits were refused. */
  onEnter(code: string): Promise<boolean>;
  onBiometrics?(): void;
}

export function PasscodePad({ title, problem, countdown, onEnter, onBiometrics }: Props): ReactNode {
  const { t } = useTranslation();
  const haptics = useHaptics();
  // State would be a render late for fast typing.
  const digits = useRef('');
  const [count, setCount] = useState(0);
  const isWaiting = countdown !== undefined;

  function hold(next: string): void {
    digits.current = next;
    setCount(next.length);
  }

  function press(key: string): void {
    if (isWaiting || digits.current.length === PASSCODE_LENGTH) return;
    haptics.press();
    hold(key === 'Backspace' ? digits.current.slice(0, -1) : digits.current + key);
    if (digits.current.length < PASSCODE_LENGTH) return;
    void onEnter(digits.current)
      .then((isAccepted) => isAccepted || haptics.refused())
      .finally(() => hold(''));
  }

  useTypedKeys(press);
  useEffect(() => {
    if (problem) AccessibilityInfo.announceForAccessibility(problem);
  }, [problem]);

  const digitKey = (digit: string): ReactNode => (
    <Key key={digit} label={digit} disabled={isWaiting} onPress={() => press(digit)} />
  );
  return (
    <View className="grow items-center justify-center gap-3">
      <Text variant="title" heading={2} className="text-center">
        {title}
      </Text>
      <View
        accessible
        role="img"
        aria-label={t('device.lock.digitsEntered', { entered: count, length: PASSCODE_LENGTH })}
        className="flex-row gap-4 py-2"
      >
        {Array.from({ length: PASSCODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`h-4 w-4 rounded-full border-2 border-primary ${index < count ? 'bg-primary' : ''}`}
          />
        ))}
      </View>
      <View className="min-h-12 items-center justify-center">
        {problem !== undefined && (
          <Text role="alert" variant="strong" tone="low" className="text-center">
            {problem}
          </Text>
        )}
        {isWaiting && <Text className="text-center">{countdown}</Text>}
      </View>
      {['123', '456', '789'].map((row) => (
        <View key={row} className="flex-row gap-3">
          {[...row].map(digitKey)}
        </View>
      ))}
      <View className="flex-row gap-3">
        {onBiometrics ? (
          <Key label={t('device.lock.useBiometrics')} glyph={Fingerprint} disabled={isWaiting} onPress={onBiometrics} />
        ) : (
          <View className="w-20" />
        )}
        {digitKey('0')}
        <Key label={t('device.lock.erase')} glyph={Delete} disabled={isWaiting} onPress={() => press('Backspace')} />
      </View>
    </View>
  );
}

/** Asks for the passcode in force, and shows the tries left and the wait. */
export function CurrentPasscodePad(props: Omit<Props, 'problem' | 'countdown'>): ReactNode {
  const { t } = useTranslation();
  const { triesLeft, waitSeconds } = useLockState();
  if (waitSeconds > 0) {
    const countdown = t('device.lock.wait', { count: waitSeconds });
    return <PasscodePad {...props} problem={t('device.lock.tooManyTries')} countdown={countdown} />;
  }
  const problem = triesLeft < MAX_WRONG_TRIES ? t('device.lock.wrong', { count: triesLeft }) : undefined;
  return <PasscodePad {...props} problem={problem} />;
}
