const path = require('node:path');

const {createMetroConfig} = require('../scripts/metroBase.config');

const config = createMetroConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
