import { liveIn } from '../support/devices';
import { FailingStorage } from '../support/failing-storage';
import { Device } from '../support/people';
import { aPill, aReminder, PROFILE } from '../support/records';
import { anAccount, serverForTests } from '../support/server';

jest.mock('@/services/secrets', () => require('../support/device-secrets'));

const server = serverForTests();
const newAccount = async () => ({ ...(await anAccount(server)), origin: server.origin });

test('wherever the disk fills up between two accounts, trying again loses and leaks nothing', async () => {
  for (let nth = 1; ; nth += 1) {
    const [own, next, storage] = [await newAccount(), await newAccount(), new FailingStorage()];
    const device = await new Device(storage).restart();
    await device.store.save({ profiles: [PROFILE], pills: [aPill()], reminders: [aReminder()] });
    await device.log('sent');
    await device.signIn(own);
    await device.sync();
    await device.log('unsent');
    const before = await liveIn(device.store);

    storage.failCall(nth);
    const steps = [
      device.signOut,
      () => device.signIn(next, 'remove'),
      () => device.sync(),
      device.signOutAndRemove,
      () => device.signIn(own),
      () => device.sync(),
    ];
    for (const step of steps) await step().catch(() => device.restart().then(step));
    if (!storage.hasFailed) return expect(nth).toBeGreaterThan(steps.length);

    expect([nth, await liveIn(device.store)]).toEqual([nth, before]);
    const other = await Device.with();
    await other.signIn(next);
    await other.sync();
    expect([nth, await liveIn(other.store)]).toEqual([nth, {}]);
  }
});
