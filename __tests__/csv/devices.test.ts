import { listImports } from '@/src/db/csv/imports';

import { importInto, logbookIn } from '../support/csv';
import { Device, syncInTurn } from '../support/people';
import { PROFILE } from '../support/records';
import { anAccount, serverForTests } from '../support/server';

jest.mock('@/services/secrets', () => require('../support/device-secrets'));

const server = serverForTests();
const sheetWith = (value: number) => `Date,Breakfast,Insulin,Weight (kg)\n02/03/2026,${value},4,\n03/03/2026,,,80`;
const ANSWERS = { confirms: true, dateOrder: 'dmy' } as const;
const logbookWith = (value: number) => ({
  lines: [`2026-03-02 07:00 before_breakfast ${value}`],
  doses: { length: 1 },
  entries: { length: 1 },
});

async function twoDevices() {
  const account = { ...(await anAccount(server)), origin: server.origin };
  const devices = [await Device.with(PROFILE), await Device.with()];
  for (const device of devices) await device.signIn(account);
  await syncInTurn(...devices);
  return devices;
}

test('a second device corrects the sheet without a question, and the first can undo that', async () => {
  const [a, b] = await twoDevices();
  await importInto(a.store, sheetWith(161), ANSWERS);
  await syncInTurn(a, b);
  expect(await importInto(b.store, sheetWith(116))).toMatchObject({ imported: 0, changed: 1 });
  await syncInTurn(b, a);
  expect(await logbookIn(a.store)).toMatchObject(logbookWith(116));
  await a.undoImport();
  await syncInTurn(a, b);
  expect([await logbookIn(b.store), b.notices()]).toMatchObject([logbookWith(161), []]);
});

test('one file imported on two devices is one import, with each record once', async () => {
  const [a, b] = await twoDevices();
  for (const device of [a, b]) await importInto(device.store, sheetWith(161), ANSWERS);
  await syncInTurn(a, b, a);
  expect([await logbookIn(a.store), listImports(a.store, PROFILE.id), a.notices()]).toMatchObject([
    logbookWith(161),
    [{}],
    [],
  ]);
  expect(await a.undoImport()).toEqual({ removed: 3, restored: 0, kept: 0 });
});

test('a restored backup has its imports, their answers and their Undo', async () => {
  const [old, fresh] = [await Device.with(PROFILE), await Device.with()];
  await importInto(old.store, sheetWith(161), ANSWERS);
  await fresh.restore(await old.backUp());
  expect(await importInto(fresh.store, sheetWith(116))).toMatchObject({ imported: 0, changed: 1 });
  await fresh.undoImport();
  expect(await fresh.undoImport()).toEqual({ removed: 3, restored: 0, kept: 0 });
});
