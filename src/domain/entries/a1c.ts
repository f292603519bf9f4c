import { type Scale, shownValue } from '@/src/domain/readings/units';

export const A1C_UNITS = ['percent', 'mmolMol'] as const;
export type A1cUnit = (typeof A1C_UNITS)[number];

/** A lab result, kept in the unit that it was typed in. */
export interface A1c {
  value: number;
  unit: A1cUnit;
}

const asTyped = { toStored: (value: number): number => value, fromStored: (value: number): number => value };

/** The two ranges share no number, so a result typed under the wrong unit is refused. */
export const a1cScales: Record<A1cUnit, Scale> = {
  percent: { symbol: '%', decimals: 1, min: 3, max: 20, ...asTyped },
  mmolMol: { symbol: 'mmol/mol', decimals: 0, min: 21, max: 195, ...asTyped },
};

export const otherA1cUnit = (unit: A1cUnit): A1cUnit => (unit === 'percent' ? 'mmolMol' : 'percent');

// The NGSP–IFCC master equation: NGSP = 0.09148 × IFCC + 2.152.
const SLOPE = 0.09148;
const INTERCEPT = 2.152;

/** The result as a lab would print it in `unit`. */
export function a1cIn({ value, unit: typedUnit }: A1c, unit: A1cUnit): A1c {
  if (unit === typedUnit) return { value, unit };
  const exact = unit === 'percent' ? SLOPE * value + INTERCEPT : (value - INTERCEPT) / SLOPE;
  return { value: shownValue(exact, a1cScales[unit]), unit };
}
