// The list of earlier imports.
import * as z from 'zod';

import { type DeviceKey, deviceKey } from '@/src/db/engine/device-values';
import type { Store } from '@/src/db/store';
import type { Transaction } from '@/src/db/transaction';
import type { Import } from '@/src/validators/csv/import';
import { idSchema } from '@/src/validators/records';

export type ListedImport = Pick<Import, 'id' | 'fileName' | 'day' | 'counts' | 'hasReplaced' | 'pillIds'> & {
  isReplaceable: boolean;
};

/** Releases before 0.4 noted only a profile's last import, on the device, with its readings' ids in a file. */
export const LAST_OLDER_IMPORT = 'lastOlder';
const olderSchema = z
  .object({ fileName: z.string(), day: z.int(), imported: z.int(), pills: z.array(z.object({ id: idSchema })) })
  .nullable();
export const olderIdsFile = (profileId: string): string => `lastImport/${profileId}`;
const olderKey = (profileId: string): DeviceKey<z.infer<typeof olderSchema>> =>
  deviceKey(olderIdsFile(profileId), olderSchema, null);

export function forgetOlderImport(transaction: Transaction, profileId: string): void {
  transaction.setDeviceValue(olderKey(profileId), null);
  transaction.setDeviceFile(olderIdsFile(profileId), null);
  transaction.setDeviceFile(`lastImportWeights/${profileId}`, null);
}

export const totalOf = ({ readings, doses, entries, changed }: Import['counts']): number =>
  readings + doses + entries + changed;

/** The latest first. */
export const importsOf = (store: Store, profileId: string): Import[] =>
  store.imports.live.filter((each) => each.profileId === profileId).sort((a, b) => b.importedAt - a.importedAt);

/** Those that changed the logbook, the latest first. */
export function listImports(store: Store, profileId: string): ListedImport[] {
  const listed = importsOf(store, profileId).flatMap((each) =>
    totalOf(each.counts) > 0 ? { ...each, isReplaceable: true } : [],
  );
  const older = store.device.get(olderKey(profileId));
  if (!older?.imported) return listed;
  const counts = { readings: older.imported, doses: 0, entries: 0, changed: 0 };
  const pillIds = older.pills.map(({ id }) => id);
  return [
    ...listed,
    {
      id: LAST_OLDER_IMPORT,
      fileName: older.fileName,
      day: older.day,
      counts,
      hasReplaced: false,
      pillIds,
      isReplaceable: false,
    },
  ];
}
