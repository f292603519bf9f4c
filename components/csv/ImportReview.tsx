import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import type { Review } from '@/hooks/csv/use-csv-import';
import { useFormat } from '@/hooks/ui/use-format';
import type { Choices } from '@/src/domain/csv/read-file';
import type { Profile } from '@/src/validators/records';

import { ColumnAssigner } from './ColumnAssigner';
import { Fact } from './Fact';
import { FileChoices } from './FileChoices';
import { FirstReadings } from './FirstReadings';
import { LeftOutColumns } from './LeftOutColumns';
import { PassedOver, Remarks, Skipped } from './LineFindings';
import { PreviewSummary } from './PreviewSummary';
import { questionText } from './question-text';

interface Props {
  review: Review;
  profile: Profile;
  onChoose(choices: Choices): void;
}

const SHOWN_TABLES = 24;
const FINDING_ASKED = { person: 'person', dateOrder: 'dates', year: 'year', clock: 'clock', unit: 'unit' } as const;

export function ImportReview({ review: { file, choices, preview }, profile, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [showsColumns, setShowsColumns] = useState(false);
  const findings = preview.status === 'ready' ? preview.file : preview;
  const { tables } = findings;
  const asked = tables.find(({ doubts }) => doubts.length > 0);
  const open = preview.status === 'question' && preview.about !== 'columns' ? FINDING_ASKED[preview.about] : null;
  // The files of an archive that have one header share their columns' roles.
  const distinct = tables.filter((table) => table === tables.find(({ key }) => key === table.key));
  const shownTables = asked ? [asked] : distinct.slice(0, showsColumns ? SHOWN_TABLES : 0);
  return (
    <>
      {preview.status === 'ready' ? (
        <>
          <PreviewSummary fileName={file.name} profile={profile} preview={preview} />
          <FirstReadings profile={profile} plan={preview.plan} />
          <Skipped preview={preview} />
          <LeftOutColumns tables={tables} onChoose={onChoose} />
          <PassedOver preview={preview} />
          <Remarks profile={profile} preview={preview} />
        </>
      ) : (
        <Banner kind="warning" message={questionText(preview, profile.name, format)} />
      )}
      {open && (
        <Card>
          <FileChoices finding={{ tables, [open]: findings[open] }} onChoose={onChoose} />
        </Card>
      )}
      <Card title={t('csv.preview.howRead')}>
        {preview.status === 'question' && <Fact name={t('csv.preview.file')} value={file.name} />}
        <FileChoices finding={open ? { ...findings, [open]: undefined } : findings} onChoose={onChoose} />
        {preview.status === 'ready' && preview.file.mayAssignPeriods && (
          <Toggle
            label={t('csv.preview.byClock')}
            hint={t('csv.preview.byClockHint')}
            isOn={choices.periodsByClock === true}
            onChange={(periodsByClock) => onChoose({ periodsByClock })}
          />
        )}
        {shownTables.map((table) => (
          <View key={table.key} className="gap-3">
            {distinct.length > 1 && (
              <Text variant="label">{t('csv.columns.heading', { number: tables.indexOf(table) + 1 })}</Text>
            )}
            <ColumnAssigner
              table={table}
              mayLackReadings={tables.length > 1}
              onUse={(uses) => onChoose({ columns: { [table.key]: uses } })}
            />
          </View>
        ))}
        {shownTables.length === 0 && (
          <Button kind="secondary" label={t('csv.columns.change')} onPress={() => setShowsColumns(true)} />
        )}
      </Card>
    </>
  );
}
