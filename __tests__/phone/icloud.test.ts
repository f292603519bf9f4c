import { cloudPlace } from '@/services/backup/places';
import { platformCloud } from '@/services/backup/platform-cloud.ios';

let mockCloud: { isOn: boolean; remote?: string; local?: string };

jest.mock('react-native-cloud-storage', () => ({
  CloudStorageScope: { AppData: 'app_data' },
  CloudStorage: {
    isCloudAvailable: async () => mockCloud.isOn,
    exists: async () => mockCloud.local !== undefined,
    readFile: async () => mockCloud.local ?? Promise.reject(new Error('File not found')),
    writeFile: async (_path: string, text: string) => void (mockCloud.local = mockCloud.remote = text),
    async triggerSync() {
      if (mockCloud.remote === undefined) throw new Error('File not downloadable');
    },
  },
}));

test('iCloud says when it is off or empty, and gives back what was written', async () => {
  mockCloud = { isOn: false };
  await expect(platformCloud.write('{}')).rejects.toMatchObject({ failure: 'cloudOff' });
  mockCloud.isOn = true;
  await expect(platformCloud.read()).rejects.toMatchObject({ failure: 'notFound' });
  await platformCloud.write('{}');
  expect(await platformCloud.read()).toBe('{}');
});

test('a backup that is still downloading is not taken for none, which could be replaced unasked', async () => {
  mockCloud = { isOn: true, remote: '{}' };
  await expect(cloudPlace(platformCloud).held()).rejects.toMatchObject({ failure: 'cloudPending' });
});
