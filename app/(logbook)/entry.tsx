import type { ReactNode } from 'react';

import { StoredRecord } from '@/components/logs/StoredRecord';
import { EntryEditor } from '@/components/shell/LazySheets';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useEditorParams } from '@/hooks/forms/use-editor-params';

export default function EntryRoute(): ReactNode {
  const params = useEditorParams();
  if (!params) return <NotFoundScreen />;
  const { profile, id } = params;
  if (!id) return <EntryEditor key={profile.id} profile={profile} />;
  return (
    <StoredRecord key={id} kind="entries" profileId={profile.id} id={id}>
      {(entry) => <EntryEditor profile={profile} entry={entry} />}
    </StoredRecord>
  );
}
