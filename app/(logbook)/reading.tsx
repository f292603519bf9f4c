import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StoredRecord } from '@/components/logs/StoredRecord';
import { WithSheets } from '@/components/shell/LazySheets';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { useEditorParams } from '@/hooks/forms/use-editor-params';
import { type EditorSubject, useEditorRoute } from '@/hooks/readings/use-editor-route';
import { cellParamsSchema } from '@/src/validators/routes';

/** The editor itself is in the layout. */
function Opened(subject: EditorSubject): ReactNode {
  return <DiscardDialog guard={useEditorRoute(subject)} />;
}

export default function ReadingRoute(): ReactNode {
  const params = useEditorParams();
  const cell = cellParamsSchema.safeParse(useLocalSearchParams());
  if (!params || !cell.success) return <NotFoundScreen />;
  const { profile, id } = params;
  return (
    <WithSheets key={JSON.stringify([profile.id, id, cell.data])}>
      {id ? (
        <StoredRecord kind="readings" profileId={profile.id} id={id}>
          {(reading) => <Opened profile={profile} reading={reading} />}
        </StoredRecord>
      ) : (
        <Opened profile={profile} cell={cell.data} />
      )}
    </WithSheets>
  );
}
