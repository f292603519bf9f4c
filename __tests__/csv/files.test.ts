import { zipSync } from 'fflate';

import { textsOfFile } from '@/services/csv/importer';
import { MAX_FILE_BYTES, MAX_LINES } from '@/src/domain/csv/file-limits';
import { linesByFile } from '@/src/domain/csv/findings';

import { imported, JOB, newStore, preview, readyPreview, zipOf } from '../support/csv';

const withNote = (note: string, rowsBefore = 0) =>
  `date,time,glucose,note\n${'2026-05-01,08:00,100,\n'.repeat(rowsBefore)}2026-05-02,08:00,112,${note}\n`;

test.each([0, 12_000])('a single accent after %d rows is read in UTF-8 and in Windows-1252', async (rows) => {
  const noteOf = async (bytes: Uint8Array) => (await imported(bytes)).readings.pop()?.note;
  expect(await noteOf(Buffer.from(withNote('didn’t', rows)))).toBe('didn’t');
  expect(await noteOf(Buffer.from(withNote('didn\x92t', rows), 'latin1'))).toBe('didn’t');
  expect(await noteOf(Buffer.from(withNote('Müsli', rows), 'latin1'))).toBe('Müsli');
});

test.each([
  ['pl', 'posi\xb3ek', 'posiłek'],
  ['ru', '\xf1\xee\xed', 'сон'],
  ['ja', '\x92\xa9', '朝'],
])('on a device in %s, a file is in UTF-8 or that language’s code page', async (language, encoded, note) => {
  for (const bytes of [Buffer.from(withNote(encoded), 'latin1'), Buffer.from(withNote(note))]) {
    const file = { name: 'a.csv', size: bytes.length, bytes: async () => bytes };
    expect(await textsOfFile(file, language, JOB.pace)).toEqual([{ name: '', text: withNote(note) }]);
  }
});

test('a Polish file on an English device is refused, and not given wrong letters', async () => {
  const bytes = Buffer.from(withNote('posi\xb3ek'), 'latin1');
  await expect(preview(await newStore(), bytes)).rejects.toMatchObject({ problem: 'notText' });
});

describe('a ZIP', () => {
  const TITLE = 'Name:A B,Date Range:2026-05-01 - 2026-05-30\n';

  test('gives the readings of each file that has them, and names the others', async () => {
    const zip = zipOf({
      'alarms_data_1.csv': `${TITLE}Timestamp,Alarm/Event,Serial Number\n2026-05-02 01:00,Low,1`,
      'bg_data_1.csv': `${TITLE}Timestamp,Glucose Value (mmol/l),Manual Reading\n2026-05-02 07:30,6.0,M`,
      'Insulin data/bolus_data_1.csv': `${TITLE}Timestamp,Blood Glucose Input (mmol/l),Insulin Delivered (U)\n2026-05-02 07:31,6.0,4.5`,
      'cgm_data_1.csv': `${TITLE}Timestamp,CGM Glucose Value (mmol/l)\n2026-05-02 07:35,6.4\n2026-05-02 07:40,?`,
      '__MACOSX/._bg_data_1.csv': '\0\x05\x16',
      'notes.txt': '',
    });
    expect((await imported(zip)).lines).toEqual(['2026-05-02 07:30 other 6.0', '2026-05-02 07:35 other 6.4']);
    const { file, plan } = await readyPreview(await newStore(), zip);
    expect(linesByFile(plan.skipped.unreadable, file.archived)).toEqual([{ name: 'cgm_data_1.csv', lines: [4] }]);
    expect(file.archived.filter(({ firstLine }) => firstLine === null).map(({ name }) => name)).toEqual([
      'alarms_data_1.csv',
      'Insulin data/bolus_data_1.csv',
      'notes.txt',
    ]);
  });

  test('is refused when it unpacks past the limit, whatever size it states', async () => {
    const zip = zipSync({ 'a.csv': new Uint8Array(MAX_FILE_BYTES + 1) }, { level: 1 });
    const SIZE_IN_LOCAL_HEADER = 22;
    new DataView(zip.buffer).setUint32(SIZE_IN_LOCAL_HEADER, 100, true);
    await expect(preview(await newStore(), zip)).rejects.toMatchObject({ problem: 'tooLarge' });
  });
});

test('a sheet’s million blank rows are read, and more lines than the limit are refused', async () => {
  expect((await imported(withNote('') + '\n'.repeat(2 ** 20))).readings).toHaveLength(1);
  await expect(preview(await newStore(), withNote('') + '\n'.repeat(MAX_LINES))).rejects.toMatchObject({
    problem: 'tooManyRows',
  });
});
