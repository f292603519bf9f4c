import type { ReactNode } from 'react';

import { ExportScreen } from '@/components/shell/LaterScreens';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useEditorParams } from '@/hooks/forms/use-editor-params';

export default function ExportRoute(): ReactNode {
  const params = useEditorParams();
  return params ? <ExportScreen key={params.profile.id} profile={params.profile} /> : <NotFoundScreen />;
}
