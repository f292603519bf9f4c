export interface Version {
  updatedAt: number;
  deleted: boolean;
}

/** Records are flat, so listing the keys in order gives one text however the record was built. */
const contentOf = (record: Version): string => JSON.stringify(record, Object.keys(record).sort());

/**
 * Orders two versions of one record: positive when `a` wins, zero only when they are the same.
 * The server and every device use this order, which is why they agree whatever order changes arrive in.
 */
export function compareVersions(a: Version, b: Version): number {
  if (a.updatedAt !== b.updatedAt) return a.updatedAt - b.updatedAt;
  // In a tie, keeping a record is the lesser harm.
  if (a.deleted !== b.deleted) return a.deleted ? -1 : 1;
  const [first, second] = [contentOf(a), contentOf(b)];
  return first === second ? 0 : first > second ? 1 : -1;
}
