import { awaitingAnswer } from '@/src/domain/medicines/agenda';

const at = (day: number, hour: number) => Date.UTC(2026, 2, day, hour);
const unanswered = (sourceId: string, wallTime: number) => ({ sourceId, wallTime, answer: null });

test('a weekly dose is asked for until it is answered, and a daily one gives way to the next day’s', () => {
  const weekly = unanswered('weekly', at(1, 8));
  const daily = [3, 4, 5].map((day) => unanswered('daily', at(day, 20)));
  expect(awaitingAnswer([weekly, ...daily], at(5, 7))).toEqual([weekly, daily[1]]);
  expect(awaitingAnswer([weekly, ...daily], at(5, 12))).toEqual([weekly]);
  expect(awaitingAnswer([{ ...weekly, answer: 'taken' }, ...daily], at(5, 21))).toEqual([daily[2]]);
});
