/* global __dirname */
const { existsSync, readdirSync } = require('node:fs');
const { join } = require('node:path');

const FOLDER = join(__dirname, '../src/i18n');
const fileOf = (language) => join(FOLDER, language, 'system.json');

/** By language tag, the text that the phone shows by itself. */
const systemTexts = Object.fromEntries(
  readdirSync(FOLDER)
    .filter((name) => existsSync(fileOf(name)))
    .map((language) => [language, require(fileOf(language))]),
);

const privacyText = ({ privacy }) =>
  [privacy.title, ...privacy.sections.map(({ title, body }) => `${title}\n${body}`)].join('\n\n');

module.exports = { systemTexts, privacyText };
