// What Taken, Skip and Snooze do, on a notification and on a screen alike. A failure is shown in a toast.

import { currentToast, type Toast } from '@/services/ui/toasts';
import { type AnswerableDose, clearAnswer, type DoseChange, undoDoseChanges } from '@/src/db/medicines/doses';
import type { Store } from '@/src/db/store';
import { t } from '@/src/i18n';
import { failureText, pillText } from '@/src/i18n/phrases';
import type { Dose, DueItem } from '@/src/validators/records';

import { notifierFor } from './device-notifier';
import { forPerson } from './wording';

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

function undoToast(store: Store, outcome: Dose['answer'] | 'cleared', changes: readonly DoseChange[]): Toast {
  const names = changes.map(({ after }) => pillText(after)).join(', ');
  const undo = (): Promise<null> => undoDoseChanges(store, changes).then(() => null);
  return {
    message: forPerson(store, changes[0].after.profileId, t(`doses.toast.${outcome}`, { names })),
    action: { label: t('doses.undo'), run: () => void report(undo) },
  };
}

export const answerDue = (store: Store, due: readonly AnswerableDose[], answer: Dose['answer']): Promise<boolean> =>
  report(async () => {
    const changes = await notifierFor(store).answer(due, answer);
    return changes.length > 0 ? undoToast(store, answer, changes) : { message: t('doses.toast.alreadyAnswered') };
  });

/** For a checklist's row, which shows the answer and its own Undo. A toast would cover the next row. */
export const answerInPlace = (store: Store, dose: AnswerableDose, answer: Dose['answer']): Promise<boolean> =>
  report(async () => {
    await notifierFor(store).answer([dose], answer);
    return null;
  });

export const clearDue = (store: Store, due: DueItem): Promise<boolean> =>
  report(async () => {
    const changes = await clearAnswer(store, due);
    return changes.length > 0 ? undoToast(store, 'cleared', changes) : null;
  });

export const snoozeDue = (store: Store, due: readonly DueItem[]): Promise<boolean> =>
  report(async () => {
    await notifierFor(store).snooze(due);
    return { message: t('reminders.snoozed') };
  });
