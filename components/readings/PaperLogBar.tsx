import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { ReadingForm } from '@/hooks/readings/use-reading-form';
import { useToday } from '@/hooks/ui/use-clock';
import { useFormat } from '@/hooks/ui/use-format';
import { dayFromText, dayToText, minuteFromText } from '@/src/domain/time/wall-clock';

/** Keeps the entry's day in view above the keyboard, and steps it without a picker. */
function EntryDay({ form }: { form: ReadingForm }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const day = dayFromText(form.values.date);
  if (Number.isNaN(day) || form.values.time === '') return null;
  const stepTo = (other: number) => (): void => form.set('date', dayToText(other));
  const time = format.time(minuteFromText(form.values.time));
  return (
    <View className="flex-row items-center rounded-xl border border-divider bg-card">
      <IconButton
        label={t('readings.entry.dayBefore')}
        glyph={ChevronLeft}
        tone="secondary"
        onPress={stepTo(day - 1)}
      />
      <Text variant="strong" aria-live="polite" className="flex-1 py-1 text-center">
        {t('readings.entry.when', { date: format.dateWithWeekday(day), time })}
      </Text>
      <IconButton
        label={t('readings.entry.dayAfter')}
        glyph={ChevronRight}
        tone="secondary"
        disabled={day >= today}
        onPress={stepTo(day + 1)}
      />
    </View>
  );
}

/** Tops the editor from the second entry of a paper log on. */
export function PaperLogBar({ form, lastSaved }: { form: ReadingForm; lastSaved: string }): ReactNode {
  useEffect(() => AccessibilityInfo.announceForAccessibility(lastSaved), [lastSaved]);
  return (
    <View className="gap-2">
      <Text variant="small" tone="inRange" role="status">
        {lastSaved}
      </Text>
      <EntryDay form={form} />
    </View>
  );
}
