import { glucoseScales, weightScales } from '@/src/domain/readings/units';
import { momentAt, wallTimeOf } from '@/src/domain/time/wall-clock';
import { createFormatter } from '@/src/i18n/formatter';
import { dateAndTimeOf } from '@/src/validators/readings/moment-form';
import { readingFormSchema } from '@/src/validators/readings/reading-form';
import { readingSchema } from '@/src/validators/records';

import { aReading } from '../support/records';
import { zoneNamed } from '../support/zones';

const NOW = Date.parse('2026-11-01T06:30Z');
const zone = zoneNamed('America/New_York');
const METRIC = { glucoseUnit: 'mgdl', weightSystem: 'si' };
const BRITISH = { glucoseUnit: 'mmol', weightSystem: 'us' };

function formFor(profile, context = {}) {
  const full = { profile, moment: momentAt(NOW, zone), now: () => NOW, zone, ...context };
  const schema = readingFormSchema(full);
  const untouched = {
    glucose: '25',
    weight: '',
    period: 'other',
    pillIds: [],
    note: '',
    ...dateAndTimeOf(full.moment),
  };
  return (values) => schema.safeParse({ ...untouched, ...values });
}

describe.each([
  ['glucose', 'glucoseMgdl', METRIC, BRITISH, glucoseScales.mgdl, glucoseScales.mmol, 581],
  ['glucose', 'glucoseMgdl', BRITISH, METRIC, glucoseScales.mmol, glucoseScales.mgdl, 323],
  ['weight', 'weightKg', METRIC, BRITISH, weightScales.si, weightScales.us, 3981],
  ['weight', 'weightKg', BRITISH, METRIC, weightScales.us, weightScales.si, 8775],
])('%s (%s) for %j', (field, storedField, profile, switched, scale, otherScale, valueCount) => {
  test.each([
    ['en-US', '.'],
    ['de-DE', ','],
  ])('in %s, every valid value is shown back as typed, also after an edit in the other unit', (locale, mark) => {
    const format = createFormatter(locale);
    const steps = 10 ** scale.decimals;
    const add = formFor(profile);
    const shown = { text: '', stored: 0 };
    const edit = formFor(switched, { [field === 'glucose' ? 'shownGlucose' : 'shownWeight']: shown });
    const typed = Array.from({ length: valueCount }, (_, step) =>
      (scale.min + step / steps).toFixed(scale.decimals).replace('.', mark),
    );
    expect(typed.at(-1)).toBe(scale.max.toFixed(scale.decimals).replace('.', mark));

    const shownBack = typed.map((text) => {
      const added = readingSchema.parse({ ...aReading('2026-01-01 08:00'), ...add({ [field]: text }).data });
      shown.stored = JSON.parse(JSON.stringify(added[storedField]));
      shown.text = format.amount(shown.stored, otherScale);
      return format.amount(edit({ [field]: shown.text, note: 'edited' }).data[storedField], scale);
    });
    expect(shownBack).toEqual(typed);
  });
});

const problems = (result) => result.error?.issues.map(({ path, message }) => `${path} ${message}`) ?? [];

test('a time may be five minutes ahead and no more', () => {
  const noon = Date.parse('2026-06-01T16:00Z');
  const form = formFor(METRIC, { moment: momentAt(noon, zone), now: () => noon });
  expect(problems(form({ time: '12:05' }))).toEqual([]);
  expect(problems(form({ time: '12:06' }))).toEqual(['time readings.problem.future']);
});

test('a future day marks the date, and a few minutes past midnight pass', () => {
  const late = Date.parse('2026-06-02T03:58Z');
  const form = formFor(METRIC, { moment: momentAt(late, zone), now: () => late });
  expect(problems(form({ date: '2026-06-02', time: '00:02' }))).toEqual([]);
  expect(problems(form({ date: '2026-06-02' }))).toEqual(['date readings.entry.problem.futureDate']);
});

test('what was not chosen is that of the moment of saving', () => {
  let now = Date.parse('2026-06-01T11:00:20Z');
  const schema = readingFormSchema({ profile: METRIC, now: () => now, zone });
  const draft = { glucose: '100', weight: '', pillIds: [], note: '' };
  expect(schema.parse(draft)).toMatchObject({ takenAt: now, period: 'before_breakfast' });
  now += 7 * 3_600_000;
  expect(schema.parse(draft)).toMatchObject({ takenAt: now, period: 'after_lunch' });
  expect(schema.parse({ ...draft, period: 'other' })).toMatchObject({ takenAt: now, period: 'other' });
});

test.each([METRIC, BRITISH])('HI and LO are stored at the limit with a mark, which a number clears (%j)', (profile) => {
  expect(formFor(profile)({ glucose: ' lo' }).data).toMatchObject({ glucoseMgdl: 20, offScale: 'low' });
  const edit = formFor(profile, { shownGlucose: { text: 'HI', stored: 600 } });
  expect(edit({ glucose: 'HI', note: 'x' }).data).toMatchObject({ glucoseMgdl: 600, offScale: 'high' });
  expect(edit({ glucose: '25' }).data.offScale).toBeNull();
});

test('15 mg/dL points to LO, and 5.6 only to the other unit', () => {
  expect(problems(formFor(METRIC)({ glucose: '15' }))).toEqual(['glucose readings.entry.problem.lowOrOtherUnit']);
  expect(problems(formFor(METRIC)({ glucose: '5.6' }))).toEqual(['glucose readings.entry.problem.otherUnit']);
});

test('a note may have 500 characters and no more', () => {
  expect(problems(formFor(METRIC)({ note: 'x'.repeat(500) }))).toEqual([]);
  expect(problems(formFor(METRIC)({ note: 'x'.repeat(501) }))).toEqual(['note common.problem.tooLong']);
});

test.each(['0026-03-14', '1969-12-31', '2026-02-30', ''])('the date "%s" is refused', (date) => {
  expect(problems(formFor(METRIC)({ date }))).toEqual([expect.stringMatching(/^date /)]);
});

test('"now" in the repeated hour stays the second 01:30', () => {
  expect(formFor(METRIC)({}).data).toMatchObject({ takenAt: NOW, utcOffsetMinutes: -300 });
});

test('a changed date takes that date’s offset, unless the reading was taken in another zone', () => {
  expect(formFor(METRIC)({ date: '2026-07-01' }).data.utcOffsetMinutes).toBe(-240);
  const inTokyo = formFor(METRIC, { moment: aReading('2026-07-01 08:00', { utcOffsetMinutes: 540 }) })({
    time: '09:00',
  }).data;
  expect([inTokyo.utcOffsetMinutes, wallTimeOf(inTokyo)]).toEqual([540, Date.parse('2026-07-01T09:00Z')]);
});
