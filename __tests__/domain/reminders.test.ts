import { setRetest } from '@/services/reminders/retest';
import { deletePill, firingReminders, savePill, snoozesKey } from '@/src/db/reminders/reminders';
import { pillChoices } from '@/src/domain/medicines/pill-choices';
import { effectiveReminders, reminderEditsFor } from '@/src/domain/medicines/pill-schedule';
import { listReminders } from '@/src/domain/reminders/listing';
import { nextOccurrences } from '@/src/domain/reminders/occurrences';
import { DAILY, nextDueDay } from '@/src/domain/reminders/recurrence';
import { namedZone } from '@/src/domain/time/named-zone';
import { dayFromText, dayToText, HOUR_MS } from '@/src/domain/time/wall-clock';
import { pillFormSchema } from '@/src/validators/medicines/pill-form';
import { recurrenceValues } from '@/src/validators/reminders/recurrence-form';

import { aPill, aReminder, PROFILE, storeWithProfile } from '../support/records';
import { zoneNamed } from '../support/zones';

const UTC = () => 0;

test.each([
  ['America/New_York', '02:30', '2026-03-08T00:00Z', '2026-03-08T07:00', '2026-03-09T06:30'],
  ['America/New_York', '01:30', '2026-11-01T00:00Z', '2026-11-01T05:30', '2026-11-02T06:30'],
  ['America/New_York', '01:30', '2026-11-01T06:10Z', '2026-11-02T06:30', '2026-11-03T06:30'],
  ['Australia/Lord_Howe', '02:15', '2026-10-03T00:00Z', '2026-10-03T15:30', '2026-10-04T15:15'],
])('in %s, a daily %s from %s fires at %s and then %s UTC', (zone, time, now, ...instants) => {
  const { occurrences } = nextOccurrences({
    reminders: [aReminder({ time })],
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

test('a pill keeps its reminders in step, without doubles, and keeps a time that was switched off', async () => {
  const { store } = await storeWithProfile();
  const firing = () => firingReminders(store).map(({ time, title }) => `${time} ${title}`);
  const pill = aPill({ times: ['08:00', '20:00'] });
  await savePill(store, { pill }, UTC);
  await savePill(store, { pill }, UTC);
  expect(store.reminders.live).toHaveLength(2);

  await store.save({ reminders: [{ ...store.reminders.live[1], enabled: false }] });
  const edited = { ...pill, name: 'Gliclazide', times: ['09:00', '20:00'] };
  await savePill(store, { pill: { ...edited, active: false } }, UTC);
  expect(firing()).toEqual([]);
  await savePill(store, { pill: edited }, UTC);
  expect(firing()).toEqual(['09:00 Gliclazide']);
  expect(store.reminders.live).toHaveLength(2);

  await deletePill(store, pill.id);
  expect(store.reminders.live).toEqual([]);
  expect(store.pills.get(pill.id).name).toBe('Gliclazide');
});

test('after two devices edit one pill, only the winning schedule fires', () => {
  const winner = aPill({ times: ['10:00', '20:00'] });
  const merged = [
    ...reminderEditsFor({ ...winner, times: ['09:00'] }, []),
    ...reminderEditsFor({ ...winner, times: ['10:00'] }, []),
  ];
  expect(effectiveReminders([winner], merged).map(({ time }) => time)).toEqual(['10:00', '20:00']);
});

test('pills due around the time come first, across midnight too', () => {
  const pills = [
    ['A', []],
    ['B', ['12:00']],
    ['C', ['22:30']],
    ['D', ['08:00', '00:05']],
  ].map(([name, times]) => aPill({ name, times }));
  const draft = { wallTime: Date.parse('2026-03-01T23:50Z'), pillIds: [] };
  const choices = pillChoices(pills, draft, (id) => pills.find((pill) => pill.id === id), UTC);
  expect(choices.map(({ name }) => name)).toEqual(['D', 'C', 'B', 'A']);
});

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
      reminders: Array.from({ length: count }, () => aReminder()),
      now: Date.parse('2026-03-01'),
      zone: UTC,
    });
  expect(throughWith(7).through).toBe(Date.parse('2026-03-08T08:00Z'));
  expect(throughWith(60).through).toBe(Date.parse('2026-03-01T08:00Z'));
  expect(throughWith(61)).toMatchObject({ hasMore: true, through: undefined });
});

test('the list gives a time that daylight saving skips as the clock will show it', () => {
  const [listed] = listReminders([], {
    reminders: [aReminder({ time: '02:30' })],
    now: Date.parse('2026-03-08T00:00Z'),
    zone: zoneNamed('America/New_York'),
    snoozes: [],
    answered: new Set(),
    delivered: new Map(),
  });
  expect(listed.nextWallTime).toBe(Date.parse('2026-03-08T03:00Z'));
});

test('a retest that falls in the hour that daylight saving repeats rings after the time asked for', async () => {
  const zone = zoneNamed('America/New_York');
  const now = Date.parse('2026-11-01T05:50Z');
  const { store } = await storeWithProfile(() => now);
  await setRetest(store, { profileId: PROFILE.id, takenAt: now, reason: 'low', minutes: 15 }, zone);
  const plan = nextOccurrences({ reminders: firingReminders(store), snoozes: store.device.get(snoozesKey), now, zone });
  expect(plan.occurrences.map(({ at }) => at)).toEqual([Date.parse('2026-11-01T06:05Z')]);
});

test.each([
  [{ repeat: 'weekdays' }, 'repeatDays'],
  [{ repeat: 'days', count: '' }, 'count'],
  [{ repeat: 'months', count: '1.5' }, 'count'],
  [{ repeat: 'days', count: '1000' }, 'count'],
  [{ firstDate: '' }, 'firstDate'],
  [{ firstDate: '2026-03-02', lastDate: '2026-03-01' }, 'lastDate'],
  [{ repeat: 'weekdays', repeatDays: [0], firstDate: '2026-03-02', lastDate: '2026-03-07' }, 'lastDate'],
  [{ times: ['08:00', '08:00'] }, 'times'],
  [{ name: ' aspirin' }, 'name'],
  [{ name: 'Aspirin', isSecondEntry: true }, undefined],
])('the pill form with %j marks %s', (typed, field) => {
  const values = {
    ...aPill({ times: ['08:00'] }),
    ...recurrenceValues(DAILY),
    isCorrection: false,
    isSecondEntry: false,
  };
  const schema = pillFormSchema(dayFromText('2026-03-01'), [aPill({ name: 'Aspirin' })]);
  expect(schema.safeParse({ ...values, ...typed }).error?.issues[0].path[0]).toBe(field);
});
