import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File } from 'expo-file-system';
import { gunzipSync, strFromU8 } from 'fflate';
import { Platform } from 'react-native';

import { madeUpReadings } from '@/scripts/made-up-readings';
import { platformCloud } from '@/services/backup/platform-cloud';
import { restore } from '@/services/backup/restore';
import { backedUpFolder } from '@/services/phone-copy/folder';
import { CopyKeeper } from '@/services/phone-copy/keeper';
import { accountKey } from '@/src/db/account/account';
import { backupText } from '@/src/db/backup/backups';
import { updateHealthLink } from '@/src/db/health/link';
import { deleteProfile } from '@/src/db/profiles/profiles';
import { loadStore } from '@/src/db/storage/open';
import { parseBackup } from '@/src/validators/backup/backup';

import { liveIn, newStore } from '../support/devices';
import { runOutOfSpace } from '../support/full-disk';
import { openApp } from '../support/phone-app';
import { anId, aPill, aReading, aReminder, PROFILE, storeWithProfile } from '../support/records';

const filesIn = (folder: Directory): File[] =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : entry));
const carriedText = () =>
  filesIn(backedUpFolder())
    .map((file) => (file.size > 0 ? strFromU8(gunzipSync(file.bytesSync())) : ''))
    .join();

async function oldPhone(count = 30) {
  const { store, storage } = await storeWithProfile();
  const keeper = new CopyKeeper(store);
  await store.save({
    pills: [aPill()],
    reminders: [aReminder()],
    readings: madeUpReadings({ profileId: PROFILE.id, count }),
  });
  await keeper.flush();
  return { store, storage, keeper };
}

/** The files come along; the databases do not. */
async function recordsOnNewPhone() {
  const store = await newStore();
  const [copy] = await new CopyKeeper(store).arrived();
  await restore(store, await copy.read());
  return liveIn(store);
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.clearAllTimers();
  jest.restoreAllMocks();
  if (backedUpFolder().exists) backedUpFolder().delete();
});

test('the copy lies where the phone backs it up, and not where a computer can see it', () => {
  const place =
    Platform.OS === 'ios' ? /\/mock\/Library\/Application(%20| )Support\/backup\/?$/ : /\/document\/backup\/?$/;
  expect(backedUpFolder().uri).toMatch(place);
});

test('adds, edits, deletions and restores reach a new phone with nobody pressing Back up', async () => {
  const { store, keeper } = await oldPhone();
  const earlier = parseBackup(await backupText(store));
  const [first, second] = await store.readings.live(PROFILE.id);
  const edits = [{ ...first, note: 'edited' }, { ...second, deleted: true }, aReading('2026-03-14 08:00')];
  await store.save({ readings: edits, profiles: [{ ...PROFILE, name: 'Renamed' }] });
  await jest.advanceTimersByTimeAsync(3000);
  expect(await recordsOnNewPhone()).toEqual(await liveIn(store));

  await restore(store, earlier);
  await keeper.flush();
  expect(await recordsOnNewPhone()).toEqual(await liveIn(store));
});

test('what was deleted, the account and the health link stay behind', async () => {
  const { store, keeper } = await oldPhone();
  const relative = { ...PROFILE, id: anId(), name: 'Relative' };
  await store.save({
    profiles: [relative],
    readings: [aReading('2026-03-14 08:00', { profileId: relative.id, note: 'Dizzy' })],
  });
  await store.setDeviceValue(accountKey, {
    server: 'https://x.example',
    accountId: anId(),
    email: 'a@x.example',
    session: 'active',
  });
  await updateHealthLink(store, PROFILE.id, { reads: true });
  await keeper.flush();
  expect(carriedText()).toMatch(/Dizzy/);
  await deleteProfile(store, relative.id);
  await keeper.flush();
  expect(carriedText()).not.toMatch(/Dizzy|Relative|x\.example|cursors/);
  await deleteProfile(store, PROFILE.id);
  await keeper.flush();
  expect(carriedText()).toBe('');
});

