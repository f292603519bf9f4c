import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const KINDS = {
  info: { box: 'border-divider bg-card', glyph: Info, tone: 'secondary', role: 'status' },
  warning: { box: 'border-high bg-highTint', glyph: TriangleAlert, tone: 'high', role: 'alert' },
  error: { box: 'border-low bg-lowTint', glyph: TriangleAlert, tone: 'low', role: 'alert' },
} as const;

interface Props {
  kind?: keyof typeof KINDS;
  message: string;
  action?: { label: string; run(): void };
}

export function Banner({ kind = 'info', message, action }: Props): ReactNode {
  const { box, glyph, tone, role } = KINDS[kind];
  return (
    <View className={`gap-3 rounded-xl border p-3 ${box}`}>
      <View className="flex-row gap-2">
        <Icon glyph={glyph} tone={tone} size={20} />
        <Text variant="small" role={role} className="flex-1">
          {message}
        </Text>
      </View>
      {action && <Button kind="secondary" label={action.label} onPress={action.run} />}
    </View>
  );
}
