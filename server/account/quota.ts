import type { Db } from '../database';
import { ROW_OVERHEAD_BYTES } from '../database/tables';
import { HttpError } from '../errors';
import type { LockedAccount } from './accounts';

/** About 900,000 readings, if nothing else is stored. */
export const DEFAULT_QUOTA_BYTES = 500_000_000;

export const recordBytes = (body: string): number => Buffer.byteLength(body) + ROW_OVERHEAD_BYTES;

/** Refuses to add bytes that would take the account's records, backup and reports past the quota. */
export async function requireRoom(
  tx: Db,
  account: LockedAccount,
  addedBytes: number,
  quotaBytes: number,
): Promise<void> {
  if (addedBytes <= 0) return;
  const { fileBytes } = await tx
    .selectFrom('files')
    .select(({ fn }) => fn.sum('size').as('fileBytes'))
    .where('accountId', '=', account.id)
    .where((where) => where('expiresAt', 'is', null).or('expiresAt', '>', Date.now()))
    .executeTakeFirstOrThrow();
  if (account.recordBytes + Number(fileBytes) + addedBytes <= quotaBytes) return;
  throw new HttpError('accountFull', 'The account has used its storage. Withdraw report links or delete records.');
}
