import type { WeightSystem } from '@/src/domain/readings/units';
import { MAX_NOTE_LENGTH } from '@/src/validators/records';

import { isBlank, readWeight, weightSystemIn } from './amounts';
import { splitNames, unguardFormulas } from './cell-text';
import type { Draft } from './draft';
import type { Lines, Remark } from './findings';
import type { Layout } from './layout';
import { cutTo, remembering, squash } from './words';

/** Reads what a row holds beside its readings: weight, pills and notes. */
export class RowExtras {
  private readonly weightSystemOf = remembering(weightSystemIn);
  private readonly weightOf = {
    si: remembering((cell) => readWeight(cell, 'si')),
    us: remembering((cell) => readWeight(cell, 'us')),
  };
  private readonly pillsOf = remembering((cell) => {
    const text = unguardFormulas(cell.trim());
    // Other apps separate names with commas; in the "pills" column a comma is part of a name.
    const isOwn = squash(this.layout.names[this.layout.pills]) === 'pills';
    return isOwn ? splitNames(text) : splitNames(isBlank(text) ? '' : text.replace(/,(?!\s*\d)/g, ';'));
  });

  constructor(
    private readonly layout: Layout,
    private readonly profileWeightSystem: WeightSystem,
    private readonly remarks: Lines<Remark>,
  ) {}

  /** A row's readings are `drafts` from `first` on. */
  addTo(drafts: readonly Draft[], first: number, cells: readonly string[]): void {
    const { weight, weightUnit, pills, notes, roles, names } = this.layout;
    const draft = drafts[first];
    if (weight >= 0 && cells[weight]) draft.weightKg = this.weightIn(cells, weight, weightUnit, draft.line);
    if (pills >= 0 && cells[pills]) draft.pills = this.pillsOf(cells[pills]);
    for (let at = 0; at < notes.length; at += 1) {
      const column = notes[at];
      const cell = cells[column];
      if (!cell || cell === '\r') continue;
      const text = unguardFormulas(cell.trim());
      const isLabelled = roles[column] === 'labelledNote' && names[column] !== '';
      if (isLabelled ? isBlank(text) : text === '') continue;
      // A dose or remark between readings belongs to the one before it; one after them all is the whole row's.
      const isBetween = column < this.layout.glucose[this.layout.glucose.length - 1].index;
      const before = isBetween ? drafts.slice(first).filter((each) => each.column.index < column).length : 0;
      this.addNote(drafts[first + Math.max(before - 1, 0)], isLabelled ? `${names[column]}: ${text}` : text);
    }
  }

  weightIn(cells: readonly string[], column: number, unitColumn: number, line: number): number | null {
    const cell = cells[column];
    if (!cell) return null;
    const unitCell = unitColumn < 0 ? '' : (cells[unitColumn] ?? '').trim();
    const named = unitCell ? (this.weightSystemOf(unitCell) ?? 'unknown') : this.layout.weightSystem;
    const system = named ?? this.weightSystemOf(cell);
    const weightKg = this.weightOf[system === 'unknown' || system === null ? this.profileWeightSystem : system](cell);
    if (weightKg === null) return null;
    if (system === 'unknown' || Number.isNaN(weightKg)) {
      this.remarks.badWeight.push(line);
      return null;
    }
    if (system === null) this.remarks.weightUnitAssumed.push(line);
    return weightKg;
  }

  private addNote(draft: Draft, text: string): void {
    const note = draft.note ? `${draft.note}; ${text}` : text;
    if (note.length > MAX_NOTE_LENGTH) this.remarks.noteCut.push(draft.line);
    draft.note = cutTo(note, MAX_NOTE_LENGTH);
  }
}
