import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ReadyPreview } from '@/hooks/csv/use-csv-import';
import { useFormat } from '@/hooks/ui/use-format';
import {
  lineRuns,
  type Lines,
  linesByFile,
  PASSED_OVER_REASONS,
  REMARKS,
  SENSOR_LIMITS_MGDL,
  SKIP_REASONS,
} from '@/src/domain/csv/findings';
import type { ArchivedFile } from '@/src/domain/csv/tables';
import { glucoseScales, weightScales } from '@/src/domain/readings/units';
import { t } from '@/src/i18n';
import { MAX_NOTE_LENGTH, type Profile } from '@/src/validators/records';

import { shortList, withMore } from './column-text';

const SHOWN_RUNS = 20;

function linesText(lines: readonly number[]): string {
  const { runs, more } = lineRuns(lines, SHOWN_RUNS);
  const list = runs.map(([first, last]) => (first === last ? first : `${first}–${last}`)).join(', ');
  return t('csv.preview.lines', { count: /^\d+$/.test(list) ? 1 : 2, lines: withMore(list, more) });
}

interface FindingProps {
  text: string;
  count?: string;
  lines: readonly number[];
  archived: readonly ArchivedFile[];
}

function Finding({ text, count, lines, archived }: FindingProps): ReactNode {
  const where = useMemo(
    () =>
      linesByFile(lines, archived)
        .map((file) =>
          file.name
            ? t('csv.preview.inFile', { file: file.name, lines: linesText(file.lines) })
            : linesText(file.lines),
        )
        .join('\n'),
    [lines, archived],
  );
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

interface CountedProps<Reason extends string> {
  title: string;
  reasons: readonly Reason[];
  textOf(reason: Reason): string;
  lines: Lines<Reason>;
  archived: readonly ArchivedFile[];
}

function CountedRows<Reason extends string>({
  title,
  reasons,
  textOf,
  lines,
  archived,
}: CountedProps<Reason>): ReactNode {
  const format = useFormat();
  const occurring = reasons.filter((reason) => lines[reason].length > 0);
  if (occurring.length === 0) return null;
  return (
    <Card title={title}>
      {occurring.map((reason) => (
        <Finding
          key={reason}
          text={textOf(reason)}
          count={format.number(lines[reason].length)}
          lines={lines[reason]}
          archived={archived}
        />
      ))}
    </Card>
  );
}

export function Skipped({ preview: { file, plan } }: { preview: ReadyPreview }): ReactNode {
  return (
    <CountedRows
      title={t('csv.preview.skipped')}
      reasons={SKIP_REASONS}
      textOf={(reason) => t(`csv.skip.${reason}`)}
      lines={plan.skipped}
      archived={file.archived}
    />
  );
}

export function PassedOver({ preview: { file } }: { preview: ReadyPreview }): ReactNode {
  // That the first line is the header goes without saying.
  const reasons = PASSED_OVER_REASONS.filter((reason) => reason !== 'heading' || file.passedOver.heading.length > 1);
  return (
    <CountedRows
      title={t('csv.preview.passedOver')}
      reasons={reasons}
      textOf={(reason) => t(`csv.passedOver.${reason}`)}
      lines={file.passedOver}
      archived={file.archived}
    />
  );
}

export function Remarks({ profile, preview: { file, plan } }: { profile: Profile; preview: ReadyPreview }): ReactNode {
  const format = useFormat();
  const remarks = REMARKS.filter((remark) => plan.remarks[remark].length > 0);
  const pills = plan.pills.added.map((pill) => pill.name);
  const otherFiles = file.archived.filter(({ firstLine }) => firstLine === null).map(({ name }) => name);
  if (remarks.length + pills.length + otherFiles.length === 0) return null;
  const scale = glucoseScales[profile.glucoseUnit];
  const values = {
    low: format.quantity(SENSOR_LIMITS_MGDL.belowSensor, scale),
    high: format.quantity(SENSOR_LIMITS_MGDL.aboveSensor, scale),
    weightUnit: weightScales[profile.weightSystem].symbol,
    noteLength: MAX_NOTE_LENGTH,
  };
  return (
    <Card title={t('csv.preview.remarks')}>
      {remarks.map((remark) => (
        <Finding
          key={remark}
          text={t(`csv.remark.${remark}`, values)}
          lines={plan.remarks[remark]}
          archived={file.archived}
        />
      ))}
      {pills.length > 0 && <Text>{t('csv.preview.newPills', { names: shortList(pills) })}</Text>}
      {otherFiles.length > 0 && <Text>{t('csv.preview.otherFiles', { names: shortList(otherFiles) })}</Text>}
    </Card>
  );
}
