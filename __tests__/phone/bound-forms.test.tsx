import { act, screen } from '@testing-library/react-native';

import { openStore } from '@/services/storage/open-store';
import { activeProfileKey } from '@/src/db/profiles';

import { openApp } from '../support/phone-app';
import { anId, PROFILE } from '../support/records';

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
