import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChoiceField, Segments } from '@/components/ui/Choices';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import type { ColumnHint } from '@/src/domain/csv/propose/propose';
import {
  type Column,
  type Header,
  MAIN_ROLES,
  positionsOf,
  RARE_ROLES,
  type Role,
  type Slot,
} from '@/src/domain/csv/recipe';
import { PERIODS } from '@/src/domain/readings/periods';
import { WEIGHT_SYSTEMS, weightScales, type WeightSystem } from '@/src/domain/readings/units';

import { columnName, slotText } from './import-text';

interface Props {
  header: Header;
  at: number;
  hint: ColumnHint;
  weightSystem: WeightSystem;
  onChoose(column: Column): void;
  onClose(): void;
}

const NONE = -1;
const BELONGING: Role[] = ['dose', 'time', 'weight', 'note', 'labelledNote', 'pills'];

/** Asks what a column holds, and then only what that role needs. */
export function ColumnDialog({ header, at, hint, weightSystem, onChoose, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const given = header.columns[at];
  const [column, setColumn] = useState(given);
  const [showsAll, setShowsAll] = useState(!MAIN_ROLES.some((role) => role === given.role));
  const { role, slot, of } = column;
  const set = (fields: Partial<Column>): void => setColumn({ ...column, ...fields });
  const name = columnName(header, at);
  const hosts = positionsOf(header.columns, 'glucose').filter((each) => each !== at);
  const isGrid = hosts.length > 1 && hosts.some((each) => header.columns[each].slot ?? header.columns[each].minute);

  function withRole(next: Role): Column {
    const { medicine, unit, ...when } = hint.named;
    const host =
      hosts.find((each) => header.names[each] === header.names[at]) ?? hosts.findLast((each) => each < at) ?? hosts[0];
    if (next === given.role) return given;
    if (next === 'glucose') return { role: next, ...when, unit };
    if (next === 'dose') return { role: next, medicine, doseUnit: 'u', ...(isGrid ? { of: host } : when) };
    if (next === 'weight') return { role: next, weightSystem };
    return next === 'flag' ? { role: next, slot: when.slot } : { role: next };
  }

  const slots = [...new Set<Slot>([...PERIODS, 'night', given.slot ?? 'night', hint.named.slot ?? 'night'])];
  const toggle = (field: 'isLate' | 'carriesDown' | 'takesUnknown'): ReactNode => (
    <Toggle
      label={t(`csv.column.${field}`)}
      isOn={column[field] === true}
      onChange={(isOn) => set({ [field]: isOn })}
    />
  );
  return (
    <Dialog title={t('csv.column.holds', { name })} onClose={onClose}>
      <Text tone="muted" numberOfLines={2}>
        {hint.cells.filter(Boolean).join(' · ')}
      </Text>
      <Segments
        label={name}
        options={[...MAIN_ROLES, ...(showsAll ? RARE_ROLES : [])].map((value) => ({
          value,
          label: t(`csv.column.role.${value}`),
        }))}
        value={role}
        onChange={(next) => setColumn(withRole(next))}
      />
      {!showsAll && <Button kind="quiet" label={t('csv.column.other')} onPress={() => setShowsAll(true)} />}
      {BELONGING.includes(role) && hosts.length > 1 && (
        <ChoiceField
          label={t('csv.column.of')}
          options={[
            ...hosts.map((value) => ({ value, label: columnName(header, value) })),
            { value: NONE, label: t('csv.column.wholeRow') },
          ]}
          value={of ?? NONE}
          onChange={(host) => set({ of: host === NONE ? undefined : host, slot: undefined, minute: undefined })}
        />
      )}
      {(role === 'glucose' || role === 'flag' || (role === 'dose' && of === undefined)) && (
        <ChoiceField<Slot | typeof NONE>
          paired
          label={t('csv.column.slot')}
          options={[
            ...slots.map((value) => ({ value, label: slotText(value) })),
            { value: NONE, label: t('csv.column.fromRow') },
          ]}
          value={slot ?? NONE}
          onChange={(next) =>
            set({ slot: next === NONE ? undefined : next, minute: next === NONE ? given.minute : hint.named.minute })
          }
        />
      )}
      {role === 'weight' && (
        <ChoiceField
          label={t('csv.column.weightUnit')}
          options={WEIGHT_SYSTEMS.map((value) => ({ value, label: weightScales[value].symbol }))}
          value={column.weightSystem ?? null}
          onChange={(system) => set({ weightSystem: system })}
        />
      )}
      {role === 'glucose' && (slot === 'night' || given.isLate !== undefined) && toggle('isLate')}
      {(role === 'date' || role === 'day') && toggle('carriesDown')}
      {role === 'kind' && toggle('takesUnknown')}
      <Button label={t('csv.column.use')} onPress={() => onChoose(column)} />
    </Dialog>
  );
}
