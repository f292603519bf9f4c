const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// On phones, jschardet would resolve to its Node build, which needs node:zlib.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name === 'jschardet' ? { ...context, unstable_conditionNames: ['browser'] } : context,
    name,
    platform,
  );

// NativeWind's own default of 14 would make all text smaller on phones than in the browser.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
