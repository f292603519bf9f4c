// Stands where Metro puts global.css. Under test, NativeWind leaves React Native's components unstyled unless asked.
import 'react-native-css-interop/dist/runtime/components';

import { readFileSync } from 'node:fs';

import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

export const phoneStyles = JSON.parse(readFileSync('.cache/phone-styles.json', 'utf8'));
injectData(phoneStyles);
