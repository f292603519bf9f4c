import { madeUpProfile } from '@/scripts/made-up-readings';
import { updateReading } from '@/src/db/readings/readings';
import { readConflicts, takeOtherValue } from '@/src/db/sync/conflicts';
import { readOutbox } from '@/src/db/sync/outbox';
import { queued } from '@/src/db/sync/stamps';
import { DAY_MS } from '@/src/domain/time/wall-clock';
import { MAX_EDITS } from '@/src/validators/record-fields';

import { Device, syncInTurn, uploads } from '../support/people';
import { aPill, aReading, aReminder, PROFILE } from '../support/records';
import { anAccount, serverForTests } from '../support/server';

jest.mock('@/services/secrets', () => require('../support/device-secrets'));

const server = serverForTests();
const PROFILE_BACK = { about: 'profileBack', profileId: PROFILE.id };
const SECOND = madeUpProfile({ name: 'Mum' }, 2);
const ROWS = ['row 1', 'row 2', 'row 3'];

async function twoDevices(...notes: string[]) {
  const account = { ...(await anAccount(server)), origin: server.origin };
  const [a, b] = [await Device.with(PROFILE), await Device.with()];
  for (const note of notes) await a.log(note);
  for (const device of [a, b]) await device.signIn(account);
  await syncInTurn(a, b);
  return { a, b, account };
}

const ORDERS = [
  ['A syncs first', (a, b) => syncInTurn(a, b, a, b)],
  ['B syncs first', (a, b) => syncInTurn(b, a, b, a)],
] as const;

