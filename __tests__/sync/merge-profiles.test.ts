import { randomUUID } from 'node:crypto';

import { madeUpProfile } from '@/scripts/made-up-readings';
import { withSession } from '@/services/account/session';
import { mergeProfiles } from '@/src/db/profiles/merge';
import { oldestFirst } from '@/src/db/profiles/profiles';
import { readConflicts } from '@/src/db/sync/conflicts';
import { storeWatchEntry } from '@/src/db/watch/entries';
import { WATCH_VERSION } from '@/src/validators/watch/watch';

import { Device, syncInTurn } from '../support/people';
import { aReading, aReminder, PROFILE } from '../support/records';
import { anAccount, serverForTests } from '../support/server';

jest.mock('@/services/secrets', () => require('../support/device-secrets'));

const server = serverForTests();
const SECOND = madeUpProfile({ name: 'Mum', createdAt: PROFILE.createdAt + 1 }, 2);
const namesOn = ({ store }: Device) => store.profiles.live.map(({ name }) => name).sort();

function merge({ store }: Device, name?) {
  const [older, newer] = oldestFirst(store.profiles.live);
  return mergeProfiles(store, { older, newer }, name);
}

async function bothSignedIn(fill) {
  const account = { ...(await anAccount(server)), origin: server.origin };
  const [a, b] = [await Device.with(PROFILE), await Device.with(SECOND)];
  await fill(a, b);
  for (const device of [a, b]) await device.signIn(account);
  await syncInTurn(a, b, a);
  return { a, b, account };
}

test.each(['one device', 'both devices'])(
  'merged on %s, each reading is there once, with its corrections',
  async (where) => {
    const rows = ['row 1', 'row 2', 'row 3'];
    const { a, b } = await bothSignedIn(async (first, second) => {
      await first.import(rows);
      await second.import(rows, SECOND);
      await first.edit('row 1', { note: 'corrected on A', glucoseMgdl: 150 });
      await second.edit('row 2', { note: 'corrected on B', glucoseMgdl: 160 });
      await first.log('typed on A');
      await second.log('and on B', SECOND.id);
      await second.log('only on B', SECOND.id, '2026-03-02 08:00');
    });
    await merge(b);
    await b.edit('only on B', { note: 'edited since' });
    if (where === 'both devices') await merge(a);
    await syncInTurn(b, a, b);
    for (const device of [a, b]) {
      expect([namesOn(device), device.notices()]).toEqual([[PROFILE.name], []]);
      expect(await (await device.restart()).notes()).toEqual([
        'corrected on A',
        'corrected on B',
        'edited since',
        'row 3',
        'typed on A\nand on B',
      ]);
    }
  },
);

test('twins gain what only one has, and stay two where they disagree', async () => {
  const { a } = await bothSignedIn(async (first, second) => {
    const both = (profileId, [one, other]) => ({
      reminders: [aReminder({ profileId })],
      readings: [
        aReading('2026-03-01 08:00', { profileId, weightKg: one }),
        aReading('2026-03-02 08:00', { profileId, weightKg: other }),
      ],
    });
    await first.store.save(both(PROFILE.id, [null, 70]));
    await second.store.save(both(SECOND.id, [80, 71]));
  });
  await merge(a, SECOND.name);
  expect((await a.readings()).map(({ weightKg }) => weightKg).sort()).toEqual([70, 71, 80]);
  expect([namesOn(a), a.store.reminders.live.length]).toEqual([[SECOND.name], 1]);
});

test.each(['A', 'B'])('what a device did before it heard of the merge follows it, if %s syncs first', async (first) => {
  const { a, b } = await bothSignedIn(async (_first, second) => {
    for (const day of [1, 2, 3]) await second.log(`day ${day}`, SECOND.id, `2026-03-0${day} 08:00`);
  });
  await merge(a);
  await a.delete('day 3');
  await b.edit('day 1', { note: 'corrected' });
  await b.delete('day 2');
  await b.log('late', SECOND.id, '2026-03-04 08:00');
  await b.updateProfile({ glucoseUnit: 'mmol' }, SECOND.id);
  await (first === 'A' ? syncInTurn(a, b, a) : syncInTurn(b, a, b));
  for (const device of [a, b]) {
    expect([namesOn(device), await device.notes(), device.notices()]).toEqual([
      [PROFILE.name],
      ['corrected', 'late'],
      [],
    ]);
  }
});

test('a draft for the merged profile is saved to the one that stays', async () => {
  const { a } = await bothSignedIn(() => undefined);
  await merge(a);
  await a.log('draft', SECOND.id);
  expect(await a.readings()).toMatchObject([{ note: 'draft', profileId: PROFILE.id }]);
});

test('a merge made while signed out is no deletion', async () => {
  const { a, b, account } = await bothSignedIn(async (first, second) => {
    await first.log('same');
    await second.log('same', SECOND.id);
  });
  await a.signOut();
  await merge(a);
  expect(await a.signIn(account)).toBeNull();
  await syncInTurn(a, b);
  expect([namesOn(b), await b.notes()]).toEqual([[PROFILE.name], ['same']]);
});

