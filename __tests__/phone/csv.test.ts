import { workbookOf } from '@/scripts/made-up-workbook';

import { imported } from '../support/csv';

const NOTE = 'Après le café, très fatigué';
const FILE = `date,time,glucose,unit,note\n2026-05-01,08:00,113,mg/dL,"${NOTE}"`;

test.each([
  ['UTF-8', Buffer.from(FILE), undefined],
  ['UTF-16', Buffer.from(`\ufeff${FILE}`, 'utf16le'), undefined],
  ['Windows-1252', Buffer.from(FILE, 'latin1'), 'windows-1252'],
])('a file in %s is read with only the text decoder that a phone has', async (_name, bytes, encoding?) => {
  expect((await imported(Uint8Array.from(bytes), { encoding })).readings).toMatchObject([
    { glucoseMgdl: 113, note: NOTE },
  ]);
});

test('so is a workbook', async () => {
  const workbook = workbookOf({
    May: [
      ['Date', 'Glucose', 'Note'],
      [new Date('2026-05-01T08:00Z'), 113, NOTE],
    ],
  });
  expect((await imported(workbook)).readings).toMatchObject([{ glucoseMgdl: 113, note: NOTE }]);
});
