import type { ReactNode } from 'react';

import { TargetEditor } from '@/components/shell/LaterScreens';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useEditorParams } from '@/hooks/forms/use-editor-params';

export default function TargetRoute(): ReactNode {
  const params = useEditorParams();
  return params ? <TargetEditor key={params.profile.id} profile={params.profile} /> : <NotFoundScreen />;
}
