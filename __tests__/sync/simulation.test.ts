import { madeUpId, madeUpProfile, seededRandom } from '@/scripts/made-up-readings';
import { ApiError } from '@/services/api/request';
import { exchangeChanges } from '@/services/sync/exchange';
import { backupText } from '@/src/db/backup/backups';
import { replaceEverywhere } from '@/src/db/backup/replace-logbook';
import { MemoryStorage } from '@/src/db/engine/memory-storage';
import { deleteProfile, updateProfile } from '@/src/db/profiles/profiles';
import { updateReading } from '@/src/db/readings/readings';
import { loadStore } from '@/src/db/storage/open';
import type { Store } from '@/src/db/store';
import { readingId } from '@/src/domain/readings/reading-id';
import { DAY_MS, dayOf } from '@/src/domain/time/wall-clock';
import { parseBackup } from '@/src/validators/backup/backup';
import { RECORD_KINDS } from '@/src/validators/record-sets';

import { importInto } from '../support/csv';
import { heldBy, liveIn, queuedIn, withoutStamps } from '../support/devices';
import { aPill, aReading, aReminder, PROFILE } from '../support/records';
import { anAccount, serverForTests } from '../support/server';
import { snapshotAccount } from '../support/server-loss';

const server = serverForTests();
const SEEDS = Array.from({ length: Number(process.env.SIMULATION_SEEDS ?? 12) }, (_, index) => index + 1);
const STEPS = 120;
const PAGE_SIZE = 4;
const CLOCK_ERRORS = [0, 0, -400 * DAY_MS, 3 * DAY_MS];
const FILE = ['01', '02', '03'].map((day) => `2025-02-${day},08:00,bedtime,100,mg/dL`);

async function importFile(store: Store) {
  if (store.profiles.get(PROFILE.id)?.deleted !== false) return;
  await importInto(store, ['date,time,period,glucose,unit', ...FILE].join('\n'));
}

