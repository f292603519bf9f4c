import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { AppState, Linking, Platform } from 'react-native';

import { madeUpProfile } from '@/scripts/made-up-readings';

import { phone } from '../support/fake-notifications';
import { openApp } from '../support/phone-app';
import { aReminder, PROFILE } from '../support/records';

const RELATIVE = madeUpProfile({ name: 'Ana' }, 2);
const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));
const returnToApp = () =>
  act(async () =>
    AppState.addEventListener.mock.calls.forEach(([name, listener]) => name === 'change' && listener('active')),
  );

jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.OS === 'android' ? 34 : '18.0');
beforeEach(() => {
  phone.reset();
  AppState.addEventListener.mockClear();
});

test('permission is asked at the first reminder; a refusal shows the banner, which goes once allowed', async () => {
  Object.assign(phone, { permission: { granted: false, canAskAgain: true }, willAllow: false });
  await openApp({ profiles: [PROFILE] }, '/reminders');
  await press('Add reminder');
  expect(phone.prompts).toBe(0);
  await press('Save');
  await press('Open Settings');
  expect(phone.prompts).toBe(1);
  expect(Linking.openSettings).toHaveBeenCalled();

  phone.permission = { granted: true, canAskAgain: true };
  await returnToApp();
  await waitFor(() => expect(phone.pending.size).toBe(60));
  if (Platform.OS === 'android') {
    await press('Allow exact alarms');
    expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', expect.anything());
  }
  expect(await screen.findByText(/^Scheduled through/)).toBeTruthy();
});

test('a failure to schedule shows on Logs', async () => {
  phone.beforeCall = (name) => name === 'schedule' && Promise.reject(new Error('refused'));
  await openApp({ reminders: [aReminder()] });
  expect(await screen.findByText(/could not be scheduled/)).toBeTruthy();
});

test('a measure reminder that launches the app opens the editor for its person', async () => {
  const reminder = aReminder({ profileId: RELATIVE.id });
  phone.respond(`${reminder.id}@1`);
  await openApp({ profiles: [RELATIVE], reminders: [reminder] });
  expect(await screen.findByText('For Ana')).toBeTruthy();
  expect(phone.lastResponse).toBeNull();
});

test('the Snooze button that launches the app sets a snooze', async () => {
  const reminder = aReminder();
  phone.respond(`${reminder.id}@1`, 'snooze');
  await openApp({ reminders: [reminder] });
  await screen.findByText('Snoozed for 10 minutes');
  expect([...phone.pending.keys()].filter((id) => id.startsWith(`${reminder.id}@snooze`))).toHaveLength(1);
});
