import type { ReactNode } from 'react';

import { ImportScreen } from '@/components/shell/LaterScreens';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useEditorParams } from '@/hooks/forms/use-editor-params';

export default function ImportRoute(): ReactNode {
  const params = useEditorParams();
  return params ? <ImportScreen key={params.profile.id} profile={params.profile} /> : <NotFoundScreen />;
}
