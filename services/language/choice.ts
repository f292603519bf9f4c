import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// Apart from the logbook, so that a logbook which cannot be opened is explained in the right language.
const storage = createAsyncStorage('glucose-log-language');

export const readChoice = (): Promise<string | null> => storage.getItem('language');
export const storeChoice = (choice: string): Promise<void> => storage.setItem('language', choice);
export function announceLanguage(_language: string): void {}
