const path = require('node:path');

// Expo's dev server calls Promise.withResolvers, which Node 20 lacks.
require('promise.withresolvers/auto');

const {createMetroConfig} = require('../scripts/metroBase.config');

const config = createMetroConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
