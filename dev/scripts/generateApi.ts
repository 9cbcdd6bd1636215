// Rewrites server/openapi.json from the server's annotations, then types/generated from that file.
import {copyFileSync, mkdirSync, openSync} from 'node:fs';
import {dirname} from 'node:path';

import {runCargo, runCommand} from 'dev/scripts/support/commands';
import {runScript} from 'dev/scripts/support/runScript';

// A failed build must not truncate the committed file.
const STAGING_PATH = '.cache/openapi.json';

runScript(async () => {
  mkdirSync(dirname(STAGING_PATH), {recursive: true});
  await runCargo('run', ['--bin', 'clearspell-server', '--', 'export-openapi'], {
    stdio: ['ignore', openSync(STAGING_PATH, 'w'), 'inherit'],
  });
  copyFileSync(STAGING_PATH, 'server/openapi.json');
  await runCommand('openapi-ts', ['--file', 'openapi-ts.config.ts']);
});
