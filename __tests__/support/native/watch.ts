jest.mock('react-native-watch-connectivity', () => ({
  getIsWatchAppInstalled: jest.fn(async () => false),
  transferUserInfo: jest.fn(),
  updateApplicationContext: jest.fn(),
  watchEvents: { addListener: jest.fn(() => () => undefined) },
}));
