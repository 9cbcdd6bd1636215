import {cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';

import {difference, uniq} from 'es-toolkit';

import {WIDGET_ICONS} from 'domain/widgets/widgetContent';
import {runExpo} from 'tests/release/runExpo';

const EXCLUDED_ENTRIES = ['.cache', '.git', 'android', 'dev', 'ios', 'node_modules', 'server'];
const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

// Prebuild rewrites package.json, so it runs in a copy of the project.
const projectDirectory = mkdtempSync(join(tmpdir(), 'clearspell-prebuild-'));

const readProjectFile = path => readFileSync(join(projectDirectory, path), 'utf8');

const listCaptures = (text, pattern) => Array.from(text.matchAll(pattern), ([, capture]) => capture);

const readLibraryManifests = () =>
  Object.keys(JSON.parse(readProjectFile('package-lock.json')).packages)
    .map(packageDirectory => join(packageDirectory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map(readProjectFile);

beforeAll(() => {
  for (const entryName of difference(readdirSync('.'), EXCLUDED_ENTRIES)) {
    cpSync(entryName, join(projectDirectory, entryName), {recursive: true});
  }
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], {projectDirectory});
}, 600_000);

afterAll(() => rmSync(projectDirectory, {recursive: true}));

describe('the iOS project', () => {
  it('has the bundle identifier', () => {
    expect(readProjectFile('ios/Clearspell.xcodeproj/project.pbxproj')).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.clearspell"?;/);
  });

  it('has the display name', () => {
    expect(readProjectFile('ios/Clearspell/Info.plist')).toMatch(/<key>CFBundleDisplayName<\/key>\s*<string>Clearspell<\/string>/);
  });

  it('says why it uses the local network', () => {
    expect(readProjectFile('ios/Clearspell/Info.plist')).toMatch(
      /<key>NSLocalNetworkUsageDescription<\/key>\s*<string>Clearspell reads your weather station/,
    );
  });

  it('has a usage description only for the permissions that the app requests', () => {
    expect(listCaptures(readProjectFile('ios/Clearspell/Info.plist'), /<key>NS(\w+)UsageDescription/g)).toEqual([
      'LocalNetwork',
      'LocationWhenInUse',
      'PhotoLibrary',
    ]);
  });

  it('allows plain HTTP only on the local network', () => {
    const infoPlist = readProjectFile('ios/Clearspell/Info.plist');

    expect(infoPlist).toMatch(/<key>NSAllowsLocalNetworking<\/key>\s*<true\/>/);
    expect(infoPlist).toMatch(/<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });
});

describe('the Android project', () => {
  it('allows plain HTTP to a station gateway in a release build', () => {
    expect(readProjectFile(ANDROID_MANIFEST_PATH)).toContain('android:usesCleartextTraffic="true"');
  });

  it("keeps only the permissions that the app uses, of the template's and the npm packages'", () => {
    const appManifest = readProjectFile(ANDROID_MANIFEST_PATH);
    const allManifests = [appManifest, ...readLibraryManifests()].join('\n');
    const declaredNames = listCaptures(allManifests, /<uses-permission[^>]*android:name="([\w.]+)"/g);
    const removedNames = listCaptures(appManifest, /<uses-permission android:name="([\w.]+)" tools:node="remove"/g);

    expect(uniq(difference(declaredNames, removedNames)).sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
    ]);
  });

  it('targets SDK 36, the last in which a station gateway is reachable without ACCESS_LOCAL_NETWORK', () => {
    expect(readProjectFile('android/gradle.properties')).not.toContain('android.targetSdkVersion');
    expect(readProjectFile('node_modules/react-native/gradle/libs.versions.toml')).toContain('targetSdk = "36"');
  });

  it("has no system backup, which would restore Expo's record of permission prompts without the permissions", () => {
    expect(readProjectFile(ANDROID_MANIFEST_PATH)).toContain('android:allowBackup="false"');
  });

  it('does not mirror the layout for a right-to-left system language', () => {
    expect(readProjectFile(ANDROID_MANIFEST_PATH)).toContain('android:supportsRtl="false"');
  });

  it('has the application id', () => {
    expect(readProjectFile('android/app/build.gradle')).toMatch(/applicationId\W+app\.clearspell['"]/);
  });

  it('has the display name', () => {
    expect(readProjectFile('android/app/src/main/res/values/strings.xml')).toContain('<string name="app_name">Clearspell</string>');
  });
});

describe('the iOS widget', () => {
  it('has an extension target', () => {
    expect(readProjectFile('ios/Clearspell.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.clearspell\.widgets"?;/,
    );
  });

  it('has both lock-screen sizes', () => {
    expect(readProjectFile('ios/ExpoWidgetsTarget/WeatherWidget.swift')).toContain('[.accessoryCircular, .accessoryRectangular]');
  });

  it.each(['Clearspell', 'ExpoWidgetsTarget'])('has the app group in the entitlements of %s', target => {
    expect(readProjectFile(`ios/${target}/${target}.entitlements`)).toContain('<string>group.app.clearspell</string>');
  });
});

describe('the Android widgets', () => {
  it.each(['WeatherWidgetProvider', 'SmallWeatherWidgetProvider'])('have the receiver %s', className => {
    expect(readProjectFile(ANDROID_MANIFEST_PATH)).toContain(`<receiver android:name=".${className}"`);
  });

  it('are built from the patched source, because expo-widgets publishes no prebuilt library', () => {
    const {android} = JSON.parse(readProjectFile('node_modules/expo-widgets/expo-module.config.json'));

    expect(android).not.toHaveProperty('publication');
  });

  it("replace the activity's intent with that of a tap", () => {
    expect(readProjectFile('android/app/src/main/java/app/clearspell/MainActivity.kt')).toMatch(
      /class MainActivity[^}]*override fun onNewIntent\(intent: android\.content\.Intent\) \{\s*setIntent\(intent\)/,
    );
  });

  it.each(['weather_widget_info', 'small_weather_widget_info'])('have an update period of 30 minutes in %s', resourceName => {
    expect(readProjectFile(`android/app/src/main/res/xml/${resourceName}.xml`)).toContain('android:updatePeriodMillis="1800000"');
  });

  it.each([...WIDGET_ICONS, 'water'])('have a drawable for the icon %s', icon => {
    expect(readProjectFile(`android/app/src/main/res/drawable/mdi_${icon.replaceAll('-', '_')}.xml`)).toContain('android:pathData="M');
  });
});
