jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