async function simulation(seed: number) {
  const random = seededRandom(seed);
  const oneOf = (items) => items[Math.floor(random() * items.length)];
  const { db } = server.database;
  const { api, accountId } = await anAccount(server);

  // Time often stands still, so that stamps tie.
  let time = Date.UTC(2026, 5, 1);
  const devices = [];
  while (devices.length < 3) {
    const [storage, error] = [new MemoryStorage(), oneOf(CLOCK_ERRORS)];
    const clock = () => time + error;
    devices.push({ storage, clock, store: await loadStore(storage, clock), isOnline: true });
  }

  const made = new Set();
  async function act(store, change) {
    const before = await heldBy(store);
    await Promise.resolve(change(store)).catch((error) => expect(error.failure).toBe('profileGone'));
    for (const [key, record] of Object.entries(await heldBy(store))) {
      if (record === before[key]) continue;
      expect(record.updatedAt).toBeGreaterThan(before[key]?.updatedAt ?? 0);
      made.add(key);
    }
  }

  const anInstant = () => Date.UTC(2026, 0, 1) + Math.floor(random() * 90) * DAY_MS;
  const aText = () => String(Math.floor(random() * 1e6));
  const ownerIn = (store) => oneOf(store.profiles.live)?.id ?? PROFILE.id;
  const changeReading = (fields) => async (store) => {
    const reading = oneOf(await store.readings.live(ownerIn(store)));
    if (reading) await updateReading(store, reading, fields());
  };
  const addReading = (store) => {
    const takenAt = anInstant();
    const id = readingId(dayOf(takenAt), madeUpId(random));
    return store.save({ readings: [aReading('2026-01-01 00:00', { id, takenAt, profileId: ownerIn(store) })] });
  };
  const edits = [
    ...[addReading, addReading, addReading, importFile],
    ...[changeReading(() => ({ note: aText() })), changeReading(() => ({ note: aText() }))],
    changeReading(() => ({ takenAt: anInstant() })),
    changeReading(() => ({ deleted: true })),
    (store) => store.save({ profiles: [madeUpProfile({ id: madeUpId(random) })] }),
    (store) => store.profiles.live.length > 0 && updateProfile(store, oneOf(store.profiles.live), { name: aText() }),
    (store) => store.save({ pills: [aPill({ id: oneOf(store.pills.live)?.id ?? madeUpId(random), dose: aText() })] }),
    (store) => store.save({ reminders: [aReminder({ id: madeUpId(random), profileId: ownerIn(store) })] }),
    (store) => (random() < 0.4 ? deleteProfile(store, ownerIn(store)) : undefined),
  ];

  const sentEarlier = [];
  const badNetwork = ({ store }) => ({
    async sync(page) {
      const luck = random();
      sentEarlier.push(page);
      if (luck < 0.05) throw new ApiError('unreachable');
      if (luck < 0.15) await api.sync(oneOf(sentEarlier)).catch(() => undefined);
      let reply = await api.sync(page);
      if (luck > 0.9) throw new ApiError('unreachable');
      if (luck > 0.8) reply = await api.sync(page);
      else if (luck > 0.65) await act(store, oneOf(edits));
      return reply;
    },
  });
  const trySync = async (device) =>
    device.isOnline &&
    exchangeChanges(device.store, badNetwork(device), PAGE_SIZE).then(
      () => true,
      (error) => (error.failure === 'unreachable' ? false : Promise.reject(error)),
    );

  const backups = [];
  const restore = (store, backup) => act(store, () => store.write((tx) => replaceEverywhere(store, tx, backup)));
  let loseRecentData = await snapshotAccount(db, accountId);

  async function step() {
    time += oneOf([0, 0, 1, 60_000]);
    const [device, luck] = [oneOf(devices), random()];
    if (luck < 0.5) await act(device.store, oneOf(edits));
    else if (luck < 0.8) await trySync(device);
    else if (luck < 0.87) device.isOnline = !device.isOnline;
    else if (luck < 0.9) device.store = await loadStore(device.storage, device.clock);
    else if (luck < 0.93) backups.push(parseBackup(await backupText(device.store)));
    else if (luck < 0.96) await trySync(device).then((isSynced) => isSynced && restore(device.store, oneOf(backups)));
    else if (luck < 0.98) loseRecentData = await snapshotAccount(db, accountId);
    else await loseRecentData();
  }

  async function settle() {
    for (const { store } of [...devices, ...devices]) await exchangeChanges(store, api, PAGE_SIZE);
    const held = await heldBy(devices[0].store);
    for (const { storage } of devices) {
      const reopened = await loadStore(storage);
      expect([await heldBy(reopened), await queuedIn(reopened)]).toEqual([held, []]);
    }
    return held;
  }

  for (const { store } of devices.slice(0, 2)) {
    await act(store, (each) => each.save({ profiles: [PROFILE] }));
    await act(store, importFile);
  }
  backups.push(parseBackup(await backupText(devices[0].store)));
  for (let count = 0; count < STEPS; count += 1) await step();
  return { devices, made, settle, restore, backup: oneOf(backups) };
}

test.each(SEEDS)('three devices end equal, with every record that was made, seed %i', async (seed) => {
  const { devices, made, settle, restore, backup } = await simulation(seed);
  const held = await settle();
  expect(Object.keys(held).sort()).toEqual([...made].sort());
  expect(Object.values(held).filter((record) => record.source === 'csv')).toHaveLength(FILE.length);

  // A restore from the device with the slowest clock still wins on all three.
  const [slowest] = [...devices].sort((a, b) => a.clock() - b.clock());
  await restore(slowest.store, backup);
  await settle();
  const restored = RECORD_KINDS.flatMap((kind) =>
    backup[kind].filter((record) => !record.deleted).map((record) => [`${kind}/${record.id}`, record]),
  );
  for (const { store } of devices) {
    expect(withoutStamps(await liveIn(store))).toEqual(withoutStamps(Object.fromEntries(restored)));
  }
});