describe.each(ORDERS)('%s', (_order, settle) => {
  test('a profile deleted on A is back with what B logged to it, and both are told', async () => {
    const { a, b } = await twoDevices('old 1', 'old 2', 'old 3', 'old 4');
    await a.deleteProfile();
    await b.log('new');
    await settle(a, b);
    for (const device of [a, b]) {
      expect(device.store.profiles.live).toMatchObject([{ name: PROFILE.name }]);
      expect([await device.notes(), device.notices()]).toEqual([['new'], [PROFILE_BACK]]);
      expect((await device.backUp()).readings).toHaveLength(1);
    }
  });

  test.each(['before', 'after'])('a unit changed on B %s the profile is deleted on A is explained', async (when) => {
    const { a, b } = await twoDevices('old');
    if (when === 'after') await a.deleteProfile();
    await b.updateProfile({ glucoseUnit: 'mmol' });
    if (when === 'before') await a.deleteProfile();
    await settle(a, b);
    for (const device of [a, b]) {
      expect(device.store.profiles.live).toMatchObject([{ name: PROFILE.name, glucoseUnit: 'mmol' }]);
      expect([await device.notes(), device.notices()]).toEqual([[], [PROFILE_BACK]]);
    }
  });

  test('a deletion does not take an edit that its device had not seen', async () => {
    const { a, b } = await twoDevices('first', 'second');
    await b.edit('first', { note: 'corrected' });
    await a.delete('first');
    await a.delete('second');
    await settle(a, b);
    expect([await a.notes(), await b.notes()]).toEqual([['corrected'], ['corrected']]);
    for (const device of [a, b]) expect(device.notices()).toEqual([{ about: 'keptFromDeletion', count: 1 }]);
  });

  test('changes to different fields all stay, whatever the clocks say', async () => {
    const { a, b } = await twoDevices('first');
    const [bedtime, beforeMeal] = [90, 80].map((low) => ({ targetLowMgdl: low, targetHighMgdl: 150 }));
    b.clockError = DAY_MS;
    await b.edit('first', { period: 'bedtime' });
    await b.updateProfile({ name: 'Renamed', mealTargets: { bedtime } });
    await a.edit('first', { glucoseMgdl: 130 });
    await a.updateProfile({ targetHighMgdl: 140, mealTargets: { beforeMeal } });
    await settle(a, b);
    for (const device of [a, b]) {
      expect([await device.readings(), device.store.profiles.live, device.notices()]).toMatchObject([
        [{ period: 'bedtime', glucoseMgdl: 130 }],
        [{ name: 'Renamed', targetHighMgdl: 140, mealTargets: { bedtime, beforeMeal } }],
        [],
      ]);
    }
  });

  test('of two changes to one field the later wins, both devices show both, and either takes the other', async () => {
    const { a, b } = await twoDevices();
    await b.updateProfile({ targetLowMgdl: 160 });
    await a.updateProfile({ targetHighMgdl: 140 });
    await settle(a, b);
    const [later, earlier] = [
      { targetLowMgdl: 70, targetHighMgdl: 140 },
      { targetLowMgdl: 160, targetHighMgdl: 180 },
    ];
    for (const { store } of [a, b]) expect(await readConflicts(store)).toMatchObject([{ kept: later, other: earlier }]);

    await takeOtherValue(a.store, (await readConflicts(a.store))[0]);
    await settle(a, b);
    for (const { store } of [a, b]) {
      expect([store.profiles.live, await readConflicts(store)]).toMatchObject([[earlier], []]);
    }
  });

  test('an edit made after seeing another replaces it without a word, even from a slower clock', async () => {
    const { a, b } = await twoDevices('first');
    b.clockError = DAY_MS;
    await b.edit('first', { note: 'second' });
    await syncInTurn(b, a);
    await a.edit('second', { note: 'third' });
    await settle(a, b);
    for (const device of [a, b]) expect([await device.notes(), device.notices()]).toEqual([['third'], []]);
  });

  test('the same change on both devices is no conflict', async () => {
    const { a, b } = await twoDevices('first');
    for (const device of [a, b]) await device.edit('first', { note: 'same' });
    await settle(a, b);
    for (const device of [a, b]) expect([await device.notes(), device.notices()]).toEqual([['same'], []]);
  });

  test('a deletion that was undone undoes no edit from the other device', async () => {
    const { a, b } = await twoDevices('first');
    await b.edit('first', { note: 'corrected' });
    const reading = await a.find('first');
    await a.delete('first');
    await updateReading(a.store, reading, {});
    await settle(a, b);
    for (const device of [a, b]) expect([await device.notes(), device.notices()]).toEqual([['corrected'], []]);
  });

  test.each(['before', 'after'])('a file imported on B %s A does not outrank A’s edit or delete', async (when) => {
    const { a, b } = await twoDevices();
    if (when === 'before') await b.import(ROWS);
    await a.import(ROWS);
    await a.edit('row 1', { note: 'corrected' });
    await a.delete('row 2');
    if (when === 'after') await b.import(ROWS);
    await settle(a, b);
    for (const device of [a, b]) expect([await device.notes(), device.notices()]).toEqual([['corrected', 'row 3'], []]);
  });

  test('Undo on one device leaves what the other imported', async () => {
    for (const undoer of ['a', 'b']) {
      const devices = await twoDevices();
      await devices.a.import(ROWS);
      await devices.b.import(ROWS);
      await devices[undoer].undoImport();
      await settle(devices.a, devices.b);
      expect([await devices.a.notes(), await devices.b.notes()]).toEqual([ROWS, ROWS]);
    }
  });
});

test('a profile deleted with nothing logged elsewhere stays deleted, and nobody is bothered', async () => {
  const { a, b } = await twoDevices('1', '2', '3', '4', '5', '6', '7');
  await a.deleteProfile();
  // B looks in between the pages of A's upload.
  let pages = 0;
  a.losesReply = () => (pages += 1) % 2 === 0;
  for (let isDone = false; !isDone; await b.sync())
    isDone = await a.sync().then(
      () => true,
      () => false,
    );
  for (const device of [a, b]) expect([device.store.profiles.live, device.notices()]).toEqual([[], []]);
});

test('readings of a deleted profile that no device remembers get a stand-in, which the real profile replaces', async () => {
  const { a, b } = await twoDevices();
  await a.deleteProfile();
  await a.sync();
  await b.log('new');
  b.losesReply = () => true;
  await expect(b.sync()).rejects.toThrow();
  await a.sync();
  expect([a.store.profiles.live[0].name, await a.notes()]).toEqual(['?', ['new']]);
  b.losesReply = undefined;
  await syncInTurn(b, a);
  for (const device of [a, b]) expect(device.store.profiles.live).toMatchObject([{ name: PROFILE.name }]);
});

