import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReadingEditor } from '@/components/readings/ReadingEditor';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useEditorParams } from '@/hooks/forms/use-editor-params';
import { cellParamsSchema } from '@/src/validators/routes';

export default function ReadingRoute(): ReactNode {
  const params = useEditorParams();
  const cell = cellParamsSchema.safeParse(useLocalSearchParams());
  return params && cell.success ? <ReadingEditor {...params} cell={cell.data} /> : <NotFoundScreen />;
}
