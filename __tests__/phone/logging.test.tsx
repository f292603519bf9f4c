import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { ScrollView as SheetScrollView } from 'react-native-actions-sheet';

import { openStore } from '@/services/storage/open-store';
import { deleteProfile, updateProfile } from '@/src/db/profiles/profiles';

import { openApp } from '../support/phone-app';
import { aReading, PROFILE } from '../support/records';

beforeEach(async () => deleteProfile(await openStore(), PROFILE.id));

test('a reading is added through the sheet and appears in the log', async () => {
  const store = await openApp({ profiles: [PROFILE] });
  fireEvent.press(await screen.findByRole('button', { name: 'Add reading' }));
  fireEvent.changeText(await screen.findByLabelText('Glucose (mg/dL)'), '126');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('button', { name: /^126 mg\/dL, In range/ })).toBeTruthy();
  expect(await store.readings.live(PROFILE.id)).toMatchObject([{ glucoseMgdl: 126, source: 'manual' }]);
});

test("the editor's fields are in the sheet's own scroll view, the only one that its pan lets scroll", async () => {
  await openApp({ profiles: [PROFILE] }, '/reading');
  await screen.findByLabelText(/^Note/);
  expect(within(screen.UNSAFE_getByType(SheetScrollView)).getByLabelText(/^Note/)).toBeTruthy();
});

test('a tap that opens the editor is covered for a moment', async () => {
  await openApp({ profiles: [PROFILE] });
  const add = await screen.findByRole('button', { name: 'Add reading' });
  fireEvent(add, 'touchStart', { nativeEvent: { pageX: 180, pageY: 600 } });
  fireEvent.press(add);
  const shield = () => screen.queryByTestId('tap-shield', { includeHiddenElements: true });
  expect(shield()).toHaveStyle({ position: 'absolute', left: 148, top: 568, width: 64, height: 64 });
  await act(() => jest.advanceTimersByTimeAsync(450));
  expect(shield()).toBeNull();
});

test('a renamed profile keeps the unit that was changed while its editor was open', async () => {
  const store = await openApp({ profiles: [PROFILE] }, `/profiles/edit?id=${PROFILE.id}`);
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Renamed');
  await act(() => updateProfile(store, store.profiles.get(PROFILE.id), { glucoseUnit: 'mmol' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() => expect(store.profiles.get(PROFILE.id)).toMatchObject({ name: 'Renamed', glucoseUnit: 'mmol' }));
});

test('a swipe uncovers Delete, which removes the reading', async () => {
  const store = await openApp({ profiles: [PROFILE], readings: [aReading('2026-03-14 08:05')] });
  await screen.findByTestId('reading');
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  // Swipeable opens by measuring, which Jest cannot do. The browser tests make the gesture itself.
  fireEvent(screen.getByTestId('reading'), 'swipeableOpenStartDrag');
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('No readings yet')).toBeTruthy();
  expect(await store.readings.live(PROFILE.id)).toEqual([]);
});

test('opening a search result puts the keyboard away', async () => {
  await openApp({ profiles: [PROFILE], readings: [aReading('2026-03-14 08:05')] }, '/find');
  const result = await screen.findByTestId('reading');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  dismiss.mockImplementationOnce(() => expect(screen.queryByText('Edit reading')).toBeNull());
  fireEvent.press(result);
  expect(dismiss).toHaveBeenCalled();
  await screen.findByText('Edit reading');
});
