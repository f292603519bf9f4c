import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

interface Props {
  title: string;
  previousLabel: string;
  nextLabel: string;
  isLatest: boolean;
  onStep(by: -1 | 1): void;
}

/** Moves a list through days or months. */
export function Stepper({ title, previousLabel, nextLabel, isLatest, onStep }: Props): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <IconButton glyph={ChevronLeft} tone="secondary" label={previousLabel} onPress={() => onStep(-1)} />
      <Text variant="strong" heading={2} aria-live="polite" className="flex-1 text-center">
        {title}
      </Text>
      <IconButton
        glyph={ChevronRight}
        tone="secondary"
        label={nextLabel}
        disabled={isLatest}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
