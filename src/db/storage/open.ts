import { Disk } from '@/src/db/engine/disk';
import { bringUpToDate } from '@/src/db/engine/migrations';
import type { KeyValueStorage } from '@/src/db/engine/storage';
import { Store } from '@/src/db/store';
import { RECORD_KINDS } from '@/src/validators/record-sets';

import { DEVICE_FORMAT } from './format';
import { repairAfterDamage, repairHalfWrite } from './repair';

/** Opens what any release has stored, after upgrading and repairing it. */
export async function loadStore(storage: KeyValueStorage, now = (): number => Date.now()): Promise<Store> {
  const disk = await Disk.open(storage);
  await bringUpToDate(disk, DEVICE_FORMAT, now());
  const store = new Store(disk, now, repairAfterDamage);
  await Promise.all([store.device.open(), ...RECORD_KINDS.map((kind) => store.table(kind).open())]);
  if (disk.damagedJournal !== undefined) await repairHalfWrite(store, disk.damagedJournal);
  disk.damage.onFound = () => void store.repair();
  if (disk.damage.keys.length > 0) await store.repair();
  return store;
}
