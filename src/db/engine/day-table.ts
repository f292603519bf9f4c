import type { Dated } from '@/src/validators/kind-rules';

import { DayPages } from './day-pages';
import { DayWrites } from './day-writes';
import type { Table, Writes } from './table';

/** For kinds that grow with time: one key for each profile and day. */
export class DayTable<Held extends Dated> extends DayPages<Held> implements Table<Held> {
  stage(): Writes<Held> {
    return new DayWrites(this);
  }
}
