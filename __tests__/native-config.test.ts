import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';

import system from '@/src/i18n/en/system.json';
import { LANGUAGE_TAGS, LANGUAGES } from '@/src/i18n/languages';

const { privacy } = system;
const copy = mkdtempSync(join(tmpdir(), 'glucose-log-prebuild-'));
const read = (path: string) => readFileSync(join(copy, path), 'utf8');
const readAndroid = (path: string): Promise<any> => XML.parseXMLAsync(read(`android/app/src/main/${path}`));

// Prebuild only writes project files, but some of them into the sources, so it runs in a copy.
beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins', 'targets', 'src/i18n']) {
    cpSync(name, join(copy, name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction');
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const expo = resolve('node_modules/expo/bin/cli');
  execFileSync(process.execPath, [expo, 'prebuild', '--no-install'], { cwd: copy, env, stdio: 'pipe' });
});
afterAll(() => rmSync(copy, { recursive: true }));

test('Info.plist explains exactly the access in use, shares files and allows background work', () => {
  const info = plist.parse(read('ios/GlucoseLog/Info.plist'));
  const ours = expect.stringMatching(/^Glucose Log /);
  expect(Object.fromEntries(Object.entries(info).filter(([key]) => key.endsWith('UsageDescription')))).toEqual({
    NSFaceIDUsageDescription: ours,
    NSHealthShareUsageDescription: ours,
    NSHealthUpdateUsageDescription: ours,
    NSPhotoLibraryAddUsageDescription: ours,
    // The development client's; a release build strips it.
    NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
  });
  expect(info).toMatchObject({
    ...system.permissions,
    CFBundleLocalizations: [...LANGUAGE_TAGS].sort(),
    UIFileSharingEnabled: true,
    LSSupportsOpeningDocumentsInPlace: true,
    UIBackgroundModes: ['fetch', 'processing'],
    BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
  });
});

test('the entitlements are HealthKit, iCloud Documents and time-sensitive notifications, without push', () => {
  expect({ ...plist.parse(read('ios/GlucoseLog/GlucoseLog.entitlements')) }).toEqual({
    'com.apple.developer.healthkit': true,
    'com.apple.developer.icloud-container-environment': 'Production',
    'com.apple.developer.icloud-container-identifiers': ['iCloud.app.glucoselog'],
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.ubiquity-container-identifiers': ['iCloud.app.glucoselog'],
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

test('the Android manifest asks for what is used, removes what libraries add, and suits Health Connect', async () => {
  const { manifest } = await readAndroid('AndroidManifest.xml');
  const permissions = (node?: string) =>
    manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === node)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(permissions()).toEqual([
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
    'health.READ_BLOOD_GLUCOSE',
    'health.READ_HEALTH_DATA_HISTORY',
    'health.READ_WEIGHT',
    'health.WRITE_BLOOD_GLUCOSE',
    'health.WRITE_WEIGHT',
  ]);
  expect(permissions('remove')).toEqual([
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VISUAL_USER_SELECTED',
    'SYSTEM_ALERT_WINDOW',
  ]);
  expect(read('android/gradle.properties')).toMatch(/^android.minSdkVersion=26$/m);
});

test("Health Connect's privacy link opens the privacy text, and never the logbook", async () => {
  const [application] = (await readAndroid('AndroidManifest.xml')).manifest.application;
  const answering = (action: string) =>
    [...application.activity, ...application['activity-alias']]
      .filter((entry) => JSON.stringify(entry).includes(action))
      .map(({ $ }) => $['android:targetActivity'] ?? $['android:name']);
  expect(answering('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE')).toEqual(['.PrivacyActivity']);
  expect(answering('android.intent.action.VIEW_PERMISSION_USAGE')).toEqual(['.PrivacyActivity']);
  expect(read('android/app/src/main/java/app/glucoselog/PrivacyActivity.kt')).toMatch(
    /^package app\.glucoselog\n[^]*R\.string\.privacy_text/,
  );
  const strings = read('android/app/src/main/res/values/strings.xml');
  for (const { body } of privacy.sections) expect(strings).toContain(body);
});

test('Android backs up the backup folder and nothing else', async () => {
  const application = (await readAndroid('AndroidManifest.xml')).manifest.application[0].$;
  const rules = (attribute: string) => readAndroid(`${application[attribute].replace('@', 'res/')}.xml`);
  const onlyBackup = { include: [{ $: { domain: 'file', path: 'backup/' } }] };
  expect(application['android:allowBackup']).toBe('true');
  expect(await rules('android:fullBackupContent')).toEqual({ 'full-backup-content': onlyBackup });
  expect(await rules('android:dataExtractionRules')).toEqual({
    'data-extraction-rules': { 'cloud-backup': [onlyBackup], 'device-transfer': [onlyBackup] },
  });
});

test('the watch target is embedded in the phone app as its companion', () => {
  const project = read('ios/GlucoseLog.xcodeproj/project.pbxproj');
  for (const line of [
    'GlucoseLogWatch.app in Embed Watch Content',
    'WatchConnectivity.framework in Frameworks',
    'PRODUCT_BUNDLE_IDENTIFIER = app.glucoselog.watch;',
    'SDKROOT = watchos;',
    'INFOPLIST_FILE = ../targets/watch/Info.plist;',
  ]) {
    expect(project).toContain(line);
  }
  expect(project).toMatch(/INFOPLIST_KEY_WKCompanionAppBundleIdentifier = "?app\.glucoselog"?;/);
});

test.each(LANGUAGE_TAGS)('both phones get the text that they show by themselves in %s', async (language) => {
  const { permissions, privacy: page } = (await LANGUAGES[language].load()).system;
  const strings = read(`ios/GlucoseLog/Supporting/${language}.lproj/InfoPlist.strings`);
  for (const [key, text] of Object.entries(permissions)) expect(strings).toMatch(new RegExp(`${key}"? = "${text}"`));
  const android = read(`android/app/src/main/res/values-b+${language.replace('-', '+')}/strings.xml`);
  expect(android).toContain(page.sections[0].body);
});
