import { CopyKeeper } from '@/services/phone-copy/keeper';
import { openStore } from '@/services/storage/open-store';

import { newStore } from '../support/devices';
import { PROFILE } from '../support/records';

test('the copy for a new phone is kept from launch, with no screen', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  await import('@/services/launch');
  await (await openStore()).save({ profiles: [PROFILE] });
  await jest.advanceTimersByTimeAsync(3000);
  expect(await new CopyKeeper(await newStore()).arrived()).toMatchObject([{ names: [PROFILE.name] }]);
});
