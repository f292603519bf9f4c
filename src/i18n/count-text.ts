import { RECORD_KINDS } from '@/src/validators/record-sets';

import type { Formatter } from './formatter';

/** "1 profile, 2 pills, 40 readings". Of the kinds with none, only `always` is named. Changes to pills are named only on their own. */
export function countsText(
  counts: Record<string, number>,
  format: Formatter,
  always: string | null = 'readings',
): string {
  const named = RECORD_KINDS.filter((kind) => counts[kind] > 0 || kind === always);
  return (named.length > 1 ? named.filter((kind) => kind !== 'pillChanges') : named)
    .map((kind) =>
      format.t(`account.restore.count.${kind}`, { count: counts[kind], shown: format.number(counts[kind]) }),
    )
    .join(', ');
}
