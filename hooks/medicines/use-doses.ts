import { useMemo } from 'react';

import { useProfiles } from '@/hooks/profiles/use-profiles';
import { useStore, useStoreValue } from '@/hooks/storage/use-store';
import { type Loaded, useStoreQuery } from '@/hooks/storage/use-store-query';
import { useCurrentMinute, useToday } from '@/hooks/ui/use-clock';
import { useFormat } from '@/hooks/ui/use-format';
import { answerDue, answerInPlace, clearDue, snoozeDue } from '@/services/reminders/answers';
import { deviceZone } from '@/services/time-zone';
import { tapShield } from '@/services/ui/tap-shield';
import { readDay, readDoses, readDosesOf } from '@/src/db/medicines/doses';
import { snoozesKey } from '@/src/db/reminders/reminders';
import { type AgendaEntry, DAYS_ASKED_FOR } from '@/src/domain/medicines/agenda';
import type { DoseStatus } from '@/src/domain/medicines/doses';
import { firingWallTime } from '@/src/domain/reminders/firing-time';
import { type DayRange, dayOf, minuteOfDay, wallTimeAt } from '@/src/domain/time/wall-clock';
import type { Dose, DueItem, Pill, Recurrence } from '@/src/validators/records';

const KINDS = ['profiles', 'pills', 'reminders', 'doses', 'readings'] as const;

export const useWallNow = (): number => wallTimeAt(useCurrentMinute(), deviceZone);

const skipsDays = ({ repeatDays, interval }: Recurrence): boolean => interval !== null || repeatDays.length < 7;

/** Everyone's doses of yesterday and today, and of the days before when a medicine is not taken daily. */
export function useRecentDoses(): Loaded<DoseStatus[]> {
  const today = useToday();
  const hasGaps = useStoreValue(
    ({ pills, reminders }) =>
      pills.live.some(skipsDays) || reminders.live.some((each) => each.type === 'medicine' && skipsDays(each)),
  );
  const range = { firstDay: today - (hasGaps ? DAYS_ASKED_FOR : 1), lastDay: today };
  return useStoreQuery({
    kinds: KINDS,
    subject: ['recentDoses'],
    view: [range],
    load: (store) => readDoses(store, range, deviceZone),
  });
}

/** Everyone's doses and reminders of one day. */
export const useDay = (day: number): Loaded<DoseStatus[]> =>
  useStoreQuery({ kinds: KINDS, subject: ['day', day], load: (store) => readDay(store, day, deviceZone) });

export const usePillDoses = ({ id, profileId }: Pill, range: DayRange): Loaded<DoseStatus[]> =>
  useStoreQuery({
    kinds: KINDS,
    subject: ['pillDoses', id, range],
    load: async (store) =>
      (await readDosesOf(store, profileId, range, deviceZone)).filter(({ sourceId }) => sourceId === id),
  });

interface DoseActions {
  answer(doses: readonly DoseStatus[], answer: Dose['answer']): void;
  /** For a row of a checklist. Null makes the dose "not recorded" again. */
  setAnswer(dose: DoseStatus, answer: DoseStatus['answer']): void;
  snooze(due: readonly DueItem[]): void;
}

export function useDoseActions(): DoseActions {
  const store = useStore();
  return useMemo(
    () => ({
      answer: (doses, answer) => void answerDue(store, doses, answer),
      setAnswer(dose, answer) {
        // The second tap of a double tap would take the answer back.
        tapShield.raise();
        void (answer ? answerInPlace(store, dose, answer) : clearDue(store, dose));
      },
      snooze: (due) => void snoozeDue(store, due),
    }),
    [store],
  );
}

/** The time that the clock shows when a wall time is due, which daylight saving can make a later one. */
export function useDueTimeText(): (wallTime: number) => string {
  const format = useFormat();
  return (wallTime) => format.time(minuteOfDay(firingWallTime(wallTime, deviceZone)));
}

/** The time at which a snooze of this dose or reminder ends, while one is running. */
export function useSnoozeTimeText(): (due: Pick<DueItem, 'sourceId' | 'wallTime'>) => string | undefined {
  const snoozes = useStoreValue((store) => store.device.get(snoozesKey));
  const now = useCurrentMinute();
  const format = useFormat();
  return ({ sourceId, wallTime }) => {
    const snooze = snoozes.find((each) => each.sourceId === sourceId && each.wallTime === wallTime && each.at > now);
    return snooze && format.time(minuteOfDay(wallTimeAt(snooze.at, deviceZone)));
  };
}

/** An instant's time, with its date unless that is `day`. */
export function useAnswerTimeText(): (instant: number, day: number) => string {
  const format = useFormat();
  return (instant, day) => {
    const wallTime = wallTimeAt(instant, deviceZone);
    const time = format.time(minuteOfDay(wallTime));
    return dayOf(wallTime) === day ? time : `${format.dayAndMonth(dayOf(wallTime))}, ${time}`;
  };
}

/** "8:00 PM", and whose when there are several people. */
export function useEntryTitle(): (entry: AgendaEntry) => string {
  const profiles = useProfiles();
  const timeText = useDueTimeText();
  return ({ wallTime, profileId }) => {
    const person = profiles.length > 1 ? profiles.find(({ id }) => id === profileId) : undefined;
    return person ? `${timeText(wallTime)} · ${person.name}` : timeText(wallTime);
  };
}
