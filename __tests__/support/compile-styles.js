const { execFileSync } = require('node:child_process');
const { mkdirSync, writeFileSync } = require('node:fs');

const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

/** Jest's global set-up. Compiles the app's classes for a phone in the same two steps as Metro. */
module.exports = () => {
  const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'], {
    env: { ...process.env, NATIVEWIND_OS: 'ios', BROWSERSLIST: 'last 1 chrome version' },
    stdio: 'pipe',
  });
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  mkdirSync('.cache', { recursive: true });
  writeFileSync('.cache/phone-styles.json', JSON.stringify(styles));
};
