import { madeUpProfile } from '@/scripts/made-up-readings';
import { writeOutgoing } from '@/services/files/outgoing-folder';
import { CopyKeeper } from '@/services/phone-copy/keeper';
import { openStore } from '@/services/storage/open-store';
import { deleteProfile } from '@/src/db/profiles/profiles';

import { newStore } from '../support/devices';
import { PROFILE } from '../support/records';

test('the copy for a new phone is kept from launch, with no screen', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  await import('@/services/shell/launch');
  await (await openStore()).save({ profiles: [PROFILE] });
  await jest.advanceTimersByTimeAsync(3000);
  expect(await new CopyKeeper(await newStore()).arrived()).toMatchObject([{ names: [PROFILE.name] }]);
});

test('the last shared file stays for the app that took it, until a profile is deleted', async () => {
  await import('@/services/shell/launch');
  const store = await openStore();
  const relative = madeUpProfile({ name: 'Ana' }, 2);
  const shared = writeOutgoing({ name: 'glucose-Ana.csv', mimeType: 'text/csv', content: 'date' });
  await store.save({ profiles: [relative] });
  expect(shared.exists).toBe(true);
  await deleteProfile(store, relative.id);
  expect(shared.exists).toBe(false);
});
