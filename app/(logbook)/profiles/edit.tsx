import type { ReactNode } from 'react';

import { ProfileEditor } from '@/components/shell/LaterScreens';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useKeptForDraft } from '@/hooks/forms/use-drafts';
import { useEditorParams } from '@/hooks/forms/use-editor-params';
import { useProfiles } from '@/hooks/profiles/use-profiles';

export default function ProfileRoute(): ReactNode {
  const params = useEditorParams();
  const profile = useKeptForDraft(useProfiles().find(({ id }) => id === params?.id));
  return !params || (params.id && !profile) ? <NotFoundScreen /> : <ProfileEditor profile={profile} />;
}
