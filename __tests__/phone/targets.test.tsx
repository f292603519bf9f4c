import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { madeUpProfile } from '@/scripts/made-up-readings';
import { activeProfileKey, updateProfile } from '@/src/db/profiles/profiles';

import { openApp } from '../support/phone-app';

test('an open Target form saves to its person, in its unit, after another has become active', async () => {
  const [mum, dad] = [madeUpProfile({ name: 'Mum' }), madeUpProfile({ name: 'Dad', glucoseUnit: 'mmol' }, 2)];
  const store = await openApp({ profiles: [mum, dad] }, '/settings/target');
  fireEvent.changeText(await screen.findByLabelText('Upper limit (mg/dL)'), '150');
  await act(() => store.setDeviceValue(activeProfileKey, dad.id));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect([mum, dad].map(({ id }) => store.profiles.get(id).targetHighMgdl)).toEqual([150, 180]));
});

test('an open Target form leaves the ranges that another device changed, added or removed meanwhile', async () => {
  const upTo = (targetHighMgdl) => ({ targetLowMgdl: 70, targetHighMgdl });
  const profile = madeUpProfile({ mealTargets: { beforeMeal: upTo(100), bedtime: upTo(150) } }, 3);
  const store = await openApp({ profiles: [profile] }, `/settings/target?profileId=${profile.id}`);
  fireEvent.changeText(await screen.findByLabelText('Before meal, Upper limit (mg/dL)'), '95');
  const elsewhere = { ...upTo(170), mealTargets: { beforeMeal: upTo(100), afterMeal: upTo(140) } };
  await act(() => updateProfile(store, store.profiles.get(profile.id), elsewhere));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  const saved = () => store.profiles.get(profile.id);
  await waitFor(() => expect(saved().mealTargets).toEqual({ beforeMeal: upTo(95), afterMeal: upTo(140) }));
  expect(saved().targetHighMgdl).toBe(170);
});
