import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileDown from 'lucide-react-native/icons/file-down';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { addedBy, addsAnything, type CsvImport, type ImportSummary, useCsvImport } from '@/hooks/csv/use-csv-import';
import { useFormat } from '@/hooks/ui/use-format';
import { addedText } from '@/src/i18n/phrases';
import type { Profile } from '@/src/validators/records';

import { ImportReview } from './ImportReview';
import { LastImport } from './LastImport';
import { WorkProgress } from './WorkProgress';

function Result({ summary, profile }: { summary: ImportSummary; profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const { number } = useFormat();
  const title = t('csv.import.result', { imported: number(summary.imported), skipped: number(summary.skipped) });
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  const body = t('csv.import.resultBody', { file: summary.fileName, name: profile.name });
  return <Notice glyph={CircleCheck} title={title} body={body} />;
}

function Actions({ step, work, chooseFile, confirm, cancel }: CsvImport): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (work) return <WorkProgress work={work} onCancel={cancel} />;
  if (step.name === 'start') return <Button glyph={FileDown} label={t('csv.import.choose')} onPress={chooseFile} />;
  if (step.name === 'done') return <Button label={t('csv.import.showLogs')} onPress={() => router.dismissTo('/')} />;
  if (step.preview.status !== 'ready') return null;
  const added = addedBy(step.preview.plan);
  const label = addsAnything(added)
    ? t('csv.import.action', { readings: addedText(added, format) })
    : t('csv.import.finish');
  return <Button label={label} onPress={confirm} />;
}

export function ImportScreen({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const csv = useCsvImport(profile);
  const { step, work, failure, last } = csv;
  // Beside "0 imported", Undo would seem to be about this file and remove the one before.
  const showsLast = step.name === 'start' || (step.name === 'done' && addsAnything(step.summary));
  const footer = (
    <>
      {failure !== null && step.name !== 'start' && <Banner kind="error" message={failure} />}
      <Actions {...csv} />
    </>
  );
  // Each question, and then the preview, starts at the top of the screen.
  const page = step.name === 'review' && step.preview.status === 'question' ? step.preview.about : step.name;
  return (
    <Screen key={page} title={t('csv.import.title')} footer={footer}>
      {failure !== null && step.name === 'start' && <Banner kind="error" message={failure} />}
      {step.name === 'start' && (
        <Notice glyph={FileDown} title={t('csv.import.heading')} body={t('csv.import.intro', { name: profile.name })} />
      )}
      {step.name === 'review' && <ImportReview review={step} profile={profile} onChoose={csv.choose} />}
      {step.name === 'done' && <Result summary={step.summary} profile={profile} />}
      {showsLast && last && <LastImport last={last} isBusy={work !== null} onUndo={csv.undo} />}
      {step.name !== 'start' && (
        <Button kind="quiet" label={t('csv.import.chooseAnother')} disabled={work !== null} onPress={csv.chooseFile} />
      )}
    </Screen>
  );
}
