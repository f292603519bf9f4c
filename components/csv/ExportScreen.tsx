import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Pending } from '@/components/ui/Pending';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCsvExport } from '@/hooks/csv/use-csv-export';
import { useFormat } from '@/hooks/ui/use-format';
import { glucoseScales, weightScales } from '@/src/domain/readings/units';
import type { Profile } from '@/src/validators/records';

import { Fact } from './Fact';

export function ExportScreen({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { contents, isBusy, send } = useCsvExport(profile);
  const { name } = profile;
  const held = contents.status === 'ready' ? contents.data : null;
  const units = [glucoseScales[profile.glucoseUnit].symbol, weightScales[profile.weightSystem].symbol];
  return (
    <Screen
      title={t('csv.export.title')}
      footer={held && <Button glyph={FileUp} label={t('csv.export.action')} busy={isBusy} onPress={send} />}
    >
      {contents.status !== 'ready' ? (
        <Pending state={contents} />
      ) : held ? (
        <>
          <Text tone="muted">{t('csv.export.intro', { name })}</Text>
          <Card title={t('csv.export.contents')}>
            <Fact name={t('csv.export.readings')} value={format.number(held.count)} />
            <Fact name={t('csv.preview.dates')} value={format.dayRange(held.range)} />
            <Fact name={t('csv.export.units')} value={units.join(', ')} />
          </Card>
          <Banner message={t('csv.export.privacy')} />
        </>
      ) : (
        <Notice glyph={FileUp} title={t('csv.export.empty.title')} body={t('csv.export.empty.body', { name })} />
      )}
    </Screen>
  );
}
