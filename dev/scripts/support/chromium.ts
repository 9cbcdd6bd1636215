import which from 'which';

import {ScriptError} from 'dev/scripts/support/runScript';

const DEFAULT_EXECUTABLES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export const findChromium = (configuredPath: string | undefined = process.env.CLEARSPELL_CHROMIUM_PATH): string => {
  const candidates = configuredPath ? [configuredPath] : DEFAULT_EXECUTABLES;
  const [executablePath] = candidates.flatMap(candidate => which.sync(candidate, {nothrow: true}) ?? []);
  if (executablePath === undefined) {
    const searchedLocation = configuredPath ? `at ${configuredPath}` : 'on PATH';
    throw new ScriptError(`Chromium is not ${searchedLocation}: install it, or set CLEARSPELL_CHROMIUM_PATH to its executable.`);
  }
  return executablePath;
};
