import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

export interface DocumentViewProps {
  label: string;
  html: string;
}

export function DocumentView({ label, html }: DocumentViewProps): ReactNode {
  return (
    <WebView
      aria-label={label}
      source={{ html }}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      setBuiltInZoomControls
      style={{ flex: 1 }}
    />
  );
}
