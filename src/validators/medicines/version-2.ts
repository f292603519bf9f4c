// Medicines as schema versions 1 and 2 held them. Only the upgrade reads these.
import * as z from 'zod';

import type { OldMedicines } from '@/src/domain/medicines/upgrade/old-pills';
import { type Upgrade, upgradedMedicines } from '@/src/domain/medicines/upgrade/upgrade';
import { idSchema, instantSchema, momentFields } from '@/src/validators/record-fields';
import { clockTimeSchema, recurrenceSchema } from '@/src/validators/reminders/recurrence';

import { DOSE_ANSWERS, label, pillLabelSchema, pillScheduleSchema } from './records';

const owned = {
  id: idSchema,
  updatedAt: instantSchema,
  deleted: z.boolean(),
  deletedVersion: instantSchema.optional(),
  profileId: idSchema,
};
const followUp = z.boolean().default(false);
/** Oldest first, each with the instant at which it was replaced. A mistake is read as the label after it. */
const formerLabels = z.array(pillLabelSchema.extend({ until: instantSchema, wasMistake: z.boolean() })).max(200);
const formerSchedules = z.array(pillScheduleSchema.extend({ until: instantSchema })).max(200);

export const oldSchemas = {
  pills: z.strictObject({
    ...owned,
    ...pillLabelSchema.shape,
    ...pillScheduleSchema.shape,
    active: z.boolean(),
    followUp,
    labelRef: z.string().max(200).nullable(),
    formerLabels: formerLabels.default([]),
    formerSchedules: formerSchedules.default([]),
  }),
  reminders: z.strictObject({
    ...owned,
    type: z.enum(['medicine', 'doctor', 'measure', 'other']),
    title: label.min(1),
    time: clockTimeSchema,
    ...recurrenceSchema.shape,
    date: z.iso.date().nullable(),
    enabled: z.boolean(),
    followUp,
    pillId: idSchema.nullable(),
    history: z.object({ formerLabels, formerSchedules }).optional(),
  }),
  doses: z.strictObject({
    ...owned,
    sourceId: idSchema,
    ...pillLabelSchema.shape,
    dueWallTime: instantSchema,
    answer: z.enum(DOSE_ANSWERS),
    answeredAt: instantSchema,
  }),
  /** Only what a tick needs. */
  readings: z.object({
    ...owned,
    ...momentFields,
    pillIds: z.array(idSchema).max(100),
    pillLabels: z
      .array(pillLabelSchema.extend({ pillId: idSchema }))
      .max(100)
      .optional(),
  }),
};

export type OldRecord<Kind extends keyof typeof oldSchemas> = z.infer<(typeof oldSchemas)[Kind]>;

type Fields = Record<string, unknown>;
const isObject = (value: unknown): value is Fields => typeof value === 'object' && value !== null;
export const withoutPillLabels = ({ pillLabels: _labels, ...reading }: Fields): Fields => reading;

/** A backup of version 1 or 2, with its medicines as they are now. Undefined when one of them is not valid. */
export function withUpgradedMedicines(backup: Fields, options: Upgrade): Fields | undefined {
  const { profiles, readings } = backup;
  if (!Array.isArray(profiles) || !Array.isArray(readings) || ![...profiles, ...readings].every(isObject))
    return undefined;
  const lists = { ...backup, readings: readings.filter(({ pillIds }) => pillIds?.length !== 0) } as Fields;
  const old: Fields = { deletedProfileIds: new Set(profiles.filter(({ deleted }) => deleted).map(({ id }) => id)) };
  for (const [kind, schema] of Object.entries(oldSchemas)) {
    const list = lists[kind] ?? [];
    // One at a time: listing every fault of a large file would take far more memory than the file.
    if (!Array.isArray(list) || !list.every((item) => schema.safeParse(item).success)) return undefined;
    old[kind] = list.map((item) => schema.parse(item));
  }
  return {
    ...backup,
    ...upgradedMedicines(old as unknown as OldMedicines, options),
    readings: readings.map(withoutPillLabels),
  };
}
