/** What a column can hold. A flag column is named after a tag, and has an X in the rows where that applies. */
export const ROLES = [
  'date',
  'time',
  'glucose',
  'unit',
  'period',
  'note',
  'weight',
  'weightUnit',
  'pills',
  'kind',
  'meridiem',
  'flag',
  'unused',
] as const;
export type Role = (typeof ROLES)[number];

/** Any other role belongs to one column at most. */
export const SHARED_ROLES: readonly Role[] = ['glucose', 'period', 'flag', 'unused'];

export const hasWhatIsNeeded = (roles: readonly Role[]): boolean =>
  roles.includes('glucose') && (roles.includes('date') || roles.includes('time'));

export const withRole = (roles: readonly Role[], column: number, role: Role): Role[] =>
  roles.map((held, at) => (at === column ? role : held === role && !SHARED_ROLES.includes(role) ? 'unused' : held));
