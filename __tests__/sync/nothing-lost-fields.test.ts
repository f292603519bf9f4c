// Three devices of one account, with clocks up to a day apart, change every typed field of every kind of record. The
// diary knows only what a person typed and what was on that device's screen at the time.
import * as fc from 'fast-check';

import { madeUpId, seededRandom } from '@/scripts/made-up-readings';
import { saveChange } from '@/src/db/sync/change';
import { readConflicts, takeOtherValue } from '@/src/db/sync/conflicts';
import { contentOf } from '@/src/domain/sync/content';
import { partsOf } from '@/src/domain/sync/parts';
import { HOUR_MS } from '@/src/domain/time/wall-clock';
import { RECORD_KINDS } from '@/src/validators/record-sets';

import { heldBy } from '../support/devices';
import { recordsOf } from '../support/from-schema';
import { Device } from '../support/people';
import { PROFILE } from '../support/records';
import { anAccount, serverForTests } from '../support/server';
import { snapshotAccount } from '../support/server-loss';

jest.mock('@/services/secrets', () => require('../support/device-secrets'));

const server = serverForTests();
const SEEDS = Array.from({ length: Number(process.env.SIMULATION_SEEDS ?? 30) }, (_, index) => index + 1);
const STEPS = 90;
const typedParts = (kind) => partsOf(kind).filter(({ isQuiet }) => !isQuiet);
const textOf = (part, value) => contentOf(part.shownOf(value));
const KINDS = RECORD_KINDS.filter((kind) => typedParts(kind).length > 0);
const SAMPLES = Object.fromEntries(KINDS.map((kind) => [kind, fc.sample(recordsOf(kind), { seed: 7, numRuns: 60 })]));
const typedSoFar = new Set();
let conflictsShown = 0;

async function simulate(seed: number) {
  const random = seededRandom(seed);
  const oneOf = (items) => items[Math.floor(random() * items.length)];
  const account = { ...(await anAccount(server)), origin: server.origin };
  const devices: Device[] = [];
  for (const hours of [-12, 0, 12].sort(() => random() - 0.5)) {
    devices.push(await Object.assign(new Device(), { clockError: hours * HOUR_MS }).restart());
  }

  // Two kinds at a time, so that devices often meet in one record.
  const subjects = [KINDS[seed % KINDS.length], oneOf(KINDS)].map((kind) => ({
    kind,
    id: kind === 'profiles' ? PROFILE.id : madeUpId(random),
  }));
  await devices[0].store.save({ profiles: [PROFILE] });
  for (const { kind, id } of subjects.filter((each) => each.kind !== 'profiles')) {
    await devices[0].store.save({ [kind]: [{ ...oneOf(SAMPLES[kind]), id, profileId: PROFILE.id }] });
  }
  for (const device of devices) await device.signIn(account).then(() => device.sync());
  for (const device of devices) device.losesReply = () => random() < 0.1;

  /** What was typed and has not been knowingly replaced. */
  let owed = [];
  const liveOn = async ({ store }: Device, { kind, id }) =>
    [...(await store.table(kind).find(PROFILE.id, [id])).values()].find(({ deleted }) => !deleted);
  async function shownOn(device: Device, subject, part) {
    const conflicts = (await readConflicts(device.store)).filter(
      ({ notice }) => notice.id === subject.id && notice.part === part.name,
    );
    const records = [await liveOn(device, subject), ...conflicts.map(({ other }) => other)].filter(Boolean);
    return records.map((record) => textOf(part, part.valueIn(record)));
  }
  function release(subject, part, values) {
    owed = owed.filter((each) => !(each.id === subject.id && each.part === part && values.includes(each.value)));
  }
  const save = ({ store }: Device, kind, opened, fields) =>
    store.write((transaction) => saveChange(store, transaction, kind, opened, fields));
  const trySync = (device: Device) => device.sync().catch((error) => expect(error.failure).toBe('unreachable'));

  async function edit(device: Device, whileFormIsOpen = async () => undefined) {
    const subject = oneOf(subjects);
    const [opened, part] = [await liveOn(device, subject), oneOf(typedParts(subject.kind))];
    if (!opened) return;
    const [seen, value] = [await shownOn(device, subject, part), part.valueIn(oneOf(SAMPLES[subject.kind]))];
    if (textOf(part, value) === seen[0]) return;
    await whileFormIsOpen();
    const cleared = Object.fromEntries(Object.keys(opened).map((field) => [field, undefined]));
    await save(device, subject.kind, opened, { ...cleared, ...part.setIn(opened, value) });
    release(subject, part, seen);
    owed.push({ ...subject, part, value: textOf(part, value), device });
    typedSoFar.add(`${subject.kind}.${part.name}`);
  }

  let loseRecentData = await snapshotAccount(server.database.db, account.accountId);
  const actions = [
    ...Array(8).fill(edit),
    ...Array(5).fill(trySync),
    (device) => edit(device, () => trySync(device)),
    (device) => (device.isOnline = !device.isOnline),
    (device) => device.restart(),
    async (device) => {
      const conflict = oneOf(await readConflicts(device.store));
      if (!conflict) return;
      const { notice, other } = conflict;
      const part = partsOf(notice.kind).find(({ name }) => name === notice.part);
      release(notice, part, await shownOn(device, notice, part));
      await takeOtherValue(device.store, conflict);
      owed.push({ kind: notice.kind, id: notice.id, part, value: textOf(part, part.valueIn(other)), device });
    },
    async (device) => {
      const subject = oneOf(subjects);
      const opened = await liveOn(device, subject);
      if (!opened || subject.kind === 'profiles' || seed % 3 > 0) return;
      for (const part of typedParts(subject.kind)) release(subject, part, await shownOn(device, subject, part));
      await save(device, subject.kind, opened, { deleted: true });
    },
    async () => {
      if (seed % 4 > 0) return;
      if (random() < 0.5) await loseRecentData();
      else loseRecentData = await snapshotAccount(server.database.db, account.accountId);
    },
  ];
  for (let step = 0; step < STEPS; step += 1) await oneOf(actions)(oneOf(devices));

  for (const device of devices) Object.assign(device, { isOnline: true, losesReply: undefined });
  const order = [...devices].sort(() => random() - 0.5);
  for (const device of [...order, ...order]) await device.sync();
  return { devices, owed, shownOn };
}

test.each(SEEDS)('each typed value is stored, knowingly replaced or shown on every device, seed %i', async (seed) => {
  const { devices, owed, shownOn } = await simulate(seed);
  for (const device of devices) {
    expect(await heldBy(device.store)).toEqual(await heldBy(devices[0].store));
    conflictsShown += (await readConflicts(device.store)).length;
    for (const { part, value, ...subject } of owed) {
      const name = `${subject.kind}.${part.name}`;
      expect([name, await shownOn(device, subject, part)]).toEqual([name, expect.arrayContaining([value])]);
    }
  }
});

test('the simulation has typed into every field, and has met conflicts', () => {
  const all = KINDS.flatMap((kind) => typedParts(kind).map(({ name }) => `${kind}.${name}`));
  expect(all.filter((name) => !typedSoFar.has(name))).toEqual([]);
  expect(conflictsShown).toBeGreaterThan(0);
});
