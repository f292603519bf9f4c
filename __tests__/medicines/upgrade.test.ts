// The fixture is what release 0.3.0's own code stored, and then listed, after 16 random days of five invented people.
import { readFileSync } from 'node:fs';

import { openSqlite } from '@/server/database/sqlite';
import { allRecords } from '@/src/db/all-records';
import { replaceHere } from '@/src/db/backup/replace-logbook';
import { MemoryStorage } from '@/src/db/engine/memory-storage';
import { readDosesOf, readTakenDoses } from '@/src/db/medicines/doses';
import { medicineById } from '@/src/db/medicines/medicines';
import { loadStore } from '@/src/db/storage/open';
import * as wallClock from '@/src/domain/time/wall-clock';
import { createFormatter } from '@/src/i18n/formatter';
import { pillTextsOf } from '@/src/i18n/medicines/dose-text';
import { parseBackup } from '@/src/validators/backup/backup';
import { recordSetSchema } from '@/src/validators/record-sets';

import { newStore, queuedIn } from '../support/devices';
import { anId } from '../support/records';

jest.mock('@/src/domain/time/wall-clock', () => ({
  ...jest.requireActual('@/src/domain/time/wall-clock'),
  runtimeZone: () => -300,
}));

const released = JSON.parse(readFileSync('__tests__/fixtures/medicines-0.3.0.json', 'utf8'));
const { version: _version, exportedAt: _exportedAt, ...releasedRecords } = released.backup;
const onDevice = (change = {}) => loadStore(new MemoryStorage(Object.entries({ ...released.store, ...change })));

async function holding(records) {
  const store = await newStore();
  await store.write((transaction) => replaceHere(store, transaction, records));
  return store;
}

async function onServer() {
  const [account_id, rows] = [
    anId(),
    Object.entries(releasedRecords).flatMap(([kind, list]) => list.map((record) => ({ kind, record }))),
  ];
  const { db, close } = await openSqlite(undefined, async (old) => {
    await old
      .insertInto('accounts')
      .values({ id: account_id, email: 'a@example.org', password_hash: '', head: rows.length })
      .execute();
    const values = rows.map(({ kind, record }, index) => ({
      account_id,
      kind,
      id: record.id,
      position: index + 1,
      body: JSON.stringify(record),
    }));
    await old.insertInto('records').values(values).execute();
  });
  const stored = await db.selectFrom('records').selectAll().execute().finally(close);
  const records = {};
  for (const { kind, body } of stored) (records[kind] ??= []).push(JSON.parse(body));
  return holding(recordSetSchema.parse(records));
}

const fromBackup = () => holding(parseBackup(JSON.stringify(released.backup)));

// A pill without a history starts at the first run with doses. Only the device that ran knows when that was.
beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(released.firstRun));
afterEach(() => jest.restoreAllMocks());

test.each([
  ['a device', onDevice],
  ['a backup', fromBackup],
  ['the server', onServer],
])('every dose and tick that 0.3.0 listed is the same from %s', async (_source, open) => {
  const store = await open();
  const format = createFormatter('en-GB');
  for (const [profileId, { doses, ticks }] of Object.entries(released.shown)) {
    const statuses = await readDosesOf(store, profileId, released.range);
    // That release left out a deleted pill that had no answers.
    const wasListed = ({ sourceId }) =>
      !store.pills.get(sourceId).deleted || doses.some((line) => line.startsWith(sourceId));
    const lines = statuses
      .filter(wasListed)
      .map(({ sourceId, wallTime, name, dose, answer }) =>
        [sourceId, new Date(wallTime).toISOString().slice(0, 16), name, dose, answer ?? ''].join('|'),
      );
    // It listed a moved dose under the time that was answered. That is now the time that it was moved to.
    const expected = doses.map((line) => {
      const [id, time, name, dose, answer, ...otherTimes] = line.split('|');
      const versions = [time, ...otherTimes].map((each) => [id, each, name, dose, answer].join('|'));
      return versions.find((each) => lines.includes(each)) ?? versions[0];
    });
    expect(lines.sort()).toEqual(expected.sort());

    const taken = await readTakenDoses(store, profileId);
    const ticked = (await store.readings.live(profileId)).filter(({ pillIds }) => pillIds.length > 0);
    const textsOf = (reading) =>
      pillTextsOf(
        { reading, doses: taken.filter(({ readingId }) => readingId === reading.id) },
        medicineById(store),
        format,
      );
    expect(Object.fromEntries(ticked.map((reading) => [reading.id, textsOf(reading).sort()]))).toEqual(ticks);
  }
  expect(wallClock.runtimeZone(0)).toBe(released.utcOffsetMinutes);
});

test('a device and the server make the same records, and what was unsent still is', async () => {
  const [device, server] = [await onDevice(), await onServer()];
  const contentOf = async (store) => {
    const { pills, pillChanges, reminders, doses } = await allRecords(store, ({ record }) => !record.deleted);
    return Object.fromEntries(
      [pills, pillChanges, reminders, doses].flat().map(({ updatedAt: _stamp, ...record }) => [record.id, record]),
    );
  };
  expect(await contentOf(server)).toEqual(await contentOf(device));
  expect(await queuedIn(device)).toHaveLength(Object.values(await allRecords(device)).flat().length);
  expect(device.reminders.live.filter(({ title }) => title !== 'Take medicine' && title !== 'Drops')).toEqual([]);
});

test('the upgrade can be repeated', async () => {
  const storage = new MemoryStorage(Object.entries(released.store));
  const once = await allRecords(await loadStore(storage));
  storage.values.set('format', '3');
  expect(await allRecords(await loadStore(storage))).toEqual(once);
});

test('a time that was switched off, and not yet synced, stays off and is sent', async () => {
  const [key, text] = Object.entries(released.store).find(
    ([name, value]) => name.startsWith('reminders/') && JSON.parse(value).record.pillId,
  );
  const { record } = JSON.parse(text);
  const pillKey = `pills/${record.pillId}`;
  const store = await onDevice({
    [key]: JSON.stringify({ record: { ...record, enabled: false }, queued: true }),
    [pillKey]: JSON.stringify({ ...JSON.parse(released.store[pillKey]), queued: false }),
  });
  expect(store.pills.entry(record.pillId)).toMatchObject({ queued: true, record: { silentTimes: [record.time] } });
});
