import { addToGroup } from '@/src/domain/groups';
import { derivedDoseId, DOSE_DEFAULTS } from '@/src/domain/medicines/doses';
import { dayOf, HOUR_MS, wallTimeOf } from '@/src/domain/time/wall-clock';
import type { Dose } from '@/src/validators/medicines/records';
import type { OldRecord } from '@/src/validators/medicines/version-2';

import { dosesOn } from './day-doses';
import { correctedLabel, oldLabelAt, type OldPill, type SchedulePeriod } from './old-pills';

const TICK_REACH_MS = 2 * HOUR_MS;

/** A dose as release 0.3.0 listed it. */
interface Listed {
  shownAt: number;
  answers: Pick<Dose, 'dueWallTime' | 'isOffSchedule'>;
  answer?: OldRecord<'doses'>;
}

export const asDose = ({ sourceId: pillId, ...answer }: OldRecord<'doses'>): Dose => ({
  ...DOSE_DEFAULTS,
  ...answer,
  pillId,
});

function listedOn(day: number, periods: readonly SchedulePeriod[], answers: readonly OldRecord<'doses'>[]): Listed[] {
  const unused = new Set(answers);
  const due = dosesOn(day, periods).map(({ wallTime, otherTimes }) => {
    const [answer] = [wallTime, ...otherTimes].flatMap((time) => answers.filter((each) => each.dueWallTime === time));
    unused.delete(answer);
    return { shownAt: answer?.dueWallTime ?? wallTime, answers: { dueWallTime: wallTime }, answer };
  });
  return [
    ...due,
    ...[...unused].map((answer) => ({
      shownAt: answer.dueWallTime,
      answers: { dueWallTime: answer.dueWallTime, isOffSchedule: true as const },
      answer,
    })),
  ];
}

/** The nearest within two hours, or earlier that day. */
function tickedAt(wallTime: number, doses: readonly Listed[]): Listed | undefined {
  const distance = ({ shownAt }: Listed): number => Math.abs(shownAt - wallTime);
  return doses
    .filter(
      (dose) => distance(dose) <= TICK_REACH_MS || (dose.shownAt < wallTime && dayOf(dose.shownAt) === dayOf(wallTime)),
    )
    .sort((a, b) => distance(a) - distance(b) || a.shownAt - b.shownAt)[0];
}

/** One pill's live answers, and a record for each of its ticks. */
export function dosesFrom(
  pill: OldPill,
  periods: readonly SchedulePeriod[],
  answers: readonly OldRecord<'doses'>[],
  readings: readonly OldRecord<'readings'>[],
): Dose[] {
  const answersByDay = new Map<number, OldRecord<'doses'>[]>();
  for (const answer of answers) addToGroup(answersByDay, dayOf(answer.dueWallTime), answer);
  const listed = new Map<number, Listed[]>();
  const on = (day: number): Listed[] =>
    listed.get(day) ?? listed.set(day, listedOn(day, periods, answersByDay.get(day) ?? [])).get(day)!;

  const answered = answers.map((answer) => ({
    ...asDose(answer),
    ...correctedLabel(answer, answer.answeredAt, pill),
    ...on(dayOf(answer.dueWallTime)).find((each) => each.answer === answer)!.answers,
  }));
  const ticks = readings.flatMap((reading): Dose[] => {
    const { id: readingId, profileId, updatedAt, takenAt } = reading;
    const takenWallTime = wallTimeOf(reading);
    const due = tickedAt(
      takenWallTime,
      [-1, 0, 1].flatMap((days) => on(dayOf(takenWallTime) + days)),
    );
    if (due?.answer?.answer === 'skipped' && due.answer.answeredAt > takenAt) return [];
    const own = reading.pillLabels?.find(({ pillId }) => pillId === pill.id);
    const label = own ? correctedLabel(own, takenAt, pill) : oldLabelAt(pill, takenAt);
    const id = derivedDoseId(takenWallTime, `${readingId}/${pill.id}`);
    const when = { ...due?.answers, takenWallTime, answeredAt: takenAt };
    return [
      {
        ...DOSE_DEFAULTS,
        id,
        updatedAt,
        deleted: false,
        profileId,
        pillId: pill.id,
        ...label,
        ...when,
        readingId,
        source: 'tick',
      },
    ];
  });
  return [...answered, ...ticks];
}
