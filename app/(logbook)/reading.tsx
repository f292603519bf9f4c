import type { ReactNode } from 'react';

import { ReadingEditor, StoredReadingEditor } from '@/components/readings/ReadingEditor';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useEditorParams } from '@/hooks/forms/use-editor-params';

export default function ReadingRoute(): ReactNode {
  const params = useEditorParams();
  if (!params) return <NotFoundScreen />;
  const { profile, id } = params;
  return id ? (
    <StoredReadingEditor key={id} profile={profile} id={id} />
  ) : (
    <ReadingEditor key={profile.id} profile={profile} />
  );
}
