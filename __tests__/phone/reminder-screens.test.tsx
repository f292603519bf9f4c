import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { AndroidImportance } from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';

import { madeUpProfile } from '@/scripts/made-up-readings';
import { answerDue } from '@/services/reminders/answers';
import { deviceSystem } from '@/services/reminders/device-system';
import { openStore } from '@/services/storage/open-store';
import { currentToast } from '@/services/ui/toasts';
import { medicineById } from '@/src/db/medicines/medicines';
import { addPill } from '@/src/db/medicines/pills';
import { dueItemAt } from '@/src/domain/medicines/timetable';
import { HOUR_MS, MINUTE_MS, runtimeZone, wallTimeAt } from '@/src/domain/time/wall-clock';

import { phone } from '../support/fake-notifications';
import { openApp, press } from '../support/phone-app';
import { aPill, aReading, aReminder, PROFILE } from '../support/records';

const RELATIVE = madeUpProfile({ name: 'Ana' }, 2);
const returnToApp = () =>
  act(async () =>
    AppState.addEventListener.mock.calls.forEach(([name, listener]) => name === 'change' && listener('active')),
  );

/** Shows a notification, and presses it or one of its buttons while the app is closed. */
async function pressOn({ id: sourceId, profileId, type, title: name, dose = '', varies = false }, button?: string) {
  const wallTime = Math.floor(wallTimeAt(Date.now(), runtimeZone) / HOUR_MS) * HOUR_MS;
  const due = [{ sourceId, profileId, name, dose, wallTime, type, ...(varies && { asksAmount: true }) }];
  await deviceSystem.arm({ id: sourceId, at: Date.now() + HOUR_MS, title: name, body: '', due });
  phone.deliver(Infinity);
  phone.respond(sourceId, button);
}

jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.OS === 'android' ? 34 : '18.0');
beforeEach(() => {
  phone.reset();
  currentToast.set(null);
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
    await act(async () => undefined);
    // That was a refusal, so the warning stays.
    startActivityAsync.mockResolvedValueOnce({ resultCode: -1 });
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
  await pressOn(reminder);
  await openApp({ profiles: [RELATIVE], reminders: [reminder] });
  expect(await screen.findByText('For Ana')).toBeTruthy();
  // Ana takes no medicine.
  expect(screen.queryByText('Pills taken')).toBeNull();
  expect(phone.lastResponse).toBeNull();
});

test('a switched-off Android channel shows the banner on Pills', async () => {
  phone.channels.set('reminders', AndroidImportance.NONE);
  await openApp({ pills: [aPill({ times: ['08:00'] })] }, '/pills');
  await waitFor(() => expect(phone.pending.size).toBe(60));
  await returnToApp();
  expect(screen.queryAllByText(/switched off or set to silent/).length > 0).toBe(Platform.OS === 'android');
});

async function pressWhileClosed(button: string, fields = {}) {
  const pill = aPill(fields);
  const store = await openStore();
  await store.save({ pills: [pill] });
  await pressOn({ ...pill, type: 'medicine', title: pill.name }, button);
  return async () => (await store.doses.live(pill.profileId)).filter(({ pillId }) => pillId === pill.id);
}

test('Taken on an amount that varies asks for the number', async () => {
  const stored = await pressWhileClosed('taken', { name: 'Humalog', dose: '', varies: true, isInsulin: true });
  await openApp({});
  fireEvent.changeText(await screen.findByLabelText('Amount (units)'), '6,5');
  expect(await stored()).toEqual([]);
  await press('Save');
  await waitFor(async () => expect(await stored()).toMatchObject([{ answer: 'taken', amount: 6.5 }]));
});

test('Skip that launches the app records the dose, with Undo', async () => {
  const stored = await pressWhileClosed('skip');
  await openApp({});
  await screen.findByText(/Metformin 500 mg skipped$/);
  expect(await stored()).toMatchObject([{ answer: 'skipped', name: 'Metformin', dose: '500 mg' }]);
  expect([phone.lastResponse, phone.presented.size]).toEqual([null, 0]);
  await press('Undo');
  await waitFor(async () => expect(await stored()).toEqual([]));
});

test('Taken that cannot be stored is shown, keeps its notification, and can be tried again', async () => {
  const stored = await pressWhileClosed('taken');
  const fullDisk = jest.spyOn((await openStore()).disk, 'write').mockRejectedValue(new Error('disk full'));
  await openApp({});
  await screen.findByLabelText('Dismiss');
  expect([await stored(), phone.presented.size, phone.lastResponse?.actionIdentifier]).toEqual([[], 1, 'taken']);
  fullDisk.mockRestore();
  await act(async () => currentToast.get().action.run());
  await waitFor(async () => expect(await stored()).toMatchObject([{ answer: 'taken' }]));
});

test('the Snooze button that launches the app sets a snooze', async () => {
  const reminder = aReminder();
  await pressOn(reminder, 'snooze');
  await openApp({ reminders: [reminder] });
  await screen.findByText('Snoozed for 10 minutes');
  expect([...phone.pending.keys()].filter((id) => id.startsWith(`${reminder.id}@snooze`))).toHaveLength(1);
});

test('an amount that is given long after Taken was pressed keeps the time of the press', async () => {
  const pill = aPill({ name: 'Fiasp', dose: '', varies: true, isInsulin: true });
  const pressedAt = Date.parse('2026-03-01T08:10Z');
  const wallTime = wallTimeAt(pressedAt, runtimeZone);
  await openApp({ pills: [pill] });
  const store = await openStore();
  const due = { ...dueItemAt(medicineById(store)(pill.id), wallTime - 10 * MINUTE_MS), pressedAt };
  await act(() => answerDue(store, [due], 'taken'));
  fireEvent.changeText(await screen.findByLabelText('Amount (units)'), '4');
  await press('Save');
  await waitFor(async () =>
    expect(await store.doses.live(PROFILE.id)).toContainEqual(
      expect.objectContaining({ amount: 4, takenWallTime: wallTime }),
    ),
  );
});

test('a tick names its amount when the dose that it answers has another than its chip', async () => {
  const doseByTime = [
    { time: '08:00', dose: '1 mg' },
    { time: '20:00', dose: '2 mg' },
  ];
  const pill = aPill({ name: 'Glimepiride', dose: '', doseByTime, times: ['08:00', '20:00'], firstDate: '2026-01-01' });
  const reading = aReading('2026-01-02 15:00');
  await addPill(await openStore(), pill, runtimeZone);
  await openApp({ readings: [reading] }, `/reading?id=${reading.id}&profileId=${PROFILE.id}`);
  fireEvent.press(await screen.findByText('Glimepiride 2 mg'));
  fireEvent.press(await screen.findByText(/^0?8:00(.AM)? dose$/));
  expect(await screen.findByText('Glimepiride 1 mg: change')).toBeTruthy();
});
