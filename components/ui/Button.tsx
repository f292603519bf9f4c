import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useHaptics } from '@/hooks/ui/use-haptics';
import { useTapShield } from '@/hooks/ui/use-tap-shield';
import { usePalette } from '@/hooks/ui/use-theme';

import { type Glyph, Icon } from './Icon';
import { memoControl } from './memo-control';
import { PressSpring } from './PressSpring';
import { Text } from './Text';

const KINDS = {
  primary: { box: 'border-primary bg-primary', tone: 'onPrimary' },
  secondary: { box: 'border-secondary bg-transparent', tone: 'secondary' },
  danger: { box: 'border-low bg-transparent', tone: 'low' },
  quiet: { box: 'border-transparent bg-transparent', tone: 'secondary' },
} as const;

interface Props {
  label: string;
  /** Tells a screen reader which of several like buttons this is. It starts with the label. */
  spokenLabel?: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  glyph?: Glyph;
  disabled?: boolean;
  busy?: boolean;
  /** Shares a row's width with its neighbours, and wraps when large text needs the room. */
  grow?: boolean;
}

export const Button = memoControl(function Button({
  label,
  spokenLabel = label,
  onPress,
  kind = 'primary',
  glyph,
  disabled,
  busy,
  grow,
}: Props): ReactNode {
  const haptics = useHaptics();
  const shield = useTapShield();
  const palette = usePalette();
  const { box, tone } = KINDS[kind];
  return (
    <PressSpring
      grow={grow}
      role="button"
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => {
        haptics.press();
        shield.raise();
        onPress();
      }}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-2xl border-2 px-4 py-2 ${box} ${disabled ? 'opacity-40' : ''}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        glyph && <Icon glyph={glyph} tone={tone} size={20} />
      )}
      <Text variant="button" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </PressSpring>
  );
});
