import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import type { Choices } from '@/src/domain/csv/read-file';
import { isLeftOut } from '@/src/domain/csv/roles';
import type { TableSummary } from '@/src/domain/csv/table-summary';

import { columnName, examplesText } from './column-text';

interface Props {
  tables: readonly TableSummary[];
  onChoose(choices: Choices): void;
}

/** Names each filled column that is not stored, with a switch to keep it. One switch serves every table that has it. */
export function LeftOutColumns({ tables, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const offered = new Map(
    tables
      .flatMap(({ columns }) => columns.map((column, index) => [columnName(column, index), column] as const))
      .filter(([, column]) => isLeftOut(column) || column.role === 'labelledNote'),
  );
  if (offered.size === 0) return null;

  function keep(name: string, isKept: boolean): void {
    const [from, role] = isKept ? (['unused', 'labelledNote'] as const) : (['labelledNote', 'unused'] as const);
    const changed = tables.map(({ key, columns }) => [
      key,
      columns.map((column, index) => (columnName(column, index) === name && column.role === from ? { role } : column)),
    ]);
    onChoose({ columns: Object.fromEntries(changed) });
  }

  return (
    <Card title={t('csv.preview.leftOut')}>
      <Text variant="small" tone="muted">
        {t('csv.preview.leftOutHint')}
      </Text>
      {[...offered].map(([name, column]) => (
        <Toggle
          key={name}
          label={t('csv.preview.keepInNote', { name })}
          hint={examplesText(column)}
          isOn={column.role === 'labelledNote'}
          onChange={(isKept) => keep(name, isKept)}
        />
      ))}
    </Card>
  );
}
