const { withPlugins } = require('expo/config-plugins');

const { privacyText, systemTexts } = require('./languages');

/** Declares each language of `src/i18n` to the phone, with its permission strings and Health Connect's privacy page. */
module.exports = (config) => {
  const locales = Object.entries(systemTexts).map(([language, text]) => [
    language,
    { ios: text.permissions, android: { privacy_text: privacyText(text) } },
  ]);
  const ios = { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...systemTexts.en.permissions } };
  return withPlugins({ ...config, ios, locales: Object.fromEntries(locales) }, [
    ['expo-localization', { supportedLocales: Object.keys(systemTexts) }],
  ]);
};
