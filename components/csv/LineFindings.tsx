import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ReadyPreview } from '@/hooks/use-csv-import';
import { useFormat } from '@/hooks/use-format';
import { lineRuns, REMARKS, SENSOR_LIMITS_MGDL, SKIP_REASONS } from '@/src/domain/csv/findings';
import type { Plan } from '@/src/domain/csv/plan';
import { glucoseScales, weightScales } from '@/src/domain/units';
import { t } from '@/src/i18n';
import { MAX_NOTE_LENGTH, type Profile } from '@/src/validators/records';

const SHOWN_RUNS = 20;
const SHOWN_PILLS = 10;

const withMore = (list: string, more: number): string => (more > 0 ? t('csv.preview.andMore', { list, more }) : list);

function Finding({ text, count, lines }: { text: string; count?: string; lines: readonly number[] }): ReactNode {
  const where = useMemo(() => {
    const { runs, more } = lineRuns(lines, SHOWN_RUNS);
    const list = runs.map(([first, last]) => (first === last ? first : `${first}–${last}`)).join(', ');
    return t('csv.preview.lines', { count: /^\d+$/.test(list) ? 1 : 2, lines: withMore(list, more) });
  }, [lines]);
  return (
    <View accessible testID="finding" className="gap-0.5">
      <View className="flex-row gap-3">
        <Text className="flex-1">{text}</Text>
        {count !== undefined && <Text variant="strong">{count}</Text>}
      </View>
      <Text variant="small" tone="muted">
        {where}
      </Text>
    </View>
  );
}

export function Skipped({ plan: { skipped } }: { plan: Plan }): ReactNode {
  const format = useFormat();
  const reasons = SKIP_REASONS.filter((reason) => skipped[reason].length > 0);
  if (reasons.length === 0) return null;
  return (
    <Card title={t('csv.preview.skipped')}>
      {reasons.map((reason) => (
        <Finding
          key={reason}
          text={t(`csv.skip.${reason}`)}
          count={format.number(skipped[reason].length)}
          lines={skipped[reason]}
        />
      ))}
    </Card>
  );
}

export function Remarks({ profile, preview: { file, plan } }: { profile: Profile; preview: ReadyPreview }): ReactNode {
  const format = useFormat();
  const remarks = REMARKS.filter((remark) => plan.remarks[remark].length > 0);
  const pills = plan.pills.added.map((pill) => pill.name);
  if (remarks.length + pills.length + file.ignored === 0) return null;
  const scale = glucoseScales[profile.glucoseUnit];
  const values = {
    low: format.quantity(SENSOR_LIMITS_MGDL.belowSensor, scale),
    high: format.quantity(SENSOR_LIMITS_MGDL.aboveSensor, scale),
    weightUnit: weightScales[profile.weightSystem].symbol,
    noteLength: MAX_NOTE_LENGTH,
  };
  const names = withMore(pills.slice(0, SHOWN_PILLS).join(', '), pills.length - SHOWN_PILLS);
  return (
    <Card title={t('csv.preview.remarks')}>
      {remarks.map((remark) => (
        <Finding key={remark} text={t(`csv.remark.${remark}`, values)} lines={plan.remarks[remark]} />
      ))}
      {pills.length > 0 && <Text>{t('csv.preview.newPills', { names })}</Text>}
      {file.ignored > 0 && (
        <Text>{t('csv.preview.ignored', { count: file.ignored, shown: format.number(file.ignored) })}</Text>
      )}
    </Card>
  );
}
