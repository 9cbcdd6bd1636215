import {cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';

import {difference} from 'es-toolkit';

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
});

describe('the Android project', () => {
  it('has the application id', () => {
    expect(readProjectFile('android/app/build.gradle')).toMatch(/applicationId\W+app\.clearspell['"]/);
  });

  it('has the display name', () => {
    expect(readProjectFile('android/app/src/main/res/values/strings.xml')).toContain('<string name="app_name">Clearspell</string>');
  });
});
