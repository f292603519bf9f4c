import * as z from 'zod';

import { looksLikeInsulin } from '@/src/domain/medicines/amounts';
import { doseAtMinute, scheduleOf } from '@/src/domain/medicines/medicine';
import type { PillEdit } from '@/src/domain/medicines/pill-edit';
import { folded } from '@/src/domain/profiles/namesakes';
import { recounted, recurrenceOf } from '@/src/domain/reminders/recurrence';
import { isSame } from '@/src/domain/sync/content';
import { dayFromText, dayToText, minuteFromText } from '@/src/domain/time/wall-clock';
import { reject, textWithin } from '@/src/validators/forms/problems';
import {
  type Dosage,
  isClockTime,
  MAX_LABEL_LENGTH,
  MAX_PILL_TIMES,
  type Pill,
  type Unstamped,
} from '@/src/validators/records';
import {
  isUsableDate,
  recurrenceFields,
  recurrenceValues,
  typedRecurrence,
} from '@/src/validators/reminders/recurrence-form';

export const AMOUNT_KINDS = ['same', 'byTime', 'varies'] as const;
export const STARTS = ['now', 'date', 'correction'] as const;

const timeRow = z.object({ time: z.string(), dose: z.string(), isSilent: z.boolean() });
/** A time that is moved keeps its amount and its switch. */
export type TimeRow = z.infer<typeof timeRow>;

/** What is wrong with each of a pill's times, if anything. Of two that are the same, the later is marked. */
export const timeProblems = (rows: readonly TimeRow[]) =>
  rows.map(({ time }, index) => {
    if (!isClockTime(time)) return 'pills.problem.time';
    return rows.findIndex((row) => row.time === time) < index ? 'pills.problem.sameTime' : null;
  });

export const pillNamed = <Named extends { name: string }>(name: string, pills: readonly Named[]): Named | undefined =>
  pills.find((pill) => folded(pill.name) === folded(name));

const valuesSchema = z.object({
  ...recurrenceFields,
  name: z.string().transform(textWithin(MAX_LABEL_LENGTH, 'pills.problem.name')),
  labelRef: z.string().nullable(),
  /** Null until the person has touched the switch of a new pill. */
  isInsulin: z.boolean().nullable(),
  amountKind: z.enum(AMOUNT_KINDS),
  dose: z.string().transform(textWithin(MAX_LABEL_LENGTH)),
  times: z.array(timeRow).max(MAX_PILL_TIMES),
  active: z.boolean(),
  followUp: z.boolean(),
  isSecondEntry: z.boolean(),
  start: z.enum(STARTS),
  startDate: z.string(),
  firstDue: z.number().nullable(),
});

export type PillFormValues = z.input<typeof valuesSchema>;

const amountKindOf = ({ varies, doseByTime }: Dosage): PillFormValues['amountKind'] =>
  varies ? 'varies' : doseByTime.length > 0 ? 'byTime' : 'same';

export function pillValues(pill: Unstamped<Pill>, today: number): PillFormValues {
  const { name, labelRef, dose, active, followUp, silentTimes } = pill;
  const times = pill.times.map((time) => ({
    time,
    dose: doseAtMinute(pill, minuteFromText(time)),
    isSilent: silentTimes.includes(time),
  }));
  const own = { name, labelRef, dose, times, active, followUp, isInsulin: name === '' ? null : pill.isInsulin };
  const choices = { isSecondEntry: false, start: 'now' as const, startDate: dayToText(today + 1), firstDue: null };
  return { ...own, ...recurrenceValues(pill), amountKind: amountKindOf(pill), ...choices };
}

export const isInsulinIn = (values: Pick<PillFormValues, 'isInsulin' | 'name' | 'dose'>): boolean =>
  values.isInsulin ?? looksLikeInsulin(values);

function typedDosage(values: z.output<typeof valuesSchema>, rows: readonly TimeRow[]): Dosage {
  const { amountKind, dose } = values;
  if (amountKind === 'varies') return { dose: isInsulinIn(values) ? '' : dose, doseByTime: [], varies: true };
  if (amountKind === 'same' || rows.length === 0) return { dose, doseByTime: [], varies: false };
  return { dose: '', doseByTime: rows.map(({ time, dose: own }) => ({ time, dose: own.trim() })), varies: false };
}

export interface PillFormContext {
  today: number;
  /** As the form showed it, or a blank one. */
  pill: Unstamped<Pill>;
  /** The day on which it was last due. */
  lastDay?: number;
  /** The pills whose name this one may take only on purpose. */
  namesakes: readonly Pill[];
}

export function pillFormSchema({ today, pill, lastDay, namesakes }: PillFormContext) {
  return valuesSchema.transform((values, context) => {
    const { name, active, followUp, labelRef, startDate } = values;
    const hasNamesake = pillNamed(name, namesakes) !== undefined;
    if (hasNamesake && !values.isSecondEntry) reject(context, { key: 'pills.problem.listed' }, 'name');
    for (const key of timeProblems(values.times)) if (key) reject(context, { key }, 'times');
    if (values.start === 'date' && !(isUsableDate(startDate) && dayFromText(startDate) > today))
      reject(context, { key: 'pills.problem.startDate' }, 'startDate');
    const rows = [...values.times].sort((a, b) => a.time.localeCompare(b.time));
    // Without times, the days are not on the screen to be put right, so they stay as they were.
    const typed = rows.length > 0 ? typedRecurrence(values, today, context, pill) : recurrenceOf(pill);
    const days = values.start === 'correction' ? typed : recounted(typed, pill, lastDay);
    const silentTimes = rows.filter(({ isSilent }) => isSilent).map(({ time }) => time);
    return {
      name,
      active,
      settings: {
        labelRef,
        followUp,
        silentTimes,
        isInsulin: isInsulinIn(values),
        isSecondEntry: hasNamesake || pill.isSecondEntry,
      },
      dosage: typedDosage(values, rows),
      schedule: { times: rows.map(({ time }) => time), ...days },
      start: values.start === 'date' ? dayFromText(startDate) : values.start === 'now' ? undefined : values.start,
      firstDue: values.firstDue ?? undefined,
    };
  });
}

export type TypedPill = z.output<ReturnType<typeof pillFormSchema>>;

/** What differs from the pill as the form showed it. */
export function editFrom(shown: Pill, typed: TypedPill): PillEdit {
  const { name, active, dosage, schedule, start, firstDue } = typed;
  const isSameDosage =
    isSame(
      [dosage.dose, dosage.varies, dosage.doseByTime.length],
      [shown.dose, shown.varies, shown.doseByTime.length],
    ) && dosage.doseByTime.every(({ time, dose }) => doseAtMinute(shown, minuteFromText(time)) === dose);
  // A time that was moved may still be due once, and stays silent until then.
  const stillSilent = shown.silentTimes.filter((time) => !schedule.times.includes(time));
  const wanted = {
    ...typed.settings,
    silentTimes: [...typed.settings.silentTimes, ...stillSilent].sort().slice(0, MAX_PILL_TIMES),
  };
  return {
    settings: Object.fromEntries(
      Object.entries(wanted).filter(([field, value]) => !isSame(value, shown[field as keyof Pill])),
    ),
    ...(name !== shown.name && { name }),
    ...(active !== shown.active && { active }),
    ...(!isSameDosage && { dosage, firstDue }),
    ...(!isSame(schedule, scheduleOf(shown)) && { schedule, firstDue }),
    start,
  };
}
