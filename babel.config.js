module.exports = (api) => ({
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  plugins: api.env('test') ? ['./__tests__/support/import-as-require'] : [],
});
