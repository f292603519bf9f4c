import { madeUpProfile, madeUpReadings } from '@/scripts/made-up-readings';
import { backupText } from '@/src/db/backup/backups';
import { ownCopies, readCopy } from '@/src/db/backup/copies';
import { replaceEverywhere, replaceHere } from '@/src/db/backup/replace-logbook';
import { deleteProfile } from '@/src/db/profiles/profiles';
import { loadStore } from '@/src/db/storage/open';
import { BACKUP_VERSION, parseBackup } from '@/src/validators/backup/backup';
import { NO_RECORDS } from '@/src/validators/record-sets';

import { heldBy, liveIn, newStore, withoutStamps } from '../support/devices';
import { FailingStorage } from '../support/failing-storage';
import { aPill, aReading, aReminder, PROFILE, storeWithProfile } from '../support/records';
import { serverForTests, signUp } from '../support/server';

const server = serverForTests();
const OTHER = madeUpProfile({ name: 'Other' }, 2);
const READING = aReading('2026-03-01 08:00');
const FILE = {
  version: BACKUP_VERSION,
  exportedAt: 5,
  ...NO_RECORDS,
  profiles: [PROFILE],
  pills: [aPill()],
  reminders: [aReminder()],
  readings: [READING],
};
const textOf = (fields) => JSON.stringify({ ...FILE, ...fields });

test('150,000 readings come back equal through the account', async () => {
  const { store } = await storeWithProfile();
  const pills = [aPill(), aPill({ deleted: true })];
  const readings = madeUpReadings({ profileId: PROFILE.id, count: 150_000, pillIds: pills.map((pill) => pill.id) });
  await store.save({ readings, pills, reminders: [aReminder()] });
  const { api } = await signUp(server.origin);
  await api.putBackup(await backupText(store));

  const restored = await newStore();
  const backup = parseBackup(await api.getBackup());
  await restored.write((transaction) => replaceHere(restored, transaction, backup));
  const [before, after] = [await heldBy(store), await heldBy(restored)];
  const differing = Object.keys(before).filter((key) =>
    Object.keys(before[key]).some((field) => String(before[key][field]) !== String(after[key][field])),
  );
  expect([Object.keys(after).length, differing]).toEqual([150_004, []]);
}, 300_000);

test('what was deleted stays out of a backup', async () => {
  const { store } = await storeWithProfile();
  await store.save({
    profiles: [OTHER],
    readings: [READING, aReading('2026-03-01 09:00', { deleted: true })],
    pills: [aPill({ profileId: OTHER.id })],
  });
  await deleteProfile(store, OTHER.id);
  expect(parseBackup(await backupText(store))).toMatchObject({
    profiles: [{ id: PROFILE.id }],
    readings: [{ id: READING.id }],
    pills: [],
  });
});

test.each([
  ['a CSV file', 'date,time\n2026-03-01,08:00', 'notABackup'],
  ['an empty file', '', 'notABackup'],
  ['other JSON', '{"version":3,"name":"package"}', 'notABackup'],
  ['a cut-off file', textOf({}).slice(0, -40), 'cutOff'],
  ['a newer version', textOf({ version: BACKUP_VERSION + 1, readings: 'anything' }), 'newerVersion'],
  ['an impossible value', textOf({ readings: [{ ...READING, glucoseMgdl: 700 }] }), 'damaged'],
  ['a missing list', textOf({ pills: undefined }), 'damaged'],
  ['a repeated id', textOf({ readings: [READING, READING] }), 'damaged'],
  ['readings of no profile', textOf({ profiles: [OTHER] }), 'damaged'],
])('%s is refused with its cause', (_name, text, failure) => {
  expect(() => parseBackup(text)).toThrow(expect.objectContaining({ failure }));
});

describe.each([replaceHere, replaceEverywhere])('%p', (replace) => {
  async function storeToReplace() {
    const { store, storage } = await storeWithProfile(undefined, new FailingStorage());
    const moved = { ...READING, takenAt: READING.takenAt + 86_400_000, note: 'Edited' };
    await store.save({
      profiles: [OTHER],
      readings: [moved, aReading('2026-04-01 08:00', { profileId: OTHER.id })],
      pills: [aPill()],
    });
    return { storage, before: await liveIn(store), store: await loadStore(storage) };
  }
  const restore = (store, text) => store.write((transaction) => replace(store, transaction, parseBackup(text)));

  test('leaves only the backup, and keeps a copy that undoes it', async () => {
    const { store, storage, before } = await storeToReplace();
    await restore(store, textOf({}));
    const reopened = await loadStore(storage);
    const expected = [...FILE.profiles, ...FILE.pills, ...FILE.reminders, ...FILE.readings];
    expect(Object.values(withoutStamps(await liveIn(reopened)))).toEqual(Object.values(withoutStamps(expected)));
    await restore(reopened, JSON.stringify(await readCopy(reopened, ownCopies(reopened)[0])));
    expect(withoutStamps(await liveIn(reopened))).toMatchObject(withoutStamps(before));
    expect(Object.keys(await liveIn(reopened)).sort()).toEqual(Object.keys(before).sort());
  });

  test('changes nothing when any storage call fails', async () => {
    let failures = 0;
    for (let isDone = false; !isDone;) {
      const { store, storage } = await storeToReplace();
      const stored = new Map(storage.values);
      storage.failCall(failures + 1);
      isDone = await restore(store, textOf({})).then(
        () => true,
        () => false,
      );
      if (isDone) continue;
      expect([storage.hasFailed, storage.values]).toEqual([true, stored]);
      failures += 1;
    }
    expect(failures).toBeGreaterThan(1);
  });
});
