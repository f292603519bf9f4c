import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setAppState } from '../support/app-state';
import { fakeHealth } from '../support/fake-health';
import { openApp } from '../support/phone-app';
import { anId, aReading, PROFILE } from '../support/records';

const toggle = (name: RegExp) => screen.findByRole('switch', { name });

test('acceptance 11: with health access denied, the write toggle reverts and an explanation is shown', async () => {
  fakeHealth.agreesTo.clear();
  await openApp({ profiles: [PROFILE] }, '/settings/health');
  fireEvent.press(await toggle(/^Write to/));

  expect(await screen.findByText(/does not let Glucose Log write blood glucose.*To allow it/)).toBeTruthy();
  expect(fakeHealth.asked).toContain('write glucose');
  expect(await toggle(/^Write to/)).not.toBeChecked();
});

test('with access, saves are written, a failure is shown and retried, and an import reports its counts', async () => {
  fakeHealth.reset();
  const store = await openApp({ profiles: [PROFILE] }, '/settings/health');
  for (const name of [/^Write to/, /^Read from/]) {
    fireEvent.press(await toggle(name));
    await waitFor(() => expect(screen.getByRole('switch', { name, checked: true })).toBeEnabled());
  }
  expect(screen.queryByText(/does not let/)).toBeNull();

  fakeHealth.failsOn = () => true;
  await act(() => store.save({ readings: [aReading('2026-03-14 08:00', { glucoseMgdl: 126 })] }));
  expect(await screen.findByText(/^Saved in your logbook, but not yet in/)).toBeTruthy();
  expect(screen.getByText(/^1 change has not reached/)).toBeTruthy();
  fakeHealth.failsOn = () => false;
  await setAppState('active');
  await waitFor(() => expect(fakeHealth.ours('glucose')).toMatchObject([{ amount: 126 }]));

  for (const amount of [111, 700]) fakeHealth.add({ kind: 'glucose', amount, time: Date.parse('2026-03-15') });
  fireEvent.press(screen.getByRole('button', { name: /^Import from/ }));
  expect(await screen.findByText(/^1 imported, 1 skipped/)).toBeTruthy();
});

test('with several profiles, nothing can be turned on until the owner is named', async () => {
  const others = ['Ana', 'Ben'].map((name) => ({ ...PROFILE, id: anId(), name }));
  await openApp({ profiles: [{ ...PROFILE, deleted: true }, ...others] }, '/settings/health');
  expect(await toggle(/^Write to/)).toBeDisabled();
  fireEvent.press(screen.getByRole('radio', { name: 'Ben' }));
  await waitFor(() => expect(screen.getByRole('switch', { name: /^Write to/ })).toBeEnabled());
});
