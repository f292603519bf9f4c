import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/ui/Choices';
import {
  GLUCOSE_UNITS,
  glucoseScales,
  type GlucoseUnit,
  WEIGHT_SYSTEMS,
  type WeightSystem,
} from '@/src/domain/readings/units';

interface Props {
  units: { glucoseUnit: GlucoseUnit; weightSystem: WeightSystem };
  onGlucoseUnit(unit: GlucoseUnit): void;
  onWeightSystem(system: WeightSystem): void;
}

export function UnitFields({ units, onGlucoseUnit, onWeightSystem }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        paired
        label={t('profiles.glucoseUnit')}
        hint={t('profiles.glucoseUnitHint')}
        options={GLUCOSE_UNITS.map((value) => ({ value, label: glucoseScales[value].symbol }))}
        value={units.glucoseUnit}
        onChange={onGlucoseUnit}
      />
      <ChoiceField
        paired
        label={t('profiles.weightSystem')}
        options={WEIGHT_SYSTEMS.map((value) => ({ value, label: t(`profiles.weight.${value}`) }))}
        value={units.weightSystem}
        onChange={onWeightSystem}
      />
    </>
  );
}
