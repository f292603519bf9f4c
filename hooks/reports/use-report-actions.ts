import { useRef, useState } from 'react';

import { useAction } from '@/hooks/storage/use-action';
import { useStore } from '@/hooks/storage/use-store';
import type { OutgoingFile } from '@/services/files/types';
import { pdfNeedsPrinting, type ReportJob, startReport } from '@/services/reports/report-job';
import { t } from '@/src/i18n';
import type { Formatter } from '@/src/i18n/formatter';
import { failureText } from '@/src/i18n/phrases';
import type { ChartPicture, Report } from '@/src/reports/report';
import type { Profile } from '@/src/validators/records';

import type { ReportForm } from './use-report-form';

export type ReportAction = 'preview' | 'email' | 'print' | 'share';

/** A report that is waiting for pictures of its charts. */
export interface ChartOrder {
  id: number;
  report: Report;
  format: Formatter;
  deliver(pictures: Promise<ChartPicture[]>): void;
}

export interface ReportActions {
  /** Does nothing while another action runs. */
  run(action: ReportAction): void;
  running: ReportAction | null;
  /** Set while a browser asks how to send a PDF. */
  pdfQuestion: { action: 'email' | 'share'; onChoose(fileFormat: 'pdf' | 'html'): void; onClose(): void } | null;
  /** Of the last action, for as long as the choices and the number of readings are the same. */
  outcome?: { kind: 'info' | 'error'; message: string };
  makeFile(): Promise<OutgoingFile>;
  previewHtml: string | null;
  closePreview(): void;
  chartOrders: readonly ChartOrder[];
}

class ChartsError extends Error {}

export function useReportActions(profile: Profile, { options, count }: ReportForm): ReportActions {
  const store = useStore();
  const [previewHtml, setPreviewHtml] = useState<string | null>(null);
  const [chartOrders, setChartOrders] = useState<ChartOrder[]>([]);
  const [askedFor, setAskedFor] = useState<'email' | 'share' | null>(null);
  const orderCount = useRef(0);
  const choices = JSON.stringify([profile.id, options, count]);

  async function drawCharts(report: Report, format: Formatter): Promise<ChartPicture[]> {
    const id = (orderCount.current += 1);
    try {
      return await new Promise((deliver) => setChartOrders((orders) => [...orders, { id, report, format, deliver }]));
    } catch (cause) {
      throw new ChartsError('The charts could not be captured', { cause });
    } finally {
      setChartOrders((orders) => orders.filter((order) => order.id !== id));
    }
  }

  async function start(chosen?: { fileFormat: 'pdf' | 'html' }): Promise<ReportJob> {
    if (!options) throw new Error('The report form is not valid');
    return startReport({ store, profile, options: { ...options, ...chosen }, drawCharts });
  }

  const task = useAction(
    async ({ action, chosen }: { action: ReportAction; choices: string; chosen?: Parameters<typeof start>[0] }) => {
      const job = await start(chosen);
      return action === 'preview' ? setPreviewHtml(await job.html()) : job[action]();
    },
    {
      showsFailureInline: true,
      describeFailure: (error) => (error instanceof ChartsError ? t('reports.chartsFailed') : failureText(error)),
    },
  );
  const message = task.input?.choices === choices && (task.failure ?? task.result);

  return {
    run(action) {
      const isPrintedToSend =
        pdfNeedsPrinting && options?.fileFormat === 'pdf' && (action === 'email' || action === 'share');
      if (!isPrintedToSend) void task.run({ action, choices });
      else if (!task.isBusy) setAskedFor(action);
    },
    pdfQuestion: askedFor && {
      action: askedFor,
      onChoose(fileFormat) {
        setAskedFor(null);
        void task.run({ action: askedFor, choices, chosen: { fileFormat } });
      },
      onClose: () => setAskedFor(null),
    },
    running: task.isBusy && task.input ? task.input.action : null,
    outcome: message ? { kind: task.failure ? 'error' : 'info', message } : undefined,
    makeFile: async () => (await start()).file(),
    previewHtml,
    closePreview: () => setPreviewHtml(null),
    chartOrders,
  };
}
