import { router } from 'expo-router';
import PillGlyph from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useFormat } from '@/hooks/use-format';
import { usePills } from '@/hooks/use-pills';
import { minuteFromText } from '@/src/domain/wall-clock';
import { t } from '@/src/i18n';
import { pillText } from '@/src/i18n/phrases';

export function PillList({ profileId }: { profileId: string }): ReactNode {
  const pills = usePills(profileId);
  const format = useFormat();
  if (pills.length === 0)
    return <Notice glyph={PillGlyph} title={t('pills.empty.title')} body={t('pills.empty.body')} />;
  return (
    <Card flush>
      {pills.map(({ id, name, dose, times, active }) => {
        const schedule = times.map((time) => format.time(minuteFromText(time))).join(', ') || t('pills.noTimes');
        return (
          <Row
            key={id}
            glyph={PillGlyph}
            title={pillText({ name, dose })}
            details={[active ? schedule : t('pills.paused')]}
            onPress={() => router.navigate({ pathname: '/pills/edit', params: { id, profileId } })}
          />
        );
      })}
    </Card>
  );
}
