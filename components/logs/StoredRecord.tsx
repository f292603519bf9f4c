import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Pending } from '@/components/ui/Pending';
import { Screen } from '@/components/ui/Screen';
import { useStoredRecord } from '@/hooks/logs/use-stored-record';
import type { RecordOf } from '@/src/validators/records';

interface Props<Kind extends 'readings' | 'entries'> {
  kind: Kind;
  profileId: string;
  id: string;
  children(record: RecordOf<Kind>): ReactNode;
}

const TITLES = { readings: 'readings.editor.editTitle', entries: 'entries.editTitle' } as const;

/** Reads the record that an editor was opened for, or says why it cannot. */
export function StoredRecord<Kind extends keyof typeof TITLES>(props: Props<Kind>): ReactNode {
  const { t } = useTranslation();
  const record = useStoredRecord(props.kind, props.profileId, props.id);
  if (record.status === 'loading') return null;
  if (record.status === 'ready') return record.data ? props.children(record.data) : <NotFoundScreen />;
  return (
    <Screen title={t(TITLES[props.kind as keyof typeof TITLES])}>
      <Pending state={record} />
    </Screen>
  );
}
