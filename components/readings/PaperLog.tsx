import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { ReadingForm } from '@/hooks/readings/use-reading-form';
import { useToday } from '@/hooks/ui/use-clock';
import { useFormat } from '@/hooks/ui/use-format';
import type { Cell } from '@/src/domain/sheet/cells';
import { minuteFromText } from '@/src/domain/time/wall-clock';

interface Props {
  form: ReadingForm;
  /** Each move leaves the keyboard on the value. */
  onMove(cell: Cell): void;
}

/** Keeps the cell in view above the keyboard, and steps its day without a picker. */
export function CurrentCell({ form, onMove }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { cell } = form;
  if (!cell) return null;
  const stepBy = (days: number) => (): void => onMove({ ...cell, day: cell.day + days });
  const when = { date: format.dateWithWeekday(cell.day), time: format.time(minuteFromText(form.values.time)) };
  return (
    <View className="flex-row items-center rounded-xl border border-divider bg-card">
      <IconButton label={t('readings.entry.dayBefore')} glyph={ChevronLeft} tone="secondary" onPress={stepBy(-1)} />
      <View testID="paper-cell" aria-live="polite" className="flex-1 py-1">
        <Text variant="strong" className="text-center">
          {t(`readings.period.${cell.period}`)}
        </Text>
        <Text variant="small" className="text-center">
          {t('readings.entry.when', when)}
        </Text>
      </View>
      <IconButton
        label={t('readings.entry.dayAfter')}
        glyph={ChevronRight}
        tone="secondary"
        disabled={cell.day >= today}
        onPress={stepBy(1)}
      />
    </View>
  );
}

/** What was just saved, and the way past a blank on the paper. */
export function LastSavedAndSkip({ form, onMove }: Props): ReactNode {
  const { t } = useTranslation();
  const { lastSaved, nextCell } = form;
  useEffect(() => {
    if (lastSaved !== null) AccessibilityInfo.announceForAccessibility(lastSaved);
  }, [lastSaved]);
  return (
    <View className="-my-3 min-h-11 flex-row items-center gap-2">
      <Text variant="small" tone="inRange" role="status" className="flex-1">
        {lastSaved}
      </Text>
      {nextCell !== null && (
        // Not a Button, which would swallow the second tap of skipping two cells.
        <Pressable
          role="button"
          onPress={() => nextCell && onMove(nextCell)}
          className="min-h-11 justify-center px-3 active:opacity-60"
        >
          <Text variant="button" tone="secondary">
            {t('readings.entry.skip')}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
