import { kindOfRow } from '../apply/values';
import { readAmounts } from '../cells/amounts';
import { splitUnit } from '../cells/units';
import { remembering } from '../cells/words';
import { type Column, fileScales, type FileUnit, positionsOf } from '../recipe';
import type { Sample } from './samples';

const { mgdl: MGDL, mmol: MMOL, gl: GL } = fileScales;
/** Under it, values would be a severe low in mmol/L, and are ordinary in g/L. */
const TINY_MMOL = 3;

export interface UnitFinding {
  likely: FileUnit;
  isSure: boolean;
  /** The unit that the file names, where its values contradict it. */
  wrongUnit: FileUnit | null;
  /** Values that `likely` applies to. There are none where each is named rightly. */
  examples: number[];
}

/** The unit that the values point to, and whether they bear out the one that is named for them, or settle it alone. */
function judge(values: readonly number[], named: FileUnit | undefined): Pick<UnitFinding, 'likely' | 'isSure'> {
  const count = (min: number, max: number): number => values.filter((value) => value >= min && value <= max).length;
  const [onlyMgdl, either, onlyMmol, tiny] = [
    count(MMOL.max + 0.01, MGDL.max),
    count(MGDL.min, MMOL.max),
    count(MMOL.min, MGDL.min - 0.01),
    count(GL.min, TINY_MMOL - 0.01),
  ];
  const mayBeGrams = tiny * 2 > onlyMmol + either + onlyMgdl;
  const likely = mayBeGrams ? 'gl' : onlyMgdl > onlyMmol ? 'mgdl' : 'mmol';
  if (named === 'mgdl') return { likely, isSure: Math.max(onlyMmol, tiny) <= onlyMgdl };
  if (named === 'mmol') return { likely, isSure: onlyMgdl <= onlyMmol + either };
  if (named === 'gl') return { likely, isSure: mayBeGrams || onlyMmol + either + onlyMgdl === 0 };
  // One slip, such as 62 for 6.2, does not make a sheet's unit doubtful.
  const isClear =
    likely === 'mgdl'
      ? onlyMmol * 8 <= onlyMgdl && onlyMgdl >= either
      : onlyMgdl * 3 <= onlyMmol && (onlyMmol > 0 || either === 0);
  return { likely, isSure: !mayBeGrams && isClear };
}

export function findUnit(tables: readonly { sample: Sample; columns: readonly Column[] }[]): UnitFinding {
  const byName = new Map<FileUnit | undefined, number[]>([[undefined, []]]);
  const amountsOf = remembering(readAmounts);
  const kindOf = remembering((type) => remembering((unit) => kindOfRow(type, unit)));
  for (const { sample, columns } of tables) {
    const [[kind], [unit], glucose] = (['kind', 'unit', 'glucose'] as const).map((role) => positionsOf(columns, role));
    for (const cells of sample.rows) {
      if (!['glucose', 'tag', 'unknown'].includes(kindOf(cells[kind] ?? '')(cells[unit] ?? ''))) continue;
      for (const at of glucose) {
        for (const amount of amountsOf(cells[at] ?? '').filter(({ value }) => value > 0)) {
          if (columns[at].isSensor && columns[at].unit) continue;
          const named = amount.unit ?? splitUnit(cells[unit] ?? '').unit ?? columns[at].unit;
          if (!byName.get(named)?.push(amount.value)) byName.set(named, [amount.value]);
        }
      }
    }
  }
  const findings = [...byName].map(([named, values]) => ({
    ...judge(values, named),
    wrongUnit: named ?? null,
    examples: values.slice(0, 3),
  }));
  return findings.find(({ isSure }) => !isSure) ?? findings[0];
}
