import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Toggle } from '@/components/ui/Toggle';
import type { Review } from '@/hooks/use-csv-import';
import type { Choices } from '@/src/domain/csv/read-file';
import { t } from '@/src/i18n';
import type { Profile } from '@/src/validators/records';

import { ColumnAssigner } from './ColumnAssigner';
import { Fact } from './Fact';
import { DateOrderChoice, questionText, UnitChoice } from './FileChoices';
import { FirstReadings } from './FirstReadings';
import { Remarks, Skipped } from './LineFindings';
import { PreviewSummary } from './PreviewSummary';

interface Props {
  review: Review;
  profile: Profile;
  onChoose(choices: Choices): void;
}

export function ImportReview({ review: { file, choices, preview }, profile, onChoose }: Props): ReactNode {
  const [showsColumns, setShowsColumns] = useState(false);
  const { columns, dates, unit } = preview.status === 'ready' ? preview.file : preview;
  const asksColumns = preview.status === 'question' && preview.about === 'columns';
  return (
    <>
      {preview.status === 'ready' ? (
        <>
          <PreviewSummary fileName={file.name} profile={profile} preview={preview} />
          <FirstReadings profile={profile} plan={preview.plan} />
          <Skipped plan={preview.plan} />
          <Remarks profile={profile} preview={preview} />
        </>
      ) : (
        <Banner kind="warning" message={questionText(preview)} />
      )}
      <Card title={t('csv.preview.howRead')}>
        {preview.status === 'question' && <Fact name={t('csv.preview.file')} value={file.name} />}
        {dates && <DateOrderChoice finding={dates} onChoose={(dateOrder) => onChoose({ dateOrder })} />}
        {unit && <UnitChoice finding={unit} onChoose={(chosen) => onChoose({ unit: chosen })} />}
        {preview.status === 'ready' && preview.file.mayAssignPeriods && (
          <Toggle
            label={t('csv.preview.byClock')}
            hint={t('csv.preview.byClockHint')}
            isOn={choices.periodsByClock === true}
            onChange={(periodsByClock) => onChoose({ periodsByClock })}
          />
        )}
        {asksColumns || showsColumns ? (
          <ColumnAssigner columns={columns} isAsked={asksColumns} onUse={(roles) => onChoose({ roles })} />
        ) : (
          <Button kind="secondary" label={t('csv.columns.change')} onPress={() => setShowsColumns(true)} />
        )}
      </Card>
    </>
  );
}
