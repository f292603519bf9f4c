import { a1cScales } from '@/src/domain/entries/a1c';
import { doseWallTime } from '@/src/domain/medicines/doses';
import { SERIES, type Series } from '@/src/domain/readings/periods';
import { glucoseScales, weightScales } from '@/src/domain/readings/units';
import { dayOf, minuteFromText, minuteOfDay, type Moment, wallTimeOf } from '@/src/domain/time/wall-clock';
import { t } from '@/src/i18n';
import type { sync } from '@/src/i18n/en/sync';
import type { Formatter } from '@/src/i18n/formatter';
import { glucoseText, rangeText } from '@/src/i18n/glucose-text';
import { amountText, changeText, dosageText } from '@/src/i18n/medicines/dose-text';
import { reminderTitle } from '@/src/i18n/reminders/title-text';
import { recurrenceText } from '@/src/i18n/schedule-text';
import type { AnyRecord, Profile, RecordKind, RecordOf } from '@/src/validators/records';

export interface Context {
  profile: Profile;
  format: Formatter;
  pillName(id: string): string;
}

/** Nothing, for a field that is empty. */
type Text<Held> = (record: Held, context: Context) => string | null | undefined | false;

interface Wording<Held> {
  /** Says which record it is. */
  subject: Text<Held>;
  /** For each part that is not quiet, by its name: see `partsOf`. */
  parts: Record<string, [label: keyof typeof sync.field, value: Text<Held>]>;
}

const wallTimeText = (wallTime: number, { format }: Context): string =>
  `${format.date(dayOf(wallTime))} ${format.time(minuteOfDay(wallTime))}`;
const momentText = (moment: Moment, context: Context): string => wallTimeText(wallTimeOf(moment), context);
const clockText = (time: string, { format }: Context): string => format.time(minuteFromText(time));
const onOrOff = (isOn: boolean): string => t(isOn ? 'sync.conflict.on' : 'sync.conflict.off');
const weightText: Text<{ weightKg: number | null }> = ({ weightKg }, { profile, format }) =>
  weightKg !== null && format.quantity(weightKg, weightScales[profile.weightSystem]);
const mealTarget =
  (series: Series): Text<Profile> =>
  ({ mealTargets, glucoseUnit }, { format }) =>
    mealTargets?.[series] && rangeText(mealTargets[series], glucoseUnit, format);

/** How a record, and each value that two devices can disagree on, reads to a person. */
const WORDING: { [Kind in RecordKind]: Wording<RecordOf<Kind>> } = {
  profiles: {
    subject: () => t('sync.conflict.profile'),
    parts: {
      name: ['name', ({ name }) => name],
      reference: ['reference', ({ reference }) => reference],
      sheetPeriods: [
        'columns',
        ({ sheetPeriods }) => sheetPeriods?.map((period) => t(`readings.period.${period}`)).join(', '),
      ],
      glucoseUnit: ['glucoseUnit', ({ glucoseUnit }) => glucoseScales[glucoseUnit].symbol],
      weightSystem: ['weightUnit', ({ weightSystem }) => weightScales[weightSystem].symbol],
      targetLowMgdl: ['target', (profile, { format }) => rangeText(profile, profile.glucoseUnit, format)],
      ...Object.fromEntries(SERIES.map((series) => [`mealTargets.${series}`, [series, mealTarget(series)]])),
    },
  },
  pills: {
    subject: ({ name }) => name,
    parts: {
      name: ['name', ({ name }) => name],
      dose: ['dose', (pill, { format }) => dosageText(pill, format)],
      isInsulin: ['insulin', ({ isInsulin }) => onOrOff(isInsulin)],
      silentTimes: [
        'silent',
        ({ silentTimes }, context) => silentTimes.map((time) => clockText(time, context)).join(', '),
      ],
      times: ['time', ({ times }, context) => times.map((time) => clockText(time, context)).join(', ')],
      repeatDays: ['days', (pill, { format }) => recurrenceText(pill, format)],
      active: ['inUse', ({ active }) => onOrOff(active)],
      followUp: ['followUp', ({ followUp }) => onOrOff(followUp)],
    },
  },
  pillChanges: {
    subject: ({ pillId }, { pillName }) => pillName(pillId),
    parts: { change: ['change', ({ change }, { format }) => changeText(change, format)] },
  },
  reminders: {
    subject: (reminder) => reminderTitle(reminder),
    parts: {
      type: ['type', ({ type }) => t(`reminders.type.${type}`)],
      title: ['title', ({ title }) => title],
      time: ['time', ({ time }, context) => clockText(time, context)],
      repeatDays: ['days', (reminder, { format }) => recurrenceText(reminder, format)],
      enabled: ['reminder', ({ enabled }) => onOrOff(enabled)],
    },
  },
  readings: {
    subject: momentText,
    parts: {
      takenAt: ['time', momentText],
      period: ['period', ({ period }) => t(`readings.period.${period}`)],
      glucoseMgdl: ['glucose', (reading, { profile, format }) => glucoseText(reading, profile.glucoseUnit, format)],
      weightKg: ['weight', weightText],
      pillIds: ['pills', ({ pillIds }, { pillName }) => pillIds.map(pillName).join(', ')],
      note: ['note', ({ note }) => note],
    },
  },
  entries: {
    subject: momentText,
    parts: {
      takenAt: ['time', momentText],
      weightKg: ['weight', weightText],
      a1c: ['a1c', ({ a1c }, { format }) => a1c && format.quantity(a1c.value, a1cScales[a1c.unit])],
      note: ['note', ({ note }) => note],
    },
  },
  imports: { subject: ({ fileName }) => fileName, parts: {} },
  doses: {
    subject: (dose, context) => `${dose.name}, ${wallTimeText(doseWallTime(dose), context)}`,
    parts: {
      answer: ['dose', ({ answer, dose }) => `${t(`sync.conflict.${answer}`)} ${dose}`.trim()],
      amount: ['amount', (dose, { format }) => amountText(dose, format)],
    },
  },
};

export interface ConflictText {
  subject: string;
  field: string;
  kept: string;
  other: string;
}

export function conflictText(
  { kind, part }: { kind: RecordKind; part: string },
  { kept, other }: Record<'kept' | 'other', AnyRecord>,
  context: Context,
): ConflictText {
  const { subject, parts } = WORDING[kind] as Wording<AnyRecord>;
  const [label, value] = parts[part];
  const textOf = (record: AnyRecord): string => value(record, context) || t('sync.conflict.none');
  return {
    subject: subject(kept, context) || '',
    field: t(`sync.field.${label}`),
    kept: textOf(kept),
    other: textOf(other),
  };
}
