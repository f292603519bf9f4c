import { madeUpProfile } from '@/scripts/made-up-readings';
import { mergeProfiles } from '@/src/db/profiles/merge';
import { oldestFirst } from '@/src/db/profiles/profiles';
import { firingReminders, savePill } from '@/src/db/reminders/reminders';
import { doseRecord } from '@/src/domain/medicines/doses';
import { namesakesAmong } from '@/src/domain/profiles/namesakes';

import { Device, syncInTurn } from '../support/people';
import { aPill, aReading, aReminder, PROFILE } from '../support/records';
import { anAccount, serverForTests } from '../support/server';

jest.mock('@/services/secrets', () => require('../support/device-secrets'));

const server = serverForTests();
const NAMESAKE = madeUpProfile({ name: 'sample ' }, 2);
const merge = ({ store }: Device) => mergeProfiles(store, namesakesAmong(oldestFirst(store.profiles.live))[0]);

async function bothSignedIn(fill) {
  const account = { ...(await anAccount(server)), origin: server.origin };
  const [a, b] = [await Device.with(PROFILE), await Device.with(NAMESAKE)];
  await fill(a, b);
  for (const device of [a, b]) await device.signIn(account);
  await syncInTurn(a, b, a);
  return { a, b };
}

test.each(['one device', 'both devices'])(
  'merged on %s, each reading is there once, with its corrections',
  async (where) => {
    const rows = ['row 1', 'row 2', 'row 3'];
    const { a, b } = await bothSignedIn(async (first, second) => {
      await first.import(rows);
      await second.import(rows, NAMESAKE);
      await first.edit('row 1', { note: 'corrected on A', glucoseMgdl: 150 });
      await second.edit('row 2', { note: 'corrected on B', glucoseMgdl: 160 });
      await first.log('typed on A');
      await second.log('and on B', NAMESAKE.id);
      await second.log('only on B', NAMESAKE.id, '2026-03-02 08:00');
    });
    await merge(b);
    await b.edit('only on B', { note: 'edited since' });
    if (where === 'both devices') await merge(a);
    await syncInTurn(b, a, b);
    for (const device of [a, b]) {
      expect(device.store.profiles.live.map(({ id }) => id)).toEqual([PROFILE.id]);
      expect(await device.notes()).toEqual([
        'corrected on A',
        'corrected on B',
        'edited since',
        'row 3',
        'typed on A\nand on B',
      ]);
    }
  },
);

test('a pill or reminder that both have rings once, and keeps the doses and ticks of both', async () => {
  const [own, twin] = [PROFILE, NAMESAKE].map(({ id }) => aPill({ profileId: id, times: ['08:00'] }));
  const other = aPill({ profileId: NAMESAKE.id, name: 'Aspirin', times: ['20:00'] });
  const { a, b } = await bothSignedIn(async (first, second) => {
    await savePill(first.store, { pill: own }, () => 0);
    await first.store.save({ reminders: [aReminder()] });
    for (const pill of [twin, other]) await savePill(second.store, { pill }, () => 0);
    const due = { ...twin, sourceId: twin.id, type: 'medicine', wallTime: Date.UTC(2026, 2, 1, 8) };
    await second.store.save({
      reminders: [aReminder({ profileId: NAMESAKE.id })],
      doses: [doseRecord(due, 'taken', 5)],
      readings: [aReading('2026-03-01 08:00', { profileId: NAMESAKE.id, pillIds: [twin.id, other.id] })],
    });
  });
  await merge(a);
  await syncInTurn(a, b, a);
  expect(
    firingReminders(b.store)
      .map(({ title }) => title)
      .sort(),
  ).toEqual(['Aspirin', 'Metformin', 'Test glucose']);
  expect(await b.store.doses.live(PROFILE.id)).toMatchObject([{ sourceId: own.id, answer: 'taken' }]);
  expect(await b.readings()).toMatchObject([{ pillIds: [own.id, other.id] }]);
  expect([b.store.profiles.live.length, b.notices()]).toEqual([1, []]);
});
