import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { cloudPlace } from '@/services/backup/places';
import { platformCloud } from '@/services/backup/platform-cloud.ios';

import { openApp } from '../support/phone-app';
import { PROFILE } from '../support/records';

/** A phone learns of a remote file some time after it is set up, and downloads it later still. */
let mockCloud: { isOn: boolean; remote?: string; isDiscovered?: boolean; local?: string };

jest.mock('react-native-cloud-storage', () => ({
  CloudStorageScope: { AppData: 'app_data' },
  CloudStorage: {
    isCloudAvailable: async () => mockCloud.isOn,
    exists: async () => mockCloud.local !== undefined,
    readFile: async () => mockCloud.local ?? Promise.reject(new Error('File not found')),
    writeFile: async (_path: string, text: string) =>
      void Object.assign(mockCloud, { local: text, remote: text, isDiscovered: true }),
    async triggerSync() {
      if (!mockCloud.isDiscovered) throw new Error('File not downloadable');
    },
  },
}));

test('iCloud says when it is off or shows nothing, and gives back what was written', async () => {
  mockCloud = { isOn: false };
  await expect(platformCloud.write('{}')).rejects.toMatchObject({ failure: 'cloudOff' });
  mockCloud.isOn = true;
  await expect(platformCloud.read()).rejects.toMatchObject({ failure: 'cloudUnseen' });
  await platformCloud.write('{}');
  expect(await platformCloud.read()).toBe('{}');
});

test('a backup that is still downloading is not taken for none, which could be replaced unasked', async () => {
  mockCloud = { isOn: true, remote: '{}', isDiscovered: true };
  await expect(cloudPlace(platformCloud).held()).rejects.toMatchObject({ failure: 'cloudPending' });
});

if (Platform.OS === 'ios') {
  test('a backup that a new phone has not discovered is replaced only after a question', async () => {
    mockCloud = { isOn: true, remote: 'ten years' };
    await openApp({ profiles: [PROFILE] }, '/settings/backup');
    fireEvent.press(await screen.findByRole('button', { name: 'Back up to iCloud' }));
    await screen.findByText(/If there is one, this replaces it with 1 profile/);
    expect(mockCloud.remote).toBe('ten years');
    fireEvent.press(screen.getByRole('button', { name: 'Back up now' }));
    await waitFor(() => expect(mockCloud.remote).toContain(PROFILE.id));
  });
}
