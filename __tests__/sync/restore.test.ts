import { replaceEverywhere, replaceHere } from '@/src/db/backup/replace-logbook';
import { storeSamplePage } from '@/src/db/health/import';
import { healthLink, updateHealthLink } from '@/src/db/health/link';
import { updateReading } from '@/src/db/readings/readings';
import { mergedVersions } from '@/src/domain/sync/merge';
import { NO_RECORDS } from '@/src/validators/record-sets';

import { aPill, aReading, PROFILE, storeWithProfile } from '../support/records';

test('a signed-out restore does not outrank the newer edit that it replaced', async () => {
  const { store } = await storeWithProfile();
  const pill = aPill();
  await store.save({ pills: [{ ...pill, active: false }] });
  const paused = store.pills.get(pill.id);
  await store.write((transaction) =>
    replaceHere(store, transaction, { ...NO_RECORDS, profiles: [PROFILE], pills: [pill] }),
  );
  expect(store.pills.get(pill.id).active).toBe(true);
  expect(mergedVersions('pills', store.pills.get(pill.id), paused)).toBe(paused);
});

test('a signed-in restore rewrites only what differs', async () => {
  const { store } = await storeWithProfile();
  const readings = [aReading('2026-03-01 08:00'), aReading('2026-03-01 09:00')];
  await store.save({ readings: [readings[0], { ...readings[1], note: 'since the backup' }] });
  const changed = await store.write(async (transaction) => {
    await replaceEverywhere(store, transaction, { ...NO_RECORDS, profiles: [PROFILE], readings });
    return transaction.changed.readings;
  });
  expect(changed).toMatchObject([{ id: readings[1].id, note: '' }]);
});

test('health samples that a restore removed can be imported again, but not one that the user deleted', async () => {
  const { store } = await storeWithProfile();
  await updateHealthLink(store, PROFILE.id, { reads: true });
  const samples = [8, 9].map((hour) => ({ id: `sample-${hour}`, takenAt: Date.UTC(2026, 2, 1, hour), amount: 100 }));
  const importBoth = () =>
    storeSamplePage(store, { profileId: PROFILE.id, kind: 'glucose', samples, cursor: 'end' }, () => 0);
  await importBoth();
  await updateReading(store, (await store.readings.live(PROFILE.id))[0], { deleted: true });

  await store.write((transaction) => replaceEverywhere(store, transaction, { ...NO_RECORDS, profiles: [PROFILE] }));
  expect(healthLink(store).cursors).toEqual({});
  await importBoth();
  expect(await store.readings.live(PROFILE.id)).toMatchObject([{ healthSampleId: 'sample-9' }]);
});
