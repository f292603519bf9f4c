import type { Store } from '@/src/db/store';
import type { Transaction } from '@/src/db/transaction';
import { nextVersion } from '@/src/domain/sync/edits';
import { mergedVersions, outlasting } from '@/src/domain/sync/merge';
import type { AnyRecord, RecordKind, RecordOf } from '@/src/validators/records';

import { tellOfOutvoted } from './notices';
import { queued } from './stamps';

/**
 * Saves what a person changed in `opened`, the record as they saw it, and gives the result. Whatever has come from
 * another device since is merged with it, and a record that has been deleted since comes back.
 */
export async function saveChange<Kind extends RecordKind>(
  store: Store,
  transaction: Transaction,
  kind: Kind,
  opened: RecordOf<Kind>,
  fields: Partial<RecordOf<Kind>>,
): Promise<RecordOf<Kind>> {
  let saved: AnyRecord = opened;
  await transaction.save({ [kind]: [{ ...opened, ...fields }] }, (edited, entry) => {
    const held = entry?.record;
    const changed = nextVersion(kind, edited, opened, Math.max(store.now(), (held?.updatedAt ?? 0) + 1));
    const made = changed ?? opened;
    if (!held) saved = made;
    else saved = held.deleted && !made.deleted ? outlasting(made, held, !!changed) : mergedVersions(kind, held, made);
    tellOfOutvoted(transaction, kind, saved, held?.deleted ? opened : held);
    return saved === held ? null : queued(saved);
  });
  return saved as RecordOf<Kind>;
}
