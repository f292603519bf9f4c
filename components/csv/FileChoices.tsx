import type { ReactNode } from 'react';

import { ChoiceField } from '@/components/ui/Choices';
import { useFormat } from '@/hooks/use-format';
import type { DateOrder, DateOrderFinding } from '@/src/domain/csv/dates';
import type { Question } from '@/src/domain/csv/read-file';
import type { UnitFinding } from '@/src/domain/csv/unit-finding';
import { GLUCOSE_UNITS, glucoseScales, type GlucoseUnit, otherGlucoseUnit } from '@/src/domain/units';
import { t } from '@/src/i18n';

export function questionText({ about, dates, unit }: Question): string {
  if (about === 'columns') return t('csv.question.columns');
  if (about === 'dateOrder') return t('csv.question.dateOrder', { example: dates?.doubt?.example.text ?? '' });
  const examples = unit?.doubt?.examples.join(', ') ?? '';
  const label = unit?.doubt?.label;
  if (!label) return t('csv.question.unit', { examples });
  const other = glucoseScales[otherGlucoseUnit(label)].symbol;
  return t('csv.question.wrongUnit', { examples, label: glucoseScales[label].symbol, other });
}

interface Props<Finding, Choice> {
  finding: Finding;
  onChoose(choice: Choice): void;
}

/** Each order is shown as the day it gives, which is easier to recognise than a pattern. */
export function DateOrderChoice({
  finding: { order, doubt },
  onChoose,
}: Props<DateOrderFinding, DateOrder>): ReactNode {
  const format = useFormat();
  if (!doubt) return null;
  const { example, orders } = doubt;
  const options = orders.map((value) => ({
    value,
    label: [t(`csv.order.${value}`), ...(example[value] > 0 ? [format.date(example[value])] : [])].join(': '),
  }));
  const label = t('csv.question.dateExample', { example: example.text });
  return <ChoiceField label={label} options={options} value={order} onChange={onChoose} />;
}

const UNITS = GLUCOSE_UNITS.map((value) => ({ value, label: glucoseScales[value].symbol }));

export function UnitChoice({ finding: { doubt }, onChoose }: Props<UnitFinding, GlucoseUnit>): ReactNode {
  return (
    doubt && <ChoiceField paired label={t('csv.preview.unit')} options={UNITS} value={doubt.unit} onChange={onChoose} />
  );
}
