// Takes a store from version 2 to 3. What cannot be read is left as it is, for the store to set aside.
import type * as z from 'zod';

import { accountKey } from '@/src/db/account/account';
import { copiesKey, copyEntry, copyFile, UNKNOWN_OWNER } from '@/src/db/backup/copies';
import { FILE_PREFIX } from '@/src/db/engine/device-values';
import type { Disk } from '@/src/db/engine/disk';
import { RowCodec } from '@/src/db/engine/row-codec';
import { entrySchemaOf } from '@/src/db/engine/small-table';
import { type Batch, ERASED, erasing } from '@/src/db/engine/storage';
import type { Entry, Stored } from '@/src/db/engine/table';
import { parsedJson } from '@/src/domain/parsed-json';
import { backupIn } from '@/src/validators/backup/backup';
import { oldSchemas } from '@/src/validators/medicines/version-2';
import { blanked, inCurrentForm, recordKinds } from '@/src/validators/record-kinds';
import { profileSchema, type Reading, type RecordKind } from '@/src/validators/records';

/** Version 2 kept what was removed from the device alone as a deletion with this stamp. */
const isForgotten = ({ record }: Entry<Stored>): boolean => record.deleted && record.updatedAt === 0;

/** Version 2 paged only readings, so the keys of its indexes name no kind. */
const oldIndexKeys = ({ keys }: Disk): string[] =>
  [...keys.keysUnder('moved/'), ...keys.keysUnder('outbox/')].filter((key) => !(key.split('/')[1] in recordKinds));

/** A file was a folder of numbered JSON strings, and is now one value. */
const oldFileFolders = ({ keys }: Disk): string[] =>
  keys.foldersUnder('file/').filter((folder) => keys.has(`${folder}0`));

export const hasKeysOfVersion2 = (disk: Disk): boolean =>
  disk.keys.keysIn('catalog/').size + oldIndexKeys(disk).length + oldFileFolders(disk).length > 0;

async function renamedIndexes(disk: Disk): Promise<Batch> {
  const batch: Batch = {};
  for (const [key, text] of await disk.read(oldIndexKeys(disk))) {
    Object.assign(batch, { [key]: ERASED, [key.replace('/', '/readings/')]: text });
  }
  return batch;
}

async function joinedFiles(disk: Disk): Promise<Batch> {
  const batch: Batch = {};
  for (const folder of oldFileFolders(disk)) {
    const keys = [...disk.keys.keysIn(folder)].map((_, index) => folder + index);
    const parts = await disk.read(keys);
    Object.assign(batch, erasing(keys));
    batch[folder.slice(0, -1)] = keys.map((key) => parsedJson(parts.get(key) ?? '') ?? parts.get(key)).join('');
  }
  return batch;
}

/** Deletions lose their content, and joined weights get their own field. Notes the profiles that have live readings. */
async function rewrittenPages(disk: Disk, usedProfileIds: Set<string>): Promise<Batch> {
  const { schema, paging } = recordKinds.readings;
  const codec = new RowCodec<Reading>(schema, paging!.columns);
  const batch: Batch = {};
  for (const [key, text] of await disk.read(disk.keys.keysUnder('readings/'))) {
    const rows = parsedJson(text);
    if (!Array.isArray(rows)) continue;
    const profileId = key.split('/')[1];
    const kept = rows.flatMap((row) => {
      const entry = codec.decode(row, profileId);
      if (!entry) return [row];
      if (!entry.record.deleted) usedProfileIds.add(profileId);
      return isForgotten(entry) ? [] : [codec.encode({ ...entry, record: inCurrentForm('readings', entry.record) })];
    });
    const next = kept.length > 0 ? JSON.stringify(kept) : ERASED;
    if (next !== text) batch[key] = next;
  }
  return batch;
}

async function smallEntries<Held>(
  disk: Disk,
  kind: RecordKind,
  held: z.ZodType<Held>,
): Promise<[key: string, Entry<Held>][]> {
  const schema = entrySchemaOf(held);
  return [...(await disk.read(disk.keys.keysUnder(`${kind}/`)))].flatMap(([key, text]) => {
    const entry = schema.safeParse(parsedJson(text)).data;
    return entry ? [[key, entry]] : [];
  });
}

/** A deleted profile that another device had logged to comes back, while its name is still known. */
async function rewrittenSmallRecords(disk: Disk, usedProfileIds: Set<string>): Promise<Batch> {
  const batch: Batch = {};
  for (const [key, entry] of await smallEntries(disk, 'profiles', profileSchema)) {
    const { record, queued } = entry;
    if (!record.deleted) continue;
    const updatedAt = record.updatedAt + 1;
    if (usedProfileIds.has(record.id))
      batch[key] = JSON.stringify({
        record: { ...record, deleted: false, updatedAt, revivedAt: updatedAt },
        queued: true,
      });
    else batch[key] = isForgotten(entry) ? ERASED : JSON.stringify({ record: blanked('profiles', record), queued });
  }
  // The other deleted pills and reminders lose their content in version 5.
  for (const kind of ['pills', 'reminders'] as const) {
    for (const [key, entry] of await smallEntries<Stored>(disk, kind, oldSchemas[kind]))
      if (isForgotten(entry)) batch[key] = ERASED;
  }
  return batch;
}

/** The one replaced logbook becomes the first dated copy. After a change of account it is the previous account's. */
async function datedCopy(disk: Disk, files: Batch): Promise<Batch> {
  const [oldFile, oldDate] = ['file/replaced-logbook', 'device/replacedAt'];
  const backup = backupIn({ ...(parsedJson(files[oldFile] ?? '') as object) }, 1);
  if (!backup) return {};
  const account = accountKey.schema.safeParse(
    parsedJson((await disk.read([accountKey.key])).get(accountKey.key) ?? ''),
  ).data;
  const profileIds = backup.profiles.map(({ id }) => id);
  const isStillHeld = (await smallEntries(disk, 'profiles', profileSchema)).some(
    ([, entry]) => profileIds.includes(entry.record.id) && !isForgotten(entry),
  );
  const copy = copyEntry(backup.exportedAt, backup, account ? (isStillHeld ? account.accountId : UNKNOWN_OWNER) : null);
  return {
    ...erasing([oldFile, oldDate]),
    [FILE_PREFIX + copyFile(copy.id)]: files[oldFile],
    [copiesKey.key]: JSON.stringify([copy]),
  };
}

export async function toVersion3(disk: Disk): Promise<Batch> {
  const usedProfileIds = new Set<string>();
  const files = await joinedFiles(disk);
  return {
    ...erasing(['catalog', ...disk.keys.keysUnder('catalog/')]),
    ...(await renamedIndexes(disk)),
    ...files,
    ...(await datedCopy(disk, files)),
    ...(await rewrittenPages(disk, usedProfileIds)),
    ...(await rewrittenSmallRecords(disk, usedProfileIds)),
  };
}
