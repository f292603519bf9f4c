import type { ReactNode } from 'react';

import { ImportScreen } from '@/components/csv/ImportScreen';
import { useActiveProfile } from '@/hooks/use-profiles';

export default function ImportRoute(): ReactNode {
  const profile = useActiveProfile();
  // A preview made for one person must never be confirmed under another's name.
  return <ImportScreen key={profile.id} profile={profile} />;
}
