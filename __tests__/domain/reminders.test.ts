import { setRetest } from '@/services/reminders/retest';
import { firingAlarms } from '@/src/db/reminders/reminders';
import { listReminders } from '@/src/domain/reminders/listing';
import { nextOccurrences } from '@/src/domain/reminders/occurrences';
import { DAILY, nextDueDay } from '@/src/domain/reminders/recurrence';
import { namedZone } from '@/src/domain/time/named-zone';
import { dayFromText, dayToText, HOUR_MS } from '@/src/domain/time/wall-clock';
import { pillFormSchema, pillValues } from '@/src/validators/medicines/pill-form';
import { recurrenceValues } from '@/src/validators/reminders/recurrence-form';
import { reminderFormSchema } from '@/src/validators/reminders/reminder-form';

import { anId, aPill, aReminder, PROFILE, storeWithProfile } from '../support/records';
import { zoneNamed } from '../support/zones';

const UTC = () => 0;

test.each([
  ['America/New_York', '02:30', '2026-03-08T00:00Z', '2026-03-08T07:00', '2026-03-09T06:30'],
  ['America/New_York', '01:30', '2026-11-01T00:00Z', '2026-11-01T05:30', '2026-11-02T06:30'],
  ['America/New_York', '01:30', '2026-11-01T06:10Z', '2026-11-02T06:30', '2026-11-03T06:30'],
  ['Australia/Lord_Howe', '02:15', '2026-10-03T00:00Z', '2026-10-03T15:30', '2026-10-04T15:15'],
])('in %s, a daily %s from %s fires at %s and then %s UTC', (zone, time, now, ...instants) => {
  const { occurrences } = nextOccurrences({
    alarms: [aReminder({ time })],
    now: Date.parse(now),
    zone: zoneNamed(zone),
  });
  expect(occurrences.slice(0, 2).map(({ at }) => new Date(at).toISOString().slice(0, 16))).toEqual(instants);
});

test.each(['America/New_York', 'Australia/Lord_Howe', 'Asia/Kathmandu'])(
  'the zone that phones use agrees with the platform on %s',
  (name) => {
    const instants = Array.from(
      { length: 365 * 48 },
      (_, index) => Date.UTC(2026, 0, 1) + (index * HOUR_MS) / 2 - (index % 2),
    );
    expect(instants.map(namedZone(name))).toEqual(instants.map(zoneNamed(name)));
  },
);

const every = (count: number, unit: string, firstDate: string) => ({ interval: { count, unit }, firstDate });

test.each([
  [every(1, 'months', '2028-01-31'), '2028-01-31 2028-02-29 2028-03-31 2028-04-30'],
  [every(12, 'months', '2024-02-29'), '2028-02-29 2029-02-28 2030-02-28 2031-02-28'],
  [every(3, 'months', '2027-11-30'), '2028-02-29 2028-05-30 2028-08-30 2028-11-30'],
  [every(14, 'days', '2027-12-25'), '2028-01-08 2028-01-22 2028-02-05 2028-02-19'],
  [{ ...every(2, 'days', '2028-02-27'), lastDate: '2028-03-02' }, '2028-02-27 2028-02-29 2028-03-02'],
  [{ repeatDays: [1], firstDate: '2028-01-04', lastDate: '2028-01-23' }, '2028-01-10 2028-01-17'],
])('in 2028, %j is due on %s', (rule, dates) => {
  const found = [];
  let day = dayFromText('2027-12-31');
  while (found.length < 4 && (day = nextDueDay({ ...DAILY, ...rule }, day + 1)) < Infinity) found.push(dayToText(day));
  expect(found.join(' ')).toBe(dates);
});

test('"scheduled through" names the last time whose reminders all fit', () => {
  const throughWith = (count: number) =>
    nextOccurrences({
      alarms: Array.from({ length: count }, () => aReminder()),
      now: Date.parse('2026-03-01'),
      zone: UTC,
    });
  expect(throughWith(7).through).toBe(Date.parse('2026-03-08T08:00Z'));
  expect(throughWith(60).through).toBe(Date.parse('2026-03-01T08:00Z'));
  expect(throughWith(61)).toMatchObject({ hasMore: true, through: undefined });
});

test('the list gives a time that daylight saving skips as the clock will show it', () => {
  const [listed] = listReminders([], [aReminder({ time: '02:30' })], {
    now: Date.parse('2026-03-08T00:00Z'),
    zone: zoneNamed('America/New_York'),
    snoozes: [],
    answered: new Set(),
    delivered: new Map(),
  });
  expect(listed.nextWallTime).toBe(Date.parse('2026-03-08T03:00Z'));
});

test.each([
  ['05:50', 15, '06:05'],
  ['04:30', 120, '06:30'],
])('as the clocks go back, a retest of %s UTC in %s minutes rings at %s', async (time, minutes, ring) => {
  const zone = zoneNamed('America/New_York');
  const now = Date.parse(`2026-11-01T${time}Z`);
  const { store } = await storeWithProfile(() => now);
  await setRetest(store, { profileId: PROFILE.id, readingId: anId(), takenAt: now, reason: 'low', minutes }, zone);
  const plan = nextOccurrences({ alarms: firingAlarms(store, now), now, zone });
  expect(plan.occurrences.map(({ at }) => at)).toEqual([Date.parse(`2026-11-01T${ring}Z`)]);
});

test('a reminder’s changed interval counts from its last ring', () => {
  const stored = aReminder(every(10, 'days', '2026-01-01'));
  const values = { ...stored, ...recurrenceValues(stored), count: '14', date: '', followUp: false };
  expect(reminderFormSchema(() => Date.parse('2026-03-05'), UTC, stored).parse(values).firstDate).toBe('2026-03-02');
});

test.each([
  [{ repeat: 'weekdays' }, 'repeatDays'],
  [{ repeat: 'days', count: '' }, 'count'],
  [{ repeat: 'months', count: '1.5' }, 'count'],
  [{ repeat: 'days', count: '1000' }, 'count'],
  [{ firstDate: '' }, 'firstDate'],
  [{ firstDate: '2026-03-02', lastDate: '2026-03-01' }, 'lastDate'],
  [{ repeat: 'weekdays', repeatDays: [0], firstDate: '2026-03-02', lastDate: '2026-03-07' }, 'lastDate'],
  [{ times: Array(2).fill({ time: '08:00', dose: '', isSilent: false }) }, 'times'],
  [{ name: ' aspirin' }, 'name'],
  [{ name: 'Aspirin', isSecondEntry: true }, undefined],
])('the pill form with %j marks %s', (typed, field) => {
  const [pill, today] = [aPill({ times: ['08:00'] }), dayFromText('2026-03-01')];
  const values = pillValues(pill, today);
  const schema = pillFormSchema({ today, pill, namesakes: [aPill({ name: 'Aspirin' })] });
  expect(schema.safeParse({ ...values, ...typed }).error?.issues[0].path[0]).toBe(field);
});
