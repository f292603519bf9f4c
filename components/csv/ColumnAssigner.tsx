import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Choices';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Columns } from '@/src/domain/csv/read-file';
import { hasWhatIsNeeded, type Role, ROLES, withRole } from '@/src/domain/csv/roles';
import { t } from '@/src/i18n';

interface Props {
  columns: Columns;
  /** The columns wait for a confirmation. Otherwise a preview is showing, and follows each change at once. */
  isAsked: boolean;
  onUse(roles: readonly Role[]): void;
}

export function ColumnAssigner({ columns, isAsked, onUse }: Props): ReactNode {
  const [unconfirmed, setUnconfirmed] = useState<readonly Role[] | null>(null);
  const [editing, setEditing] = useState<number | null>(null);
  const roles = unconfirmed ?? columns.roles;
  const nameOf = (column: number): string => columns.names[column] || t('csv.columns.unnamed', { number: column + 1 });
  const examplesOf = (column: number): string[] =>
    columns.examples[column].length > 0
      ? [t('csv.columns.examples', { examples: columns.examples[column].join(' · ') })]
      : [];
  const confirm = (chosen: readonly Role[]): void => {
    setUnconfirmed(null);
    onUse(chosen);
  };

  return (
    <>
      <View className="-mx-4">
        {roles.map((role, column) => (
          <Row
            key={column}
            title={`${nameOf(column)}: ${t(`csv.columns.role.${role}`)}`}
            details={examplesOf(column)}
            onPress={() => setEditing(column)}
          />
        ))}
      </View>
      {!hasWhatIsNeeded(roles) && (
        <Text variant="small" tone="muted">
          {t('csv.columns.missing')}
        </Text>
      )}
      {isAsked && (
        <Button label={t('csv.columns.use')} disabled={!hasWhatIsNeeded(roles)} onPress={() => confirm(roles)} />
      )}
      {editing !== null && (
        <Dialog title={t('csv.columns.holds', { name: nameOf(editing) })} onClose={() => setEditing(null)}>
          <Text tone="muted">{examplesOf(editing)}</Text>
          <Segments
            label={nameOf(editing)}
            options={ROLES.map((value) => ({ value, label: t(`csv.columns.role.${value}`) }))}
            value={roles[editing]}
            onChange={(role) => {
              setEditing(null);
              (isAsked ? setUnconfirmed : confirm)(withRole(roles, editing, role));
            }}
          />
        </Dialog>
      )}
    </>
  );
}
