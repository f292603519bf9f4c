/** The fields of an entry before anything is filled in. */
export const EMPTY_ENTRY = {
  weightKg: null,
  a1c: null,
  note: '',
  source: 'manual',
  healthSampleId: null,
  deleted: false,
} as const;
