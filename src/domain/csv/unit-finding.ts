import { type GlucoseUnit, glucoseScales, otherGlucoseUnit } from '@/src/domain/units';

/** The values of a file that share a label, or have none, counted by the units in which they are possible. */
export class UnitEvidence {
  readonly only: Record<GlucoseUnit, number> = { mgdl: 0, mmol: 0 };
  either = 0;
  /** Values that would be a severe low in mmol/L, and ordinary in g/L. */
  tiny = 0;
  readonly examples: number[] = [];
  /** What these values are read in. Set by `settleUnits`. */
  unit: GlucoseUnit;

  constructor(readonly label: GlucoseUnit | null) {
    this.unit = label ?? 'mgdl';
  }

  add(value: number): void {
    if (value > MMOL.max) this.only.mgdl += value <= MGDL.max ? 1 : 0;
    else if (value >= MGDL.min) this.either += 1;
    else if (value >= MMOL.min) this.only.mmol += 1;
    if (value < TINY_MMOL) this.tiny += 1;
    if (this.examples.length < EXAMPLES) this.examples.push(value);
  }

  /** Null when the values contradict their label, or have none and do not point to one unit. */
  found(): GlucoseUnit | null {
    const { label, only, either, tiny } = this;
    if (label) return only[otherGlucoseUnit(label)] > only[label] + (label === 'mmol' ? either : 0) ? null : label;
    if (only.mgdl > 0) return only.mmol === 0 && only.mgdl >= either ? 'mgdl' : null;
    if (only.mmol > 0) return tiny * 2 > only.mmol + either ? null : 'mmol';
    return either > 0 ? null : 'mgdl';
  }
}

const { mgdl: MGDL, mmol: MMOL } = glucoseScales;
const TINY_MMOL = 3;
const EXAMPLES = 3;

export interface UnitFinding {
  /** Empty while the file leaves the unit open and the user has not chosen. */
  units: GlucoseUnit[];
  /** Set when a person may choose: the file has no label, or one that its values contradict. */
  doubt: { label: GlucoseUnit | null; examples: number[]; unit: GlucoseUnit | null } | null;
}

/** The user's choice applies only to values in doubt; it never overrides a label that its values bear out. */
export function settleUnits(all: readonly UnitEvidence[], chosen: GlucoseUnit | undefined): UnitFinding {
  const used = all.filter((evidence) => evidence.examples.length > 0);
  const open = used.filter((evidence) => evidence.found() === null);
  const doubted = open.length > 0 ? open : used.filter((evidence) => evidence.label === null);
  for (const evidence of used) {
    evidence.unit = (doubted.includes(evidence) ? chosen : undefined) ?? evidence.found() ?? evidence.unit;
  }
  const isOpen = open.length > 0 && !chosen;
  const [first] = doubted;
  return {
    units: isOpen ? [] : [...new Set(used.map((evidence) => evidence.unit))],
    doubt: first ? { label: first.label, examples: first.examples, unit: isOpen ? null : first.unit } : null,
  };
}
