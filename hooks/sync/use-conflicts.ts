import { useAction } from '@/hooks/storage/use-action';
import { useStore, useStoreValue } from '@/hooks/storage/use-store';
import { useStoreQuery } from '@/hooks/storage/use-store-query';
import { format } from '@/services/locale';
import { readConflicts, takeOtherValue } from '@/src/db/sync/conflicts';
import { dismissNotice, noticesKey } from '@/src/db/sync/notices';
import { conflictText, type ConflictText } from '@/src/i18n/sync/field-text';
import { RECORD_KINDS } from '@/src/validators/record-sets';

export interface ShownConflict extends ConflictText {
  name: string;
  /** How many wait behind it. */
  more: number;
  keep(): void;
  takeOther(): void;
}

export const useMayHaveConflicts = (): boolean =>
  useStoreValue(({ device }) => device.get(noticesKey).some(({ about }) => about === 'conflict'));

/** The oldest field that two devices both changed, and that nobody has settled. */
export function useConflict(): ShownConflict | null {
  const store = useStore();
  const notices = useStoreValue(({ device }) => device.get(noticesKey));
  const query = useStoreQuery({ kinds: RECORD_KINDS, subject: ['conflicts'], view: notices, load: readConflicts });
  const action = useAction((work: () => Promise<void>) => work());
  if (query.status !== 'ready' || query.data.length === 0) return null;
  const [conflict, ...others] = query.data;
  const { notice, profile } = conflict;
  return {
    ...conflictText(notice, conflict, { profile, format, pillName: (id) => store.pills.get(id)?.name ?? '' }),
    name: profile.name,
    more: others.length,
    keep: () => void action.run(() => dismissNotice(store, notice)),
    takeOther: () => void action.run(() => takeOtherValue(store, conflict)),
  };
}
