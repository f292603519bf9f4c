import { changedFields } from '@/src/domain/forms/changed-fields';
import { entryTime, nextEntry } from '@/src/domain/readings/entry-time';
import { habitOf } from '@/src/domain/readings/habit';
import { PERIODS } from '@/src/domain/readings/periods';

import { aReading } from '../support/records';

const at = (time: string) => Date.parse(`2026-03-14T${time}Z`);
const habit = (period, times: string[], source = 'manual') =>
  habitOf(times.map((time) => aReading(`2026-03-01 ${time}`, { period, source })));
const LATE_RISER = habit('before_breakfast', ['10:10', '10:30', '10:50']);

test('the period is the one usually logged near that time, and otherwise the clock’s', () => {
  const periodAt = (time, known) => entryTime({}, known, at(time)).period;
  expect(periodAt('10:40', LATE_RISER)).toBe('before_breakfast');
  expect(periodAt('14:00', LATE_RISER)).toBe('after_lunch');
  expect(periodAt('10:40', LATE_RISER.slice(1))).toBe('after_breakfast');
  expect(periodAt('10:40', [...LATE_RISER, ...habit('other', ['10:00', '10:20', '10:40'])])).toBe('after_breakfast');
  expect(periodAt('10:40', [...LATE_RISER, ...habit('other', Array(9).fill('10:40'), 'health')])).toBe(
    'before_breakfast',
  );
  expect(periodAt('00:10', habit('after_dinner', ['23:30', '23:40', '23:50']))).toBe('after_dinner');
  expect(entryTime({ time: '10:15' }, LATE_RISER, at('20:00')).period).toBe('before_breakfast');
});

test('on a past day an untouched time follows the period, and today it is now', () => {
  const timeOf = (chosen, known = LATE_RISER) => entryTime(chosen, known, at('08:40')).time;
  expect(timeOf({ date: '2026-03-13', period: 'bedtime' })).toBe('22:30');
  expect(timeOf({ date: '2026-03-13', period: 'before_breakfast' })).toBe('10:30');
  expect(timeOf({ date: '2026-03-13', period: 'bedtime' }, habit('bedtime', ['00:20', '00:30', '23:00']))).toBe(
    '23:59',
  );
  expect(timeOf({ date: '2026-03-13', period: 'bedtime', time: '21:00' })).toBe('21:00');
  expect(timeOf({ period: 'bedtime' })).toBe('08:40');
});

test('a paper log runs through the periods into the next day, and never into the future', () => {
  let entry = entryTime({ date: '2026-03-13', period: 'before_breakfast' }, [], at('08:40'));
  const entries = Array.from({ length: 16 }, () => (entry = entryTime(nextEntry(entry, at('08:40')), [], at('08:40'))));
  expect(entries.slice(0, 6).map(({ date, period }) => [date, period])).toEqual(
    PERIODS.slice(1, 7).map((period) => ['2026-03-13', period]),
  );
  expect(entries[6]).toEqual({ date: '2026-03-14', time: '07:00', period: 'before_breakfast' });
  expect(entries.at(-1)).toEqual({ date: '2026-03-14', time: '08:40', period: 'bedtime' });
});

test('fields that belong together change together', () => {
  const before = { value: 600, mark: null, ids: ['a'], note: '' };
  expect(changedFields(before, { ...before, ids: ['a'], note: 'x' }, [['value', 'mark']])).toEqual({ note: 'x' });
  expect(changedFields(before, { ...before, mark: 'high' }, [['value', 'mark']])).toEqual({ value: 600, mark: 'high' });
});
