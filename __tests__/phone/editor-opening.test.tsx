import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';

import { openStore } from '@/services/storage/open-store';
import { deleteProfile, updateProfile } from '@/src/db/profiles/profiles';

import { openApp, press } from '../support/phone-app';
import { aPill, aReading, PROFILE } from '../support/records';

const EVEN_HIDDEN = { includeHiddenElements: true };
const glucose = () => screen.findByLabelText(/^Glucose/);
const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

async function openWithFormDrawn(records = {}) {
  const store = await openApp({ profiles: [PROFILE], ...records });
  await screen.findByRole('button', { name: 'Add reading' });
  await pass(1000);
  await screen.findByLabelText(/^Glucose/, EVEN_HIDDEN);
  return store;
}

beforeEach(async () => deleteProfile(await openStore(), PROFILE.id));
afterEach(() => jest.restoreAllMocks());

test('a tap shows the form that was drawn ahead, which until then takes no touch, Back press or reader', async () => {
  const listening = jest.spyOn(BackHandler, 'addEventListener');
  await openWithFormDrawn();
  const drawn = screen.getByLabelText(/^Glucose/, EVEN_HIDDEN);
  expect(screen.queryByLabelText(/^Glucose/)).toBeNull();
  const layer = screen.getByTestId('sheet-layer', EVEN_HIDDEN);
  expect(layer.props.pointerEvents).toBe('none');
  // The library starts to listen for Back when it is laid out.
  listening.mockClear();
  act(() => layer.find(({ props }) => props.onLayout).props.onLayout());
  expect(listening.mock.calls.map(([, onBack]) => onBack())).toEqual([false]);

  await press('Add reading');
  expect(screen.getByLabelText(/^Glucose/) === drawn).toBe(true);
  expect(screen.queryByText(/^Pills taken/i)).toBeNull();
  await waitFor(() => expect(screen).toHavePathname('/reading'));
  await press('Close');
  await waitFor(() => expect(screen).toHavePathname('/'));
});

test('a unit, target and pill that changed after it was drawn count at the opening', async () => {
  const store = await openWithFormDrawn();
  await act(() => updateProfile(store, store.profiles.get(PROFILE.id), { glucoseUnit: 'mmol', targetHighMgdl: 500 }));
  await act(() => store.save({ pills: [aPill({ name: 'Zinc' })] }));
  await press('Add reading');
  fireEvent.changeText(await screen.findByLabelText('Glucose (mmol/L)'), '21');
  expect(screen.getByText('In range')).toBeTruthy();
  expect(await screen.findByRole('checkbox', { name: /Zinc/ })).toBeTruthy();
  await press('Save');
  await screen.findByTestId('reading');
  expect(await store.readings.live(PROFILE.id)).toMatchObject([{ glucoseMgdl: expect.closeTo(378.3, 0) }]);
});

test('an editor opened over a draft has a form of its own, and the draft is there afterwards', async () => {
  const reading = aReading('2026-03-14 08:05', { glucoseMgdl: 112 });
  await openWithFormDrawn({ readings: [reading] });
  fireEvent.press(screen.getByTestId('reading'));
  fireEvent.changeText(await glucose(), '113');
  await act(async () => router.push('/reading'));
  expect(await glucose()).toHaveDisplayValue('');
  await act(async () => router.push('/today'));
  expect(screen.queryByLabelText(/^Glucose/)).toBeNull();
  await act(async () => router.back());
  await press('Close');
  await waitFor(() => expect(screen.getByLabelText(/^Glucose/)).toHaveDisplayValue('113'));
});

test('closed before its route has followed, it leaves no route behind', async () => {
  await openWithFormDrawn();
  fireEvent.press(screen.getByRole('button', { name: 'Add reading' }));
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await pass(500);
  expect(screen).toHavePathname('/');
  expect(screen.queryByLabelText(/^Glucose/)).toBeNull();
});
