import { zipSync } from 'fflate';

import { MAX_FILE_BYTES, MAX_LINES } from '@/src/domain/csv/file/limits';

import { imported, importInto, newStore, preview, zipOf } from '../support/csv';

const withNote = (note: string, rowsBefore = 0) =>
  `date,time,glucose,note\n${'2026-05-01,08:00,100,\n'.repeat(rowsBefore)}2026-05-02,08:00,112,${note}\n`;

test.each([0, 12_000])('one accent after %d rows is read as UTF-8, or else asked about', async (rows) => {
  expect((await imported(withNote('didn’t', rows))).readings.pop().note).toBe('didn’t');
  const bytes = Buffer.from(withNote('didn\x92t', rows), 'latin1');
  expect((await preview(await newStore(), bytes)).unsure).toEqual(['encoding']);
  expect((await imported(bytes, { encoding: 'windows-1252' })).readings.pop().note).toBe('didn’t');
});

test.each([
  ['pl', 'posi\xb3ek', 'posiłek'],
  ['ru', '\xf1\xee\xed', 'сон'],
  ['ja', '\x92\xa9', '朝'],
  ['zh', '\xb8\xd0\xc3\xb0', '感冒'],
])(
  'the question shows the file’s words in each code page, first in that of a device in %s',
  async (language, encoded, note) => {
    const bytes = Buffer.from(withNote(encoded), 'latin1');
    const { file } = await preview(await newStore(), bytes, { language });
    expect(file.spellings[0].words).toBe(note);
    const abroad = (await preview(await newStore(), bytes)).file.spellings;
    expect(abroad[0].encoding).toBe('windows-1252');
    const { encoding } = abroad.find(({ words }) => words === note);

    const { store, readings } = await imported(bytes, { encoding });
    expect(readings[0].note).toBe(note);
    expect(await importInto(store, bytes)).toMatchObject({ imported: 0, changed: 0, skipped: 1 });
  },
);

describe('a ZIP', () => {
  const TITLE = 'Name:A B,Date Range:2026-05-01 - 2026-05-30\n';

  test('gives what each file holds, and names what is left out', async () => {
    const zip = zipOf({
      'alarms_data_1.csv': `${TITLE}Timestamp,Alarm/Event,Serial Number\n2026-05-02 01:00,Low,1`,
      'bg_data_1.csv': `${TITLE}Timestamp,Glucose Value (mmol/l),Manual Reading\n2026-05-02 07:30,6.0,M`,
      'Insulin data/bolus_data_1.csv': `${TITLE}Timestamp,Blood Glucose Input (mmol/l),Insulin Delivered (U)\n2026-05-02 07:31,6.0,4.5`,
      'cgm_data_1.csv': `${TITLE}Timestamp,CGM Glucose Value (mmol/l)\n2026-05-02 07:35,6.4\n2026-05-02 07:40,?`,
      '__MACOSX/._bg_data_1.csv': '\0\x05\x16',
      'notes.txt': '',
    });
    expect(await imported(zip)).toMatchObject({
      lines: ['2026-05-02 07:30 other 6.0', '2026-05-02 07:35 other 6.4'],
      doses: ['2026-05-02 07:31 Insulin Delivered 4.5'],
      skipped: { unreadable: [4] },
      leftOut: ['Alarm/Event', 'Serial Number', 'Manual Reading', 'Blood Glucose Input (mmol/l)'],
    });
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
