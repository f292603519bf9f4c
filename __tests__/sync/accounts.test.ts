import { madeUpProfile, madeUpReadings } from '@/scripts/made-up-readings';
import { isSignedIn } from '@/services/account/session';
import { isStillFetching } from '@/src/db/account/account';
import { countUnsent, unlinkAccount } from '@/src/db/account/ownership';
import { addCopyToLogbook, copiesKey, copyEntry, copyFile, eraseCopy, ownCopies } from '@/src/db/backup/copies';
import { addProfile } from '@/src/db/profiles/add';

import { Device, syncInTurn } from '../support/people';
import { PROFILE } from '../support/records';
import { anAccount, serverForTests } from '../support/server';

jest.mock('@/services/secrets', () => require('../support/device-secrets'));

const server = serverForTests();
const OTHER = madeUpProfile({ name: 'Other' }, 2);
const UNOWNED = { about: 'logbook', ownerEmail: null };
const newAccount = async () => ({ ...(await anAccount(server)), origin: server.origin });
const notesIn = (backup) => backup.readings.map(({ note }) => note).sort();
const stored = (device: Device) => [...device.storage.values.values()].join();

async function signedIn(...notes: string[]) {
  const [device, account] = [await Device.with(PROFILE), await newAccount()];
  for (const note of notes) await device.log(note);
  const counts = { profiles: 1, readings: notes.length };
  expect(await device.signIn(account)).toMatchObject({ ...UNOWNED, names: [PROFILE.name], counts });
  await device.sync();
  return { device, account };
}

async function notesOf(account) {
  const fresh = await Device.with();
  await fresh.signIn(account);
  await fresh.sync();
  return fresh.notes();
}

test('a deleted profile restored on a fresh install, and logged to, is all there after signing in', async () => {
  const { device, account } = await signedIn('old');
  const backup = await device.backUp();
  await device.deleteProfile();
  await device.sync();

  const fresh = await Device.with();
  await fresh.restore(backup);
  const logged = Array.from({ length: 30 }, (_, index) => `new ${index}`);
  for (const note of logged) await fresh.log(note);
  expect(await fresh.signIn(account)).toMatchObject(UNOWNED);
  await syncInTurn(fresh, device);
  const all = [...logged, 'old'].sort();
  expect([await fresh.notes(), await device.notes(), await notesOf(account)]).toEqual([all, all, all]);
  expect(fresh.notices()).toEqual([{ about: 'mergedBack', count: 2 }]);
});

test.each([
  ['keep', ['corrected', 'logged here', 'logged since'], ['corrected', 'logged since']],
  ['remove', ['corrected', 'logged since'], ['corrected', 'logged since']],
  ['replaceAccount', ['first', 'logged here'], ['corrected', 'logged here', 'logged since']],
])('after a signed-out restore, signing in asks: %s', async (answer, expected, inNewestCopy) => {
  const { device, account } = await signedIn('first');
  const backup = await device.backUp();
  await device.edit('first', { note: 'corrected' });
  await device.log('logged since');
  await device.sync();
  await device.signOut();
  await device.restore(backup);
  await device.log('logged here');
  expect(await device.signIn(account, answer)).toMatchObject(UNOWNED);
  await device.sync();
  expect([await device.notes(), await notesOf(account)]).toEqual([expected, expected]);
  expect(notesIn((await device.copies())[0])).toEqual(inNewestCopy);
});

test.each([
  ['keep', ['one', 'two']],
  ['sendDeletions', []],
])('what was deleted while signed out is asked about: %s', async (answer, expected) => {
  const { device, account } = await signedIn('one', 'two');
  await device.signOut();
  await device.deleteProfile();
  expect(await device.signIn(account, answer)).toMatchObject({
    about: 'deletions',
    counts: { profiles: 1, readings: 2 },
  });
  await device.sync();
  expect([await device.notes(), await notesOf(account), device.notices()]).toEqual([expected, expected, []]);
});

test('removing the logbook leaves none of it on the device, and all of it in the account', async () => {
  const { device, account } = await signedIn('private note');
  await device.import(['private row']);
  await device.sync();
  await device.signOutAndRemove();
  expect(stored(device)).not.toMatch(new RegExp(`private|${PROFILE.name}|file.csv|example.org`));
  expect(await device.signIn(account)).toBeNull();
  await device.sync();
  expect(await device.notes()).toEqual(['private note', 'private row']);
});

test('unsent changes are counted, deletions included, and removing the logbook leaves none behind', async () => {
  const { device, account } = await signedIn('sent', 'deleted');
  expect(await countUnsent(device.store)).toBe(0);
  await device.signOut();
  await device.log('unsent');
  await device.delete('deleted');
  expect(await countUnsent(device.store)).toBe(2);
  const ownerEmail = `${account.accountId}@example.org`;
  expect(await device.signIn(await newAccount(), 'remove')).toMatchObject({ about: 'logbook', ownerEmail });
  expect([stored(device), await notesOf(account)]).toEqual([
    expect.not.stringContaining('unsent'),
    ['deleted', 'sent'],
  ]);
});

test('Keep both merges by field what was edited on each side since a backup', async () => {
  const { device, account } = await signedIn('first');
  const fresh = await Device.with();
  await fresh.restore(await device.backUp());
  await device.edit('first', { glucoseMgdl: 150 });
  await device.sync();
  await fresh.edit('first', { note: 'noted' });
  await fresh.signIn(account);
  await syncInTurn(fresh, device);
  for (const each of [device, fresh])
    expect(await each.readings()).toMatchObject([{ note: 'noted', glucoseMgdl: 150 }]);
});

