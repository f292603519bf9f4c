import { PILL_DEFAULTS } from '@/src/domain/medicines/pill-history';
import { MAX_IMPORTED_PILLS } from '@/src/validators/csv/import';
import { MAX_LABEL_LENGTH, MAX_PILLS_PER_READING, type Pill, type Unstamped } from '@/src/validators/records';

import type { ImportedIds } from './ids';
import { cutTo } from '../cells/words';

export const fold = (name: string): string => name.normalize('NFC').toLowerCase();

/** Turns names into a profile's pills, making an inactive pill for each name that is not in the list. */
export class PillMatcher {
  added: Unstamped<Pill>[] = [];
  used = new Set<string>();
  private readonly byName = new Map<string, Unstamped<Pill>[]>();
  private readonly matches = new Map<readonly string[], string[]>();

  constructor(
    private readonly profileId: string,
    /** All that are not deleted, those merged into another too. */
    private readonly pills: readonly Pill[],
    private readonly ids: ImportedIds,
  ) {
    for (const pill of [...pills].sort((a, b) => Number(b.active) - Number(a.active) || (a.id < b.id ? -1 : 1))) {
      if (!pill.mergedInto) this.byName.set(fold(pill.name), [...(this.byName.get(fold(pill.name)) ?? []), pill]);
    }
  }

  /** A pill that only duplicates name is not added: a person may have deleted it. */
  keepOnly(ids: readonly string[]): void {
    this.used = new Set(ids);
    this.added = this.added.filter(({ id }) => this.used.has(id));
  }

  nameOf(id: string): string {
    return [...this.pills, ...this.added].find((pill) => pill.id === id)?.name ?? '';
  }

  idsOf(names: readonly string[]): string[] {
    const known = this.matches.get(names);
    if (known) return known;
    const ids: string[] = [];
    for (const name of names.slice(0, MAX_PILLS_PER_READING)) {
      // One medicine in two doses is two pills with one name, and a row that took both names it twice.
      const unused = this.called(name).filter(({ id }) => !ids.includes(id));
      const pill = unused.find((each) => each.name === name) ?? unused[0];
      if (pill) ids.push(pill.id);
    }
    this.matches.set(names, ids);
    return ids;
  }

  /** None past a limit, beyond which the column holds remarks and not names, and the pill list would be buried. */
  called(written: string, isInsulin = false): Unstamped<Pill>[] {
    const name = cutTo(written, MAX_LABEL_LENGTH);
    let pills = this.byName.get(fold(name));
    if (!pills && name && this.added.length < MAX_IMPORTED_PILLS) {
      const id = this.ids.named(fold(name));
      // An earlier import made this pill, and a person has renamed or merged it since.
      const renamed = this.pills.find((pill) => pill.id === id);
      const { profileId } = this;
      pills = [
        renamed ?? {
          ...PILL_DEFAULTS,
          id,
          profileId,
          name,
          isInsulin,
          varies: isInsulin,
          active: false,
          deleted: false,
        },
      ];
      if (!renamed) this.added.push(pills[0]);
      this.byName.set(fold(name), pills);
    }
    return pills ?? [];
  }
}
