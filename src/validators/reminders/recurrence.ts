import * as z from 'zod';

/** In days or months. */
export const MAX_INTERVAL = 999;

export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const isClockTime = (time: string): boolean => clockTimeSchema.safeParse(time).success;

/** The days on which a pill or a reminder is due. */
export const recurrenceSchema = z.strictObject({
  /** 0 is Sunday. */
  repeatDays: z
    .array(z.int().min(0).max(6))
    .max(7)
    .default(() => [0, 1, 2, 3, 4, 5, 6]),
  /** Takes the place of `repeatDays`, counting from `firstDate`. */
  interval: z
    .strictObject({ count: z.int().min(1).max(MAX_INTERVAL), unit: z.enum(['days', 'months']) })
    .nullable()
    .default(null),
  firstDate: z.iso.date().nullable().default(null),
  lastDate: z.iso.date().nullable().default(null),
});

export type Recurrence = z.infer<typeof recurrenceSchema>;
