import type { Draft, Weighing } from './draft';
import type { FileUnit } from './file-units';
import { noLines, PASSED_OVER_REASONS, REMARKS, SKIP_REASONS } from './findings';
import type { People } from './people';
import { UnitEvidence } from './unit-finding';

/** What the rows of a file have given so far. Nothing that takes the whole file to decide is decided yet. */
export class RowResults {
  readonly drafts: Draft[] = [];
  readonly weighings: Weighing[] = [];
  readonly skipped = noLines(SKIP_REASONS);
  readonly passedOver = noLines(PASSED_OVER_REASONS);
  readonly remarks = noLines(REMARKS);
  readonly evidence: Record<FileUnit | 'none', UnitEvidence> = {
    mgdl: new UnitEvidence('mgdl'),
    mmol: new UnitEvidence('mmol'),
    gl: new UnitEvidence('gl'),
    none: new UnitEvidence(null),
  };

  constructor(readonly people: People) {}
}
