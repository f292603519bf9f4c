// A browser runs worklets as plain functions, so it needs no copy of their source.
const WEB_WORKLETS = ['react-native-worklets/plugin', { omitNativeOnlyData: true, substituteWebPlatformChecks: true }];

module.exports = (api) => ({
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  plugins: [
    api.caller((caller) => caller?.platform === 'web') && WEB_WORKLETS,
    api.env('test') && './__tests__/support/import-as-require',
  ].filter(Boolean),
});
