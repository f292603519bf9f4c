import * as z from 'zod';

import { pillSchema, profileSchema, readingSchema, type RecordKind, type Records, reminderSchema } from './records';

/** Owners come before what they own. */
export const RECORD_KINDS: readonly RecordKind[] = ['profiles', 'pills', 'reminders', 'readings'];
export const NO_RECORDS: Records = { profiles: [], pills: [], reminders: [], readings: [] };

export const countRecords = (records: Records): number =>
  RECORD_KINDS.reduce((count, kind) => count + records[kind].length, 0);

/** Stops at the first bad record: listing every fault of a large input would take far more memory than the input. */
function listOf<Held>(schema: z.ZodType<Held>): z.ZodType<readonly Held[]> {
  let compiled: z.ZodType<Held> | undefined;
  return z.custom<unknown[]>(Array.isArray, 'Expected an array').transform((items, context) => {
    compiled ??= z.compile(schema);
    const records: Held[] = [];
    for (const item of items) {
      const parsed = compiled.safeParse(item);
      if (!parsed.success) {
        const { message, path } = parsed.error.issues[0];
        context.addIssue({ code: 'custom', message, path: [records.length, ...path] });
        return z.NEVER;
      }
      records.push(parsed.data);
    }
    return records;
  });
}

export const recordSetSchema = z.object({
  profiles: listOf(profileSchema),
  pills: listOf(pillSchema),
  reminders: listOf(reminderSchema),
  readings: listOf(readingSchema),
});
