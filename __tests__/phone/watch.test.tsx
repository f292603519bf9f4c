import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import * as session from 'react-native-watch-connectivity';

import entry from '@/targets/watch/examples/entry.json';
import receipt from '@/targets/watch/examples/receipt.json';

import { openApp } from '../support/phone-app';
import { PROFILE } from '../support/records';

const { watchEvents, getIsWatchAppInstalled, transferUserInfo, updateApplicationContext } = jest.mocked(session);
const emit = (event: string, payload: unknown) =>
  act(async () => watchEvents.addListener.mock.calls.find(([name]) => name === event)![1](payload));
const lastSnapshot = () => JSON.parse(updateApplicationContext.mock.lastCall![0].json);

test('an iPhone stores and answers the watch’s entry and keeps the watch up to date; Android leaves it alone', async () => {
  const store = await openApp({ profiles: [{ ...PROFILE, id: entry.profileId }] });
  await screen.findByText('No readings yet');
  expect(updateApplicationContext).not.toHaveBeenCalled();
  if (Platform.OS === 'android') return expect(watchEvents.addListener).not.toHaveBeenCalled();

  getIsWatchAppInstalled.mockResolvedValue(true);
  await emit('installed', true);
  await waitFor(() => expect(lastSnapshot().readings).toEqual([]));

  const payload = { json: JSON.stringify(entry) };
  await emit('message', payload);
  await emit('user-info', [payload, { other: 1 }]);
  await screen.findByRole('button', { name: /^101 mg\/dL/ });
  await waitFor(() => expect(lastSnapshot().readings).toMatchObject([{ value: '101 mg/dL' }]));
  expect(transferUserInfo.mock.calls.map(([{ json }]) => JSON.parse(json))).toEqual([receipt, receipt]);
  expect(await store.readings.live(entry.profileId)).toHaveLength(1);
});
