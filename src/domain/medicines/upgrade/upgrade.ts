// The one conversion of medicines from schema versions 1 and 2, for device stores, backup files and the server.

import { addToGroup } from '@/src/domain/groups';
import { looksLikeInsulin } from '@/src/domain/medicines/amounts';
import { PILL_DEFAULTS } from '@/src/domain/medicines/pill-history';
import { DAILY } from '@/src/domain/reminders/recurrence';
import type { Zone } from '@/src/domain/time/wall-clock';
import type { Dose, Pill, PillChange } from '@/src/validators/medicines/records';
import type { OldRecord } from '@/src/validators/medicines/version-2';
import { NO_NAME } from '@/src/validators/record-fields';
import type { Reminder } from '@/src/validators/records';

import { changesFrom } from './changes';
import { asDose, dosesFrom } from './doses';
import { asPill, type OldMedicines, type OldPill, schedulePeriodsOf } from './old-pills';

export interface Upgrade {
  zone: Zone;
  /** A pill of release 0.2.0 is due from this instant, or from its person's first answer if that is earlier. */
  firstRun: number;
  /** The server only estimates these two, so where its records differ from a device's, the device's are newer. */
  isEstimate?: boolean;
}

/** Every record of these kinds. A reminder that is not among them has become a pill, or one of a pill's times. */
export interface UpgradedMedicines {
  pills: Pill[];
  pillChanges: PillChange[];
  reminders: Reminder[];
  doses: Dose[];
}

function groupedBy<Item>(
  items: readonly Item[],
  keysOf: (item: Item) => readonly (string | null)[],
): (key: string) => Item[] {
  const groups = new Map<string | null, Item[]>();
  for (const item of items) for (const key of new Set(keysOf(item))) addToGroup(groups, key, item);
  return (key) => groups.get(key) ?? [];
}

const stampsOf = ({ id, updatedAt, deleted, deletedVersion, profileId }: OldPill | OldRecord<'reminders'>) => ({
  id,
  updatedAt,
  deleted,
  ...(deletedVersion !== undefined && { deletedVersion }),
  profileId,
});

function pillFrom(old: OldPill, ownReminders: readonly OldRecord<'reminders'>[]): Pill {
  const { formerLabels: _labels, formerSchedules: _schedules, ...pill } = old;
  const isInsulin = looksLikeInsulin(old);
  if (old.deleted)
    return { ...PILL_DEFAULTS, ...stampsOf(old), name: old.name, dose: old.dose, active: false, isInsulin };
  const silentTimes = old.times.filter((time) => ownReminders.some((each) => each.time === time && !each.enabled));
  return { ...PILL_DEFAULTS, ...pill, isInsulin, silentTimes };
}

function reminderFrom(old: OldRecord<'reminders'>): Reminder[] {
  const { pillId, followUp: _followUp, history: _history, type, ...reminder } = old;
  const blank = { title: NO_NAME, time: '00:00', ...DAILY, repeatDays: [], date: null, enabled: false };
  if (old.deleted) return [{ ...stampsOf(old), type: 'other', ...blank }];
  return pillId !== null || type === 'medicine' ? [] : [{ ...reminder, type }];
}

export function upgradedMedicines(old: OldMedicines, { zone, firstRun, isEstimate }: Upgrade): UpgradedMedicines {
  const live = <Held extends { deleted: boolean }>(records: readonly Held[]): Held[] =>
    records.filter(({ deleted }) => !deleted);
  const remindersOf = groupedBy(live(old.reminders), ({ pillId }) => [pillId]);
  const answersOf = groupedBy(live(old.doses), ({ sourceId, profileId }) => [sourceId, profileId]);
  const ticksOf = groupedBy(live(old.readings), ({ pillIds }) => pillIds);
  const fromReminders = old.reminders
    .filter(({ pillId, type, deleted, history }) => pillId === null && (history || (type === 'medicine' && !deleted)))
    .map(asPill);

  const upgraded: UpgradedMedicines = {
    pills: [],
    pillChanges: [],
    reminders: old.reminders.flatMap(reminderFrom),
    doses: [],
  };
  const converted = new Map<string, Dose>();
  for (const pill of [...old.pills, ...fromReminders]) {
    if (pill.deleted && old.deletedProfileIds.has(pill.profileId)) {
      upgraded.pills.push({ ...PILL_DEFAULTS, ...stampsOf(pill), name: NO_NAME, active: false });
      continue;
    }
    const firstAnswer = answersOf(pill.profileId).reduce((first, each) => Math.min(first, each.answeredAt), firstRun);
    const periods = schedulePeriodsOf(pill, Math.max(pill.updatedAt, firstAnswer), zone);
    // Several reminders are often all called "Take medicine".
    upgraded.pills.push({
      ...pillFrom(pill, remindersOf(pill.id)),
      isSecondEntry: !pill.deleted && fromReminders.includes(pill),
    });
    upgraded.pillChanges.push(...changesFrom(pill, periods, zone, pill.updatedAt + (isEstimate ? 0 : 1)));
    for (const dose of dosesFrom(pill, periods, answersOf(pill.id), ticksOf(pill.id))) converted.set(dose.id, dose);
  }
  upgraded.doses = [...old.doses.filter(({ id }) => !converted.has(id)).map(asDose), ...converted.values()];
  return upgraded;
}
