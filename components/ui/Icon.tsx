import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';

import type { ColorToken } from '@/constants/colors';
import { usePalette } from '@/hooks/ui/use-theme';

/** Import each from `lucide-react-native/icons/<name>`: the package's index would bundle them all. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  tone?: ColorToken;
  size?: number;
}

const KEEP_SIZE = { flexShrink: 0 };

/** Decoration only: whatever holds it carries the label. */
export const Icon = memo(function Icon({ glyph: Shape, tone = 'ink', size = 22 }: Props): ReactNode {
  return <Shape aria-hidden color={usePalette()[tone]} size={size} strokeWidth={2.25} style={KEEP_SIZE} />;
});
