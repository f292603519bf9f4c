import * as z from 'zod';

import type { Targets } from '@/src/domain/readings/bands';
import { GLUCOSE_UNITS, WEIGHT_SYSTEMS } from '@/src/domain/readings/units';
import { reject, textWithin } from '@/src/validators/forms/problems';
import { MAX_PROFILE_NAME_LENGTH, MAX_REFERENCE_LENGTH } from '@/src/validators/records';

/** Two people with one name could not be told apart in the editor or on a reminder. */
export function profileFormSchema(otherNames: readonly string[]) {
  const isFree = (name: string): boolean => otherNames.every((other) => other.toLowerCase() !== name.toLowerCase());
  return z.object({
    name: z
      .string()
      .transform(textWithin(MAX_PROFILE_NAME_LENGTH, 'profiles.problem.name'))
      .transform((name, context) => (isFree(name) ? name : reject(context, { key: 'profiles.problem.nameTaken' }))),
    glucoseUnit: z.enum(GLUCOSE_UNITS),
    weightSystem: z.enum(WEIGHT_SYSTEMS),
    reference: z
      .string()
      .transform(textWithin(MAX_REFERENCE_LENGTH))
      .transform((text) => text || undefined),
    /** Only of a new profile. They were checked in their own form. */
    targets: z.custom<Omit<Targets, 'glucoseUnit'>>().optional(),
  });
}

export type ProfileFormValues = z.input<ReturnType<typeof profileFormSchema>>;
export type ProfileFormFields = z.output<ReturnType<typeof profileFormSchema>>;
