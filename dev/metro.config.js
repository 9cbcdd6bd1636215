const path = require('node:path');

const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// Cargo writes tens of thousands of files here, which would exhaust the file watcher.
config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/](target|data)([\\/]|$)/].flat();
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
