import { deviceSystem } from '@/services/reminders/device-system';

import { phone } from '../support/fake-notifications';
import { anId, PROFILE } from '../support/records';

const due = [{ sourceId: anId(), profileId: PROFILE.id, type: 'medicine', name: 'Metformin', dose: '', wallTime: 0 }];

beforeEach(() => phone.reset());

test('a reminder that is due while the app is still starting is shown', async () => {
  await deviceSystem.arm({ id: 'dose', at: Date.now() + 60_000, title: 'Metformin', body: '', due });
  phone.isAppInFront = true;
  phone.deliver(Infinity);
  expect(phone.shown).toHaveLength(1);
});

test('a press that comes just after the app has asked for the last one is heard', async () => {
  await deviceSystem.arm({ id: 'dose', at: Date.now() + 60_000, title: 'Metformin', body: '', due });
  phone.deliver(Infinity);
  const listener = jest.fn(async () => true);
  phone.afterLastResponseRead = () => phone.respond('dose', 'taken');
  deviceSystem.listen(listener)();
  expect(listener.mock.calls).toMatchObject([[{ id: 'dose', kind: 'taken' }]]);
});
