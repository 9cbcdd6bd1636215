import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {createContext, runInContext} from 'node:vm';

import appConfig from 'app.json';

import {createReleaseEnvironment} from 'tests/release/runExpo';

const [, {widgets}] = appConfig.expo.plugins.find(([name]) => name === 'expo-widgets');

/** Runs the two scripts that Xcode and Gradle run. They build the widgets' JavaScript runtime and the layouts that apply before the app has run. */
export const buildWidgetResources = platform => {
  const directory = mkdtempSync(join(tmpdir(), 'clearspell-widgets-'));
  const outputPath = join(directory, 'output.bundle');
  const configPath = join(directory, 'config.json');
  const runScript = name => {
    const scriptPath = resolve('node_modules/expo-widgets/scripts', name);
    execFileSync(process.execPath, [scriptPath, resolve('.'), platform, outputPath, configPath], {
      stdio: 'pipe',
      env: createReleaseEnvironment(),
    });
    return readFileSync(outputPath, 'utf8');
  };

  try {
    writeFileSync(configPath, JSON.stringify({widgets: widgets.map(widget => ({name: widget.name, ...widget[platform]}))}));
    return {runtimeSource: runScript('build-bundle.mjs'), embeddedWidgets: JSON.parse(runScript('build-layout-registry.mjs')).widgets};
  } finally {
    rmSync(directory, {recursive: true});
  }
};

const flattenViews = view => [view, ...[view.props.children].flat().filter(Boolean).flatMap(flattenViews)];

/** Evaluates `layout` as the native module does, in a context without the app's globals. Returns the views depth-first. */
export const renderWidget = (runtimeSource, {layout, props, environment, now}) => {
  const context = createContext({renderArguments: [props, environment]});
  runInContext(runtimeSource, context);
  const script = `Date.now = () => ${now}; __expoWidgetLayout = (${layout}); JSON.stringify(__expoWidgetRender(...renderArguments))`;
  return flattenViews(JSON.parse(runInContext(script, context)));
};
