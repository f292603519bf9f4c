import { sql } from 'kysely';

import { BACKUP_VERSION } from '@/src/validators/backup/backup';
import { NO_RECORDS } from '@/src/validators/record-sets';

import { PROFILE } from './records';

export const refused = (call, failure) => expect(call).rejects.toMatchObject({ failure });
export const push = (api, changes, lastSyncAt = null) =>
  api.sync({ lastSyncAt, changes: { ...NO_RECORDS, ...changes } });
export const pull = (api, lastSyncAt = null) => push(api, {}, lastSyncAt);
export const backupOf = (fields = {}) =>
  JSON.stringify({ version: BACKUP_VERSION, exportedAt: 5, ...NO_RECORDS, profiles: [PROFILE], ...fields });
export const REPORT = {
  name: 'Zoë’s (March) report.html',
  mimeType: 'text/html',
  content: '<script>alert(1)</script>',
};
export const aPdf = (content) => ({ name: 'a.pdf', mimeType: 'application/pdf', content });

/** The rows of every table, as one text. */
export async function everyRow(db) {
  const tables = await db.introspection.getTables();
  const rows = tables.map(({ schema, name }) =>
    sql`select * from ${sql.id(schema ?? 'main', name)}`.execute(db.withoutPlugins()),
  );
  return JSON.stringify(await Promise.all(rows));
}
