import type { ReactNode } from 'react';

import type { DocumentViewProps } from './DocumentView';

export function DocumentView({ label, html }: DocumentViewProps): ReactNode {
  return <iframe title={label} srcDoc={html} sandbox="" className="w-full flex-1" />;
}
