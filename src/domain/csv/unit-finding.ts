import { fileScales, type FileUnit } from './file-units';

const { mgdl: MGDL, mmol: MMOL, gl: GL } = fileScales;
const TINY_MMOL = 3;
const EXAMPLES = 3;

/** The values of a file that share a label, or have none, counted by the units in which they are possible. */
export class UnitEvidence {
  readonly examples: number[] = [];
  /** What these values are read in. Set by `settleUnits`. */
  unit: FileUnit;
  private onlyMgdl = 0;
  private onlyMmol = 0;
  private either = 0;
  /** Values that would be a severe low in mmol/L, and ordinary in g/L. */
  private tiny = 0;

  constructor(readonly label: FileUnit | null) {
    this.unit = label ?? 'mgdl';
  }

  add(value: number): void {
    if (value > MMOL.max) this.onlyMgdl += value <= MGDL.max ? 1 : 0;
    else if (value >= MGDL.min) this.either += 1;
    else if (value >= MMOL.min) this.onlyMmol += 1;
    if (value < TINY_MMOL && value >= GL.min) this.tiny += 1;
    if (this.examples.length < EXAMPLES) this.examples.push(value);
  }

  /** Null when the values contradict their label, or have none and do not point to one unit. */
  found(): FileUnit | null {
    const { label, onlyMgdl, onlyMmol, either, tiny } = this;
    const mayBeGrams = tiny * 2 > onlyMmol + either + onlyMgdl;
    if (label === 'mgdl') return Math.max(onlyMmol, tiny) > onlyMgdl ? null : label;
    if (label === 'mmol') return onlyMgdl > onlyMmol + either ? null : label;
    if (label === 'gl') return mayBeGrams || onlyMmol + either + onlyMgdl === 0 ? label : null;
    if (mayBeGrams) return null;
    if (onlyMgdl > 0) return onlyMmol === 0 && onlyMgdl >= either ? 'mgdl' : null;
    return onlyMmol > 0 ? 'mmol' : either > 0 ? null : 'mgdl';
  }
}

export interface UnitFinding {
  /** Empty while the file leaves the unit open and the user has not chosen. */
  units: FileUnit[];
  /** Set when a person may choose: the file has no label, or one that its values contradict. */
  doubt: { label: FileUnit | null; examples: number[]; unit: FileUnit | null } | null;
}

/** The user's choice applies only to values in doubt; it never overrides a label that its values bear out. */
export function settleUnits(all: readonly UnitEvidence[], chosen: FileUnit | undefined): UnitFinding {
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
