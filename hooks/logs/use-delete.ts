import { useCallback } from 'react';

import { useToast } from '@/hooks/ui/use-toast';
import { format } from '@/services/locale';
import { currentToast, type Toast } from '@/services/ui/toasts';
import { t } from '@/src/i18n';

interface Deletion {
  /** Says what was deleted. */
  message: string;
  setDeleted(deleted: boolean): Promise<unknown>;
}

/** The deletions that each toast offers to undo, oldest first. */
const offers = new WeakMap<Toast, readonly Deletion[]>();

type Toasts = ReturnType<typeof useToast>;

/** Undo takes back the last deletion, and then offers the one before. */
function offerUndo(deletions: readonly Deletion[], toasts: Toasts): void {
  if (deletions.length === 0) return;
  const undo = (count: number) => (): void => {
    offerUndo(deletions.slice(0, -count), toasts);
    for (const { setDeleted } of deletions.slice(-count)) setDeleted(false).catch(toasts.showFailure);
  };
  const all = { label: t('readings.undoAll', { shown: format.number(deletions.length) }), run: undo(deletions.length) };
  const toast = {
    message: deletions[deletions.length - 1].message,
    action: { label: t('common.undo'), run: undo(1) },
    otherActions: deletions.length > 1 ? [all] : [],
  };
  offers.set(toast, deletions);
  toasts.show(toast);
}

function deleteWithUndo(deletion: Deletion, toasts: Toasts): void {
  deletion.setDeleted(true).then(() => {
    const showing = currentToast.get();
    offerUndo([...((showing && offers.get(showing)) ?? []), deletion], toasts);
  }, toasts.showFailure);
}

/** Deletes a row at once. Deletions that are still on offer to undo stay so. */
export function useDelete(): (deletion: Deletion) => void {
  const toasts = useToast();
  return useCallback((deletion) => deleteWithUndo(deletion, toasts), [toasts]);
}
