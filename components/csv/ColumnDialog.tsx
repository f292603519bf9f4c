import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChoiceField, Segments } from '@/components/ui/Choices';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { type ColumnUse, ROLES } from '@/src/domain/csv/roles';
import { PERIODS } from '@/src/domain/readings/periods';

interface Props {
  name: string;
  examples?: string;
  use: ColumnUse;
  onChoose(use: ColumnUse): void;
  onClose(): void;
}

const FROM_FILE = 'fromFile';

/** Asks what a column holds and, for glucose, for which period. */
export function ColumnDialog({ name, examples, use, onChoose, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [isGlucose, setIsGlucose] = useState(use.role === 'glucose');
  const periods = [
    ...PERIODS.map((value) => ({ value, label: t(`readings.period.${value}`) })),
    { value: FROM_FILE, label: t('csv.columns.periodFromFile') } as const,
  ];
  return (
    <Dialog title={t(isGlucose ? 'csv.columns.whichPeriod' : 'csv.columns.holds', { name })} onClose={onClose}>
      {examples !== undefined && <Text tone="muted">{examples}</Text>}
      {isGlucose ? (
        <>
          <ChoiceField
            paired
            label={t('csv.columns.period')}
            options={periods}
            value={use.role === 'glucose' ? (use.period ?? FROM_FILE) : null}
            onChange={(period) => onChoose({ role: 'glucose', period: period === FROM_FILE ? undefined : period })}
          />
          <Button kind="secondary" label={t('csv.columns.notGlucose')} onPress={() => setIsGlucose(false)} />
        </>
      ) : (
        <Segments
          label={name}
          options={ROLES.map((value) => ({ value, label: t(`csv.columns.role.${value}`) }))}
          value={use.role}
          onChange={(role) => (role === 'glucose' ? setIsGlucose(true) : onChoose({ role }))}
        />
      )}
    </Dialog>
  );
}
