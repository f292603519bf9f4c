import * as fc from 'fast-check';

import { exchangeChanges } from '@/services/sync/exchange';
import { RECORDS_PER_PAGE } from '@/src/validators/api';
import { RECORD_KINDS } from '@/src/validators/record-sets';

import { liveIn, newStore, queuedIn } from '../support/devices';
import { recordsOf } from '../support/from-schema';
import { anId, PROFILE } from '../support/records';
import { anAccount, serverForTests } from '../support/server';

const server = serverForTests();
const OVER_A_REQUEST_BYTES = 11_000_000;
const kindsInTooLargePages = [];

test.each(RECORD_KINDS)('a full page of the largest %s reaches another device whole', async (kind) => {
  const samples = fc.sample(recordsOf(kind, { isLargest: true }), { seed: 1, numRuns: 5 });
  const [largest] = samples.sort((a, b) => JSON.stringify(b).length - JSON.stringify(a).length);
  const owner = kind === 'profiles' ? {} : { profileId: PROFILE.id };
  const length = Math.min(RECORDS_PER_PAGE, Math.ceil(OVER_A_REQUEST_BYTES / JSON.stringify(largest).length));
  const records = Array.from({ length }, () => ({ ...largest, ...owner, id: anId() }));
  const [{ api }, sender, receiver] = [await anAccount(server), await newStore(), await newStore()];
  await sender.save({ profiles: [PROFILE] });
  await sender.save({ [kind]: records });

  const sync = (page) =>
    api.sync(page).catch((error) => {
      if (error.failure === 'tooLarge') kindsInTooLargePages.push(kind);
      throw error;
    });
  await exchangeChanges(sender, { sync });
  await exchangeChanges(receiver, api);

  const arrived = await liveIn(receiver);
  expect(await queuedIn(sender)).toEqual([]);
  for (const { id } of records)
    expect(arrived[`${kind}/${id}`]).toMatchObject({ ...largest, ...owner, id, updatedAt: expect.any(Number) });
});

test('some of those pages were refused and sent again in parts', () => expect(kindsInTooLargePages).not.toEqual([]));
