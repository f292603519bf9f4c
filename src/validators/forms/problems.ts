import type * as z from 'zod';

import { glucoseScales, type GlucoseUnit, otherGlucoseUnit, parseTyped, type Scale } from '@/src/domain/readings/units';
import type { TextKey } from '@/src/i18n';

/** What is wrong with a field: a text key, and the values that the text mentions. */
export interface Problem {
  key: TextKey;
  values?: Record<string, string | number>;
}

/** Reports a problem from a schema's transform. `field` is needed only in a transform of the whole form. */
export function reject(context: z.RefinementCtx, problem: Problem, field?: string): never {
  context.addIssue({ code: 'custom', message: problem.key, params: problem.values, path: field ? [field] : [] });
  return undefined as never;
}

/** Trims the text, and refuses it when too long, or when empty if `missing` is given. */
export function textWithin(max: number, missing?: TextKey): (text: string, context: z.RefinementCtx) => string {
  return (text, context) => {
    const trimmed = text.trim();
    if (missing && trimmed === '') return reject(context, { key: missing });
    return trimmed.length > max ? reject(context, { key: 'common.problem.tooLong', values: { max } }) : trimmed;
  };
}

/** A value as stored, with the text that the form showed for it. */
export interface Shown {
  text: string;
  stored: number;
}

const limitsOf = (scale: Scale): Problem['values'] => ({ min: scale.min, max: scale.max, unit: scale.symbol });

/** The stored value for typed text; null when empty. Untouched text keeps its stored value instead of being converted again. */
export function typedAmount(text: string, scale: Scale, shown?: Shown): number | null | Problem {
  if (shown && text === shown.text) return shown.stored;
  const typed = parseTyped(text, scale);
  if (typed.status === 'valid') return typed.stored;
  if (typed.status === 'empty') return null;
  if (typed.status === 'notANumber') return { key: 'common.problem.notANumber', values: limitsOf(scale) };
  if (typed.status === 'outOfRange') return { key: 'common.problem.range', values: limitsOf(scale) };
  return {
    key: scale.decimals === 0 ? 'common.problem.wholeNumber' : 'common.problem.oneDecimal',
    values: limitsOf(scale),
  };
}

export function typedGlucose(text: string, unit: GlucoseUnit, missing: TextKey, shown?: Shown): number | Problem {
  const amount = typedAmount(text, glucoseScales[unit], shown);
  if (typeof amount === 'number') return amount;
  if (amount === null) return { key: missing };
  const other = glucoseScales[otherGlucoseUnit(unit)];
  if (parseTyped(text, other).status !== 'valid') return amount;
  return { key: 'common.problem.otherUnit', values: { ...amount.values, otherUnit: other.symbol } };
}

export function orReject<Value extends number | null>(context: z.RefinementCtx, result: Value | Problem): Value {
  return typeof result === 'object' && result !== null ? reject(context, result as Problem) : (result as Value);
}
