import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useActiveProfile, useProfiles } from '@/hooks/profiles/use-profiles';
import type { Profile } from '@/src/validators/records';
import { editorParamsSchema } from '@/src/validators/routes';

import { useKeptForDraft } from './use-drafts';

/** Whose record an editor's link names, and which. Null when the link is malformed or the person is gone. */
export function useEditorParams(): { profile: Profile; id?: string } | null {
  const params = editorParamsSchema.safeParse(useLocalSearchParams());
  // Fixed at opening, so that a draft can never be saved to someone who became active later.
  const [activeId] = useState(useActiveProfile().id);
  const profile = useKeptForDraft(useProfiles().find(({ id }) => id === (params.data?.profileId ?? activeId)));
  return params.success && profile ? { profile, id: params.data.id } : null;
}
