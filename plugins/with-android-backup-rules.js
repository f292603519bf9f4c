const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// One include excludes all else: the live database, which can be copied mid-write, and the secrets.
const INCLUDE = '<include domain="file" path="backup/" />';
const RULES = {
  // Up to Android 11.
  fullBackupContent: { name: 'backup_rules', xml: `<full-backup-content>${INCLUDE}</full-backup-content>` },
  dataExtractionRules: {
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules><cloud-backup>${INCLUDE}</cloud-backup><device-transfer>${INCLUDE}</device-transfer></data-extraction-rules>`,
  },
};

const withRuleFiles = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      for (const { name, xml } of Object.values(RULES)) {
        await writeFile(join(folder, `${name}.xml`), `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
      }
      return mod;
    },
  ]);

/** Limits Android's Auto Backup to the folder `backup/` in the app's files. */
module.exports = (config) =>
  withAndroidManifest(withRuleFiles(config), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [attribute, { name }] of Object.entries(RULES)) application.$[`android:${attribute}`] = `@xml/${name}`;
    return mod;
  });
