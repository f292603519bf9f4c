import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListedImport, ReviewProps } from '@/hooks/csv/use-csv-import';
import { LEFT_OUT_REASONS, REMARKS, SKIP_REASONS } from '@/src/domain/csv/apply/found';

import { Columns } from './Columns';
import { Replacing } from './EarlierImports';
import { FileChoices } from './FileChoices';
import { Findings } from './Findings';
import { Changes, FirstDay, Summary } from './Outcome';
import { Paged } from './Paged';

export function ImportReview({
  fileName,
  imports,
  ...review
}: ReviewProps & { fileName: string; imports: ListedImport[] }): ReactNode {
  const { t } = useTranslation();
  const { preview } = review;
  const { unsureColumns, undated, recipe } = preview;
  const lastUnsure = Math.max(2, ...unsureColumns.map(({ header }) => header), ...undated);
  // Near the top for as long as it matters, so that it does not move when it is switched on.
  const isReplacingUrgent = preview.mayDouble || preview.choices.replaces !== undefined;
  return (
    <>
      <Summary {...review} fileName={fileName} />
      <Findings title={t('csv.recipe.check')} reasons={['oddDate']} preview={preview} />
      {isReplacingUrgent && <Replacing {...review} imports={imports} />}
      <Changes {...review} />
      <FileChoices {...review} />
      <Paged items={recipe.headers} first={lastUnsure + 1}>
        {({ key }, header) => <Columns key={key} {...review} header={header} />}
      </Paged>
      <FirstDay {...review} />
      <Findings title={t('csv.preview.skipped')} reasons={SKIP_REASONS} preview={preview} />
      <Findings title={t('csv.preview.leftOut')} reasons={LEFT_OUT_REASONS} preview={preview} />
      <Findings
        title={t('csv.preview.remarks')}
        reasons={REMARKS.filter((reason) => reason !== 'oddDate')}
        preview={preview}
      />
      {!isReplacingUrgent && <Replacing {...review} imports={imports} />}
    </>
  );
}
