import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { madeUpReadings } from '@/scripts/made-up-readings';

import { openApp } from '../support/phone-app';
import { PROFILE } from '../support/records';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const readings = madeUpReadings({ profileId: PROFILE.id, count: 20 });
const rendered = () => new File(Paths.cache, 'rendered.pdf');
const outgoing = () => new Directory(Paths.cache, 'outgoing').list().map(({ name }) => name);
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const choose = (name: string) => fireEvent.press(screen.getByRole('radio', { name }));
const untilIdle = () => waitFor(() => expect(screen.queryByRole('button', { busy: true })).toBeNull());

async function openReports({ charts }: { charts: boolean }) {
  await openApp({ profiles: [PROFILE], readings }, '/reports');
  await screen.findByText('20 readings in this range');
  // The last test's choices are remembered.
  choose('PDF');
  const other = screen.queryByRole('switch', { name: 'Include charts', checked: !charts });
  if (other) fireEvent.press(other);
}

async function layOutCharts() {
  const stage = await screen.findByTestId('chart-stage', { includeHiddenElements: true });
  fireEvent(stage, 'layout', { nativeEvent: { layout: { width: 960, height: 1000 } } });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(isAvailableAsync).mockResolvedValue(true);
  jest.mocked(captureRef).mockResolvedValue('data:image/png;base64,AAAA');
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    rendered().create();
    rendered().write(`%PDF ${options?.html}`);
    return { uri: rendered().uri, numberOfPages: 1 };
  });
});

test('Send by e-mail attaches one named PDF with the charts, even after a double tap', async () => {
  await openReports({ charts: true });
  press('Send by e-mail');
  press('Send by e-mail');
  await layOutCharts();
  await untilIdle();

  expect(composeAsync).toHaveBeenCalledTimes(1);
  const [{ subject, attachments }] = jest.mocked(composeAsync).mock.calls[0];
  expect(subject).toMatch(/^Glucose report, Sample, /);
  expect(attachments).toEqual([expect.stringMatching(/^file:.*\/glucose-Sample-[\d-]+-to-[\d-]+\.pdf$/)]);
  const content = await new File(attachments![0]).text();
  expect(content).toMatch(/^%PDF <!doctype html>/);
  expect(content.match(/ src="data:image\/png;base64,AAAA"/g)).toHaveLength(5);
  expect(rendered().exists).toBe(false);
  expect(screen.queryByTestId('chart-stage', { includeHiddenElements: true })).toBeNull();
});

test('no text in a chart’s picture follows the phone’s text size', async () => {
  await openReports({ charts: true });
  press('Preview');
  const stage = await screen.findByTestId('chart-stage', { includeHiddenElements: true });
  const texts = within(stage).getAllByText(/./, { includeHiddenElements: true });
  // A text within a text inherits the setting.
  const scales = (node) => node === null || (node.props.allowFontScaling ?? scales(node.parent));
  expect(new Set(texts.map(scales))).toEqual(new Set([false]));
  await layOutCharts();
  await untilIdle();
});

test('with no mail account the share sheet opens, and only the last file is kept', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(false);
  await openReports({ charts: false });
  choose('HTML');
  press('Share');
  await untilIdle();
  choose('CSV');
  press('Send by e-mail');

  expect(await screen.findByText(/No mail app/)).toBeTruthy();
  expect(composeAsync).not.toHaveBeenCalled();
  expect(jest.mocked(shareAsync).mock.calls.map(([, options]) => options?.mimeType)).toEqual(['text/html', 'text/csv']);
  expect(outgoing()).toEqual([expect.stringMatching(/\.csv$/)]);
});

test('closing the print dialog is no failure, but a failed print is', async () => {
  await openReports({ charts: false });
  jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
  press('Print');
  await untilIdle();
  expect(printAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: expect.stringContaining('Statistics'), width: 612 }),
  );
  expect(screen.getByText('20 readings in this range')).toBeTruthy();

  jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINTING_JOB_FAILED' });
  press('Print');
  expect(await screen.findByText('That did not work. Please try again.')).toBeTruthy();
});

test('charts that cannot be captured stop the report with advice, and the next try works', async () => {
  await openReports({ charts: true });
  jest.mocked(captureRef).mockRejectedValueOnce(new Error('Out of memory'));
  press('Preview');
  await layOutCharts();
  expect(await screen.findByText(/The charts could not be drawn/)).toBeTruthy();

  press('Preview');
  await layOutCharts();
  const { props } = await screen.findByLabelText('Glucose report');
  expect(props).toMatchObject({ javaScriptEnabled: false, source: { html: expect.stringContaining('<img') } });
});
