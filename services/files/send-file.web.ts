import type { OutgoingFile } from './types';

const DOWNLOAD_START_MS = 60_000;

export async function sendFile({ name, mimeType, content }: OutgoingFile): Promise<'offered' | 'downloaded'> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
  return 'downloaded';
}
