import * as z from 'zod';

import { deviceKey } from '@/src/db/engine/device-values';
import type { Store } from '@/src/db/store';
import type { Transaction } from '@/src/db/transaction';
import { type Outvoted, outvotedIn } from '@/src/domain/sync/conflicts';
import { isSame } from '@/src/domain/sync/content';
import { DELETED } from '@/src/domain/sync/edits';
import { ownerOf, RECORD_KINDS } from '@/src/validators/record-sets';
import { type AnyRecord, idSchema, readingSchema, type RecordKind } from '@/src/validators/records';

const count = z.int().min(1);
const noticeSchema = z.discriminatedUnion('about', [
  z.object({ about: z.literal('damage') }),
  z.object({ about: z.literal('profileBack'), profileId: idSchema }),
  z.object({ about: z.literal('keptFromDeletion'), count }),
  z.object({ about: z.literal('mergedBack'), count }),
  // These two are written only by release 0.3.0. `reading` is the version that lost.
  z.object({ about: z.literal('unsentBack'), count }),
  z.object({ about: z.literal('editReplaced'), reading: readingSchema }),
  /** The record holds both values, until an edit replaces them. */
  z.object({
    about: z.literal('conflict'),
    kind: z.enum(RECORD_KINDS),
    id: idSchema,
    profileId: idSchema,
    editId: z.string(),
    part: z.string(),
  }),
]);

/** Something that happened to the logbook without the user asking. It stays on Logs until dismissed. */
export type Notice = z.infer<typeof noticeSchema>;
export type ConflictNotice = Extract<Notice, { about: 'conflict' }>;
export const noticesKey = deviceKey('notices', z.array(noticeSchema), []);

const isSameNotice = (a: Notice, b: Notice): boolean => isSame({ ...a, count: 0 }, { ...b, count: 0 });

/** A notice that is already showing is not repeated: its count grows. */
export function addNotice(transaction: Transaction, notice: Notice): void {
  const showing = transaction.deviceValue(noticesKey);
  const twin = showing.find((each) => isSameNotice(each, notice));
  const added = twin && 'count' in twin && 'count' in notice ? { ...notice, count: twin.count + notice.count } : notice;
  transaction.setDeviceValue(noticesKey, [...showing.filter((each) => each !== twin), added]);
}

function removeNotice(transaction: Transaction, notice: Notice): void {
  const others = transaction.deviceValue(noticesKey).filter((each) => !isSameNotice(each, notice));
  transaction.setDeviceValue(noticesKey, others);
}

export const dismissNotice = (store: Store, notice: Notice): Promise<void> =>
  store.write((transaction) => removeNotice(transaction, notice));

const lacking = (list: Outvoted[], other: Outvoted[]): Outvoted[] =>
  list.filter((one) => !other.some((each) => isSame(each, one)));

/** Tells of each value or deletion that has lost since the version that this device held, and no more of those settled. */
export function tellOfOutvoted(transaction: Transaction, kind: RecordKind, record: AnyRecord, held?: AnyRecord): void {
  if (!record.edits) return;
  const [now, before] = [outvotedIn(record), held ? outvotedIn(held) : []];
  const conflict = { about: 'conflict', kind, id: record.id, profileId: ownerOf(record) } as const;
  for (const settled of lacking(before, now)) removeNotice(transaction, { ...conflict, ...settled });
  for (const lost of lacking(now, before)) {
    if (lost.part !== DELETED) addNotice(transaction, { ...conflict, ...lost });
    else if (kind === 'profiles') addNotice(transaction, { about: 'profileBack', profileId: record.id });
    else addNotice(transaction, { about: 'keptFromDeletion', count: 1 });
  }
}
