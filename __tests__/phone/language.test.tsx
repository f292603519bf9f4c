import { act, screen, waitFor } from '@testing-library/react-native';

import { chooseLanguage } from '@/services/language';
import { es } from '@/src/i18n/es';

import { phone } from '../support/fake-notifications';
import { openApp } from '../support/phone-app';
import { aPill, aReminder, PROFILE } from '../support/records';

const bodies = () => [...new Set([...phone.pending.values()].map(({ request }) => request.content.body))];

test('screens, pending notifications and their buttons follow a change of language', async () => {
  phone.reset();
  await openApp({ profiles: [PROFILE], reminders: [aReminder()], pills: [aPill({ times: ['09:00'] })] });
  await waitFor(() => expect(bodies()).toContain('Time to test'));

  await act(() => chooseLanguage('es'));
  expect(await screen.findByText(es.readings.empty.title)).toBeTruthy();
  await waitFor(() => expect(bodies().join()).not.toMatch(/Time to test|Open Glucose Log/));
  expect(bodies()).toContain(es.reminders.subject.measure);
  expect(phone.categories.get('medicine').map(({ buttonTitle }) => buttonTitle)).toEqual([
    `✓ ${es.reminders.button.taken}`,
    `✕ ${es.reminders.button.skip}`,
    es.reminders.button.snooze,
  ]);
});
