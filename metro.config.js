const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// NativeWind's own default of 14 would make all text smaller on phones than in the browser.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
