const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withStringsXml,
} = require('expo/config-plugins');

const { privacyText, systemTexts } = require('./languages');

const ACTIVITY = '.PrivacyActivity';
const ALIAS = 'ViewPermissionUsageActivity';

const activitySource = (packageName) => `package ${packageName}

import android.app.Activity
import android.os.Bundle
import android.widget.ScrollView
import android.widget.TextView

class PrivacyActivity : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    val margin = (20 * resources.displayMetrics.density).toInt()
    val text = TextView(this)
    text.setText(R.string.privacy_text)
    text.setTextAppearance(android.R.style.TextAppearance_Material_Subhead)
    text.setPadding(margin, margin, margin, margin)
    val page = ScrollView(this)
    page.fitsSystemWindows = true
    page.addView(text)
    setContentView(page)
  }
}
`;

const withSource = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/java', ...mod.android.package.split('.'));
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, 'PrivacyActivity.kt'), activitySource(mod.android.package));
      return mod;
    },
  ]);

const withText = (config) =>
  withStringsXml(config, (mod) => {
    const text = privacyText(systemTexts.en);
    mod.modResults = AndroidConfig.Strings.setStringItem([{ $: { name: 'privacy_text' }, _: text }], mod.modResults);
    return mod;
  });

const named = (name) => [{ $: { 'android:name': name } }];
const replacing = (entries = [], entry) => [
  ...entries.filter(({ $ }) => $['android:name'] !== entry.$['android:name']),
  entry,
];

const withIntents = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    // Up to Android 13.
    application.activity = replacing(application.activity, {
      $: {
        'android:name': ACTIVITY,
        'android:exported': 'true',
        'android:theme': '@style/Theme.AppCompat.DayNight.NoActionBar',
      },
      'intent-filter': [{ action: named('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE') }],
    });
    application['activity-alias'] = replacing(application['activity-alias'], {
      $: {
        'android:name': ALIAS,
        'android:exported': 'true',
        'android:targetActivity': ACTIVITY,
        'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
      },
      'intent-filter': [
        {
          action: named('android.intent.action.VIEW_PERMISSION_USAGE'),
          category: named('android.intent.category.HEALTH_PERMISSIONS'),
        },
      ],
    });
    return mod;
  });

/**
 * Answers Health Connect's privacy link with a page of its own, in place of react-native-health-connect's plugin.
 * That one opens the main activity, which shows the logbook or its lock and closes the permission dialog above it.
 */
module.exports = (config) => withPlugins(config, [withSource, withText, withIntents]);