test.each(['begun', 'restored'])('a logbook %s from Welcome belongs to no account', async (how) => {
  const { device, account } = await signedIn('first');
  await device.restore(await device.backUp());
  await device.signOut();
  await device.deleteProfile();
  if (how === 'begun') await addProfile(device.store, OTHER);
  else await device.restore(await (await Device.with(OTHER)).backUp());
  await device.log('newcomer', OTHER.id);
  expect(await device.copies()).toEqual([]);

  expect(await device.signIn(account, 'remove')).toMatchObject({ ...UNOWNED, names: [OTHER.name] });
  await device.sync();
  expect([await notesOf(account), (await device.copies()).map(notesIn)]).toEqual([['first'], [['first']]]);
  expect(stored(device)).not.toContain('newcomer');
});

test('a logbook left by a deleted account goes to the next only if asked, and leaves no copy when removed', async () => {
  const { device } = await signedIn('private');
  await device.restore(await device.backUp());
  await unlinkAccount(device.store);
  const next = await newAccount();
  expect(await device.signIn(next, 'remove')).toMatchObject({ ...UNOWNED, counts: { readings: 1 } });
  await device.sync();
  expect([await notesOf(next), stored(device)]).toEqual([[], expect.not.stringContaining('private')]);
});

test('a first sync that is under way says so until the last page is in, also after a restart', async () => {
  const { device, account } = await signedIn();
  await device.store.save({ readings: madeUpReadings({ profileId: PROFILE.id, count: 2500 }) });
  await device.sync(1000);
  const fresh = await Device.with();
  await fresh.signIn(account);
  fresh.losesReply = () => fresh.store.profiles.live.length > 0;
  await expect(fresh.sync()).rejects.toThrow();
  expect(isStillFetching((await fresh.restart()).store)).toBe(true);
  fresh.losesReply = undefined;
  await fresh.sync();
  expect([isStillFetching(fresh.store), (await fresh.readings()).length]).toEqual([false, 2500]);
});

test('each restore keeps a dated copy, which only its own account sees, and which can be erased', async () => {
  const { device, account } = await signedIn('first');
  const backup = await device.backUp();
  for (const note of ['second', 'third']) {
    await device.log(note);
    await device.restore(backup);
  }
  const copied = [
    ['first', 'third'],
    ['first', 'second'],
  ];
  expect((await device.copies()).map(notesIn)).toEqual(copied);

  await device.signOut();
  await device.signIn(await newAccount(), 'keep');
  expect(await device.copies()).toEqual([]);
  await device.signOut();
  await device.signIn(account, 'keep');
  await device.store.write((transaction) => eraseCopy(transaction, ownCopies(device.store)[0]));
  expect((await device.copies()).map(notesIn)).toEqual([copied[1]]);
  expect(stored(device)).not.toContain('third');
});

describe('a first sync that was cut off', () => {
  async function cutOff(device: Device, account) {
    await device.signIn(account);
    let pages = 0;
    device.losesReply = () => (pages += 1) > 1;
    await expect(device.sync(1)).rejects.toThrow();
    device.losesReply = undefined;
    await device.restart();
  }

  async function unsentLogbook() {
    const [device, account] = [await Device.with(PROFILE), await newAccount()];
    for (const note of ['one', 'three', 'two']) await device.log(note);
    await cutOff(device, account);
    return { device, account };
  }

  test('goes on at the next sign-in, without the question that was answered', async () => {
    const { device, account } = await unsentLogbook();
    await device.signOut();
    expect(await device.signIn(account)).toBeNull();
    await device.sync();
    expect(await notesOf(account)).toEqual(['one', 'three', 'two']);
  });

  test('still counts what the account lacks', async () => {
    const { device } = await unsentLogbook();
    expect(await countUnsent(device.store)).toBe(3);
  });
});

test.each([
  ['keep', ['first']],
  ['remove', []],
])('a deleted account that is made again is asked about what a device has left of it: %s', async (answer, shown) => {
  const { device, account } = await signedIn('first');
  await device.signOut();
  const madeAgain = { ...(await newAccount()), email: `${account.accountId}@example.org` };
  expect(await device.signIn(madeAgain, answer)).toMatchObject(UNOWNED);
  await device.sync();
  expect([await notesOf(madeAgain), (await device.copies()).map(notesIn)]).toEqual([shown, []]);
});

test('the unsent changes that release 0.3.0 hid are a copy that only their own account sees, and can be added', async () => {
  const { device, account } = await signedIn('sent');
  await device.log('unsent');
  const backup = await device.backUp();
  await device.signOutAndRemove();
  const hidden = { ...copyEntry(5, backup, account.accountId), holds: 'unsent', address: 'a digest' };
  device.storage.values.set(copiesKey.key, JSON.stringify([hidden])).set(`file/${copyFile(5)}`, JSON.stringify(backup));
  expect(await (await device.restart()).copies()).toEqual([]);

  const sameAddress = { ...(await newAccount()), email: `${account.accountId}@example.org` };
  expect([await device.signIn(sameAddress), await device.copies()]).toEqual([null, []]);
  await device.signOut();

  await device.signIn(account);
  await device.sync();
  await device.edit('sent', { note: 'corrected since' });
  await addCopyToLogbook(device.store, ownCopies(device.store)[0]);
  await device.sync();
  expect([await notesOf(account), await device.copies()]).toEqual([['corrected since', 'unsent'], []]);
});

test('a logbook whose owner was lost to damage goes to no account unasked', async () => {
  const { device } = await signedIn('first');
  device.storage.values.set('device/account', '{"torn');
  expect(isSignedIn((await device.restart()).store)).toBe(false);
  expect(await device.signIn(await newAccount(), null)).toMatchObject(UNOWNED);
});
