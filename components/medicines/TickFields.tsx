import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useForm } from '@/hooks/forms/use-form';
import { useAmountQuestion } from '@/hooks/medicines/use-amount-question';
import { useTickChoices } from '@/hooks/medicines/use-ticks';
import { useFormat } from '@/hooks/ui/use-format';
import { amountOf } from '@/src/domain/medicines/amounts';
import type { Tick } from '@/src/domain/medicines/due-choices';
import { labelAt, type Medicine } from '@/src/domain/medicines/medicine';
import { dayOf } from '@/src/domain/time/wall-clock';
import { takenText } from '@/src/i18n/medicines/dose-text';
import { amountField } from '@/src/validators/medicines/dose-form';
import type { Reading } from '@/src/validators/records';

import { AmountForm } from './AmountForm';
import { DueChoice } from './DueChoice';

const amountSchema = z.object({ amount: amountField(true) });

interface AmountProps {
  medicine: Medicine;
  dose: string;
  amount: number | null;
  onChange(amount: number): void;
  onClose(): void;
}

function AmountDialog({ medicine, dose, amount, onChange, onClose }: AmountProps): ReactNode {
  const question = useAmountQuestion(medicine);
  const form = useForm({
    initial: { amount: String(amount ?? '') },
    schema: amountSchema,
    confirm: (typed) => question.confirm(typed.amount),
    save: async (typed) => onChange(typed.amount as number),
  });
  return (
    <Dialog title={medicine.name} onClose={onClose}>
      <AmountForm
        form={form}
        dose={dose}
        isInsulin={medicine.isInsulin}
        asked={question.asked}
        onSaved={() => undefined}
      />
    </Dialog>
  );
}

interface Props {
  medicine: Medicine;
  wallTime: number;
  reading?: Reading;
  /** Given once the person has ticked it, or changed it, in this form. */
  tick?: Tick;
  onChange(tick: Tick): void;
  onUntick(): void;
}

/** For a pill that a reading ticks: which dose that is, and how much. */
export function TickFields({ medicine, wallTime, reading, tick, onChange, onUntick }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const choices = useTickChoices(medicine, wallTime, reading);
  const [isChanging, setIsChanging] = useState(false);
  if (!choices) return null;
  const { options, likely, held } = choices;
  const due =
    tick?.dueWallTime === null ? undefined : (options.find((each) => each.wallTime === tick?.dueWallTime) ?? likely);
  const taken = due?.answer === 'taken' ? due.record : held;
  const label = labelAt(medicine, due?.wallTime ?? wallTime);
  const dose = {
    ...label,
    dose: taken?.dose ?? label.dose,
    amount: tick?.amount ?? taken?.amount ?? null,
    isInsulin: medicine.isInsulin,
  };
  const differsFromChip = dose.amount !== null || dose.dose !== labelAt(medicine, wallTime).dose;
  const needsAmount = tick !== undefined && label.asksAmount === true && dose.amount === null;
  return (
    <>
      <DueChoice
        label={t('doses.tickCountsAs', { name: label.name })}
        options={options}
        day={dayOf(wallTime)}
        value={due?.wallTime ?? null}
        ownId={held?.id}
        onChange={(dueWallTime) => onChange({ ...tick, dueWallTime })}
      />
      {(medicine.isInsulin || label.asksAmount || differsFromChip) && (
        <Button
          kind="quiet"
          label={t('doses.changeAmount', { dose: takenText(dose, format) })}
          onPress={() => setIsChanging(true)}
        />
      )}
      {(isChanging || needsAmount) && (
        <AmountDialog
          medicine={medicine}
          dose={dose.dose}
          amount={amountOf(dose)}
          onChange={(amount) => {
            setIsChanging(false);
            onChange({ ...tick, amount });
          }}
          onClose={() => (needsAmount ? onUntick() : setIsChanging(false))}
        />
      )}
    </>
  );
}
