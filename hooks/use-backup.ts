import { useState } from 'react';

import { accountFailureText } from '@/services/account/failure-text';
import { accountPlace, filePlace, replacedCopy } from '@/services/backup/places';
import { platformCloud } from '@/services/backup/platform-cloud';
import { restore } from '@/services/backup/restore';
import type { BackupPlace } from '@/services/backup/types';
import { backupText, replacedAtKey } from '@/src/db/backups';
import { t } from '@/src/i18n';
import { type BackupFile, parseBackup } from '@/src/validators/backup';

import { useAction } from './use-action';
import { useStore, useStoreValue } from './use-store';
import { useToast } from './use-toast';

export type PlaceName = 'account' | 'file' | 'icloud' | 'android';
export type SourceName = PlaceName | 'replaced';

export interface Backups {
  places: PlaceName[];
  /** When a restore last replaced the logbook, of which a copy is kept. */
  replacedAt: number | null;
  busy: Pick<Task, 'at' | 'doing'> | null;
  failure: { at: SourceName; message: string } | null;
  /** A backup that has been read and checked, and waits for the user's word. */
  opened: { backup: BackupFile; confirm(): void; cancel(): void } | null;
  backUp(place: PlaceName): void;
  open(source: SourceName): void;
}

interface Task {
  at: SourceName;
  doing: 'backUp' | 'restore';
  work(): Promise<void>;
}

export function useBackups(): Backups {
  const store = useStore();
  const toast = useToast();
  const replacedAt = useStoreValue(({ device }) => device.get(replacedAtKey));
  const [opened, setOpened] = useState<Backups['opened']>(null);
  const task = useAction(({ work }: Task) => work(), { showsFailureInline: true, describeFailure: accountFailureText });

  const placeNamed = (name: PlaceName): BackupPlace =>
    name === 'account' ? accountPlace(store) : name === platformCloud?.name ? platformCloud : filePlace;

  const attempt = (at: SourceName, doing: Task['doing'], work: Task['work']): void =>
    void task.run({ at, doing, work });

  const backUp = (name: PlaceName): void =>
    attempt(name, 'backUp', async () => {
      const outcome = await placeNamed(name).write(await backupText(store));
      if (outcome !== 'offered') toast.show({ message: t(`account.backup.${name}.done`) });
    });

  const open = (name: SourceName): void =>
    attempt(name, 'restore', async () => {
      const text = await (name === 'replaced' ? replacedCopy(store) : placeNamed(name)).read();
      if (text === null) return;
      const backup = parseBackup(text);
      const cancel = (): void => setOpened(null);
      const confirm = (): void => {
        cancel();
        attempt(name, 'restore', () =>
          restore(store, backup).then(() => toast.show({ message: t('account.restore.done') })),
        );
      };
      setOpened({ backup, confirm, cancel });
    });

  const places: PlaceName[] = ['account', 'file', ...(platformCloud ? [platformCloud.name] : [])];
  const busy = task.isBusy && task.input ? task.input : null;
  const failure = task.failure && task.input ? { at: task.input.at, message: task.failure } : null;
  return { places, replacedAt, busy, failure, opened, backUp, open };
}
