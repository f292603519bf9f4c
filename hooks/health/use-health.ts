import { useEffect, useState } from 'react';

import { useProfiles } from '@/hooks/profiles/use-profiles';
import { useAction } from '@/hooks/storage/use-action';
import { useSignal } from '@/hooks/storage/use-signal';
import { useStore, useStoreValue } from '@/hooks/storage/use-store';
import { healthPlatform, healthStoreName, healthWriter } from '@/services/health';
import { turnOff, turnOn } from '@/services/health/access';
import { type ImportResult, importSamples } from '@/services/health/import';
import { openHealthStore } from '@/services/health/open';
import type { Access, HealthStore } from '@/services/health/types';
import { healthLink, updateHealthLink } from '@/src/db/health/link';

export type { HealthStore, ImportResult };

/** Undefined while it is being opened, and null on a device without one. */
export function useHealthStore(): HealthStore | null | undefined {
  const [health, setHealth] = useState<HealthStore | null>();
  useEffect(() => void openHealthStore().then(setHealth, () => setHealth(null)), []);
  return health;
}

export interface HealthSettings {
  platform: typeof healthPlatform;
  storeName: string;
  /** Null until the user has said which of several profiles the health store describes. */
  profileId: string | null;
  isOn: Record<Access, boolean>;
  denied: Access | null;
  waiting: number;
  busyWith: 'import' | 'settings' | null;
  imported: ImportResult | null;
  linkTo(profileId: string): void;
  turn(access: Access, isOn: boolean): void;
  runImport(): void;
  retryWrites(): void;
}

export function useHealthSettings(health: HealthStore): HealthSettings {
  const store = useStore();
  const profiles = useProfiles();
  const link = useStoreValue(healthLink);
  const writer = healthWriter(store);
  const waiting = useSignal(writer.waiting);
  const importing = useAction(() => importSamples(store, health));
  const changing = useAction((change: () => Promise<unknown>) => change());
  const busyWith = importing.isBusy ? 'import' : changing.isBusy ? 'settings' : null;
  const profileId = link?.profileId ?? (profiles.length === 1 ? profiles[0].id : null);
  const writes = link?.writesSince != null;

  function change(work: () => Promise<unknown>): void {
    if (busyWith) return;
    importing.reset();
    void changing.run(work);
  }

  return {
    platform: healthPlatform,
    storeName: healthStoreName,
    profileId,
    isOn: { write: writes, read: link?.reads ?? false },
    denied: link?.denied ?? null,
    waiting: writes ? waiting : 0,
    busyWith,
    imported: importing.result ?? null,
    linkTo: (id) => change(() => updateHealthLink(store, id)),
    turn(access, isOn) {
      if (!profileId) return;
      change(async () => {
        await (isOn ? turnOn(store, health, profileId, access) : turnOff(store, profileId, access));
        void writer.flush();
      });
    },
    runImport: () => void (busyWith || importing.run()),
    retryWrites: () => change(() => writer.flush()),
  };
}
