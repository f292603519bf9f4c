import { emailSchema } from '@/src/validators/api';

import { findAccount, setPassword, withAccountLocked } from './account/accounts';
import { hashPassword, newToken } from './account/secrets';
import { type DatabaseLocation, type Db, hasDatabase, locationName, openDatabase } from './database';
import { readDrugLabels, storeDrugs } from './medicines/drug-labels';

/** A mistyped location must not become a database that no server uses. */
async function inExistingDatabase(location: DatabaseLocation, work: (db: Db) => Promise<void>): Promise<void> {
  if (!(await hasDatabase(location))) {
    throw new Error(
      `Found no Glucose Log database in ${locationName(location)}. ` +
        'Use the same --data or DATABASE_URL, and the same user, as the server, which makes one when it first starts.',
    );
  }
  const { db, close } = await openDatabase(location);
  await work(db).finally(close);
}

export async function loadDrugs(location: DatabaseLocation, files: string[]): Promise<void> {
  if (files.length === 0) throw new Error('Name at least one openFDA drug-label file.');
  await inExistingDatabase(location, async (db) => {
    const found = await readDrugLabels(files);
    await storeDrugs(db, found);
    console.log(`Loaded ${found.length} names.`);
  });
}

export async function resetPassword(location: DatabaseLocation, emails: string[]): Promise<void> {
  const email = emailSchema.safeParse(emails[0]).data;
  if (!email || emails.length > 1) throw new Error('Name the e-mail address of one account.');
  await inExistingDatabase(location, async (db) => {
    const account = await findAccount(db, email);
    if (!account) throw new Error(`There is no account for ${email} in ${locationName(location)}.`);
    const password = newToken(12);
    const passwordHash = await hashPassword(password);
    await withAccountLocked(db, account.id, (tx) => setPassword(tx, account.id, passwordHash));
    console.log(`All devices of ${email} are signed out. The new password is ${password}`);
  });
}
