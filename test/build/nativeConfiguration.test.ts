import { execFileSync } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { packages } from '../../package-lock.json';
import { PRODUCT_IDS } from '../../src/domain/entitlement';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'plugins', 'assets/images'];
const XCODE_PROJECT = 'ios/GestureSelfieCamera.xcodeproj';

let projectDirectory;

// A copy of the project, so that a developer's own ios/ and android/ stay untouched.
beforeAll(() => {
  projectDirectory = fs.mkdtempSync(join(tmpdir(), 'prebuild-'));
  for (const path of PREBUILD_INPUTS)
    fs.cpSync(path, join(projectDirectory, path), { recursive: true });
  fs.symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

function readText(path) {
  return fs.readFileSync(join(projectDirectory, path), 'utf8');
}

describe('iOS', () => {
  const readPlist = (name) => plist.parse(readText(`ios/GestureSelfieCamera/${name}`));

  test.each([
    ['NSCameraUsageDescription', /gestures/],
    ['NSMicrophoneUsageDescription', /clap or whistle/],
    ['NSPhotoLibraryAddUsageDescription', /saved to your library/],
    ['NSPhotoLibraryUsageDescription', /delete/],
  ])('%s gives its specific purpose', (key, expectedPurpose) => {
    expect(readPlist('Info.plist')[key]).toMatch(expectedPurpose);
  });

  test('adopts the scene life cycle, which the iOS 27 SDK requires', () => {
    expect(readPlist('Info.plist').UIApplicationSceneManifest).toBeDefined();
  });

  test('has no background mode', () => {
    expect(readPlist('Info.plist').UIBackgroundModes).toBeUndefined();
  });

  test('has no entitlement, such as push notifications or iCloud', () => {
    expect(readPlist('GestureSelfieCamera.entitlements')).toEqual({});
  });

  test.each(['Portrait', 'LandscapeLeft', 'LandscapeRight'])('supports %s', (orientation) => {
    expect(readPlist('Info.plist').UISupportedInterfaceOrientations).toContain(
      `UIInterfaceOrientation${orientation}`,
    );
  });

  test('declares no tracking and no collected data', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test.each([
    ['DiskSpace', 'E174.1'],
    ['FileTimestamp', 'C617.1'],
    ['SystemBootTime', '35F9.1'],
    ['UserDefaults', 'CA92.1'],
  ])('declares the %s API with reason %s', (category, reason) => {
    expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: [reason],
    });
  });
});

describe('the StoreKit configuration', () => {
  test("has the app's three products in one group", () => {
    const { subscriptionGroups } = JSON.parse(readText('ios/Subscriptions.storekit'));

    expect(subscriptionGroups).toMatchObject([
      {
        subscriptions: [
          { productID: PRODUCT_IDS.weekly, recurringSubscriptionPeriod: 'P1W' },
          { productID: PRODUCT_IDS.monthly, recurringSubscriptionPeriod: 'P1M' },
          { productID: PRODUCT_IDS.yearly, recurringSubscriptionPeriod: 'P1Y' },
        ],
      },
    ]);
  });

  test("is selected in the scheme's launch action", () => {
    const scheme = readText(`${XCODE_PROJECT}/xcshareddata/xcschemes/GestureSelfieCamera.xcscheme`);

    expect(scheme).toMatch(/<LaunchAction.*"\.\.\/Subscriptions\.storekit".*<\/LaunchAction>/s);
  });

  test('is in the Xcode project, but not in a build phase', () => {
    const project = readText(`${XCODE_PROJECT}/project.pbxproj`);

    expect(project).toMatch(/PBXFileReference.*Subscriptions\.storekit/);
    expect(project).not.toMatch(/PBXBuildFile.*Subscriptions\.storekit/);
  });
});

describe('Android', () => {
  const getAppManifestPath = () =>
    join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');

  async function readManifest(path) {
    return (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;
  }

  /** Merges as Gradle does. The manifests of Maven dependencies are not in node_modules. */
  async function getMergedPermissions() {
    const libraryPaths = Object.keys(packages)
      .map((directory) => join(directory, 'android/src/main/AndroidManifest.xml'))
      .filter((path) => fs.existsSync(path));
    const manifests = await Promise.all([getAppManifestPath(), ...libraryPaths].map(readManifest));
    const entries = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);

    const names = new Set(entries.map((entry) => entry.$['android:name']));
    for (const entry of entries) {
      if (entry.$['tools:node'] === 'remove') names.delete(entry.$['android:name']);
    }
    return [...names].sort();
  }

  test("requests exactly these permissions, the libraries' included", async () => {
    expect(await getMergedPermissions()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.android.vending.BILLING',
    ]);
  });

  test('disables backup', async () => {
    const { application } = await readManifest(getAppManifestPath());

    expect(application[0].$['android:allowBackup']).toBe('false');
  });

  test('declares no background service', async () => {
    const { application } = await readManifest(getAppManifestPath());

    expect(application[0].service).toBeUndefined();
  });
});