test.each([true, false])(
  'an edit outranks a row deleted and imported again (synced between: %s)',
  async (syncsBetween) => {
    const { a, b } = await twoDevices();
    await a.import(ROWS);
    await syncInTurn(a, b);
    await b.edit('row 1', { note: 'corrected' });
    await a.delete('row 1');
    if (syncsBetween) await syncInTurn(a, b);
    await a.import(ROWS);
    await syncInTurn(a, b, a);
    expect([await a.find('corrected'), await b.find('corrected')]).not.toContain(undefined);
  },
);

test('Undo keeps readings that were edited or first imported elsewhere, and counts them', async () => {
  const { a, b } = await twoDevices();
  await a.import(ROWS);
  await a.edit('row 1', { note: 'corrected' });
  await a.sync();
  await b.import([...ROWS, 'row 4']);
  await b.sync();
  expect(await b.undoImport()).toEqual({ removed: 1, restored: 0, kept: 0 });
  expect(await a.undoImport()).toEqual({ removed: 2, restored: 0, kept: 1 });
  expect(await a.notes()).toEqual(['corrected']);
});

test('an import that was undone can be made again, however often, and each reaches the other device', async () => {
  const { a, b } = await twoDevices();
  for (let round = 0; round < 3; round += 1) {
    await a.import(ROWS);
    await syncInTurn(a, b);
    expect(await b.notes()).toEqual(ROWS);
    await a.undoImport();
    await syncInTurn(a, b, a);
    expect([await a.notes(), await b.notes()]).toEqual([[], []]);
  }
});

test('a form that was open while another device changed the same field tells both', async () => {
  const { a, b } = await twoDevices('first');
  const opened = await a.find('first');
  await b.edit('first', { note: 'meanwhile' });
  await syncInTurn(b, a);
  await updateReading(a.store, opened, { note: 'typed' });
  await syncInTurn(a, b);
  for (const { store } of [a, b]) {
    expect(await readConflicts(store)).toMatchObject([{ kept: { note: 'typed' }, other: { note: 'meanwhile' } }]);
  }
});

test('a record that is edited for years stays small, and an edit from before then is still kept', async () => {
  const { a, b } = await twoDevices();
  await b.updateProfile({ targetHighMgdl: 140 });
  for (let count = 0; count <= MAX_EDITS; count += 1) await a.updateProfile({ name: `Name ${count}` });
  await syncInTurn(a, b, a);
  expect(a.store.profiles.live).toMatchObject([{ name: `Name ${MAX_EDITS}`, targetHighMgdl: 140 }]);
  expect([a.store.profiles.live[0].edits.length, a.notices(), b.notices()]).toEqual([MAX_EDITS / 2, [], []]);
});

test('a deletion is stored and sent without its content, also one made before there was an account', async () => {
  const device = await Device.with({ ...PROFILE, name: 'secret name' });
  const [pill, reminder] = [aPill({ name: 'secret pill', deleted: true }), aReminder({ title: 'secret title' })];
  const reading = aReading('2026-03-01 08:17', { note: 'secret note', glucoseMgdl: 123.456, weightKg: 77.777 });
  await device.store.save({ pills: [pill], reminders: [reminder], readings: [reading] });
  await device.deleteProfile();
  uploads.length = 0;
  await device.signIn({ ...(await anAccount(server)), origin: server.origin });
  await device.sync();
  expect(uploads.flatMap(({ changes }) => Object.values(changes).flat())).toHaveLength(4);
  for (const text of [JSON.stringify(uploads), [...device.storage.values.values()].join()]) {
    expect(text).not.toMatch(new RegExp(`secret|123\\.456|77\\.777|${reading.takenAt}`));
  }
});

