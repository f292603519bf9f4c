// Each folder holds what a release stored, and the records in it. Never regenerate one: add a migration instead.
import { readdirSync, readFileSync } from 'node:fs';

import * as z from 'zod';

import { allRecords } from '@/src/db/all-records';
import { ownCopies, readCopy } from '@/src/db/backup/copies';
import { replaceHere } from '@/src/db/backup/replace-logbook';
import { MemoryStorage } from '@/src/db/engine/memory-storage';
import { healthLink } from '@/src/db/health/link';
import { activeProfile } from '@/src/db/profiles/profiles';
import { notificationIdsKey, snoozesKey } from '@/src/db/reminders/reminders';
import { loadStore } from '@/src/db/storage/open';
import { readConflicts } from '@/src/db/sync/conflicts';
import { noticesKey } from '@/src/db/sync/notices';
import { contentOf } from '@/src/domain/sync/content';
import { parseBackup } from '@/src/validators/backup/backup';
import { byKind } from '@/src/validators/record-sets';
import { recordSchemas, SCHEMA_VERSION } from '@/src/validators/records';

import { undoLatest } from '../support/csv';
import { FailingStorage } from '../support/failing-storage';
import { isMadeByUpgrade, keptByUpgrade } from '../support/released';

const FOLDER = '__tests__/fixtures/released';
const byId = (records) =>
  Object.fromEntries(
    Object.values(records)
      .flat()
      .filter((record) => !isMadeByUpgrade(record))
      .map((record) => [record.id, record]),
  );

/** Every field as it was released, except that a deletion has lost its content. Later fields may come beside them. */
const asReleased = ({ id, updatedAt, deleted, name, dose, ...content }) =>
  expect.objectContaining({
    id,
    updatedAt,
    deleted,
    ...(name && { name }),
    ...(dose && { dose }),
    ...(!deleted && content),
  });
const allAsReleased = (records) =>
  Object.fromEntries(Object.entries(byId(records)).map(([id, record]) => [id, asReleased(record)]));

const aClock = () => Date.UTC(2027, 1, 1);
const RELEASES = readdirSync(FOLDER);

describe.each(RELEASES)('data of release %s', (release) => {
  const textOf = (name: string) => readFileSync(`${FOLDER}/${release}/${name}.json`, 'utf8');
  const records = Object.fromEntries(
    Object.entries(JSON.parse(textOf('records'))).map(([kind, list]) => [kind, keptByUpgrade(kind, list)]),
  );
  const openStore = () => loadStore(new MemoryStorage(Object.entries(JSON.parse(textOf('store')))));

  test('the store opens whole, and finds each reading by its id', async () => {
    const store = await openStore();
    expect(byId(await allRecords(store, () => true))).toEqual(allAsReleased(records));
    for (const reading of records.readings) {
      expect((await store.readings.find(reading.profileId, [reading.id])).get(reading.id)).toEqual(asReleased(reading));
    }
  });

  test('sync marks, device settings and the last import survive', async () => {
    const store = await openStore();
    const [first, second] = records.profiles;
    expect(Object.keys(byId(await allRecords(store, ({ queued }) => !queued)))).toHaveLength(2);
    expect(activeProfile(store).id).toBe(second.id);
    expect(healthLink(store)).toMatchObject({ profileId: first.id, reads: true });
    expect([store.device.get(snoozesKey), Object.keys(store.device.get(notificationIdsKey))].flat()).toHaveLength(2);
    expect(await undoLatest(store, first.id)).toEqual({ removed: 2, restored: 0, kept: 0 });
  });

  test.each(['x', '0', ''])('with "%s" for its version, the store opens just the same', async (format) => {
    const [sound, damaged] = [{}, { format }].map(
      (change) => new MemoryStorage(Object.entries({ ...JSON.parse(textOf('store')), ...change })),
    );
    for (const storage of [sound, damaged]) await loadStore(storage, aClock);
    sound.values.delete(noticesKey.key);
    expect(Object.fromEntries(damaged.values)).toMatchObject(Object.fromEntries(sound.values));
  });

  test('the backup restores whole', async () => {
    const store = await loadStore(new MemoryStorage());
    await store.write((transaction) => replaceHere(store, transaction, parseBackup(textOf('backup'))));
    const kept = Object.values(records)
      .flat()
      .filter(({ id, deleted }) => !deleted || textOf('backup').includes(`"id":"${id}"`));
    expect(byId(await allRecords(store, () => true))).toEqual(allAsReleased(kept));
  });
});

test('the edits, conflict, merged profile and changed pill of release 0.4.0 come back field for field', async () => {
  const [stored, records] = ['store', 'records'].map((name) =>
    JSON.parse(readFileSync(`${FOLDER}/0.4.0/${name}.json`, 'utf8')),
  );
  const store = await loadStore(new MemoryStorage(Object.entries(stored)));
  const sorted = (lists) =>
    Object.values(lists)
      .flat()
      .sort((a, b) => a.id.localeCompare(b.id));
  expect(sorted(await allRecords(store))).toMatchObject(sorted(records));
  expect(await readConflicts(store)).toMatchObject([{ kept: { glucoseMgdl: 130 }, other: { glucoseMgdl: 120 } }]);
});

test('a fault at any storage call of the upgrade loses nothing', async () => {
  const released = Object.entries(JSON.parse(readFileSync(`${FOLDER}/0.1.0/store.json`, 'utf8')));
  const upgraded = new MemoryStorage(released);
  await loadStore(upgraded, aClock);
  const filled = (storage) => new Map([...storage.values].filter(([, text]) => text));
  for (let nth = 1; ; nth += 1) {
    const storage = new FailingStorage(released);
    storage.failCall(nth, Infinity);
    await loadStore(storage, aClock).catch(() => undefined);
    const again = new MemoryStorage(storage.values);
    await loadStore(again, aClock);
    expect(filled(again)).toEqual(upgraded.values);
    if (!storage.hasFailed) break;
  }
});

test('a schema that differs from the last release’s has a higher SCHEMA_VERSION', () => {
  const { version, ...released } = JSON.parse(readFileSync(`${FOLDER}/0.4.0/schemas.json`, 'utf8'));
  const isSame = contentOf(byKind((kind) => z.toJSONSchema(recordSchemas[kind]))) === contentOf(released);
  expect(SCHEMA_VERSION).toBeGreaterThanOrEqual(isSame ? version : version + 1);
});

test('a replaced logbook and a notice kept by release 0.3.0 survive', async () => {
  const stored = JSON.parse(readFileSync(`${FOLDER}/0.3.0/store.json`, 'utf8'));
  const store = await loadStore(new MemoryStorage(Object.entries(stored)));
  const earlier = JSON.parse(readFileSync(`${FOLDER}/0.2.0/backup.json`, 'utf8'));
  expect((await readCopy(store, ownCopies(store)[0])).readings).toHaveLength(earlier.readings.length);
  expect(store.device.get(noticesKey)).toEqual([{ about: 'keptFromDeletion', count: 2 }]);
});
