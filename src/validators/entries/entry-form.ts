import * as z from 'zod';

import { type A1c, A1C_UNITS, a1cScales, type A1cUnit, otherA1cUnit } from '@/src/domain/entries/a1c';
import { parseTyped, weightScales, type WeightSystem } from '@/src/domain/readings/units';
import { momentAt } from '@/src/domain/time/wall-clock';
import { orReject, type Problem, reject, type Shown, textWithin, typedAmount } from '@/src/validators/forms/problems';
import {
  type DateAndTime,
  dateAndTimeFields,
  dateAndTimeOf,
  type MomentContext,
  typedMoment,
} from '@/src/validators/readings/moment-form';
import { MAX_NOTE_LENGTH } from '@/src/validators/records';

/** A date and a time that were not chosen follow the clock. */
export interface EntryDraft extends Partial<DateAndTime> {
  weight: string;
  a1c: string;
  a1cUnit: A1cUnit;
  note: string;
}

interface EntryFormContext extends MomentContext {
  weightSystem: WeightSystem;
  shownWeight?: Shown;
}

export function typedA1c(text: string, unit: A1cUnit): A1c | Problem | null {
  const value = typedAmount(text, a1cScales[unit]);
  if (value === null || typeof value === 'number') return value === null ? null : { value, unit };
  const other = a1cScales[otherA1cUnit(unit)];
  if (parseTyped(text, other).status !== 'valid') return value;
  return { key: 'entries.problem.otherUnit', values: { ...value.values, otherUnit: other.symbol } };
}

export function entryFormSchema(form: EntryFormContext) {
  const { weightSystem, shownWeight, now, zone } = form;
  const fields = z
    .object({
      weight: z
        .string()
        .transform((text, context) =>
          orReject<number | null>(context, typedAmount(text, weightScales[weightSystem], shownWeight)),
        ),
      a1c: z.string(),
      a1cUnit: z.enum(A1C_UNITS),
      note: z.string().transform(textWithin(MAX_NOTE_LENGTH)),
      ...dateAndTimeFields,
    })
    .transform(({ weight: weightKg, a1c: text, a1cUnit, note, ...when }, context) => {
      const a1c = typedA1c(text, a1cUnit);
      if (a1c && 'key' in a1c) return reject(context, a1c, 'a1c');
      if (weightKg === null && a1c === null && note === '') reject(context, { key: 'entries.problem.empty' }, 'weight');
      return { weightKg, a1c, note, ...typedMoment(when, form, context) };
    });
  return z
    .custom<EntryDraft>()
    .transform((draft): Required<EntryDraft> => ({ ...dateAndTimeOf(momentAt(now(), zone)), ...draft }))
    .pipe(fields);
}
