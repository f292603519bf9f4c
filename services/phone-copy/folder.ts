import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** Past this, Android silently stops backing the app up. A transfer from phone to phone is not limited by it. */
export const ANDROID_QUOTA_BYTES = 25_000_000;

/**
 * What the phone's own backup and transfer carry. Android's rules include this folder and nothing else.
 * iOS leaves the databases out, and shows Documents to any paired computer, past the passcode.
 */
export const backedUpFolder = (): Directory =>
  Platform.OS === 'ios'
    ? new Directory(Paths.document.parentDirectory, 'Library', 'Application Support', 'backup')
    : new Directory(Paths.document, 'backup');
