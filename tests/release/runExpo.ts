import {execFileSync} from 'node:child_process';
import {resolve} from 'node:path';

export const RELEASE_SERVER_URL = 'https://clearspell.example';

export const createReleaseEnvironment = (serverUrl = RELEASE_SERVER_URL) => ({
  ...process.env,
  NODE_ENV: 'production',
  JEST_WORKER_ID: undefined,
  EXPO_OFFLINE: '1',
  EXPO_PUBLIC_SERVER_URL: serverUrl,
});

/** Runs the Expo CLI as a release build would, without network access. A failure throws an error that contains standard error. */
export const runExpo = (expoArguments: string[], {projectDirectory = '.', serverUrl = RELEASE_SERVER_URL} = {}) =>
  execFileSync(resolve('node_modules/.bin/expo'), expoArguments, {
    cwd: projectDirectory,
    stdio: 'pipe',
    env: createReleaseEnvironment(serverUrl),
  });
