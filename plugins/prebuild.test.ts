import { existsSync, readFileSync } from 'node:fs';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { describeApp } from '../app.config';
import { scratchProject } from '../scripts/testing/scratchProject';

const ANDROID = 'android/app/src/main';
const IOS = 'ios/FoodHungerDiary';

/** Generates both native projects from the installed template, once for the enclosing tests. */
function prebuilt(addConfig: (project: ReturnType<typeof scratchProject>) => void) {
  const project = scratchProject();
  beforeAll(() => {
    project.copy('package.json', 'assets', 'plugins');
    project.linkPackages();
    addConfig(project);
    const { status, stderr } = project.node(
      ['node_modules/expo/bin/cli', 'prebuild', '--no-install'],
      { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', APP_VARIANT: '' },
    );
    if (status !== 0) throw new Error(stderr);
  }, 300_000);

  const text = (file: string) => readFileSync(project.at(file), 'utf8');
  const manifest = () =>
    AndroidConfig.Manifest.readAndroidManifestAsync(project.at(`${ANDROID}/AndroidManifest.xml`));
  return {
    text,
    manifest,
    has: (file: string) => existsSync(project.at(file)),
    application: async () => AndroidConfig.Manifest.getMainApplicationOrThrow(await manifest()),
    infoPlist: () => text(`${IOS}/Info.plist`).replace(/>\s+</g, '><'),
  };
}

// Expo does not generate iOS projects on Windows.
const testIos = process.platform === 'win32' ? test.skip : test;

describe('a development build', () => {
  const app = prebuilt((project) => project.copy('app.config.ts'));

  test('Android has our identifier, name, scheme and orientation', async () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await app.manifest());
    expect(app.text('android/app/build.gradle')).toContain("applicationId 'app.foodhungerdiary'");
    expect(app.text(`${ANDROID}/res/values/strings.xml`)).toContain('>Food Hunger Diary<');
    expect(activity.$['android:screenOrientation']).toBe('portrait');
    expect(AndroidConfig.Scheme.getSchemesFromManifest(await app.manifest())).toEqual([
      'foodhungerdiary',
    ]);
  });

  test('Android asks only for the network, haptics and local notifications', async () => {
    const permissions = (await app.manifest()).manifest['uses-permission'] ?? [];
    const named = (removed: boolean) =>
      permissions
        .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
        .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
        .sort();
    expect(named(false)).toEqual([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
    expect(named(true)).toEqual(
      expect.arrayContaining([
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
        'USE_BIOMETRIC',
      ]),
    );
  });

  test('Android stores far more than 6 MB', () => {
    expect(app.text('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=512$/m);
  });

  test('Android neither backs up nor transfers the database', async () => {
    expect((await app.application()).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const rules = await XML.parseXMLAsync(app.text(`${ANDROID}/res/xml/data_extraction_rules.xml`));
    const excluded = [
      { exclude: expect.arrayContaining([{ $: { domain: 'database', path: '.' } }]) },
    ];
    expect(rules).toEqual({
      'data-extraction-rules': { 'cloud-backup': excluded, 'device-transfer': excluded },
    });
  });

  test('Android has adaptive and notification icons, and a dark splash', () => {
    expect(app.text(`${ANDROID}/res/mipmap-anydpi-v26/ic_launcher.xml`)).toContain('<monochrome');
    expect(app.has(`${ANDROID}/res/drawable-xxhdpi/notification_icon.png`)).toBe(true);
    expect(app.text(`${ANDROID}/res/values-night/colors.xml`)).toContain('#0F1715');
  });

  test('Android may reach a server on the local network', async () => {
    expect((await app.application()).$['android:usesCleartextTraffic']).toBe('true');
  });

  testIos('iOS has our identifier, scheme and icon, and follows the system theme', () => {
    expect(app.text(`${IOS}.xcodeproj/project.pbxproj`)).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.foodhungerdiary"?;/,
    );
    expect(app.infoPlist()).toContain('<string>foodhungerdiary</string>');
    expect(app.infoPlist()).toContain('<key>UIUserInterfaceStyle</key><string>Automatic</string>');
    expect(app.has(`${IOS}/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png`)).toBe(
      true,
    );
  });

  testIos('iOS has no entitlement, usage prompt or background mode', () => {
    expect(app.text(`${IOS}/FoodHungerDiary.entitlements`)).not.toContain('<key>');
    expect(app.infoPlist()).not.toMatch(/UsageDescription|UIBackgroundModes/);
  });

  testIos('iOS keeps the diary out of backups', () => {
    expect(app.infoPlist()).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><true/>');
  });

  testIos('iOS may reach a server on the local network', () => {
    expect(app.infoPlist()).toContain('<key>NSAllowsLocalNetworking</key><true/>');
  });
});

describe('a store build', () => {
  // No settings pass the store check until a billing adapter exists, so this starts behind it.
  const app = prebuilt((project) =>
    project.write('app.json', JSON.stringify({ expo: describeApp({ forStore: true }) })),
  );

  test('Android refuses plain HTTP', async () => {
    expect((await app.application()).$['android:usesCleartextTraffic']).toBe('false');
  });

  testIos('iOS makes no exception for plain HTTP', () => {
    expect(app.infoPlist()).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
    expect(app.infoPlist()).toContain('<key>NSAllowsLocalNetworking</key><false/>');
  });
});
