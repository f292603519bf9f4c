import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

/** Hides the app's picture in the app switcher until the result is called. On Android that also blocks screenshots. */
export function hideFromAppSwitcher(): () => void {
  const isIos = Platform.OS === 'ios';
  // Android rejects when the app runs without a window, and then there is no picture either.
  (isIos ? enableAppSwitcherProtectionAsync(1) : preventScreenCaptureAsync()).catch(() => undefined);
  return () => void (isIos ? disableAppSwitcherProtectionAsync() : allowScreenCaptureAsync()).catch(() => undefined);
}
