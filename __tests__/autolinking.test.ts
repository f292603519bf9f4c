import { execFileSync } from 'node:child_process';

const autolinking = (...args: string[]) =>
  JSON.parse(
    execFileSync(process.execPath, [require.resolve('expo/bin/autolinking'), ...args, '--json'], { encoding: 'utf8' }),
  );

/** Expo's own modules are built and tested with its SDK. Every other library must be read before it is listed here. */
function linkedLibraries(platform: 'android' | 'ios') {
  const { modules } = autolinking('resolve', '--platform', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = autolinking('react-native-config', '--platform', platform);
  const names = new Set<string>([...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)]);
  return [...names].filter((name) => !/^(@?expo\b|unimodules-)/.test(name) || name === 'expo-quick-actions').sort();
}

const ON_BOTH = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-masked-view/masked-view',
  'expo-quick-actions',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-view-shot',
  'react-native-webview',
  'react-native-worklets',
];

test('Android links no Apple-only library: the Android half of the watch library does not compile', () => {
  expect(linkedLibraries('android')).toEqual([...ON_BOTH, 'react-native-health-connect'].sort());
});

test('iOS links the watch, HealthKit and iCloud', () => {
  const appleOnly = [
    '@bacons/apple-targets',
    '@kingstinct/react-native-healthkit',
    '@react-native-healthkit/core',
    'react-native-cloud-storage',
    'react-native-nitro-modules',
    'react-native-watch-connectivity',
  ];
  expect(linkedLibraries('ios')).toEqual([...ON_BOTH, ...appleOnly].sort());
});

test('no native library is installed twice', () => {
  expect(autolinking('verify').duplicates).toEqual([]);
});
