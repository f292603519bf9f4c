import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { madeUpProfile } from '@/scripts/made-up-readings';
import { activeProfileKey } from '@/src/db/profiles';

import { openApp } from '../support/phone-app';

test('an open Target form saves to its person, in its unit, after another has become active', async () => {
  const [mum, dad] = [madeUpProfile({ name: 'Mum' }), madeUpProfile({ name: 'Dad', glucoseUnit: 'mmol' }, 2)];
  const store = await openApp({ profiles: [mum, dad] }, '/settings/target');
  fireEvent.changeText(await screen.findByLabelText('Upper limit (mg/dL)'), '150');
  await act(() => store.setDeviceValue(activeProfileKey, dad.id));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect([mum, dad].map(({ id }) => store.profiles.get(id).targetHighMgdl)).toEqual([150, 180]));
});
