import type { ReactNode } from 'react';

import { StoredRecord } from '@/components/logs/StoredRecord';
import { ReadingEditor } from '@/components/readings/ReadingEditor';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useEditorParams } from '@/hooks/forms/use-editor-params';

export default function ReadingRoute(): ReactNode {
  const params = useEditorParams();
  if (!params) return <NotFoundScreen />;
  const { profile, id } = params;
  return id ? (
    <StoredRecord key={id} kind="readings" profileId={profile.id} id={id}>
      {(reading) => <ReadingEditor profile={profile} reading={reading} />}
    </StoredRecord>
  ) : (
    <ReadingEditor key={profile.id} profile={profile} />
  );
}
