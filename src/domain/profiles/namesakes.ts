import { type Scale, shownValue } from '@/src/domain/readings/units';
import { recurrenceOf } from '@/src/domain/reminders/recurrence';
import { contentOf } from '@/src/domain/sync/merge';
import { MINUTE_MS, wallTimeOf } from '@/src/domain/time/wall-clock';
import {
  MAX_NOTE_LENGTH,
  type Pill,
  type PillLabel,
  type Profile,
  type Reading,
  type Reminder,
} from '@/src/validators/records';

const folded = (text: string): string => text.normalize('NFC').trim().toLowerCase();

export interface Namesakes {
  older: Profile;
  newer: Profile;
}

/** Pairs of one name, given the profiles oldest first. The app allows none, but two devices can each make one. */
export const namesakesAmong = (profiles: readonly Profile[]): Namesakes[] =>
  profiles.flatMap((newer, at) =>
    profiles.slice(0, at).flatMap((older) => (folded(older.name) === folded(newer.name) ? { older, newer } : [])),
  );

// Records of two profiles that have the same key say the same thing.
export const labelKey = ({ name, dose }: PillLabel): string => contentOf([folded(name), folded(dose)]);

export const pillKey = (pill: Pill): string =>
  contentOf([labelKey(pill), [...pill.times].sort(), recurrenceOf(pill), pill.active]);

export const reminderKey = (reminder: Reminder): string =>
  contentOf([
    reminder.type,
    folded(reminder.title),
    reminder.time,
    reminder.date,
    recurrenceOf(reminder),
    reminder.enabled,
  ]);

export const readingKey = (reading: Reading, scale: Scale): string =>
  `${Math.floor(wallTimeOf(reading) / MINUTE_MS)} ${reading.period} ${reading.offScale ?? shownValue(reading.glucoseMgdl, scale)}`;

/** `kept` with what only its twin says. Null when one reading cannot hold both. */
export function combined(kept: Reading, twin: Reading): Reading | null {
  const note = [...new Set([kept.note, twin.note].filter(Boolean))].join('\n');
  const weights = new Set([kept.weightKg, twin.weightKg].filter((weight) => weight !== null));
  if (note.length > MAX_NOTE_LENGTH || weights.size > 1) return null;
  const addedPillIds = twin.pillIds.filter((id) => !kept.pillIds.includes(id));
  const addedLabels = twin.pillLabels?.filter(({ pillId }) => addedPillIds.includes(pillId)) ?? [];
  return {
    ...kept,
    note,
    weightKg: kept.weightKg ?? twin.weightKg,
    pillIds: [...kept.pillIds, ...addedPillIds],
    ...(addedLabels.length > 0 && { pillLabels: [...(kept.pillLabels ?? []), ...addedLabels] }),
  };
}
