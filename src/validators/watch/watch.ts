import * as z from 'zod';

import { PERIODS } from '@/src/domain/readings/periods';
import { GLUCOSE_UNITS } from '@/src/domain/readings/units';
import { idSchema, instantSchema, readingSchema } from '@/src/validators/records';

export const WATCH_VERSION = 1;

/** Enough of a message to answer it. One of another version gets no answer, so the watch keeps it for a later phone app. */
export const watchEnvelopeSchema = z.object({ version: z.literal(WATCH_VERSION), id: idSchema });

/** A reading added on the watch, for the profile and in the unit that the watch showed. */
export const watchEntrySchema = watchEnvelopeSchema.extend({
  profileId: idSchema,
  unit: z.enum(GLUCOSE_UNITS),
  value: z.string().max(10),
  period: z.enum(PERIODS),
  takenAt: readingSchema.shape.takenAt,
  utcOffsetMinutes: readingSchema.shape.utcOffsetMinutes,
});

/** A button pressed on the watch, on one of the phone's notifications. `data` is that notification's own, as JSON. */
export const watchPressSchema = watchEnvelopeSchema.extend({
  notificationId: z.string(),
  button: z.string(),
  data: z.string(),
  pressedAt: instantSchema,
});
export type WatchPress = z.infer<typeof watchPressSchema>;
