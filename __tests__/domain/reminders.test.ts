import { firingReminders, savePill } from '@/src/db/reminders';
import { namedZone } from '@/src/domain/named-zone';
import { nextOccurrences } from '@/src/domain/reminders/occurrences';
import { dueFirst, effectiveReminders, reminderEditsFor } from '@/src/domain/reminders/pill-schedule';
import { HOUR_MS } from '@/src/domain/wall-clock';

import { aPill, aReminder, storeWithProfile } from '../support/records';
import { zoneNamed } from '../support/zones';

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
  await savePill(store, pill);
  await savePill(store, pill);
  expect(store.reminders.live).toHaveLength(2);

  await store.save({ reminders: [{ ...store.reminders.live[1], enabled: false }] });
  const edited = { ...pill, name: 'Gliclazide', times: ['09:00', '20:00'] };
  await savePill(store, { ...edited, active: false });
  expect(firing()).toEqual([]);
  await savePill(store, edited);
  expect(firing()).toEqual(['09:00 Gliclazide']);
  expect(store.reminders.live).toHaveLength(2);

  await savePill(store, { ...edited, deleted: true });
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
  expect(dueFirst(pills, 23 * 60 + 50).map(({ name }) => name)).toEqual(['D', 'C', 'A', 'B']);
});
