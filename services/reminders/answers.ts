// What Taken, Skip and Snooze do, on a notification and on a screen alike. A failure is shown in a toast.

import { format } from '@/services/locale';
import { createSignal } from '@/services/signal';
import { currentToast, type Toast } from '@/services/ui/toasts';
import { type AnswerableDose, type DoseWrite, removeDose, stillOpen, undoDoseWrites } from '@/src/db/medicines/answers';
import { medicineById } from '@/src/db/medicines/medicines';
import type { Store } from '@/src/db/store';
import { doseKey, type LoggedDose } from '@/src/domain/medicines/doses';
import { t } from '@/src/i18n';
import { takenText } from '@/src/i18n/medicines/dose-text';
import { failureText } from '@/src/i18n/phrases';
import type { Dose, DueItem } from '@/src/validators/records';

import { notifierFor } from './device-notifier';
import { forPerson } from './wording';

/** Doses that were marked taken and wait for their number. A screen asks for each in turn. */
export const awaitingAmount = createSignal<readonly AnswerableDose[]>([]);

/** Resolves to whether it was stored. */
async function report(work: () => Promise<Toast | null>): Promise<boolean> {
  try {
    const toast = await work();
    if (toast) currentToast.set(toast);
    return true;
  } catch (error) {
    const action = { label: t('common.tryAgain'), run: () => void report(work) };
    currentToast.set({ message: failureText(error), isError: true, action });
    return false;
  }
}

export function undoToast(store: Store, outcome: Dose['answer'] | 'cleared', writes: readonly DoseWrite[]): Toast {
  const names = writes.map(({ after }) =>
    takenText({ ...after, isInsulin: medicineById(store)(after.pillId)?.isInsulin }, format),
  );
  const undo = async (): Promise<Toast | null> =>
    (await undoDoseWrites(store, writes)) ? null : { message: t('doses.toast.changedSince') };
  return {
    message: forPerson(
      store,
      writes[0].after.profileId,
      t(`doses.toast.${outcome}`, { names: [...new Set(names)].join(', ') }),
    ),
    action: { label: t('doses.undo'), run: () => void report(undo) },
  };
}

/** `isQuiet` is for a checklist's row, which shows the answer and its own Undo. A toast would cover the next row. */
export const answerDue = (
  store: Store,
  due: readonly AnswerableDose[],
  answer: Dose['answer'],
  isQuiet = false,
): Promise<boolean> =>
  report(async () => {
    const asks = (item: DueItem): boolean => answer === 'taken' && item.asksAmount === true;
    const writes = await notifierFor(store).answer(
      due.filter((item) => !asks(item)),
      answer,
    );
    const asked = await stillOpen(store, due.filter(asks));
    const others = awaitingAmount.get().filter((each) => !asked.some((item) => doseKey(item) === doseKey(each)));
    if (asked.length > 0) awaitingAmount.set([...others, ...asked]);
    if (writes.length > 0) return isQuiet ? null : undoToast(store, answer, writes);
    return asked.length > 0 ? null : { message: t('doses.toast.alreadyAnswered') };
  });

export const clearDose = (store: Store, dose: LoggedDose): Promise<boolean> =>
  report(async () => {
    const writes = await removeDose(store, dose);
    return writes.length > 0 ? undoToast(store, 'cleared', writes) : null;
  });

export const snoozeDue = (store: Store, due: readonly DueItem[]): Promise<boolean> =>
  report(async () => ({
    message: t((await notifierFor(store).snooze(due)) ? 'reminders.snoozed' : 'reminders.notSnoozed'),
  }));
