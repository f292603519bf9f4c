export const pills = {} as const;
