const {getDefaultConfig} = require('expo/metro-config');

/** The Metro settings that both entries share. */
const createMetroConfig = projectDirectory => {
  const config = getDefaultConfig(projectDirectory);
  // Cargo writes tens of thousands of files here, which would exhaust the file watcher.
  config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/](target|data)([\\/]|$)/].flat();
  return config;
};

module.exports = {createMetroConfig};
