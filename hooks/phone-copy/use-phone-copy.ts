import { useState } from 'react';

import { useNotifier } from '@/hooks/reminders/use-notifier';
import { useAction } from '@/hooks/storage/use-action';
import { useSignal } from '@/hooks/storage/use-signal';
import { useStore } from '@/hooks/storage/use-store';
import { type Loaded, useStoreQuery } from '@/hooks/storage/use-store-query';
import { useToast } from '@/hooks/ui/use-toast';
import { accountFailureText } from '@/services/account/failure-text';
import { restore } from '@/services/backup/restore';
import { phoneCopyOf } from '@/services/phone-copy';
import type { ArrivedCopy, CopyTrouble, PhoneCopy } from '@/services/phone-copy/types';
import { t } from '@/src/i18n';
import type { BackupFile } from '@/src/validators/backup/backup';

export type { ArrivedCopy, PhoneCopy };

/** Null in a browser. */
export const usePhoneCopy = (): PhoneCopy | null => phoneCopyOf(useStore());

export const useCopyTrouble = (phoneCopy: PhoneCopy): CopyTrouble | null => useSignal(phoneCopy.trouble);

export const useArrivedCopies = (phoneCopy: PhoneCopy): Loaded<ArrivedCopy[]> =>
  useStoreQuery({ kinds: ['profiles'], subject: ['arrivedCopies'], load: () => phoneCopy.arrived() });

export interface ArrivedCopyActions {
  /** Restores at once on an empty device. Otherwise the backup waits in `opened` for the user's word. */
  open(): void;
  opened: { backup: BackupFile; confirm(): void; cancel(): void } | null;
  erase(): void;
  isGone: boolean;
  isBusy: boolean;
  failure: string | null;
}

export function useArrivedCopy(phoneCopy: PhoneCopy, copy: ArrivedCopy): ArrivedCopyActions {
  const store = useStore();
  const toast = useToast();
  const notifier = useNotifier();
  const [backup, setBackup] = useState<BackupFile | null>(null);
  const [isGone, setIsGone] = useState(false);
  const task = useAction((work: () => unknown) => Promise.resolve().then(work), {
    showsFailureInline: true,
    describeFailure: accountFailureText,
  });

  function erase(): void {
    copy.erase();
    setIsGone(true);
  }

  async function takeOver(file: BackupFile): Promise<void> {
    setBackup(null);
    await restore(store, file);
    toast.show({ message: t('settings.phoneCopy.arrived.done'), stays: true });
    // Permissions do not come along, and reminders would be silent without this one.
    if (file.reminders.some(({ enabled }) => enabled)) void notifier.askPermission();
    await phoneCopy.flush();
    if (phoneCopy.trouble.get() !== 'failed') erase();
  }

  const open = async (): Promise<void> => (store.profiles.live.length > 0 ? setBackup : takeOver)(await copy.read());
  return {
    open: () => void task.run(open),
    opened: backup && { backup, confirm: () => void task.run(() => takeOver(backup)), cancel: () => setBackup(null) },
    erase: () => void task.run(erase),
    isGone,
    isBusy: task.isBusy,
    failure: task.failure,
  };
}
