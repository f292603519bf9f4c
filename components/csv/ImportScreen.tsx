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
import { Text } from '@/components/ui/Text';
import { type CsvImport, type ImportSummary, useCsvImport } from '@/hooks/csv/use-csv-import';
import { useFormat } from '@/hooks/ui/use-format';
import type { Profile } from '@/src/validators/records';

import { EarlierImports } from './EarlierImports';
import { ImportReview } from './ImportReview';
import { WorkProgress } from './WorkProgress';

function Result({ summary, profile }: { summary: ImportSummary; profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { readings, doses, entries, changed } = summary.counts;
  const figures = {
    imported: number(readings + doses + entries),
    changed: number(changed),
    skipped: number(summary.skipped),
  };
  const title = t(changed > 0 ? 'csv.import.resultWithChanges' : 'csv.import.result', figures);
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
  const { counts, unsure, choices } = step.preview;
  const { readings, doses, entries, changed } = counts;
  const isOnlyReadings = doses + entries + changed === 0 && !choices.replaces?.length;
  const ofReadings =
    readings > 0
      ? t('csv.import.readings', { count: readings, shown: format.number(readings) })
      : t('csv.import.finish');
  return (
    <>
      {unsure.length > 0 && (
        <Text variant="small" tone="high" role="status" className="text-center font-bold">
          {t('csv.import.confirmFirst')}
        </Text>
      )}
      <Button
        label={isOnlyReadings && unsure.length === 0 ? ofReadings : t('csv.import.action')}
        disabled={unsure.length > 0}
        onPress={confirm}
      />
    </>
  );
}

export function ImportScreen({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const csv = useCsvImport(profile);
  const { step, work, failure, imports } = csv;
  const footer = (
    <>
      {failure !== null && step.name !== 'start' && <Banner kind="error" message={failure} />}
      <Actions {...csv} />
    </>
  );
  return (
    <Screen key={step.name} title={t('csv.import.title')} footer={footer}>
      {failure !== null && step.name === 'start' && <Banner kind="error" message={failure} />}
      {step.name === 'start' && (
        <Notice glyph={FileDown} title={t('csv.import.heading')} body={t('csv.import.intro', { name: profile.name })} />
      )}
      {step.name === 'review' && (
        <ImportReview
          fileName={step.fileName}
          preview={step.preview}
          imports={imports}
          profile={profile}
          onChoose={csv.choose}
        />
      )}
      {step.name === 'done' && <Result summary={step.summary} profile={profile} />}
      {step.name !== 'review' && <EarlierImports imports={imports} isBusy={work !== null} onUndo={csv.undo} />}
      {step.name !== 'start' && (
        <Button kind="quiet" label={t('csv.import.chooseAnother')} disabled={work !== null} onPress={csv.chooseFile} />
      )}
    </Screen>
  );
}
