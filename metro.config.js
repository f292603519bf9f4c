const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// A browser draws the same icons faster without react-native-svg in between.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    platform === 'web' ? name.replace(/^lucide-react-native\/icons\//, 'lucide-react/icons/') : name,
    platform,
  );

// NativeWind's own default of 14 would make all text smaller on phones than in the browser.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
