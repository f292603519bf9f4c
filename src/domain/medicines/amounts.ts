import { addToGroup } from '@/src/domain/groups';
import { dayOf } from '@/src/domain/time/wall-clock';
import type { Dose, PillLabel } from '@/src/validators/medicines/records';

import type { TakenDose } from './doses';

export type Amounted = Pick<Dose, 'dose' | 'amount'>;

/** One number, then words without digits. "1,000 mg" and "50/1000 mg" are left as words. */
const NUMBER_AND_UNIT = /^(\d+(?:[.,]\d{1,2})?|0[.,]\d+)\s*([^\d\s.,/][^\d]*)?$/;
const INSULIN_UNIT = /^(u|iu|ie|ui|units?|unidad(?:e|es)?|单位|个单位)?\.?$/i;
const INSULIN_NAME =
  /insulin|胰岛素|lantus|basaglar|abasaglar|semglee|toujeo|levemir|tresiba|humalog|admelog|lyumjev|novolog|novorapid|novomix|fiasp|apidra|humulin|novolin|actrapid|glargine|detemir|degludec|lispro|glulisine|\baspart\b|\bnph\b/i;
/** More than this is far likelier a vitamin than insulin, and is asked about when nothing is known of the person. */
const MOST_USUAL_UNITS = 60;

export function amountOf({ dose, amount }: Amounted): number | null {
  const written = NUMBER_AND_UNIT.exec(dose)?.[1];
  return amount ?? (written ? Number(written.replace(',', '.')) : null);
}

/** "mg" for "500 mg", "tablets" for "tablets". Null where the words hold no one number to replace. */
export function unitOf(dose: string): string | null {
  const match = NUMBER_AND_UNIT.exec(dose);
  if (match) return match[2] ?? '';
  return /\d/.test(dose) ? null : dose;
}

/** Of a dose of insulin. Null when its words give something else, such as a strength. */
export const unitsOf = (dose: Amounted): number | null =>
  dose.amount ?? (INSULIN_UNIT.test(unitOf(dose.dose) ?? '-') ? amountOf(dose) : null);

/** Only the first position of a switch that the person sees. */
export const looksLikeInsulin = ({ name, dose }: PillLabel): boolean =>
  INSULIN_NAME.test(name) ||
  (/^(u|units?|unidad(?:e|es)?|单位)$/i.test(unitOf(dose) ?? '') &&
    (amountOf({ dose, amount: null }) ?? 0) <= MOST_USUAL_UNITS);

export interface InsulinTotal {
  units: number;
  /** Some of the doses have no number. */
  isPartial: boolean;
}

export function insulinTotal(doses: readonly { isInsulin: boolean; units: number | null }[]): InsulinTotal | null {
  const insulin = doses.filter(({ isInsulin }) => isInsulin);
  const hundredths = insulin.reduce((sum, { units }) => sum + Math.round(100 * (units ?? 0)), 0);
  return hundredths > 0 ? { units: hundredths / 100, isPartial: insulin.some(({ units }) => units === null) } : null;
}

export function insulinByDay(doses: readonly TakenDose[]): Map<number, InsulinTotal | null> {
  const byDay = new Map<number, TakenDose[]>();
  for (const dose of doses) if (dose.isInsulin) addToGroup(byDay, dayOf(dose.wallTime), dose);
  return new Map([...byDay].map(([day, own]) => [day, insulinTotal(own)]));
}

/** Far outside the amounts that this person has taken of it, as a slip of one digit would be. */
export function isUnusualAmount(amount: number, earlier: readonly number[], isInsulin: boolean): boolean {
  if (earlier.length === 0) return isInsulin && amount > MOST_USUAL_UNITS;
  const sorted = [...earlier].sort((a, b) => a - b);
  // The highest and lowest tenth are left out, so that one slip does not become usual.
  const tenth = Math.floor(sorted.length / 10);
  return amount > 2 * sorted[sorted.length - 1 - tenth] || amount < sorted[tenth] / 4;
}
