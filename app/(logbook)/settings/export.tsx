import type { ReactNode } from 'react';

import { ExportScreen } from '@/components/csv/ExportScreen';
import { useActiveProfile } from '@/hooks/use-profiles';

export default function ExportRoute(): ReactNode {
  return <ExportScreen profile={useActiveProfile()} />;
}
