const {mkdirSync, readdirSync, readFileSync, writeFileSync} = require('node:fs');
const {dirname, join} = require('node:path');

const iconPaths = require('@mdi/js');
const {snakeCase} = require('es-toolkit');
const {withFinalizedMod} = require('expo/config-plugins');

// Android's lower bound. expo-widgets writes 0, with which a widget changes only when the app runs.
const UPDATE_PERIOD_MS = 30 * 60 * 1000;
const ICON_NAME_PATTERN = /^mdi(Weather\w+|Thermometer|Water)$/;
// Only the widget's JavaScript names the drawables, so the resource shrinker would remove them.
const KEEP_RULES = '<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/mdi_*" />\n';

const formatVectorDrawable = pathData => `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:fillColor="#FFFFFF" android:pathData="${pathData}" />
</vector>
`;

const writeResource = (path, contents) => {
  mkdirSync(dirname(path), {recursive: true});
  writeFileSync(path, contents);
};

const writeIcons = resourceDirectory => {
  for (const name of Object.keys(iconPaths).filter(name => ICON_NAME_PATTERN.test(name))) {
    writeResource(join(resourceDirectory, 'drawable', `${snakeCase(name)}.xml`), formatVectorDrawable(iconPaths[name]));
  }
  writeResource(join(resourceDirectory, 'raw/widget_icons_keep.xml'), KEEP_RULES);
};

const setUpdatePeriod = resourceDirectory => {
  const xmlDirectory = join(resourceDirectory, 'xml');
  for (const fileName of readdirSync(xmlDirectory).filter(name => name.endsWith('_widget_info.xml'))) {
    const path = join(xmlDirectory, fileName);
    writeFileSync(path, readFileSync(path, 'utf8').replace('updatePeriodMillis="0"', `updatePeriodMillis="${UPDATE_PERIOD_MS}"`));
  }
};

/** Adds what expo-widgets has no option for. A finalized mod runs after expo-widgets has written its files. */
module.exports = config =>
  withFinalizedMod(config, [
    'android',
    modConfig => {
      const resourceDirectory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res');
      writeIcons(resourceDirectory);
      setUpdatePeriod(resourceDirectory);
      return modConfig;
    },
  ]);
