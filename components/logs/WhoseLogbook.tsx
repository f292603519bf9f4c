import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { useActiveProfile, useProfiles } from '@/hooks/profiles/use-profiles';

/** For a page's header: the active profile's name, where there are several. */
export function WhoseLogbook(): ReactNode {
  const { name } = useActiveProfile();
  if (useProfiles().length < 2) return null;
  return (
    <Text variant="strong" tone="onPrimary" numberOfLines={1} className="max-w-full">
      {name}
    </Text>
  );
}
