import { PILL_DEFAULTS } from '@/src/domain/medicines/pill-history';
import { MAX_LABEL_LENGTH, MAX_PILLS_PER_READING, type Pill, type Unstamped } from '@/src/validators/records';

import type { ImportedIds } from './imported-id';
import { cutTo } from './words';

/** Past this, the column holds remarks and not names, and the pill list would be buried. */
const MAX_NEW_PILLS = 500;

const fold = (name: string): string => name.normalize('NFC').toLowerCase();

export interface PillMatch {
  ids: string[];
  isComplete: boolean;
}

/** Turns names into the ids of a profile's pills, making an inactive pill for each name that is not in the list. */
export class PillMatcher {
  readonly added: Unstamped<Pill>[] = [];
  private readonly byName = new Map<string, Unstamped<Pill>[]>();
  private readonly matches = new Map<readonly string[], PillMatch>();

  constructor(
    private readonly profileId: string,
    private readonly livePills: readonly Pill[],
    private readonly ids: ImportedIds,
  ) {
    for (const pill of [...livePills].sort((a, b) => Number(b.active) - Number(a.active) || (a.id < b.id ? -1 : 1))) {
      this.byName.set(fold(pill.name), [...(this.byName.get(fold(pill.name)) ?? []), pill]);
    }
  }

  match(names: readonly string[]): PillMatch {
    let match = this.matches.get(names);
    if (match) return match;
    match = { ids: [], isComplete: names.length <= MAX_PILLS_PER_READING };
    for (const name of names.slice(0, MAX_PILLS_PER_READING)) {
      const namesakes = this.pillsCalled(cutTo(name, MAX_LABEL_LENGTH));
      // One medicine in two doses is two pills with one name, and a row that took both names it twice.
      const unused = namesakes.filter(({ id }) => !match?.ids.includes(id));
      const pill = unused.find((each) => each.name === name) ?? unused[0];
      if (pill) match.ids.push(pill.id);
      if (namesakes.length === 0) match.isComplete = false;
    }
    this.matches.set(names, match);
    return match;
  }

  private pillsCalled(name: string): Unstamped<Pill>[] {
    const known = this.byName.get(fold(name));
    if (known || this.added.length >= MAX_NEW_PILLS) return known ?? [];
    const id = this.ids.pill(fold(name));
    // An earlier import made this pill, and the user has renamed it since.
    const renamed = this.livePills.find((pill) => pill.id === id);
    const { profileId } = this;
    const pill = renamed ?? { ...PILL_DEFAULTS, id, profileId, name, active: false, deleted: false };
    if (!renamed) this.added.push(pill);
    this.byName.set(fold(name), [pill]);
    return [pill];
  }
}
