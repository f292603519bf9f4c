import { useEffect, useMemo, useRef, useState } from 'react';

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
import type { ReadyPreview } from '@/src/db/csv/import';
import {
  addedBy,
  addsAnything,
  type ImportSummary,
  lastImportKey,
  undoLastImport,
  undoRecordOf,
} from '@/src/db/csv/undo';
import type { CsvText } from '@/src/domain/csv/decode';
import { MAX_FILE_BYTES, UnusableFileError } from '@/src/domain/csv/file-limits';
import { stageOf } from '@/src/domain/csv/pace';
import type { Choices, Question } from '@/src/domain/csv/read-file';
import { t } from '@/src/i18n';
import { addedText, failureText } from '@/src/i18n/phrases';
import type { Profile } from '@/src/validators/records';

export { addedBy, addsAnything };
export type { ImportSummary, ReadyPreview };

export interface Review {
  name: 'review';
  file: { name: string; texts: CsvText[] };
  choices: Choices;
  preview: Question | ReadyPreview;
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
  /** The import that Undo would remove. */
  last: ImportSummary | null;
  chooseFile(): void;
  choose(choices: Choices): void;
  confirm(): void;
  cancel(): void;
  undo(): void;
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
  const lastKey = useMemo(() => lastImportKey(profile.id), [profile.id]);
  const last = useStoreValue(({ device }) => device.get(lastKey));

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

  async function review(file: Review['file'], choices: Choices, pace: Pacer['pace']): Promise<Review> {
    const { previewImport } = await loadImporter();
    const preview = await previewImport(store, profile, file.texts, choices, { zone: deviceZone, pace });
    return { name: 'review', file, choices, preview };
  }

  async function chooseFile(): Promise<void> {
    const picked = await pickFile(MAX_FILE_BYTES);
    if (!picked) return;
    setStep(START);
    await run('reading', async ({ pace }) => {
      const texts = await (await loadImporter()).textsOfFile(picked, language, stageOf(pace, 0, 0.1));
      return review({ name: picked.name, texts }, {}, stageOf(pace, 0.1, 1));
    });
  }

  return {
    step,
    work,
    failure: action.failure,
    last,
    chooseFile: () => void chooseFile().catch(showFailure),
    choose(changed) {
      if (step.name !== 'review') return;
      const choices = { ...step.choices, ...changed, columns: { ...step.choices.columns, ...changed.columns } };
      void run('reading', ({ pace }) => review(step.file, choices, pace));
    },
    confirm() {
      if (step.name !== 'review' || step.preview.status !== 'ready') return;
      const { preview, file } = step;
      void run('storing', async ({ pace, isCancelled }) => {
        // An unreadable record could undo nothing, and must not stop this import.
        const earlier = await undoRecordOf(store, profile.id).catch(() => undefined);
        const summary = await (await loadImporter()).storeImport(store, preview, file.name, { zone: deviceZone, pace });
        if (!isCancelled() || !addsAnything(summary)) return { name: 'done', summary };
        // The last write cannot be stopped, so a Cancel that came during it takes the import back.
        const undoing = createPacer((done) => setWork({ task: 'undoing', done }));
        await undoLastImport(store, profile.id, undoing.pace, earlier);
        throw new Cancelled();
      });
    },
    cancel: () => running.current?.cancel(),
    undo: () =>
      void run('undoing', async ({ pace }) => {
        const removed = await undoLastImport(store, profile.id, pace);
        const counts = { readings: addedText(removed, format), kept: format.number(removed.kept) };
        const stays = removed.kept > 0;
        show({ message: t(stays ? 'csv.last.undoneAndKept' : 'csv.last.undone', counts), stays });
        return START;
      }),
  };
}
