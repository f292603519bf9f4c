import { homeDayOf } from '@/src/domain/readings/reading-id';
import type { Dated } from '@/src/validators/kind-rules';
import { recordKinds } from '@/src/validators/record-kinds';
import type { AnyRecord, RecordKind, RecordOf } from '@/src/validators/records';

import { DayTable } from './engine/day-table';
import { DeviceValues } from './engine/device-values';
import type { Disk } from './engine/disk';
import { SmallTable } from './engine/small-table';
import type { Table } from './engine/table';

type TableOfEachKind = { readonly [Kind in RecordKind]: Table<RecordOf<Kind>> };

/** Everything the app keeps on the device, for reading. Memory only ever shows what is already on disk. */
export class Tables implements TableOfEachKind {
  readonly profiles: SmallTable<RecordOf<'profiles'>>;
  readonly pills: SmallTable<RecordOf<'pills'>>;
  readonly pillChanges: SmallTable<RecordOf<'pillChanges'>>;
  readonly reminders: SmallTable<RecordOf<'reminders'>>;
  readonly readings: DayTable<RecordOf<'readings'>>;
  readonly doses: DayTable<RecordOf<'doses'>>;
  readonly entries: DayTable<RecordOf<'entries'>>;
  readonly imports: SmallTable<RecordOf<'imports'>>;
  readonly device: DeviceValues;

  constructor(
    readonly disk: Disk,
    readonly now: () => number,
  ) {
    this.device = new DeviceValues(disk);
    this.profiles = this.smallTable('profiles');
    this.pills = this.smallTable('pills');
    this.pillChanges = this.smallTable('pillChanges');
    this.reminders = this.smallTable('reminders');
    this.readings = this.dayTable('readings');
    this.doses = this.dayTable('doses');
    this.entries = this.dayTable('entries');
    this.imports = this.smallTable('imports');
  }

  /** For code that serves every kind. */
  table(kind: RecordKind): Table<AnyRecord> {
    return this[kind] as Table<AnyRecord>;
  }

  /** The profile that holds this one's records: itself, unless it has been merged into another. */
  ownerAfterMerges(profileId: string): string {
    const passed = new Set<string>();
    let id = profileId;
    // Only a backup that was edited by hand could lead in a circle.
    for (let next: string | undefined = id; next && !passed.has(next); next = this.profiles.get(id)?.mergedInto) {
      passed.add((id = next));
    }
    return id;
  }

  private smallTable<Kind extends RecordKind>(kind: Kind): SmallTable<RecordOf<Kind>> {
    return new SmallTable<RecordOf<Kind>>(kind, recordKinds[kind].schema, this.disk);
  }

  private dayTable<Kind extends RecordKind, Held extends RecordOf<Kind> & Dated>(kind: Kind): DayTable<Held> {
    const { schema, paging } = recordKinds[kind];
    return new DayTable(kind, schema, paging as DayTable<Held>['paging'], homeDayOf, this.disk);
  }
}
