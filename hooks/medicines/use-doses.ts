import { useMemo } from 'react';

import { useShownProfiles } from '@/hooks/profiles/use-shown-profiles';
import { useStore, useStoreValue } from '@/hooks/storage/use-store';
import { type Loaded, useStoreQuery } from '@/hooks/storage/use-store-query';
import { useCurrentMinute, useToday } from '@/hooks/ui/use-clock';
import { useFormat } from '@/hooks/ui/use-format';
import { answerDue, clearDose, snoozeDue } from '@/services/reminders/answers';
import { deviceZone } from '@/services/time-zone';
import { tapShield } from '@/services/ui/tap-shield';
import { type Day, readDay, readDoses, readStatuses, readTakenDoses } from '@/src/db/medicines/doses';
import { allMedicines } from '@/src/db/medicines/medicines';
import { snoozesKey } from '@/src/db/reminders/reminders';
import { type AgendaEntry, DAYS_ASKED_FOR } from '@/src/domain/medicines/agenda';
import { type DoseStatus, extrasAmong, type LoggedDose, type TakenDose } from '@/src/domain/medicines/doses';
import { type Medicine, stateAt } from '@/src/domain/medicines/medicine';
import { skipsDays } from '@/src/domain/medicines/timetable';
import { firingWallTime } from '@/src/domain/reminders/firing-time';
import { type DayRange, dayOf, minuteOfDay, wallTimeAt } from '@/src/domain/time/wall-clock';
import { t } from '@/src/i18n';
import type { Dose, DueItem } from '@/src/validators/records';

export const DOSE_KINDS = ['profiles', 'pills', 'pillChanges', 'reminders', 'doses', 'readings'] as const;
/** How far back "last taken" and a person's usual amount look. */
export const RECENT_DAYS = 30;

const useShownIds = (): string[] => useShownProfiles().map(({ id }) => id);

/** Everyone's doses of yesterday and today, and of the days before when a medicine is not taken daily. */
export function useRecentDoses(): Loaded<DoseStatus[]> {
  const today = useToday();
  const hasGaps = useStoreValue(allMedicines).some((each) => !each.deleted && skipsDays(stateAt(each, Infinity)));
  const range = { firstDay: today - (hasGaps ? DAYS_ASKED_FOR : 1), lastDay: today };
  return useStoreQuery({
    kinds: DOSE_KINDS,
    subject: ['recentDoses', useShownIds()],
    view: [range],
    load: (store) => readDoses(store, range),
  });
}

/** Everyone's doses and reminders of one day. */
export const useDay = (day: number): Loaded<Day> =>
  useStoreQuery({
    kinds: DOSE_KINDS,
    subject: ['day', day, useShownIds()],
    load: (store) => readDay(store, day, deviceZone),
  });

export const usePillDoses = (medicine: Medicine, range: DayRange): Loaded<Day> =>
  useStoreQuery({
    kinds: DOSE_KINDS,
    subject: ['pillDoses', medicine.id, range],
    load: async (store) => ({
      due: await readStatuses(
        store,
        allMedicines(store).filter(({ id }) => id === medicine.id),
        range,
      ),
      extras: extrasAmong(await readTakenDoses(store, medicine.profileId, range)).filter(
        ({ sourceId }) => sourceId === medicine.id,
      ),
    }),
  });

/** Oldest first. Undefined until they are read. */
export function useRecentlyTaken(profileId: string): TakenDose[] | undefined {
  const today = useToday();
  const taken = useStoreQuery({
    kinds: DOSE_KINDS,
    subject: ['recentlyTaken', profileId],
    view: [today],
    load: (store) => readTakenDoses(store, profileId, { firstDay: today - RECENT_DAYS, lastDay: today + 1 }),
  });
  return taken.status === 'ready' ? taken.data : undefined;
}

interface DoseActions {
  answer(doses: readonly DoseStatus[], answer: Dose['answer']): void;
  /** For a row of a checklist. */
  setAnswer(dose: DoseStatus, answer: Dose['answer']): void;
  clear(dose: LoggedDose): void;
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
        void answerDue(store, [dose], answer, true);
      },
      clear(dose) {
        tapShield.raise();
        void clearDose(store, dose);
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
export function useEntryTitle(): (entry: Pick<AgendaEntry, 'wallTime' | 'profileId'>) => string {
  const profiles = useShownProfiles();
  const timeText = useDueTimeText();
  return ({ wallTime, profileId }) => {
    const person = profiles.length > 1 ? profiles.find(({ id }) => id === profileId) : undefined;
    return person ? `${timeText(wallTime)} · ${person.name}` : timeText(wallTime);
  };
}

/** "Due yesterday, 8:00 PM". */
export function useDueHeading(): (entry: AgendaEntry) => string {
  const [titleOf, format, today] = [useEntryTitle(), useFormat(), useToday()];
  return (entry) => {
    const day = dayOf(entry.wallTime);
    const facts = { when: titleOf(entry), day: format.dayAndMonth(day) };
    return t(day === today ? 'doses.dueAt' : day === today - 1 ? 'doses.dueYesterday' : 'doses.dueOn', facts);
  };
}
