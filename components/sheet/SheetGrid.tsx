import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/ui/use-format';
import { useTextScale } from '@/hooks/ui/use-text-scale';
import type { Period } from '@/src/domain/readings/periods';
import { isEmpty, type Sheet } from '@/src/domain/sheet/sheet';
import { averageText } from '@/src/i18n/glucose-text';
import type { Profile } from '@/src/validators/records';

import { SheetCellView } from './SheetCellView';

const DAY_WIDTH = 52;
/** Room for "breakfast". */
const MIN_COLUMN_WIDTH = 56;

interface LineProps {
  name: ReactNode;
  periods: readonly Period[];
  /** Where the columns do not fit side by side: this many to a line, each under its own name. */
  perLine?: number;
  children: ReactNode[];
}

function PeriodName({ period }: { period: Period }): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="tiny" tone="muted" className="text-center">
      {t(`readings.period.${period}`)}
    </Text>
  );
}

function Line({ name, periods, perLine, children }: LineProps): ReactNode {
  const dayWidth = DAY_WIDTH * useTextScale();
  return (
    <View className={`border-t border-divider px-1 ${perLine ? 'py-2' : 'flex-row py-0.5'}`}>
      <View
        className={perLine ? 'flex-row flex-wrap items-baseline gap-x-2 pb-1 pl-2' : 'justify-center pl-1'}
        style={perLine ? undefined : { width: dayWidth }}
      >
        {name}
      </View>
      <View className={`flex-row flex-wrap ${perLine ? 'gap-y-2' : 'flex-1'}`}>
        {children.map((child, column) => (
          <View
            key={column}
            className="px-px"
            style={{ width: `${Math.floor(1e4 / (perLine ?? children.length)) / 100}%` }}
          >
            {perLine !== undefined && <PeriodName period={periods[column]} />}
            {child}
          </View>
        ))}
      </View>
    </View>
  );
}

export function SheetGrid({ sheet, profile, width }: { sheet: Sheet; profile: Profile; width: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const room = width / useTextScale();
  const periods = sheet.columns.map(({ period }) => period);
  const fits = room >= DAY_WIDTH + periods.length * MIN_COLUMN_WIDTH;
  const lines = Math.ceil(periods.length / Math.max(1, Math.floor(room / (MIN_COLUMN_WIDTH + 12))));
  const layout = { periods, perLine: fits ? undefined : Math.ceil(periods.length / lines) };
  return (
    <Card flush className="overflow-hidden">
      <View className="-mt-1.5">
        {fits && (
          <Line {...layout} name={null}>
            {periods.map((period) => (
              <View key={period} className="grow justify-end py-1">
                <PeriodName period={period} />
              </View>
            ))}
          </Line>
        )}
        {sheet.rows.map(({ day, cells }) => (
          <Line
            key={day}
            {...layout}
            name={
              <>
                <Text variant="tab">{format.weekday(day)}</Text>
                <Text variant="tiny" tone="muted">
                  {format.dayAndMonth(day)}
                </Text>
              </>
            }
          >
            {cells
              .filter((cell) => fits || cell.period !== 'other' || !isEmpty(cell))
              .map((cell) => (
                <SheetCellView key={cell.period} cell={cell} profile={profile} />
              ))}
          </Line>
        ))}
        <Line {...layout} name={<Text variant="tab">{t(fits ? 'sheet.averageShort' : 'charts.stats.average')}</Text>}>
          {sheet.columns.map(({ period, stats }) => {
            const average = stats.status === 'ready' ? averageText(stats, profile.glucoseUnit, format) : '–';
            return (
              <View
                key={period}
                role="group"
                accessible
                aria-label={t('sheet.average', { period: t(`readings.period.${period}`), average })}
              >
                <Text variant="strong" testID="sheet-average" className="py-2 text-center">
                  {average}
                </Text>
              </View>
            );
          })}
        </Line>
      </View>
    </Card>
  );
}
