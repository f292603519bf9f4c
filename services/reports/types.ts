import type { OutgoingFile } from '@/services/files/types';

export interface Printable {
  title: string;
  html: string;
}

/** What differs between a phone and a browser. */
export interface Outlets {
  /** Resolves to whether the dialog is the browser's. Cancelling is not a failure. */
  print(page: Printable): Promise<'system' | 'browser'>;
  /** Missing in a browser, where only the print dialog can make a PDF. */
  makePdf?(html: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Resolves to false, having done nothing, where no composer can take an attachment. */
  compose(mail: { subject: string; body: string; attachment: OutgoingFile }): Promise<boolean>;
}
