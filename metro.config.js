const tsx = require('tsx/cjs/api');

const {createMetroConfig} = require('./scripts/metroBase.config');

const {parseServerUrl} = tsx.require('./network/serverUrl.ts', __filename);

// Every build of the production entry loads this file. Without the check, the build would succeed and the app would fail at launch.
const readServerUrl = () => {
  try {
    return parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL);
  } catch (error) {
    console.error(`${error.message}: set it to the address of your Clearspell server, or use "npm run dev" for a local one.`);
    process.exit(1);
  }
};

const config = createMetroConfig(__dirname);
// The URL is inlined into cached modules, so a build for another server needs its own cache.
config.cacheVersion = `${config.cacheVersion}:${readServerUrl()}`;

module.exports = config;
