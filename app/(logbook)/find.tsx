import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FindView } from '@/components/logs/FindView';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useActiveProfile, useProfiles } from '@/hooks/profiles/use-profiles';
import { findParamsSchema } from '@/src/validators/routes';

export default function FindRoute(): ReactNode {
  const { t } = useTranslation();
  const profile = useActiveProfile();
  const isOneOfSeveral = useProfiles().length > 1;
  const { data: start } = findParamsSchema.safeParse(useLocalSearchParams());
  if (!start) return <NotFoundScreen />;
  const whose = isOneOfSeveral && (
    <Text variant="strong" tone="onPrimary" numberOfLines={1}>
      {profile.name}
    </Text>
  );
  return (
    <Screen title={t('readings.find.title')} headerEnd={whose} holdsList wide>
      <FindView key={JSON.stringify([profile.id, start])} profile={profile} start={start} />
    </Screen>
  );
}