test('a report link outlasts the merge, and ends with the profile that stays, as does the other name', async () => {
  const { a } = await bothSignedIn(() => undefined);
  const report = { name: 'report.csv', mimeType: 'text/csv', content: new TextEncoder().encode('x') };
  await withSession(a.store, (api) => api.storeReport(report, SECOND.id));
  const linksAfterSync = () => a.sync().then(() => withSession(a.store, (api) => api.listLinks()));
  await merge(a);
  expect(await linksAfterSync()).toHaveLength(1);
  await a.deleteProfile();
  expect(await linksAfterSync()).toEqual([]);
  expect([...a.storage.values.values()].join()).not.toContain(SECOND.name);
});

test('restoring a backup from before the merge parts them again on every device', async () => {
  const { a, b } = await bothSignedIn((_first, second) => second.log('hers', SECOND.id));
  const backup = await a.backUp();
  await merge(a);
  await syncInTurn(a, b);
  await a.restore(backup);
  await syncInTurn(a, b);
  for (const device of [a, b]) {
    expect(namesOn(device)).toEqual([SECOND.name, PROFILE.name]);
    expect(await device.readings()).toMatchObject([{ note: 'hers', profileId: SECOND.id }]);
  }
});

describe.each(['A', 'B'])('with a reading that both profiles have, and %s syncing first', (first) => {
  async function mergedOnA(onB) {
    const { a, b } = await bothSignedIn(async (one, other) => {
      await one.log('his');
      await other.log('hers', SECOND.id);
    });
    await merge(a);
    await onB(b);
    await (first === 'A' ? syncInTurn(a, b, a, b) : syncInTurn(b, a, b, a));
    expect(await b.readings()).toEqual(await a.readings());
    return a;
  }

  test('deleting the older profile elsewhere does not take the copy that the newer one had', async () => {
    const a = await mergedOnA((b) => b.deleteProfile());
    expect([namesOn(a), await a.notes()]).toEqual([[PROFILE.name], ['his\nhers']]);
  });

  test('a note changed elsewhere does not silently replace the joined notes', async () => {
    const a = await mergedOnA((b) => b.edit('his', { note: 'changed' }));
    expect(await readConflicts(a.store)).toMatchObject([{ kept: { note: 'changed' }, other: { note: 'his\nhers' } }]);
  });

  test('a weight added elsewhere joins it, and the notes are not joined twice', async () => {
    const a = await mergedOnA((b) => b.edit('hers', { weightKg: 70 }));
    expect(await a.readings()).toMatchObject([{ note: 'his\nhers', weightKg: 70 }]);
  });
});

test('merging in a chain on two devices leaves one profile with everything', async () => {
  const third = madeUpProfile({ name: 'Mother', createdAt: SECOND.createdAt + 1 }, 3);
  const { a, b } = await bothSignedIn(async (first, second) => {
    await second.store.save({ profiles: [third] });
    await first.log('same');
    for (const { id } of [SECOND, third]) await second.log('same', id);
    await second.log('only third', third.id, '2026-03-02 08:00');
  });
  await merge(a);
  await mergeProfiles(b.store, { older: SECOND, newer: third });
  await syncInTurn(a, b, a, b);
  for (const device of [a, b]) {
    expect([namesOn(device), await device.notes(), device.notices()]).toEqual([
      [PROFILE.name],
      ['only third', 'same'],
      [],
    ]);
  }
});

test('keeping a profile that was deleted while signed out also keeps the one merged into it', async () => {
  const { a, account } = await bothSignedIn((_first, second) => second.log('hers', SECOND.id));
  await a.signOut();
  await merge(a);
  await a.deleteProfile();
  await a.signIn(account, 'keep');
  await a.sync();
  expect([namesOn(a), await a.notes(), a.notices()]).toEqual([[SECOND.name, PROFILE.name], ['hers'], []]);
});

test('a backup from before the merge, added to the account, doubles nothing', async () => {
  const { a, account } = await bothSignedIn(async (first, second) => {
    await first.log('his');
    await second.log('hers', SECOND.id);
  });
  const c = await Device.with();
  await c.restore(await a.backUp());
  await merge(a);
  await a.sync();
  await c.signIn(account);
  await syncInTurn(c, a);
  for (const device of [a, c]) expect([namesOn(device), await device.notes()]).toEqual([[PROFILE.name], ['his\nhers']]);
});

test('a reading deleted after the merge stays deleted when another device merges the same two', async () => {
  const { a, b } = await bothSignedIn(async (first, second) => {
    await first.log('same');
    await second.log('same', SECOND.id);
  });
  await merge(a);
  await a.delete('same');
  await merge(b);
  await syncInTurn(a, b, a);
  for (const device of [a, b]) expect([await device.notes(), device.notices()]).toEqual([[], []]);
});

test('an entry that the watch repeats after the merge changes nothing', async () => {
  const { a } = await bothSignedIn(() => undefined);
  const moment = { takenAt: Date.UTC(2026, 2, 1), utcOffsetMinutes: 0 };
  const entry = {
    version: WATCH_VERSION,
    id: randomUUID(),
    profileId: SECOND.id,
    ...moment,
    period: 'bedtime',
    value: '110',
    unit: 'mgdl',
  };
  await storeWatchEntry(a.store, entry);
  await merge(a);
  await a.edit('', { note: 'corrected' });
  expect([await storeWatchEntry(a.store, entry), await a.notes()]).toEqual(['stored', ['corrected']]);
});
