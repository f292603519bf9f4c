import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WhoseLogbook } from '@/components/logs/WhoseLogbook';
import { FindView } from '@/components/shell/LaterScreens';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Screen } from '@/components/ui/Screen';
import { useActiveProfile } from '@/hooks/profiles/use-profiles';
import { findParamsSchema } from '@/src/validators/routes';

export default function FindRoute(): ReactNode {
  const { t } = useTranslation();
  const profile = useActiveProfile();
  const { data: start } = findParamsSchema.safeParse(useLocalSearchParams());
  if (!start) return <NotFoundScreen />;
  return (
    <Screen title={t('readings.find.title')} headerEnd={<WhoseLogbook />} holdsList wide>
      <FindView key={JSON.stringify([profile.id, start])} profile={profile} start={start} />
    </Screen>
  );
}
