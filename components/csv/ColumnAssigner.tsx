import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { type ColumnUse, hasWhatIsNeeded, withUse } from '@/src/domain/csv/roles';
import type { ColumnSummary, TableSummary } from '@/src/domain/csv/table-summary';
import { t } from '@/src/i18n';

import { columnName, examplesText } from './column-text';
import { ColumnDialog } from './ColumnDialog';

interface Props {
  table: TableSummary;
  /** It is one of several, so it may well hold no readings. */
  mayLackReadings: boolean;
  onUse(uses: readonly ColumnUse[]): void;
}

function roleText({ role, period }: ColumnUse, { namedPeriod }: ColumnSummary): string {
  const shown = role === 'glucose' ? (period ?? namedPeriod) : null;
  return shown ? t('csv.columns.glucoseIn', { period: t(`readings.period.${shown}`) }) : t(`csv.columns.role.${role}`);
}

/** Changes wait for a confirmation while the columns are in doubt or incomplete. Otherwise the preview follows at once. */
export function ColumnAssigner({ table: { columns, doubts }, mayLackReadings, onUse }: Props): ReactNode {
  const [unconfirmed, setUnconfirmed] = useState<readonly ColumnUse[] | null>(null);
  const [editing, setEditing] = useState<number | null>(null);
  const isInDoubt = doubts.length > 0;
  const uses = unconfirmed ?? columns;
  const isUsable = (some: readonly ColumnUse[]): boolean =>
    hasWhatIsNeeded(some) || (mayLackReadings && some.every(({ role }) => role !== 'glucose'));
  const confirm = (chosen: readonly ColumnUse[]): void => {
    setUnconfirmed(null);
    onUse(chosen);
  };

  return (
    <>
      <View className="-mx-4">
        {columns.map((column, index) => (
          <Row
            key={index}
            title={`${columnName(column, index)}: ${roleText(uses[index], column)}`}
            details={[examplesText(column) ?? []].flat()}
            glyph={isInDoubt && column.mayBeReadings ? TriangleAlert : undefined}
            onPress={() => setEditing(index)}
          />
        ))}
      </View>
      {!isUsable(uses) && (
        <Text variant="small" tone="muted">
          {t('csv.columns.missing')}
        </Text>
      )}
      {isInDoubt && <Button label={t('csv.columns.use')} disabled={!isUsable(uses)} onPress={() => confirm(uses)} />}
      {editing !== null && (
        <ColumnDialog
          name={columnName(columns[editing], editing)}
          examples={examplesText(columns[editing])}
          use={uses[editing]}
          onClose={() => setEditing(null)}
          onChoose={(use) => {
            const changed = withUse(uses, editing, use);
            setEditing(null);
            (!isInDoubt && isUsable(changed) ? confirm : setUnconfirmed)(changed);
          }}
        />
      )}
    </>
  );
}
