import * as fc from 'fast-check';

import { exchangeChanges } from '@/services/sync/exchange';
import { backupText } from '@/src/db/backup/backups';
import { replaceHere } from '@/src/db/backup/replace-logbook';
import { MemoryStorage } from '@/src/db/engine/memory-storage';
import { loadStore } from '@/src/db/storage/open';
import { parseBackup } from '@/src/validators/backup/backup';
import { RECORD_KINDS } from '@/src/validators/record-sets';

import { heldBy, newStore } from '../support/devices';
import { recordsOf } from '../support/from-schema';
import { anAccount, serverForTests } from '../support/server';

const server = serverForTests();

const ordered = ({ targetLowMgdl: low, targetHighMgdl: high }) => ({
  targetLowMgdl: Math.min(low, high),
  targetHighMgdl: Math.max(low, high),
});
const withOrderedTargets = ({ mealTargets, ...profile }) => ({
  ...ordered(profile),
  mealTargets:
    mealTargets && Object.fromEntries(Object.entries(mealTargets).map(([meal, range]) => [meal, ordered(range)])),
});
const listOf = (kind) => fc.uniqueArray(recordsOf(kind), { minLength: 1, maxLength: 4, selector: ({ id }) => id });
const logbooks = fc.record(Object.fromEntries(RECORD_KINDS.map((kind) => [kind, listOf(kind)]))).map((records) => {
  const owned = (record, index) => ({
    ...record,
    ...('targetLowMgdl' in record && withOrderedTargets(record)),
    ...('profileId' in record && { profileId: records.profiles[index % records.profiles.length].id }),
  });
  return Object.fromEntries(RECORD_KINDS.map((kind) => [kind, records[kind].map(owned)]));
});

test('any records that the schemas allow come back equal from the store, sync, a backup and a restore', async () => {
  await fc.assert(
    fc.asyncProperty(logbooks, async (records) => {
      const given = JSON.stringify(
        RECORD_KINDS.flatMap((kind) => records[kind].map((each) => [`${kind}/${each.id}`, each])),
      );
      const expected = Object.fromEntries(JSON.parse(given));
      const storage = new MemoryStorage();
      const first = await loadStore(storage);
      await first.write((transaction) => transaction.put(records, (record) => ({ record, queued: true })));

      const reopened = await loadStore(storage);
      expect(await heldBy(reopened)).toEqual(expected);

      const [{ api }, second] = [await anAccount(server), await newStore()];
      for (const store of [reopened, second]) await exchangeChanges(store, api);
      expect(await heldBy(second)).toEqual(expected);

      await api.putBackup(await backupText(second));
      const [backup, thirdStorage] = [parseBackup(await api.getBackup()), new MemoryStorage()];
      const third = await loadStore(thirdStorage);
      await third.write((transaction) => replaceHere(third, transaction, backup));
      expect(await heldBy(await loadStore(thirdStorage))).toEqual(expected);
    }),
    { seed: 13, numRuns: 40 },
  );
});
