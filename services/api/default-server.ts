import { Platform } from 'react-native';

/** The address that the sign-in form starts with. Empty on a phone whose build names none. */
export const defaultServer = (): string =>
  process.env.EXPO_PUBLIC_SERVER_URL ?? (Platform.OS === 'web' ? window.location.origin : '');
