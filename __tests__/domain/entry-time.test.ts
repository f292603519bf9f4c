import { changedFields } from '@/src/domain/forms/changed-fields';
import { entryTime, otherLikelyMinute } from '@/src/domain/readings/entry-time';
import { habitOf } from '@/src/domain/readings/habit';
import { dayFromText } from '@/src/domain/time/wall-clock';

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

test('a meal that has had its test is followed by the one after it, but a retest is not', () => {
  const fasting = ['11', '12', '13', '14'].map((day) => aReading(`2026-03-${day} 07:00`));
  const periodAt = (time, readings) => entryTime({}, habitOf(readings), at(time)).period;
  expect(periodAt('08:40', fasting)).toBe('after_breakfast');
  expect(periodAt('07:50', fasting)).toBe('after_breakfast');
  expect(periodAt('07:15', fasting)).toBe('before_breakfast');
  expect(periodAt('08:40', fasting.slice(0, -1))).toBe('before_breakfast');
  expect(periodAt('18:50', [aReading('2026-03-14 17:00', { period: 'before_dinner' })])).toBe('after_dinner');
});

test('a cell’s reading has the period’s usual time once that has passed, and a late bedtime the next date', () => {
  const inCell = (date, period, now, known = [], time?) =>
    Object.values(entryTime({ sheetDay: dayFromText(date), period, time }, known, at(now))).slice(0, 2);
  expect(inCell('2026-03-14', 'before_breakfast', '21:00')).toEqual(['2026-03-14', '07:00']);
  expect(inCell('2026-03-14', 'before_breakfast', '07:20')).toEqual(['2026-03-14', '07:20']);
  expect(inCell('2026-03-14', 'before_breakfast', '06:00')).toEqual(['2026-03-14', '06:00']);
  expect(inCell('2026-03-10', 'bedtime', '21:00', [], '00:20')).toEqual(['2026-03-11', '00:20']);
  const nightOwl = habit('bedtime', ['00:10', '00:20', '00:30']);
  expect(inCell('2026-03-10', 'bedtime', '21:00', nightOwl)).toEqual(['2026-03-11', '00:20']);
  expect(inCell('2026-03-13', 'bedtime', '00:40', nightOwl)).toEqual(['2026-03-14', '00:40']);
});

test('the other likely time is one tap away: the usual one long after it, and now in a cell', () => {
  const fasting = { period: 'before_breakfast' };
  expect(otherLikelyMinute(fasting, [], at('21:00'))).toBe(7 * 60);
  expect(otherLikelyMinute(fasting, [], at('08:40'))).toBeUndefined();
  expect(otherLikelyMinute({ ...fasting, time: '20:00' }, [], at('21:00'))).toBeUndefined();
  expect(otherLikelyMinute({ ...fasting, date: '2026-03-13' }, [], at('21:00'))).toBeUndefined();
  expect(otherLikelyMinute({ ...fasting, sheetDay: dayFromText('2026-03-14') }, [], at('09:00'))).toBe(9 * 60);
});

test('fields that belong together change together', () => {
  const before = { value: 600, mark: null, ids: ['a'], note: '' };
  expect(changedFields(before, { ...before, ids: ['a'], note: 'x' }, [['value', 'mark']])).toEqual({ note: 'x' });
  expect(changedFields(before, { ...before, mark: 'high' }, [['value', 'mark']])).toEqual({ value: 600, mark: 'high' });
});
