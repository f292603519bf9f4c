export interface Version {
  updatedAt: number;
  deleted: boolean;
}

const withSortedKeys = (_key: string, value: unknown): unknown =>
  value !== null && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

/** One text however the value was built, at any depth. */
export const contentOf = (value: unknown): string => JSON.stringify(value, withSortedKeys);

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

export const hasSameContent = (a: Version, b: Version): boolean =>
  compareVersions(a, { ...b, updatedAt: a.updatedAt }) === 0;
