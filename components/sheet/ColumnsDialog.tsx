import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { MultiChoiceField } from '@/components/ui/Choices';
import { Dialog } from '@/components/ui/Dialog';
import { useProfileActions } from '@/hooks/profiles/use-profiles';
import type { Period } from '@/src/domain/readings/periods';
import { SHEET_PERIODS } from '@/src/domain/sheet/cells';
import type { Profile } from '@/src/validators/records';

interface Props {
  profile: Profile;
  periods: Period[];
  onClose(): void;
}

export function ColumnsDialog({ profile, periods, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { update } = useProfileActions();
  const [chosen, setChosen] = useState(periods);
  function save(sheetPeriods: Period[] | undefined): void {
    update(profile, { sheetPeriods });
    onClose();
  }
  return (
    <Dialog title={t('sheet.columns.title')} onClose={onClose}>
      <MultiChoiceField
        label={t('sheet.columns.label')}
        hint={t('sheet.columns.hint')}
        error={chosen.length === 0 ? t('sheet.columns.none') : undefined}
        options={SHEET_PERIODS.map((value) => ({ value, label: t(`readings.period.${value}`) }))}
        values={chosen}
        onChange={(values) => setChosen(SHEET_PERIODS.filter((period) => values.includes(period)))}
      />
      <Button label={t('common.save')} disabled={chosen.length === 0} onPress={() => save(chosen)} />
      {profile.sheetPeriods && (
        <Button kind="secondary" label={t('sheet.columns.automatic')} onPress={() => save(undefined)} />
      )}
    </Dialog>
  );
}
