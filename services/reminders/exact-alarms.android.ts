import Constants from 'expo-constants';
import { ActivityAction, ResultCode, startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

const ANDROID_12 = 31;

const openSettings = (): Promise<boolean> =>
  startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  }).then(({ resultCode }) => resultCode === ResultCode.Success);

/** Opens the page where the user allows exact alarms, and gives their answer. Null where none is needed. */
export const exactAlarmSettings = Number(Platform.Version) >= ANDROID_12 ? openSettings : null;
