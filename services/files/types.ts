export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

/** A file over the size that was asked for is not read: refuse it by its `size`. */
export interface PickedFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}

/** Whether a file is for its owner to keep, or for someone else. */
export type SendPurpose = 'keep' | 'share';

/** Only a browser says that its share sheet was cancelled. */
export type SendOutcome = 'offered' | 'downloaded' | 'cancelled';
