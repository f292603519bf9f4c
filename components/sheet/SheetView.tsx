import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GoToDateDialog } from '@/components/logs/GoToDateDialog';
import { Button } from '@/components/ui/Button';
import { Pending } from '@/components/ui/Pending';
import { RangeStepper } from '@/components/ui/RangeStepper';
import { Text } from '@/components/ui/Text';
import { DAYS_ON_SHEET, useSheet } from '@/hooks/sheet/use-sheet';
import { useToday } from '@/hooks/ui/use-clock';
import { useColumnWidth } from '@/hooks/ui/use-column-width';
import { useFormat } from '@/hooks/ui/use-format';
import { statsOf } from '@/src/domain/charts/stats';
import { glucoseScales } from '@/src/domain/readings/units';
import { offScaleNote } from '@/src/i18n/glucose-text';
import type { Profile } from '@/src/validators/records';

import { ColumnsDialog } from './ColumnsDialog';
import { SheetGrid } from './SheetGrid';

/** The grid reaches this far into the screen's padding, on both sides together. */
const OVERHANG = 16;

export function SheetView({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  // The newest week has no last day, so that it moves on at midnight.
  const [lastDay, setLastDay] = useState<number>();
  const [dialog, setDialog] = useState<'columns' | 'date' | null>(null);
  const page = useSheet(profile, lastDay);
  const { width, onLayout } = useColumnWidth();
  if (page.status !== 'ready') return <Pending state={page} />;

  const { range, periods, rows } = page.data;
  const endOn = (day: number): void => setLastDay(day < today ? day : undefined);
  const cells = rows.flatMap((row) => row.cells);
  const stats = statsOf(
    cells.flatMap(({ readings }) => readings),
    profile,
  );
  const note = stats.status === 'ready' && offScaleNote(stats.offScaleCounts, profile.glucoseUnit, format);
  const close = (): void => setDialog(null);
  return (
    <View className="gap-4" onLayout={onLayout}>
      <RangeStepper
        testID="sheet-week"
        range={range}
        onEarlier={() => endOn(range.lastDay - DAYS_ON_SHEET)}
        onLater={range.lastDay < today ? () => endOn(range.lastDay + DAYS_ON_SHEET) : undefined}
        onToday={() => endOn(today)}
      />
      <View style={{ marginHorizontal: -OVERHANG / 2 }}>
        <SheetGrid sheet={page.data} profile={profile} width={width + OVERHANG} />
      </View>
      <Text variant="small" tone="muted">
        {t('sheet.key', { unit: glucoseScales[profile.glucoseUnit].symbol })}
        {note && ` * ${note}`}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button grow kind="secondary" label={t('sheet.columns.title')} onPress={() => setDialog('columns')} />
        <Button grow kind="secondary" label={t('readings.find.goToDate')} onPress={() => setDialog('date')} />
      </View>
      {dialog === 'columns' && <ColumnsDialog profile={profile} periods={periods} onClose={close} />}
      {dialog === 'date' && (
        <GoToDateDialog day={range.firstDay} onGo={(day) => endOn(day + DAYS_ON_SHEET - 1)} onClose={close} />
      )}
    </View>
  );
}
