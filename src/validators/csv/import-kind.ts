import type { KindRules } from '@/src/validators/kind-rules';

import { type Import, importSchema } from './import';

const BLANK = {
  fileName: '',
  importedAt: 0,
  day: 0,
  counts: { readings: 0, doses: 0, entries: 0, changed: 0 },
  firstDay: 0,
  lastDay: 0,
  headers: [],
  pillIds: [],
  hasReplaced: false,
  recipe: '',
};

export const importKind: KindRules<Import> = {
  schema: importSchema,
  sinceVersion: 3,
  blank: ({ profileId }) => ({ ...BLANK, profileId }),
  merging: { quiet: Object.keys(BLANK) as (keyof typeof BLANK)[] },
};
