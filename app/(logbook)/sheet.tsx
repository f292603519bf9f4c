import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WhoseLogbook } from '@/components/logs/WhoseLogbook';
import { SheetView } from '@/components/shell/LaterScreens';
import { Screen } from '@/components/ui/Screen';
import { useActiveProfile } from '@/hooks/profiles/use-profiles';

export default function SheetRoute(): ReactNode {
  const { t } = useTranslation();
  const profile = useActiveProfile();
  return (
    <Screen title={t('sheet.title')} headerEnd={<WhoseLogbook />} wide>
      <SheetView key={profile.id} profile={profile} />
    </Screen>
  );
}
