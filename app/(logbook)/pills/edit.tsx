import type { ReactNode } from 'react';

import { PillEditor } from '@/components/shell/LaterScreens';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useEditorParams } from '@/hooks/forms/use-editor-params';
import { useStoredPill } from '@/hooks/medicines/use-pills';

export default function PillRoute(): ReactNode {
  const params = useEditorParams();
  const pill = useStoredPill(params?.id);
  if (!params || (params.id && pill?.profileId !== params.profile.id)) return <NotFoundScreen />;
  return <PillEditor profile={params.profile} pill={pill} />;
}
