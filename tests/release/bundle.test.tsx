import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {attempt} from 'es-toolkit';
import * as reactNative from 'react-native';
import * as gestureHandler from 'react-native-gesture-handler';
import * as reanimated from 'react-native-reanimated';
import * as worklets from 'react-native-worklets';

import {RELEASE_SERVER_URL, runExpo} from 'tests/release/runExpo';
import {listValueImports} from 'tests/release/valueImports';

const FRAMEWORK_PACKAGES = {
  'react-native': reactNative,
  'react-native-gesture-handler': gestureHandler,
  'react-native-reanimated': reanimated,
  'react-native-worklets': worklets,
};
// The Hermes compiler has no build for Linux on Arm.
const BYTECODE_ARGUMENTS = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

const outputDirectory = mkdtempSync(join(tmpdir(), 'clearspell-export-'));
const exportArguments = [
  'export',
  '--platform',
  reactNative.Platform.OS,
  '--source-maps',
  '--output-dir',
  outputDirectory,
  ...BYTECODE_ARGUMENTS,
];

/** Without bytecode, Expo writes an index map, which has one section per module. */
const readSourceMap = path => {
  const rootMap = JSON.parse(readFileSync(path, 'utf8'));
  const maps = rootMap.sections?.map(({map}) => map) ?? [rootMap];
  return {
    sources: maps.flatMap(({sources}) => sources),
    sourcesContent: maps.flatMap(({sources, sourcesContent}) => sources.map((_, index) => sourcesContent?.[index])),
  };
};

let bundle;
let sourceMap;

beforeAll(() => {
  runExpo(exportArguments);
  const {fileMetadata} = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'));
  const bundlePath = join(outputDirectory, fileMetadata[reactNative.Platform.OS].bundle);
  bundle = readFileSync(bundlePath);
  sourceMap = readSourceMap(`${bundlePath}.map`);
}, 1_200_000);

afterAll(() => rmSync(outputDirectory, {recursive: true, force: true}));

const isExported = (packageName, exportName) => {
  // React Native replaces some removed exports with getters that throw.
  const [error, value] = attempt(() => FRAMEWORK_PACKAGES[packageName][exportName]);
  return error === null && value !== undefined;
};

it('contains the production entry', () => {
  expect(sourceMap.sources).toContain('/index.ts');
});

it('contains no development or test code', () => {
  expect(sourceMap.sources.filter(path => /^\/(dev|tests|e2e|scripts|benchmarks)\//.test(path))).toEqual([]);
});

it('contains the configured server URL', () => {
  expect(bundle.includes(RELEASE_SERVER_URL)).toBe(true);
});

describe('the check of removed exports', () => {
  const listImports = packageName =>
    sourceMap.sources.flatMap((path, index) =>
      listValueImports(sourceMap.sourcesContent[index] ?? '', path, packageName).map(exportName => ({path, exportName})),
    );

  it.each(Object.keys(FRAMEWORK_PACKAGES))('finds no import of one from %s', packageName => {
    expect(listImports(packageName).filter(({exportName}) => !isExported(packageName, exportName))).toEqual([]);
  });

  it("reads the bundle's imports", () => {
    expect(listImports('react-native-gesture-handler')).toContainEqual({path: '/App.tsx', exportName: 'GestureHandlerRootView'});
  });

  it('recognizes InteractionManager as removed', () => {
    expect(isExported('react-native', 'InteractionManager')).toBe(false);
  });
});

it.each(['', 'http://clearspell.example'])('is not built for the server URL "%s"', serverUrl => {
  expect(() => runExpo(exportArguments, {serverUrl})).toThrow('EXPO_PUBLIC_SERVER_URL must be an https:// URL');
});
