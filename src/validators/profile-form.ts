import * as z from 'zod';

import { GLUCOSE_UNITS, type GlucoseUnit, WEIGHT_SYSTEMS } from '@/src/domain/units';

import { orReject, reject, type Shown, textWithin, typedGlucose } from './problems';
import { MAX_PROFILE_NAME_LENGTH } from './records';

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
  });
}

export type ProfileFormValues = z.input<ReturnType<typeof profileFormSchema>>;

export function targetFormSchema(unit: GlucoseUnit, shownLow: Shown, shownHigh: Shown) {
  const limit = (shown: Shown) =>
    z
      .string()
      .transform((text, context) =>
        orReject<number>(context, typedGlucose(text, unit, 'settings.target.problem.missing', shown)),
      );
  return z.object({ low: limit(shownLow), high: limit(shownHigh) }).transform(({ low, high }, context) => {
    if (Math.round(high) <= Math.round(low)) reject(context, { key: 'settings.target.problem.order' }, 'high');
    return { targetLowMgdl: low, targetHighMgdl: high };
  });
}

export type TargetFormValues = z.input<ReturnType<typeof targetFormSchema>>;
