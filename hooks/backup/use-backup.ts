import { useRef, useState } from 'react';

import { useAction } from '@/hooks/storage/use-action';
import { useStore } from '@/hooks/storage/use-store';
import { useToast } from '@/hooks/ui/use-toast';
import { accountFailureText } from '@/services/account/failure-text';
import { accountPlace, cloudPlace, filePlace, summaryOf } from '@/services/backup/places';
import { platformCloud } from '@/services/backup/platform-cloud';
import { restore } from '@/services/backup/restore';
import type { ReplacingPlace } from '@/services/backup/types';
import { noteIfErasable } from '@/services/browser/safeguards';
import { isStillFetching } from '@/src/db/account/account';
import { backupText, currentBackup } from '@/src/db/backup/backups';
import { type Copy, readCopy } from '@/src/db/backup/copies';
import { t } from '@/src/i18n';
import type { BackupSummary } from '@/src/validators/api';
import { BackupError, type BackupFile, parseBackup } from '@/src/validators/backup/backup';

export type PlaceName = 'account' | 'file' | 'icloud' | 'android';
/** A place, or the id of a copy on this device. */
type Source = PlaceName | Copy['id'];

interface Question {
  confirm(): void;
  cancel(): void;
}

export interface Backups {
  places: PlaceName[];
  busy: Pick<Task, 'at' | 'doing'> | null;
  failure: { at: Source; message: string } | null;
  /** A backup that has been read and checked, and waits for the user's word. */
  opened: (Question & { backup: BackupFile }) | null;
  /** A backup that would take the place of another. */
  overwriting: (Question & { old: BackupSummary | 'unseen'; fresh: BackupSummary }) | null;
  backUp(place: PlaceName): void;
  open(source: PlaceName | Copy): void;
  /** Stops waiting for the server. */
  cancel(): void;
}

interface Task {
  at: Source;
  doing: 'backUp' | 'restore';
  work(signal: AbortSignal): Promise<void>;
}

export function useBackups(): Backups {
  const store = useStore();
  const toast = useToast();
  const [opened, setOpened] = useState<Backups['opened']>(null);
  const [overwriting, setOverwriting] = useState<Backups['overwriting']>(null);
  const running = useRef<AbortController | null>(null);

  async function perform({ work }: Task): Promise<void> {
    const { signal } = (running.current = new AbortController());
    await work(signal).catch((error: unknown) =>
      signal.aborted ? toast.show({ message: t('account.safekeeping.cancelled') }) : Promise.reject(error),
    );
  }
  const task = useAction(perform, { showsFailureInline: true, describeFailure: accountFailureText });

  function placeNamed(name: PlaceName, signal: AbortSignal): ReplacingPlace {
    if (name === 'account') return accountPlace(store, signal);
    return name === platformCloud?.name ? cloudPlace(platformCloud) : filePlace;
  }

  function backUp(at: PlaceName): void {
    async function write(signal: AbortSignal): Promise<void> {
      const outcome = await placeNamed(at, signal).write(await backupText(store));
      if (outcome === 'cancelled') return;
      noteIfErasable(store, 'backedUp');
      if (outcome !== 'offered') toast.show({ message: t(`account.backup.${at}.done`) });
    }
    const cancel = (): void => setOverwriting(null);
    function confirm(): void {
      cancel();
      void task.run({ at, doing: 'backUp', work: write });
    }
    async function work(signal: AbortSignal): Promise<void> {
      if (isStillFetching(store)) throw new BackupError('stillFetching');
      const old = await placeNamed(at, signal).held();
      if (old) setOverwriting({ old, fresh: summaryOf(await currentBackup(store)), confirm, cancel });
      else await write(signal);
    }
    void task.run({ at, doing: 'backUp', work });
  }

  function open(source: PlaceName | Copy): void {
    const at = typeof source === 'string' ? source : source.id;
    async function read(signal: AbortSignal): Promise<BackupFile | null> {
      if (typeof source !== 'string') return readCopy(store, source);
      const text = await placeNamed(source, signal).read();
      return text === null ? null : parseBackup(text);
    }
    const cancel = (): void => setOpened(null);
    function replaceWith(backup: BackupFile): void {
      cancel();
      const work = (signal: AbortSignal): Promise<void> =>
        restore(store, backup, signal).then(() => toast.show({ message: t('account.restore.done') }));
      void task.run({ at, doing: 'restore', work });
    }
    async function work(signal: AbortSignal): Promise<void> {
      const backup = await read(signal);
      if (backup && !signal.aborted) setOpened({ backup, confirm: () => replaceWith(backup), cancel });
    }
    void task.run({ at, doing: 'restore', work });
  }

  return {
    places: ['account', 'file', ...(platformCloud ? [platformCloud.name] : [])],
    busy: task.isBusy && task.input ? task.input : null,
    failure: task.failure && task.input ? { at: task.input.at, message: task.failure } : null,
    opened,
    overwriting,
    backUp,
    open,
    cancel: () => running.current?.abort(),
  };
}
