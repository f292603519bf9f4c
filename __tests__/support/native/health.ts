jest.mock('@kingstinct/react-native-healthkit', () => require('../fake-healthkit'));
jest.mock('react-native-health-connect', () => require('../fake-health-connect'));