test('a change that the app was ended before copying, or failed to copy, is copied later', async () => {
  const { store, storage } = await oldPhone();
  await store.save({ readings: [aReading('2026-03-14 08:00')] });
  jest.clearAllTimers();
  const relaunched = await loadStore(storage);
  const keeper = new CopyKeeper(relaunched);
  await keeper.flush();
  expect(await recordsOnNewPhone()).toEqual(await liveIn(relaunched));

  jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error('No space left'));
  await relaunched.save({ readings: [aReading('2026-03-15 08:00')] });
  await keeper.flush();
  expect(keeper.trouble.get()).toBe('failed');
  await keeper.flush();
  expect(keeper.trouble.get()).toBeNull();
  expect(await recordsOnNewPhone()).toEqual(await liveIn(relaunched));
});

test('a full disk is reported, and leaves the copy as it was', async () => {
  const { store, keeper } = await oldPhone();
  const before = await liveIn(store);
  await store.save({ readings: [aReading('2026-03-14 08:00')] });
  runOutOfSpace();
  await keeper.flush();
  expect(keeper.trouble.get()).toBe('failed');
  expect(await recordsOnNewPhone()).toEqual(before);
});

test('a reading rewrites one part, and Android’s 25 MB hold a logbook of 300,000', async () => {
  const { store, keeper } = await oldPhone(15_000);
  expect(backedUpFolder().size / 15_000).toBeLessThan(25_000_000 / 300_000);
  const moves = jest.spyOn(File.prototype, 'move');
  await store.save({ readings: [aReading('2026-03-14 08:00')] });
  await keeper.flush();
  expect(moves).toHaveBeenCalledTimes(2);
});

if (Platform.OS === 'android') {
  test('a backup that would take the folder past the quota is refused, and a folder past it is reported', async () => {
    const { keeper } = await oldPhone();
    await platformCloud.write('{}');
    new File(backedUpFolder(), 'filler').write(new Uint8Array(25_000_000));
    await expect(platformCloud.write('{"later":1}')).rejects.toMatchObject({ failure: 'overQuota' });
    expect(await platformCloud.read()).toBe('{}');
    await keeper.flush();
    expect(keeper.trouble.get()).toBe('tooLarge');
  });
}

test('starting afresh does not overwrite the logbook that arrived', async () => {
  const { store } = await oldPhone();
  const fresh = await newStore();
  const keeper = new CopyKeeper(fresh);
  await fresh.save({ profiles: [{ ...PROFILE, id: anId(), name: 'Fresh' }] });
  await keeper.flush();
  const [copy, ...others] = await keeper.arrived();
  expect([copy.names, others]).toEqual([[PROFILE.name], []]);
  expect((await copy.read()).readings).toHaveLength((await store.readings.live(PROFILE.id)).length);
});

test('a copy that arrived damaged hides no other, and can be erased', async () => {
  const { store } = await oldPhone();
  const damaged = new Directory(backedUpFolder(), anId());
  damaged.create();
  new File(damaged, 'head.json.gz').write('cut short');
  expect(await recordsOnNewPhone()).toEqual(await liveIn(store));

  const [, unreadable] = await new CopyKeeper(await newStore()).arrived();
  expect(unreadable.savedAt).toBeNull();
  unreadable.erase();
  expect(damaged.exists).toBe(false);
});

test('onboarding offers the logbook that arrived, and one press restores it', async () => {
  const old = await oldPhone(3);
  const store = await openApp({});
  fireEvent.press(await screen.findByRole('button', { name: 'Restore this logbook' }));
  expect(await screen.findAllByTestId('reading')).toHaveLength(3);
  expect(await liveIn(store)).toEqual(await liveIn(old.store));
  await waitFor(() => expect(backedUpFolder().list()).toHaveLength(1));
  expect(await recordsOnNewPhone()).toEqual(await liveIn(store));
});
