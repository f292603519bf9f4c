import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

const ANDROID_12 = 31;

const openSettings = (): Promise<unknown> =>
  startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });

/** Opens the page where the user allows exact alarms; null where none is needed. The app cannot read the answer. */
export const exactAlarmSettings = Number(Platform.Version) >= ANDROID_12 ? openSettings : null;
