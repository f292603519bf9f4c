import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { openReadingEditor } from '@/hooks/logs/open-editors';
import { openDay, openPart } from '@/hooks/logs/use-find';
import { useFormat } from '@/hooks/ui/use-format';
import { statsOf } from '@/src/domain/charts/stats';
import type { TakenDose } from '@/src/domain/medicines/doses';
import { bandOf } from '@/src/domain/readings/bands';
import type { SheetCell } from '@/src/domain/sheet/sheet';
import { minuteOfDay, wallTimeOf } from '@/src/domain/time/wall-clock';
import { averageText, BAND_SIGNS, glucoseAmountText } from '@/src/i18n/glucose-text';
import { takenText, unitsText } from '@/src/i18n/medicines/dose-text';
import { lowCountText, readingCountText } from '@/src/i18n/phrases';
import { entryText } from '@/src/i18n/reading-entry-text';
import type { Profile, Reading } from '@/src/validators/records';

interface Props {
  cell: SheetCell;
  profile: Profile;
}

/** More would make the row as tall as the screen. */
const MOST_SHOWN = 3;
const TARGET = 'min-h-11 grow items-center justify-center rounded-md active:opacity-60';
const TINTS = { low: 'bg-lowTint', inRange: 'bg-inRangeTint', high: 'bg-highTint' };

function Value({ reading, profile, hasTime }: { reading: Reading; profile: Profile; hasTime: boolean }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const band = bandOf(reading, profile);
  return (
    <Pressable
      role="button"
      aria-label={`${entryText(reading, profile.glucoseUnit, format)}, ${t(`readings.band.${band}`)}`}
      onPress={() => openReadingEditor({ profile, id: reading.id })}
      className={`${TARGET} ${TINTS[band]}`}
    >
      <Text variant="strong" tone={band}>
        {glucoseAmountText(reading, profile.glucoseUnit, format)}
        {band !== 'inRange' && (
          <Text variant="tiny" tone={band}>
            {BAND_SIGNS[band]}
          </Text>
        )}
      </Text>
      {hasTime && (
        <Text variant="tiny" className="text-center">
          {format.time(minuteOfDay(wallTimeOf(reading)))}
        </Text>
      )}
    </Pressable>
  );
}

function Crowd({ cell: { day, period, readings }, profile }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const stats = statsOf(readings, profile);
  if (stats.status !== 'ready') return null;
  const average = averageText(stats, profile.glucoseUnit, format);
  const lows = stats.bandCounts.low > 0 && lowCountText(stats.bandCounts.low, format);
  const [firstAt, lastAt] = [readings[0], readings[readings.length - 1]].map(wallTimeOf);
  const name = t('sheet.crowd', {
    average,
    readings: readingCountText(stats.count, format),
    period: t(`readings.period.${period}`),
    date: format.dateWithWeekday(day),
  });
  return (
    <Pressable
      role="button"
      aria-label={lows ? `${name}, ${lows}` : name}
      onPress={() => (period === 'other' ? openDay(day) : openPart({ name: period, firstAt, lastAt }))}
      className={`${TARGET} bg-page py-1`}
    >
      <Text variant="strong">{average}</Text>
      <Text variant="tiny" className="text-center">
        {t('sheet.averageOf', { shown: format.number(stats.count) })}
      </Text>
      {lows && (
        <Text variant="tiny" tone="low" className="text-center">
          {lows}
        </Text>
      )}
    </Pressable>
  );
}

function Empty({ cell: { day, period }, profile }: Props): ReactNode {
  const { t } = useTranslation();
  const date = useFormat().dateWithWeekday(day);
  return (
    <Pressable
      role="button"
      aria-label={t('sheet.add', { period: t(`readings.period.${period}`), date })}
      onPress={() => openReadingEditor({ profile, cell: { day, period } })}
      className={TARGET}
    >
      <Icon glyph={Plus} tone="outline" size={16} />
    </Pressable>
  );
}

function Insulin({ dose }: { dose: TakenDose }): ReactNode {
  const format = useFormat();
  return (
    <View accessible role="group" aria-label={`${takenText(dose, format)}, ${format.time(minuteOfDay(dose.wallTime))}`}>
      <Text variant="tiny" tone="secondary" className="text-center">
        {dose.units === null ? dose.name : unitsText(dose.units, format)}
      </Text>
    </View>
  );
}

export function SheetCellView({ cell, profile }: Props): ReactNode {
  const { readings, insulin, period } = cell;
  const hasTime = readings.length > 1 || period === 'other';
  return (
    <View testID="sheet-cell" className="grow gap-0.5">
      {readings.length === 0 ? (
        period !== 'other' && <Empty cell={cell} profile={profile} />
      ) : readings.length > MOST_SHOWN ? (
        <Crowd cell={cell} profile={profile} />
      ) : (
        readings.map((reading) => <Value key={reading.id} reading={reading} profile={profile} hasTime={hasTime} />)
      )}
      {insulin.map((dose) => (
        <Insulin key={dose.id} dose={dose} />
      ))}
    </View>
  );
}
