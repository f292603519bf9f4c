import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { addListener, setItems } from 'expo-quick-actions';
import { router } from 'expo-router';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { Lock } from '@/services/lock/lock';
import { deviceSystem } from '@/services/reminders/device-system';
import { secrets } from '@/services/secrets';
import { HOUR_MS, runtimeZone, wallTimeAt } from '@/src/domain/time/wall-clock';

import { setAppState } from '../support/app-state';
import { phone } from '../support/fake-notifications';
import { openApp, press } from '../support/phone-app';
import { aPill, aReading, aReminder, PROFILE } from '../support/records';

jest.mock('expo-quick-actions', () => ({
  initial: { id: 'add', title: 'Add reading' },
  setItems: jest.fn(async () => undefined),
  addListener: jest.fn(() => ({ remove: () => undefined })),
}));

const RECORDS = { profiles: [PROFILE], readings: [aReading('2026-03-14 08:05', { glucoseMgdl: 143 })] };
const pressAction = (id: string) => act(async () => jest.mocked(addListener).mock.lastCall![0]({ id, title: id }));
const glucoseField = () => screen.findByLabelText('Glucose (mg/dL)');

async function enter(code: string) {
  for (const digit of code) await press(digit);
  await waitFor(() => expect(screen.queryByText(/^Enter your/)).toBeNull());
}

async function leaveFor(seconds: number) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + seconds * 1000);
  await setAppState('active');
}

// These run in order, as one life of the app.
test('a cold start by quick action shows nothing until the unlock, then opens the editor', async () => {
  const earlierLaunch = new Lock(secrets);
  await earlierLaunch.load();
  await earlierLaunch.createPasscode('2468');
  await openApp(RECORDS);

  await screen.findByText('Enter your passcode');
  await screen.findByLabelText(/^143/, { includeHiddenElements: true });
  expect(screen.queryByLabelText(/^143/)).toBeNull();
  expect(screen).toHavePathname('/');
  expect(Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync).toHaveBeenCalled();
  expect(authenticateAsync).not.toHaveBeenCalled();
  expect(jest.mocked(setItems).mock.lastCall![0]).toMatchObject([{ title: 'Add reading' }, { title: 'Charts' }]);

  await enter('2468');
  expect(await glucoseField()).toBeTruthy();
});

test('the launch action is not replayed, and a warm one waits for the unlock', async () => {
  await openApp(RECORDS);
  await screen.findByRole('button', { name: /^143/ });
  expect(screen).toHavePathname('/');

  await leaveFor(90);
  await pressAction('charts');
  expect(screen).toHavePathname('/');
  await enter('2468');
  expect(screen).toHavePathname('/charts');

  act(() => router.push('/settings/lock'));
  await screen.findByText('Ask for a passcode');
  await pressAction('charts');
  expect(screen).toHavePathname('/charts');
  expect(screen.queryByText('Ask for a passcode', { includeHiddenElements: true })).toBeNull();
});

test('a tapped measure reminder waits for the unlock', async () => {
  await openApp({ ...RECORDS, reminders: [aReminder()] });
  await screen.findByRole('button', { name: /^143/ });
  await leaveFor(90);
  const [{ request, at }] = [...phone.pending.values()].sort((a, b) => a.at - b.at);
  await act(async () => phone.deliver(at));
  await act(async () => phone.respond(request.identifier));
  expect(screen).toHavePathname('/');
  await enter('2468');
  expect(await glucoseField()).toBeTruthy();
});

test('Taken is stored while the app is locked, and is told only after the unlock', async () => {
  const pill = aPill({ name: 'Zinc', dose: '' });
  const store = await openApp({ ...RECORDS, pills: [pill] });
  await screen.findByRole('button', { name: /^143/ });
  await leaveFor(90);
  const due = {
    sourceId: pill.id,
    profileId: PROFILE.id,
    type: 'medicine',
    name: 'Zinc',
    dose: '',
    wallTime: Math.floor(wallTimeAt(Date.now(), runtimeZone) / HOUR_MS) * HOUR_MS,
  };
  await deviceSystem.arm({ id: 'dose', at: Date.now() + 5000, title: '', body: '', due: [due] });
  await act(async () => phone.deliver(Date.now() + 5000));
  await act(async () => phone.respond('dose', 'taken'));
  await waitFor(async () => expect(await store.doses.live(PROFILE.id)).toMatchObject([{ answer: 'taken' }]));
  expect(screen.queryByText('Zinc taken')).toBeNull();
  await enter('2468');
  expect(await screen.findByText('Zinc taken')).toBeTruthy();
});

test('a draft survives the lock and both quick actions', async () => {
  await openApp(RECORDS, '/reading');
  fireEvent.changeText(await glucoseField(), '177');
  await leaveFor(60);
  expect(screen.queryByLabelText('Glucose (mg/dL)')).toBeNull();
  await pressAction('add');
  await enter('2468');
  expect(await glucoseField()).toHaveDisplayValue('177');

  await pressAction('charts');
  await press('Keep editing');
  expect(await glucoseField()).toHaveDisplayValue('177');
});

test('Add reading does not go on with an editor that was left open for a past day', async () => {
  await openApp(RECORDS, '/reading?date=2026-03-10&period=bedtime');
  await screen.findByTestId('paper-cell');
  await pressAction('add');
  await glucoseField();
  expect(screen.queryByTestId('paper-cell')).toBeNull();
});

test('a system prompt covers the app without locking it, however long it stays', async () => {
  await openApp(RECORDS);
  await screen.findByRole('button', { name: /^143/ });
  await setAppState('inactive');
  expect(screen.getByTestId('cover')).toBeTruthy();
  jest.setSystemTime(Date.now() + 600_000);
  await setAppState('active');
  expect([screen.queryByTestId('cover'), screen.queryByText('Enter your passcode')]).toEqual([null, null]);
});

test('a fingerprint, once allowed with the passcode, unlocks; a cancelled one does not', async () => {
  await openApp(RECORDS, '/settings/lock');
  jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: true });
  fireEvent.press(await screen.findByRole('switch', { name: 'Unlock with fingerprint or face' }));
  await enter('2468');

  await leaveFor(90);
  await setAppState('inactive');
  await setAppState('active');
  expect(authenticateAsync).toHaveBeenCalledTimes(2);
  expect(authenticateAsync).toHaveBeenLastCalledWith(expect.objectContaining({ disableDeviceFallback: true }));

  jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: true });
  await press('Unlock with fingerprint or face');
  expect(await screen.findByRole('switch', { name: 'Unlock with fingerprint or face' })).toBeChecked();
});
