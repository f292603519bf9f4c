import { shareAsync } from 'expo-sharing';

import { writeOutgoing } from './outgoing-folder';
import type { OutgoingFile } from './types';

/** Opens the share sheet, which also saves to Files and cloud drives. It does not tell whether the user cancelled. */
export async function sendFile(file: OutgoingFile): Promise<'offered' | 'downloaded'> {
  await shareAsync(writeOutgoing(file).uri, { mimeType: file.mimeType, dialogTitle: file.name });
  return 'offered';
}
