import { imported } from '../support/csv';

const NOTE = 'Après le café, très fatigué';
const FILE = `date,time,glucose,unit,note\n2026-05-01,08:00,113,mg/dL,"${NOTE}"`;

test.each([
  ['UTF-8', Buffer.from(FILE)],
  ['UTF-16', Buffer.from(`\ufeff${FILE}`, 'utf16le')],
  ['Windows-1252', Buffer.from(FILE, 'latin1')],
])('a file in %s is read with only the text decoder that a phone has', async (_encoding, bytes) => {
  expect((await imported(Uint8Array.from(bytes))).readings).toMatchObject([{ glucoseMgdl: 113, note: NOTE }]);
});
