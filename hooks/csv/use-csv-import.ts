import { useEffect, useRef, useState } from 'react';

import { useAction } from '@/hooks/storage/use-action';
import { useStore, useStoreValue } from '@/hooks/storage/use-store';
import { useFormat } from '@/hooks/ui/use-format';
import { useToast } from '@/hooks/ui/use-toast';
import { loadImporter } from '@/services/csv/load-importer';
import { Cancelled, createPacer, type Pacer } from '@/services/csv/pacer';
import { problemText } from '@/services/csv/problem-text';
import { pickFile } from '@/services/files/pick-file';
import { language } from '@/services/locale';
import { deviceZone } from '@/services/time-zone';
import type { Choices, ImportSummary, Preview } from '@/src/db/csv/import';
import { type ListedImport, listImports, totalOf } from '@/src/db/csv/imports';
import { MAX_FILE_BYTES, UnusableFileError } from '@/src/domain/csv/file/limits';
import type { OpenedFile } from '@/src/domain/csv/file/open';
import { stageOf } from '@/src/domain/csv/pace';
import { withAnswers } from '@/src/domain/csv/recipe';
import { t } from '@/src/i18n';
import { failureText } from '@/src/i18n/phrases';
import type { Profile } from '@/src/validators/records';

export type { ImportSummary, ListedImport, Preview };

export interface ReviewProps {
  preview: Preview;
  profile: Profile;
  onChoose(choices: Choices): void;
}

interface Review {
  name: 'review';
  fileName: string;
  preview: Preview;
}

export type ImportStep = { name: 'start' } | Review | { name: 'done'; summary: ImportSummary };

export interface Work {
  task: 'reading' | 'storing' | 'undoing';
  done: number;
}

export interface CsvImport {
  step: ImportStep;
  work: Work | null;
  failure: string | null;
  imports: ListedImport[];
  chooseFile(): void;
  choose(choices: Choices): void;
  confirm(): void;
  cancel(): void;
  undo(importId: string): void;
}

type Job = (pacer: Pacer) => Promise<ImportStep>;

const START = { name: 'start' } as const;

export function useCsvImport(profile: Profile): CsvImport {
  const store = useStore();
  const format = useFormat();
  const { show, showFailure } = useToast();
  const [step, setStep] = useState<ImportStep>(START);
  const [work, setWork] = useState<Work | null>(null);
  const running = useRef<Pacer | null>(null);
  // Draws the list again when it changes, here or by sync.
  useStoreValue(({ imports }) => imports.version);

  // Leaving the screen cancels.
  useEffect(() => () => running.current?.cancel(), []);

  const action = useAction((start: () => Promise<void>) => start(), {
    showsFailureInline: true,
    describeFailure: (error) => (error instanceof UnusableFileError ? problemText(error) : failureText(error)),
  });

  /** When a job fails or is cancelled, the screen stays on the step it was on. */
  async function paced(task: Work['task'], job: Job): Promise<void> {
    running.current = createPacer((done) => setWork({ task, done }));
    setWork({ task, done: 0 });
    try {
      setStep(await job(running.current));
    } catch (error) {
      if (!(error instanceof Cancelled)) throw error;
      show({ message: t('csv.import.cancelled') });
    } finally {
      running.current = null;
      setWork(null);
    }
  }
  const run = (task: Work['task'], job: Job): Promise<boolean> => action.run(() => paced(task, job));

  async function review(fileName: string, file: OpenedFile, choices: Choices, pace: Pacer['pace']): Promise<Review> {
    const { previewImport } = await loadImporter();
    return {
      name: 'review',
      fileName,
      preview: await previewImport(store, profile, file, choices, { zone: deviceZone, pace }),
    };
  }

  async function chooseFile(): Promise<void> {
    const picked = await pickFile(MAX_FILE_BYTES);
    if (!picked) return;
    setStep(START);
    await run('reading', async ({ pace }) => {
      const file = await (await loadImporter()).openPicked(picked, language, stageOf(pace, 0, 0.5));
      return review(picked.name, file, {}, stageOf(pace, 0.5, 1));
    });
  }

  return {
    step,
    work,
    failure: action.failure,
    imports: listImports(store, profile.id),
    chooseFile: () => void chooseFile().catch(showFailure),
    choose(changed) {
      if (step.name !== 'review') return;
      const { file, choices } = step.preview;
      void run('reading', ({ pace }) => review(step.fileName, file, withAnswers(choices, changed), pace));
    },
    confirm() {
      if (step.name !== 'review' || step.preview.unsure.length > 0) return;
      void run('storing', async ({ pace, isCancelled }) => {
        const { storeImport, undoImport } = await loadImporter();
        const summary = await storeImport(store, step.preview, step.fileName, { zone: deviceZone, pace });
        if (!isCancelled() || totalOf(summary.counts) === 0 || summary.hasReplaced) return { name: 'done', summary };
        // The last write cannot be stopped, so a Cancel that came during it takes the import back.
        await undoImport(store, profile.id, summary.id, createPacer((done) => setWork({ task: 'undoing', done })).pace);
        throw new Cancelled();
      });
    },
    cancel: () => running.current?.cancel(),
    undo: (importId) =>
      void run('undoing', async ({ pace }) => {
        const { removed, restored, kept } = await (await loadImporter()).undoImport(store, profile.id, importId, pace);
        const counts = {
          removed: format.number(removed),
          restored: format.number(restored),
          kept: format.number(kept),
        };
        show({
          message: t(`csv.earlier.${kept > 0 ? 'kept' : restored > 0 ? 'restored' : 'undone'}`, counts),
          stays: kept > 0,
        });
        return START;
      }),
  };
}
