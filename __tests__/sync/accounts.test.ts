import { madeUpProfile } from '@/scripts/made-up-readings';
import { isSignedIn } from '@/services/account/session';
import { eraseCopy, ownCopies } from '@/src/db/backup/copies';

import { Device, syncInTurn } from '../support/people';
import { PROFILE } from '../support/records';
import { anAccount, serverForTests } from '../support/server';

jest.mock('@/services/secrets', () => require('../support/device-secrets'));

const server = serverForTests();
const otherServer = serverForTests();
const OTHER = madeUpProfile({ name: 'Other' }, 2);
const newAccount = async () => ({ ...(await anAccount(server)), origin: server.origin });
const notesIn = (backup) => backup.readings.map(({ note }) => note).sort();
const stored = (device: Device) => [...device.storage.values.values()].join();

async function signedIn(...notes: string[]) {
  const [device, account] = [await Device.with(PROFILE), await newAccount()];
  for (const note of notes) await device.log(note);
  expect(await device.signIn(account)).toBeNull();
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
  expect(await fresh.signIn(account)).toEqual({ about: 'ownLogbook' });
  await syncInTurn(fresh, device);
  const all = [...logged, 'old'].sort();
  expect([await fresh.notes(), await device.notes(), await notesOf(account)]).toEqual([all, all, all]);
  expect(fresh.notices()).toEqual([{ about: 'mergedBack', count: 2 }]);
});

test.each([
  ['keep', ['corrected', 'logged here', 'logged since'], ['corrected', 'logged since']],
  ['remove', ['corrected', 'logged since'], ['first', 'logged here']],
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
  expect(await device.signIn(account, answer)).toEqual({ about: 'ownLogbook' });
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

test('unsent changes are counted, hidden from the next account and kept for their own', async () => {
  const { device, account } = await signedIn('sent');
  await device.signOut();
  await device.log('unsent 1');
  await device.log('unsent 2');
  const next = await newAccount();
  expect(await device.signIn(next, 'remove')).toMatchObject({ about: 'otherAccount', unsent: 2 });
  await device.store.save({ profiles: [OTHER] });
  await device.log('theirs', OTHER.id);
  await device.sync();
  expect([await device.notes(), await device.copies()]).toEqual([['theirs'], []]);

  await device.signOut();
  expect(await (await device.restart()).signIn(account, 'remove')).toMatchObject({ unsent: 0 });
  await device.sync();
  expect(device.notices()).toEqual([{ about: 'unsentBack', count: 2 }]);
  expect([await notesOf(account), await notesOf(next)]).toEqual([['sent', 'unsent 1', 'unsent 2'], ['theirs']]);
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

  test('is finished for its account after the logbook was removed', async () => {
    const { device, account } = await unsentLogbook();
    await device.signOutAndRemove();
    await device.signIn(account);
    await device.sync();
    expect([await notesOf(account), await device.copies()]).toEqual([['one', 'three', 'two'], []]);
  });
});

test.each([
  ['keep', ['first'], []],
  ['remove', [], [['first']]],
])('a deleted account that is made again owns what a device has left of it: %s', async (answer, shown, copied) => {
  const { device, account } = await signedIn('first');
  await device.signOut();
  const madeAgain = { ...(await newAccount()), email: `${account.accountId}@example.org` };
  expect(await device.signIn(madeAgain, answer)).toEqual({ about: 'ownLogbook' });
  await device.sync();
  expect([await notesOf(madeAgain), (await device.copies()).map(notesIn)]).toEqual([shown, copied]);
});

test('what was kept for an account that is then deleted is offered to the one made again at its address', async () => {
  const { device, account } = await signedIn('sent');
  await device.restore(await device.backUp());
  await device.log('unsent');
  await device.signOutAndRemove();
  const email = `${account.accountId}@example.org`;
  expect(stored(device)).not.toContain(email);

  const onAnotherServer = { ...(await anAccount(otherServer)), origin: otherServer.origin, email };
  for (const stranger of [await newAccount(), onAnotherServer]) {
    await device.signIn(stranger);
    expect([await device.notes(), await device.copies()]).toEqual([[], []]);
    await device.signOut();
  }

  const madeAgain = { ...(await newAccount()), email };
  expect(await device.signIn(madeAgain)).toEqual({ about: 'earlierAccount', next: null });
  await device.sync();
  expect([await notesOf(madeAgain), await device.notes(), await device.copies()]).toEqual([[], [], []]);
  await device.signOut();

  await device.signIn(await newAccount());
  await device.store.save({ profiles: [OTHER] });
  await device.log('not theirs', OTHER.id);
  await device.signOut();
  expect(await device.signIn(madeAgain, () => ({ afterClaiming: 'remove' }))).toMatchObject({
    next: { about: 'otherAccount' },
  });
  await device.sync();
  expect([await notesOf(madeAgain), (await device.copies()).map(notesIn)]).toEqual([['unsent'], [['sent']]]);
  await device.signOut();
  expect(await device.signIn(madeAgain)).toBeNull();
});

test('a logbook whose owner was lost to damage goes to no account unasked', async () => {
  const { device } = await signedIn('first');
  device.storage.values.set('device/account', '{"torn');
  expect(isSignedIn((await device.restart()).store)).toBe(false);
  expect(await device.signIn(await newAccount(), null)).toEqual({ about: 'ownLogbook' });
});
