import * as z from 'zod';

import { targetOfSeries, type TargetRange, type Targets } from '@/src/domain/readings/bands';
import { SERIES, type Series } from '@/src/domain/readings/periods';
import { glucoseScales, shownValue } from '@/src/domain/readings/units';
import { reject, typedGlucose } from '@/src/validators/forms/problems';

export const LIMITS = ['Low', 'High'] as const;
export type RangeName = Series | 'general';
export type LimitField = `${RangeName}${(typeof LIMITS)[number]}`;

const bySeries = <Value>(valueOf: (name: Series) => Value): Record<Series, Value> =>
  Object.fromEntries(SERIES.map((name) => [name, valueOf(name)])) as Record<Series, Value>;

/** The limits as text, and whether each series has a range of its own. */
export type TargetFormValues = Record<LimitField, string> & Record<Series, boolean>;
/** One field for each range, so that an edit saves only those that it changed. Null follows the general range. */
export type TargetFields = { general: TargetRange } & Record<Series, TargetRange | null>;

export const targetFieldsOf = ({ targetLowMgdl, targetHighMgdl, mealTargets }: Targets): TargetFields => ({
  general: { targetLowMgdl, targetHighMgdl },
  ...bySeries((name) => mealTargets?.[name] ?? null),
});

export function targetsWith(held: Targets, changed: Partial<TargetFields>): Omit<Targets, 'glucoseUnit'> {
  const { general, ...byMeal } = { ...targetFieldsOf(held), ...changed };
  return { ...general, mealTargets: Object.fromEntries(Object.entries(byMeal).filter(([, range]) => range)) };
}

const heldRange = (name: RangeName, targets: Targets): TargetRange =>
  targetOfSeries(name === 'general' ? null : name, targets);

/** A series without a range of its own starts from the general one. */
export function targetFormValues(targets: Targets, textOf: (stored: number) => string): TargetFormValues {
  return Object.fromEntries([
    ...SERIES.map((name) => [name, targets.mealTargets?.[name] !== undefined]),
    ...(['general', ...SERIES] as const).flatMap((name) =>
      LIMITS.map((limit) => [`${name}${limit}`, textOf(heldRange(name, targets)[`target${limit}Mgdl`])]),
    ),
  ]) as TargetFormValues;
}

/** A limit whose text is still as in `initial` keeps its stored value. A range that is switched off is not read. */
export function targetFormSchema(held: Targets, initial: TargetFormValues): z.ZodType<TargetFields, TargetFormValues> {
  const scale = glucoseScales[held.glucoseUnit];
  return z.custom<TargetFormValues>().transform((values, context) => {
    function typedRange(name: RangeName): TargetRange {
      const [low, high] = LIMITS.map((limit) => {
        const field: LimitField = `${name}${limit}`;
        const shown = { text: initial[field], stored: heldRange(name, held)[`target${limit}Mgdl`] };
        const typed = typedGlucose(values[field], held.glucoseUnit, 'settings.target.problem.missing', shown);
        return typeof typed === 'number' ? typed : reject(context, typed, field);
      });
      if (shownValue(high, scale) <= shownValue(low, scale)) {
        reject(context, { key: 'settings.target.problem.order' }, `${name}High`);
      }
      return { targetLowMgdl: low, targetHighMgdl: high };
    }
    return { general: typedRange('general'), ...bySeries((name) => (values[name] ? typedRange(name) : null)) };
  });
}
