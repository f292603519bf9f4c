import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openStore } from '@/services/storage/open-store';
import { allRecords, isLive } from '@/src/db/all-records';
import { activeProfileKey, deleteProfile } from '@/src/db/profiles/profiles';

import { openApp } from '../support/phone-app';
import { anId, aPill, PROFILE } from '../support/records';

const MUM = { ...PROFILE, name: 'Mum' };
const DAD = { ...PROFILE, id: anId(), name: 'Dad' };

test.each(['/reading', '/pills/edit', '/reminders/edit', '/settings/target', '/settings/import', '/settings/export'])(
  '%s stays with its person when another becomes active',
  async (path) => {
    const store = await openStore();
    await store.setDeviceValue(activeProfileKey, MUM.id);
    await openApp({ profiles: [MUM, DAD] }, path);
    await screen.findAllByText(/Mum/);
    await act(() => store.setDeviceValue(activeProfileKey, DAD.id));
    expect(screen.queryAllByText(/Mum/)).not.toHaveLength(0);
  },
);

test.each([
  ['/reading', /^Glucose/, '143', { readings: [{ glucoseMgdl: 143 }] }],
  ['/pills/edit', 'Name', 'Typed', { pills: [{ name: 'Typed' }] }],
  ['/reminders/edit', 'Title', 'Typed', { reminders: [{ title: 'Typed' }] }],
  ['/settings/target', /^Upper limit/, '150', { profiles: [{ name: 'Mum', targetHighMgdl: 150 }] }],
  [`/profiles/edit?id=${MUM.id}`, 'Name', 'Typed', { profiles: [{ name: 'Typed' }] }],
])('a draft in %s outlives its profile, and saving it brings the profile back', async (path, label, typed, saved) => {
  await (await openStore()).setDeviceValue(activeProfileKey, MUM.id);
  const store = await openApp({ profiles: [MUM, DAD] }, path);
  fireEvent.changeText(await screen.findByLabelText(label), typed);
  for (const { id } of [MUM, DAD]) await act(() => deleteProfile(store, id));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(async () =>
    expect(await allRecords(store, isLive)).toMatchObject({ profiles: [{ name: 'Mum' }], ...saved }),
  );
});

test('a pill ticked in a draft keeps its name when the profile is deleted meanwhile', async () => {
  const store = await openApp({ profiles: [MUM], pills: [aPill({ name: 'Metformin' })] }, '/reading');
  fireEvent.changeText(await screen.findByLabelText(/^Glucose/), '143');
  fireEvent.press(screen.getByRole('checkbox', { name: /Metformin/ }));
  await act(() => deleteProfile(store, MUM.id));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(async () =>
    expect(await store.doses.live(MUM.id)).toMatchObject([{ name: 'Metformin', source: 'tick' }]),
  );
});