test('a day far larger than one stored value syncs, deleted rows included', async () => {
  const { a, b } = await twoDevices();
  const crowd = Array.from({ length: 9000 }, (_, index) => aReading('2026-03-14 08:00', { deleted: index % 3 > 0 }));
  await a.store.save({ readings: crowd });
  for (const device of [a, b]) await device.sync(1000);
  expect(await (await b.restart()).readings()).toHaveLength(3000);
});

test('of three values for one field, taking the second leaves the third to be seen, and then no notice', async () => {
  const { a, b, account } = await twoDevices('first');
  const c = await Device.with();
  await c.signIn(account);
  await c.sync();
  for (const [device, note] of [
    [a, 'A'],
    [b, 'B'],
    [c, 'C'],
  ] as const) {
    await device.edit('first', { note });
  }
  await syncInTurn(a, b, c, a, b);
  const shownOn = async ({ store }) => (await readConflicts(store)).map(({ kept, other }) => [kept.note, other.note]);
  for (const device of [a, b]) await takeOtherValue(device.store, (await readConflicts(device.store))[0]);
  await syncInTurn(a, b, c, a);
  for (const device of [a, b, c]) expect(await shownOn(device)).toEqual([['A', 'B']]);
  await takeOtherValue(c.store, (await readConflicts(c.store))[0]);
  await syncInTurn(c, a, b);
  for (const device of [a, b, c]) expect([await device.notes(), device.notices()]).toEqual([['B'], []]);
});

test('what is deleted elsewhere while a first sync is cut off stays deleted', async () => {
  const { a, account } = await twoDevices('first', 'second');
  const c = await Device.with(SECOND);
  await c.log('never sent', SECOND.id);
  await c.signIn(account);
  let pages = 0;
  c.losesReply = () => (pages += 1) > 1;
  await expect(c.sync(1)).rejects.toThrow();
  c.losesReply = undefined;
  expect(await c.notes()).toContain('first');
  await a.delete('first');
  await syncInTurn(a, c, a);
  for (const device of [a, c]) expect([await device.notes(), device.notices()]).toEqual([['never sent', 'second'], []]);
});

describe('changes that release 0.3.0 left, which have a stamp and no edits', () => {
  async function withOldChanges(onA, onB?) {
    const { a, b } = await twoDevices('first');
    const reading = await a.find('first');
    const leave = ({ store }: Device, fields, after: number) => {
      const taken = fields.deleted && { deletedVersion: reading.updatedAt };
      const record = { ...reading, ...fields, ...taken, updatedAt: reading.updatedAt + after };
      return store.write((transaction) => transaction.put({ readings: [record] }, queued));
    };
    await leave(a, onA, 1);
    if (onB) await leave(b, onB, 2);
    return { a, b, leave };
  }

  test('an unsent edit that finds a later one is shown on both devices', async () => {
    const { a, b } = await withOldChanges({ note: 'A' }, { note: 'B' });
    await syncInTurn(b, a, b);
    for (const { store } of [a, b]) {
      expect(await readConflicts(store)).toMatchObject([{ kept: { note: 'B' }, other: { note: 'A' } }]);
    }
  });

  test('an unsent deletion that finds a later edit is told of', async () => {
    const { a, b } = await withOldChanges({ deleted: true }, { note: 'B' });
    await syncInTurn(b, a);
    expect([await a.notes(), a.notices()]).toEqual([['B'], [{ about: 'keptFromDeletion', count: 1 }]]);
  });

  test('a deletion that was sent and then undone bothers nobody', async () => {
    const { a, b, leave } = await withOldChanges({ deleted: true });
    await syncInTurn(a, b);
    await leave(a, {}, 3);
    await syncInTurn(a, b);
    for (const device of [a, b]) expect([await device.notes(), device.notices()]).toEqual([['first'], []]);
  });

  test('an edit that the old server let a deletion overwrite is kept by the device that made it', async () => {
    const { a, b } = await withOldChanges({ note: 'A' }, { deleted: true });
    const sent = (await readOutbox(a.store)).records;
    await a.store.write((transaction) => transaction.setQueued(sent, false));
    await syncInTurn(b, a, b);
    expect([await a.notes(), await b.notes()]).toEqual([['A'], ['A']]);
  });
});
