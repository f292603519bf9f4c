import type { SelectQueryBuilder } from 'kysely';

import type { Db } from '../database';
import type { Tables } from '../database/tables';

export function liveReports(db: Db): SelectQueryBuilder<Tables, 'reports' | 'files', object> {
  return db.selectFrom('reports').innerJoin('files', 'files.id', 'reports.fileId').where('expiresAt', '>', Date.now());
}

/** A link that names no profile may be of any, so it ends too. */
export async function endLinksOfProfiles(tx: Db, accountId: string, profileIds: readonly string[]): Promise<void> {
  if (profileIds.length === 0) return;
  const ended = liveReports(tx)
    .select('id')
    .where('accountId', '=', accountId)
    .where((where) => where('profileId', 'in', profileIds).or('profileId', 'is', null));
  await tx.deleteFrom('files').where('id', 'in', ended).execute();
}
