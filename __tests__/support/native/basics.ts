// Stand-ins for the native side of the libraries that every screen needs.
jest.mock('@react-native-async-storage/async-storage', () => {
  const { MemoryStorage } = require('@/src/db/engine/memory-storage');
  class PhoneStorage extends MemoryStorage {
    getItem = async (key: string) => this.values.get(key) ?? null;
    setItem = async (key: string, value: string) => void this.values.set(key, value);
    removeItem = async (key: string) => void this.values.delete(key);
  }
  return { createAsyncStorage: () => new PhoneStorage() };
});
jest.mock('expo-crypto', () => ({
  randomUUID: () => require('node:crypto').randomUUID(),
  getRandomBytes: (count: number) => new Uint8Array(require('node:crypto').randomBytes(count)),
}));
jest.mock('expo-localization', () => ({
  __esModule: true,
  getLocales: () => [{ languageTag: 'en-US', regionCode: 'US' }],
  getCalendars: () => [{ uses24hourClock: false, firstWeekday: 1, timeZone: 'UTC' }],
}));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
// The router's test library swaps in Reanimated's mock, which lacks the listeners that the sheet uses.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
