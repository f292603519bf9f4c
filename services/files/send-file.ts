import { shareAsync } from 'expo-sharing';

import { writeOutgoing } from './outgoing-folder';
import type { OutgoingFile, SendOutcome, SendPurpose } from './types';

/** Opens the share sheet, which also saves to Files and cloud drives. It does not tell whether the user cancelled. */
export async function sendFile(file: OutgoingFile, _purpose?: SendPurpose): Promise<SendOutcome> {
  await shareAsync(writeOutgoing(file).uri, { mimeType: file.mimeType, dialogTitle: file.name });
  return 'offered';
}
