/** The fields that differ from `before`. Those listed `together` make sense only as a set, so they change as one. */
export function changedFields<Fields extends object>(
  before: Partial<Fields>,
  after: Fields,
  together: readonly (readonly (keyof Fields)[])[] = [],
): Partial<Fields> {
  const differs = (field: keyof Fields): boolean => JSON.stringify(before[field]) !== JSON.stringify(after[field]);
  const changed = (Object.keys(after) as (keyof Fields)[]).filter((field) =>
    (together.find((group) => group.includes(field)) ?? [field]).some(differs),
  );
  return Object.fromEntries(changed.map((field) => [field, after[field]])) as Partial<Fields>;
}
