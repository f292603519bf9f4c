import { useState } from 'react';
import * as z from 'zod';

import { type Form, useForm } from '@/hooks/forms/use-form';
import { useSignal } from '@/hooks/storage/use-signal';
import { useStore } from '@/hooks/storage/use-store';
import { useStoreQuery } from '@/hooks/storage/use-store-query';
import { useToast } from '@/hooks/ui/use-toast';
import { newId } from '@/services/ids';
import { awaitingAmount, undoToast } from '@/services/reminders/answers';
import { createSignal } from '@/services/signal';
import { deviceZone } from '@/services/time-zone';
import { addDose, type AnswerableDose, changeDose, type NewDose, wallMinuteAt } from '@/src/db/medicines/answers';
import { readDosesNear } from '@/src/db/medicines/pills';
import type { Store } from '@/src/db/store';
import { amountOf } from '@/src/domain/medicines/amounts';
import type { LoggedDose } from '@/src/domain/medicines/doses';
import { type DueChoices, dueChoices } from '@/src/domain/medicines/due-choices';
import { labelAt, type Medicine } from '@/src/domain/medicines/medicine';
import { MAX_LATENESS_MS } from '@/src/domain/reminders/occurrences';
import { dayOf, dayToText, minuteOfDay, minuteToText, wallTimeFrom } from '@/src/domain/time/wall-clock';
import { t } from '@/src/i18n';
import { doseFormSchema, type DoseFormValues, typedWallTime } from '@/src/validators/medicines/dose-form';
import type { PillLabel } from '@/src/validators/records';

import { type AmountQuestion, useAmountQuestion } from './use-amount-question';
import { DOSE_KINDS } from './use-doses';

/** A stored dose to correct, a due one that needs its number, or a new one, for a day or for now. */
export interface DoseDraft {
  pillId: string;
  record?: LoggedDose;
  due?: AnswerableDose;
  day?: number;
}

const openedDose = createSignal<DoseDraft | null>(null);
export const openDose = (draft: DoseDraft): void => openedDose.set(draft);

/** What the dose dialog should show. */
export function useDoseDraft(): { draft: DoseDraft; close(): void } | null {
  const [opened, [due]] = [useSignal(openedDose), useSignal(awaitingAmount)];
  if (opened) return { draft: opened, close: () => openedDose.set(null) };
  if (!due) return null;
  return {
    draft: { pillId: due.sourceId, due },
    close: () => awaitingAmount.set(awaitingAmount.get().filter((each) => each !== due)),
  };
}

const wallNow = (): number => wallMinuteAt(Date.now(), deviceZone);

function useAddDose(): (dose: Omit<NewDose, 'uuid'>) => Promise<void> {
  const store = useStore();
  const toast = useToast();
  return async (dose) => {
    const writes = await addDose(store, { ...dose, uuid: newId() });
    toast.show(writes.length > 0 ? undoToast(store, 'taken', writes) : { message: t('doses.toast.alreadyAnswered') });
  };
}

const choicesAt = async (store: Store, medicine: Medicine, wallTime: number): Promise<DueChoices> =>
  dueChoices(medicine, wallTime, await readDosesNear(store, medicine, wallTime), false);

/** One tap, unless there is a number to ask for, or a due dose that this may be. */
export function useTakeNow(): (medicine: Medicine) => void {
  const store = useStore();
  const add = useAddDose();
  const { showFailure } = useToast();
  async function take(medicine: Medicine): Promise<void> {
    const wallTime = wallNow();
    const { options } = await choicesAt(store, medicine, wallTime);
    if (options.length > 0 || labelAt(medicine, wallTime).asksAmount) openDose({ pillId: medicine.id });
    else await add({ medicine, wallTime, amount: null });
  }
  return (medicine) => void take(medicine).catch(showFailure);
}

function firstWallTime({ record, due, day }: DoseDraft): number {
  const now = wallMinuteAt(Math.min(due?.pressedAt ?? Infinity, Date.now()), deviceZone);
  if (record) return record.wallTime;
  if (due) return dayOf(due.wallTime) < dayOf(now) && now - due.wallTime > MAX_LATENESS_MS ? due.wallTime : now;
  return day === undefined ? now : wallTimeFrom(day, minuteOfDay(now));
}

export interface DoseForm extends Form<DoseFormValues> {
  label: PillLabel;
  question: AmountQuestion;
  /** Only for a new dose. */
  options: DueChoices['options'];
  /** Null is an extra dose. */
  dueWallTime: number | null;
  chooseDue(wallTime: number | null): void;
}

export function useDoseForm(medicine: Medicine, draft: DoseDraft): DoseForm {
  const store = useStore();
  const add = useAddDose();
  const question = useAmountQuestion(medicine);
  const { record } = draft;
  const [wallTime, setWallTime] = useState(() => firstWallTime(draft));
  // Until it is typed, the amount is that of the chosen dose.
  const [isAmountTyped, setIsAmountTyped] = useState(false);
  const [chosen, chooseDue] = useState<number | null>();
  const isNew = !record && !draft.due;
  const loaded = useStoreQuery({
    kinds: DOSE_KINDS,
    subject: ['dueChoices', medicine.id, isNew],
    view: [wallTime],
    load: async (): Promise<DueChoices> => (isNew ? choicesAt(store, medicine, wallTime) : { options: [] }),
  });
  const { options = [], likely } = loaded.status === 'ready' ? loaded.data : {};
  const due = draft.due ?? (chosen === null ? undefined : (options.find((each) => each.wallTime === chosen) ?? likely));
  const dueWallTime = record ? record.dueWallTime : (due?.wallTime ?? null);
  const current = labelAt(medicine, dueWallTime ?? wallTime);
  const label = record ?? due ?? current;
  const written = amountOf({ dose: label.dose, amount: null });
  const shownAmount = String(record?.amount ?? written ?? '');
  const schema = doseFormSchema({
    needsAmount: current.asksAmount === true && !record,
    dueWallTime,
    storedWallTime: record?.wallTime,
    wallNow,
  });
  const filledIn = (values: DoseFormValues): DoseFormValues =>
    isAmountTyped ? values : { ...values, amount: shownAmount };
  const form = useForm({
    initial: { amount: '', date: dayToText(dayOf(wallTime)), time: minuteToText(minuteOfDay(wallTime)) },
    schema: z.custom<DoseFormValues>().transform(filledIn).pipe(schema),
    confirm: ({ amount }) => question.confirm(isAmountTyped ? amount : null),
    async save(typed) {
      const amount = typed.amount === written ? null : typed.amount;
      if (!record) return add({ medicine, wallTime: typed.wallTime, amount, due });
      const isMoved = typed.wallTime !== record.wallTime;
      return changeDose(store, record, {
        ...(amount !== record.amount && { amount }),
        ...(isMoved && { takenWallTime: typed.wallTime }),
      });
    },
  });
  return {
    ...form,
    values: filledIn(form.values),
    label,
    question,
    options,
    dueWallTime,
    chooseDue,
    set(field, value) {
      form.set(field, value);
      setWallTime(typedWallTime({ ...form.values, [field]: value }) ?? wallTime);
      if (field === 'amount') setIsAmountTyped(true);
    },
  };
}
