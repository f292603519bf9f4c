import { useRef, useState } from 'react';

import type { OutgoingFile } from '@/services/files/types';
import { type ReportJob, startReport } from '@/services/reports/report-job';
import { t } from '@/src/i18n';
import { failureText } from '@/src/i18n/phrases';
import type { ChartPicture, Report } from '@/src/report/report';
import type { Profile } from '@/src/validators/records';
import type { ReportOptions } from '@/src/validators/report-form';

import { useStore } from './use-store';

export type ReportAction = 'preview' | 'email' | 'print' | 'share';

/** A report that is waiting for pictures of its charts. */
export interface ChartOrder {
  id: number;
  report: Report;
  deliver(pictures: Promise<ChartPicture[]>): void;
}

export interface ReportActions {
  /** Does nothing while another action runs. */
  run(action: ReportAction): void;
  running: ReportAction | null;
  /** Of the last action, for as long as the choices are the same. */
  outcome?: { kind: 'info' | 'error'; message: string };
  makeFile(): Promise<OutgoingFile>;
  previewHtml: string | null;
  closePreview(): void;
  chartOrders: readonly ChartOrder[];
}

class ChartsError extends Error {}

export function useReportActions(profile: Profile, options: ReportOptions | undefined): ReportActions {
  const store = useStore();
  const [running, setRunning] = useState<ReportAction | null>(null);
  const [last, setLast] = useState<{ choices: string; outcome: ReportActions['outcome'] }>();
  const [previewHtml, setPreviewHtml] = useState<string | null>(null);
  const [chartOrders, setChartOrders] = useState<ChartOrder[]>([]);
  const orderCount = useRef(0);
  // State would be a render late for the second tap of a double tap.
  const isRunning = useRef(false);
  const choices = JSON.stringify([profile.id, options]);

  async function drawCharts(report: Report): Promise<ChartPicture[]> {
    const id = (orderCount.current += 1);
    try {
      return await new Promise((deliver) => setChartOrders((orders) => [...orders, { id, report, deliver }]));
    } catch (cause) {
      throw new ChartsError('The charts could not be captured', { cause });
    } finally {
      setChartOrders((orders) => orders.filter((order) => order.id !== id));
    }
  }

  async function start(): Promise<ReportJob> {
    if (!options) throw new Error('The report form is not valid');
    return startReport({ store, profile, options, drawCharts });
  }

  async function run(action: ReportAction): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setRunning(action);
    setLast(undefined);
    try {
      const job = await start();
      if (action === 'preview') return setPreviewHtml(await job.html());
      const message = await job[action]();
      if (message) setLast({ choices, outcome: { kind: 'info', message } });
    } catch (error) {
      const message = error instanceof ChartsError ? t('reports.chartsFailed') : failureText(error);
      setLast({ choices, outcome: { kind: 'error', message } });
    } finally {
      isRunning.current = false;
      setRunning(null);
    }
  }

  return {
    run: (action) => void run(action),
    running,
    outcome: last?.choices === choices ? last.outcome : undefined,
    makeFile: async () => (await start()).file(),
    previewHtml,
    closePreview: () => setPreviewHtml(null),
    chartOrders,
  };
}
