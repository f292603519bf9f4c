import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { MultiChoiceField } from '@/components/ui/Choices';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import type { Search } from '@/hooks/logs/use-find';
import { PERIODS } from '@/src/domain/readings/periods';

import { GoToDateDialog } from './GoToDateDialog';

interface Props {
  search: Search;
  onChange(changed: Partial<Search>): void;
}

const OUT_OF_RANGE = ['low', 'high'] as const;
const MAX_TEXT_LENGTH = 200;

export function FindControls({ search, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<'period' | 'date' | null>(null);
  const close = (): void => setDialog(null);
  const { periods } = search;
  const periodLabel =
    periods.length === 1 ? t(`readings.period.${periods[0]}`) : t('readings.find.periods', { count: periods.length });
  return (
    <View className="gap-3">
      <TextField
        label={t('readings.find.text')}
        value={search.text}
        onChangeText={(text) => onChange({ text })}
        maxLength={MAX_TEXT_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
      />
      <View className="flex-row flex-wrap items-end gap-2">
        <MultiChoiceField
          label={t('readings.find.only')}
          options={OUT_OF_RANGE.map((value) => ({ value, label: t(`readings.band.${value}`) }))}
          values={search.bands}
          onChange={(bands) => onChange({ bands })}
        />
        <Button grow kind="secondary" label={periodLabel} onPress={() => setDialog('period')} />
        <Button
          grow
          kind="secondary"
          glyph={CalendarDays}
          label={t('readings.find.goToDate')}
          onPress={() => setDialog('date')}
        />
      </View>
      {dialog === 'period' && (
        <Dialog title={t('readings.find.only')} closeLabel={t('readings.find.done')} onClose={close}>
          <MultiChoiceField
            label={t('readings.editor.period')}
            options={PERIODS.map((value) => ({ value, label: t(`readings.period.${value}`) }))}
            values={periods}
            onChange={(chosen) => onChange({ periods: chosen })}
          />
        </Dialog>
      )}
      {dialog === 'date' && (
        <GoToDateDialog
          day={search.lastDay}
          onGo={(lastDay) => onChange({ firstDay: undefined, lastDay })}
          onClose={close}
        />
      )}
    </View>
  );
}
