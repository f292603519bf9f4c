import { useRef, useState } from 'react';

import { accountFailureText } from '@/services/account/failure-text';
import { accountPlace, filePlace, replacedCopy } from '@/services/backup/places';
import { platformCloud } from '@/services/backup/platform-cloud';
import { restore } from '@/services/backup/restore';
import type { BackupPlace } from '@/services/backup/types';
import { backupText, replacedAtKey } from '@/src/db/backups';
import { t } from '@/src/i18n';
import { type BackupFile, parseBackup } from '@/src/validators/backup';

import { useStore, useStoreValue } from './use-store';
import { useToast } from './use-toast';

export type PlaceName = 'account' | 'file' | 'icloud' | 'android';
export type SourceName = PlaceName | 'replaced';

export interface Backups {
  places: PlaceName[];
  /** When a restore last replaced the logbook, of which a copy is kept. */
  replacedAt: number | null;
  busy: { at: SourceName; doing: 'backUp' | 'restore' } | null;
  failure: { at: SourceName; message: string } | null;
  /** A backup that has been read and checked, and waits for the user's word. */
  opened: { backup: BackupFile; confirm(): void; cancel(): void } | null;
  backUp(place: PlaceName): void;
  open(source: SourceName): void;
}

export function useBackups(): Backups {
  const store = useStore();
  const toast = useToast();
  const replacedAt = useStoreValue(({ device }) => device.get(replacedAtKey));
  const [busy, setBusy] = useState<Backups['busy']>(null);
  const [failure, setFailure] = useState<Backups['failure']>(null);
  const [opened, setOpened] = useState<Backups['opened']>(null);
  const isWorking = useRef(false);

  const placeNamed = (name: PlaceName): BackupPlace =>
    name === 'account' ? accountPlace(store) : name === platformCloud?.name ? platformCloud : filePlace;

  function attempt(at: SourceName, doing: 'backUp' | 'restore', work: () => Promise<void>): void {
    if (isWorking.current) return;
    isWorking.current = true;
    setBusy({ at, doing });
    setFailure(null);
    void work()
      .catch((error: unknown) => setFailure({ at, message: accountFailureText(error) }))
      .finally(() => {
        isWorking.current = false;
        setBusy(null);
      });
  }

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
  return { places, replacedAt, busy, failure, opened, backUp, open };
}
