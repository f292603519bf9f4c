import * as z from 'zod';

import { runtimeZone } from '@/src/domain/time/wall-clock';
import { withUpgradedMedicines } from '@/src/validators/medicines/version-2';
import { recordKinds } from '@/src/validators/record-kinds';
import { RECORD_KINDS, recordSetSchema } from '@/src/validators/record-sets';
import { instantSchema, type Profile, type Records, SCHEMA_VERSION } from '@/src/validators/records';

export const BACKUP_VERSION = SCHEMA_VERSION;
/** About 400,000 readings. */
export const MAX_BACKUP_BYTES = 150_000_000;

export interface BackupFile extends Records {
  version: number;
  exportedAt: number;
}

export type BackupFailure =
  | 'notABackup'
  | 'cutOff'
  | 'damaged'
  | 'newerVersion'
  | 'tooLarge'
  | 'overQuota'
  | 'notFound'
  | 'cloudOff'
  | 'cloudPending'
  | 'cloudUnseen'
  | 'notCaughtUp'
  | 'stillFetching';

export class BackupError extends Error {
  constructor(
    readonly failure: BackupFailure,
    cause?: unknown,
  ) {
    super(failure, { cause });
    this.name = 'BackupError';
  }
}

const headerSchema = z.object({ version: z.int().min(1), exportedAt: z.unknown(), readings: z.unknown() });
const backupSchema = recordSetSchema.extend({ version: z.int(), exportedAt: instantSchema });
const OPENS_LIKE_A_BACKUP = /^\s*\{\s*"version"\s*:\s*\d+\s*,\s*"exportedAt"/;

export const hasOrderedTargets = (profile: Profile): boolean =>
  [profile, ...Object.values(profile.mealTargets ?? {})].every((range) => range.targetLowMgdl <= range.targetHighMgdl);

function holdsTogether(backup: Records): boolean {
  const profileIds = new Set(backup.profiles.map((profile) => profile.id));
  return RECORD_KINDS.every(
    (kind) =>
      new Set(backup[kind].map((record) => record.id)).size === backup[kind].length &&
      backup[kind].every((record) => !('profileId' in record) || profileIds.has(record.profileId)),
  );
}

/** Undefined when a record is not valid. */
export function backupIn(fields: Record<string, unknown>, version: number): BackupFile | undefined {
  if (version >= recordKinds.pillChanges.sinceVersion) return backupSchema.safeParse(fields).data;
  const upgraded = withUpgradedMedicines(fields, { zone: runtimeZone, firstRun: Date.now() });
  return backupSchema.safeParse(upgraded && { ...upgraded, version: BACKUP_VERSION }).data;
}

/** Checks the whole file, and throws a BackupError that names what is wrong with it. */
export function parseBackup(text: string): BackupFile {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch {
    throw new BackupError(OPENS_LIKE_A_BACKUP.test(text) ? 'cutOff' : 'notABackup');
  }
  const header = headerSchema.safeParse(value).data;
  if (!header) throw new BackupError('notABackup');
  if (header.version > BACKUP_VERSION) throw new BackupError('newerVersion');
  const backup = backupIn(value as Record<string, unknown>, header.version);
  const lacksAList = RECORD_KINDS.some(
    (kind) => !(kind in (value as object)) && header.version >= recordKinds[kind].sinceVersion,
  );
  if (!backup || lacksAList || !holdsTogether(backup) || !backup.profiles.every(hasOrderedTargets))
    throw new BackupError('damaged');
  return backup;
}
