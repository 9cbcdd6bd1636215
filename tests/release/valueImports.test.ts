import {listValueImports} from 'tests/release/valueImports';

it.each([
  ['a renamed import', "import {InteractionManager as Manager} from 'react-native'; Manager.run();", ['InteractionManager']],
  ['a compiled import', 'var _reactNative = require("react-native"); _reactNative.InteractionManager.run();', ['InteractionManager']],
  ['an import of a type', "import {ViewProps} from 'react-native'; export let props: ViewProps;", []],
  ['an import from another package', "import {Svg} from 'react-native-svg'; Svg();", []],
])('lists the value imports of %s', (_, source, expected) => {
  expect(listValueImports(source, 'index.js', 'react-native')).toEqual(expected);
});
