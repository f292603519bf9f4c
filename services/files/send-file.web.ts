import type { OutgoingFile, SendOutcome, SendPurpose } from './types';

const DOWNLOAD_START_MS = 60_000;

function download(file: File): SendOutcome {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
  return 'downloaded';
}

export async function sendFile(outgoing: OutgoingFile, purpose: SendPurpose = 'keep'): Promise<SendOutcome> {
  const file = new File([outgoing.content], outgoing.name, { type: outgoing.mimeType });
  // A computer's share sheet cannot save a file.
  const suitsSheet = purpose === 'share' || matchMedia('(pointer: coarse)').matches;
  if (!suitsSheet || !navigator.canShare?.({ files: [file] })) return download(file);
  return navigator.share({ files: [file] }).then(
    () => 'offered',
    // The browser refuses some types only now, and any file that took too long to make after the tap.
    (error: Error) => (error.name === 'AbortError' ? 'cancelled' : download(file)),
  );
}
