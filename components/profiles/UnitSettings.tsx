import { router } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useActiveProfile, useProfileActions } from '@/hooks/profiles/use-profiles';
import { useFormat } from '@/hooks/ui/use-format';
import { targetTexts } from '@/src/i18n/glucose-text';

import { UnitFields } from './UnitFields';

export function UnitSettings(): ReactNode {
  const { t } = useTranslation();
  const profile = useActiveProfile();
  const format = useFormat();
  const { update } = useProfileActions();
  return (
    <Card title={t('settings.units', { name: profile.name })} flush>
      <View className="gap-4 px-4 py-2">
        <UnitFields
          units={profile}
          onGlucoseUnit={(glucoseUnit) => update(profile, { glucoseUnit })}
          onWeightSystem={(weightSystem) => update(profile, { weightSystem })}
        />
      </View>
      <Row
        glyph={Target}
        title={t('settings.target.title')}
        details={targetTexts(profile, format)}
        onPress={() => router.navigate('/settings/target')}
      />
    </Card>
  );
}
