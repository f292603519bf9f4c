import type { Caller } from '../account/sessions';
import type { Db } from '../database';
import { HttpError } from '../errors';

/** An account's latest commit. */
export interface Head {
  head: number;
  headTag: string;
}

/** A device's `lastSyncAt`: how far it has read, and the latest commit it was told of, which includes its own uploads. */
interface Cursor extends Head {
  position: number;
}

export const cursorText = ({ position, head, headTag }: Cursor): string => `${position}.${head}.${headTag}`;

/** Refuses a cursor from a history that this database does not hold, which is how a device learns of lost data. */
export async function positionOf(db: Db, caller: Caller, text: string | null): Promise<number> {
  if (text === null || text === cursorText({ position: 0, head: 0, headTag: '' })) return 0;
  const parts = /^(\d{1,15})\.(\d{1,15})\.([\w-]+)$/.exec(text);
  if (parts) {
    const [position, head, tag] = [Number(parts[1]), Number(parts[2]), parts[3]];
    if (head === caller.head && tag === caller.headTag) return position;
    const commit = await db
      .selectFrom('commits')
      .select('tag')
      .where((where) => where.and({ accountId: caller.accountId, position: head, tag }))
      .executeTakeFirst();
    if (commit) return position;
  }
  throw new HttpError('unknownMark', 'Start again with lastSyncAt null, and send every record');
}
