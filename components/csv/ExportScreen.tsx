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
import { IMPORTED_KINDS } from '@/src/domain/csv/compare/held';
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
      footer={
        held && (
          <>
            {held.counts.doses + held.counts.entries > 0 && (
              <Button
                kind="secondary"
                label={t('csv.export.others')}
                disabled={isBusy}
                onPress={() => send('others')}
              />
            )}
            {held.counts.readings > 0 && (
              <Button glyph={FileUp} label={t('csv.export.readings')} busy={isBusy} onPress={() => send('readings')} />
            )}
          </>
        )
      }
    >
      {contents.status !== 'ready' ? (
        <Pending state={contents} />
      ) : held ? (
        <>
          <Text tone="muted">{t('csv.export.intro', { name })}</Text>
          <Card title={t('csv.export.contents')}>
            {IMPORTED_KINDS.filter((kind) => held.counts[kind] > 0).map((kind) => (
              <Fact key={kind} name={t(`csv.kind.${kind}`)} value={format.number(held.counts[kind])} />
            ))}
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
