import type { ReactNode } from 'react';

interface Props {
  disabled: boolean;
  makeFile(): Promise<{ name: string; mimeType: string; content: string | Uint8Array<ArrayBuffer> }>;
}

export function ReportLinkButton(_props: Props): ReactNode {
  return null;
}
