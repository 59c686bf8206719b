import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';

/** What `expo prebuild` would write, after every library's plugin has had its say. */
async function introspect(project) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', project, '--type', 'introspect', '--json'],
    { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' } },
  );
  const { locales, _internal } = JSON.parse(stdout);
  const { ios, android } = _internal.modResults;
  return { locales, infoPlist: ios.infoPlist, manifest: android.manifest.manifest };
}

describe.each(['apps/mobile', 'dev/app'])('the native projects of %s', (project) => {
  let locales, infoPlist, manifest;
  beforeAll(async () => ({ locales, infoPlist, manifest } = await introspect(project)));

  test('give each usage text in our own words, in English and Spanish', () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(keys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const key of keys) {
      expect(infoPlist[key]).toBe(locales.en.ios[key]);
      expect(locales.es.ios[key]).toMatch(/^Keystand /);
      expect(locales.es.ios[key]).not.toBe(infoPlist[key]);
    }
  });

  test('ask Android for the camera and never for the microphone', () => {
    const named = (name) =>
      manifest['uses-permission'].map(({ $ }) => $).filter((entry) => entry['android:name'].endsWith(name));
    expect(named('.CAMERA')).toEqual([{ 'android:name': 'android.permission.CAMERA' }]);
    expect(named('.RECORD_AUDIO').map((entry) => entry['tools:node'])).toEqual(['remove']);
  });

  test('keep files and databases out of Android’s backups and transfers', () => {
    const application = manifest.application[0].$;
    expect(application['android:allowBackup']).toBe('false');

    const name = application['android:dataExtractionRules'].replace('@', '');
    const rules = readFileSync(`node_modules/expo-secure-store/android/src/main/res/${name}.xml`, 'utf8');
    const [, transfer] = /<device-transfer>(.*)<\/device-transfer>/s.exec(rules);
    expect(transfer.match(/<include domain="\w+"/g)).toEqual(['<include domain="sharedpref"']);
  });

  test('leave AsyncStorage out of iCloud, as it is unless told otherwise', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup ?? true).toBe(true);
  });
});
