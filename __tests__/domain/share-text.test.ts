import { dayFromText } from '@/src/domain/time/wall-clock';
import { createFormatter } from '@/src/i18n/formatter';
import { shareText } from '@/src/i18n/phrases';

import { aReading, PROFILE } from '../support/records';

const sharedOn = (date, reading) => shareText(reading, PROFILE, dayFromText(date), createFormatter('en-US'));

test("shared text names the year unless it is this one, on the reading's own clock", () => {
  const reading = aReading('2025-12-31 23:30', { utcOffsetMinutes: -300 });
  expect(sharedOn('2025-12-31', reading)).toBe('Glucose 100 mg/dL, before breakfast, 23:30 31 Dec');
  expect(sharedOn('2026-01-01', reading)).toBe('Glucose 100 mg/dL, before breakfast, 23:30 31 Dec 2025');
});

test.each([
  ['high', 600, 'HI'],
  ['low', 20, 'LO'],
])('a reading that is off the scale, %s, is shared as its word', (offScale, glucoseMgdl, word) => {
  const reading = aReading('2026-03-14 08:05', { offScale, glucoseMgdl });
  expect(sharedOn('2026-03-14', reading)).toBe(`Glucose ${word}, before breakfast, 08:05 14 Mar`);
});
