import {cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';

import {difference} from 'es-toolkit';

import {WIDGET_ICONS} from 'domain/widgets/widgetContent';
import {runExpo} from 'tests/release/runExpo';

const EXCLUDED_ENTRIES = ['.cache', '.git', 'android', 'dev', 'ios', 'node_modules', 'server'];

// Prebuild rewrites package.json, so it runs in a copy of the project.
const projectDirectory = mkdtempSync(join(tmpdir(), 'clearspell-prebuild-'));

const readProjectFile = path => readFileSync(join(projectDirectory, path), 'utf8');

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

  it('allows plain HTTP only on the local network', () => {
    const infoPlist = readProjectFile('ios/Clearspell/Info.plist');

    expect(infoPlist).toMatch(/<key>NSAllowsLocalNetworking<\/key>\s*<true\/>/);
    expect(infoPlist).toMatch(/<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });
});

describe('the Android project', () => {
  it('allows plain HTTP to a station gateway in a release build', () => {
    expect(readProjectFile('android/app/src/main/AndroidManifest.xml')).toContain('android:usesCleartextTraffic="true"');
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
    expect(readProjectFile('android/app/src/main/AndroidManifest.xml')).toContain(`<receiver android:name=".${className}"`);
  });

  it.each(['weather_widget_info', 'small_weather_widget_info'])('have an update period of 30 minutes in %s', resourceName => {
    expect(readProjectFile(`android/app/src/main/res/xml/${resourceName}.xml`)).toContain('android:updatePeriodMillis="1800000"');
  });

  it.each([...WIDGET_ICONS, 'water'])('have a drawable for the icon %s', icon => {
    expect(readProjectFile(`android/app/src/main/res/drawable/mdi_${icon.replaceAll('-', '_')}.xml`)).toContain('android:pathData="M');
  });
});
