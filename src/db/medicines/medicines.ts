import type { Store } from '@/src/db/store';
import { type Medicine, medicinesById } from '@/src/domain/medicines/medicine';
import type { PillById } from '@/src/domain/medicines/pill-labels';

interface Known {
  version: number;
  byId: PillById;
  all: readonly Medicine[];
}

const known = new WeakMap<Store, Known>();

function current(store: Store): Known {
  const version = store.pills.version + store.pillChanges.version;
  if (known.get(store)?.version !== version) {
    const byId = medicinesById(store.pills.all, store.pillChanges.live);
    const all = [...new Set(byId.values())].sort((a, b) => a.name.localeCompare(b.name));
    known.set(store, { version, all, byId: (id) => byId.get(id) });
  }
  return known.get(store)!;
}

/** Everyone's, deleted ones too, by name. The same list until one of them changes. */
export const allMedicines = (store: Store): readonly Medicine[] => current(store).all;

/** A merged pill's id gives the one that it went into. */
export const medicineById = (store: Store): PillById => current(store).byId;

export const medicinesOf = (store: Store, profileId: string): Medicine[] =>
  allMedicines(store).filter((medicine) => medicine.profileId === profileId);
