import { exchangeChanges } from '@/services/sync/exchange';
import { answerDoses, readDoses } from '@/src/db/medicines/doses';
import { savePill } from '@/src/db/reminders/reminders';
import { dayOf, HOUR_MS } from '@/src/domain/time/wall-clock';

import { newStore } from '../support/devices';
import { aPill, PROFILE, storeWithProfile } from '../support/records';
import { serverForTests, signUp } from '../support/server';

const server = serverForTests();
const UTC = () => 0;

test('two devices that answer one dose end with one record, the later answer, under the dose that it named', async () => {
  const { api } = await signUp(server.origin);
  let now = Date.parse('2026-03-01T07:00Z');
  const today = { firstDay: dayOf(now), lastDay: dayOf(now) };
  const { store: first } = await storeWithProfile(() => now);
  const second = await newStore(() => now);
  const syncAll = async () => {
    for (const store of [first, second, first]) await exchangeChanges(store, api);
  };
  const pill = aPill({ times: ['08:00'] });
  await savePill(first, { pill }, UTC);
  await syncAll();

  await savePill(first, { pill, changes: { dose: '1000 mg' } }, UTC);
  for (const [store, answer] of [
    [first, 'skipped'],
    [second, 'taken'],
  ]) {
    now += HOUR_MS;
    await answerDoses(store, await readDoses(store, today, UTC), answer, UTC);
  }
  await syncAll();
  for (const store of [first, second]) {
    expect(await store.doses.live(PROFILE.id)).toMatchObject([{ answer: 'taken', answeredAt: now }]);
    expect(await readDoses(store, today, UTC)).toMatchObject([{ answer: 'taken', dose: '500 mg' }]);
  }
});
