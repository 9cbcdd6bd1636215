import {existsSync} from 'node:fs';
import {resolve} from 'node:path';

import {runCargo, runCommand} from 'dev/scripts/support/commands';
import {createDatabaseIfMissing} from 'dev/scripts/support/database';
import {getDatabaseUrl} from 'dev/scripts/support/databaseUrl';
import {runScript, ScriptError} from 'dev/scripts/support/runScript';

runScript(async () => {
  const samplesDirectory = process.env.CLEARSPELL_SAMPLES_DIRECTORY ?? '';
  if (!existsSync(samplesDirectory)) {
    throw new ScriptError(`CLEARSPELL_SAMPLES_DIRECTORY must name the directory of the sample files, got "${samplesDirectory}".`);
  }
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  // Cargo runs tests in server/, so the path must be absolute.
  const env = {CLEARSPELL_SAMPLES_DIRECTORY: resolve(samplesDirectory), DATABASE_URL: databaseUrl.href};
  await runCommand('jest', ['tests/conformance'], {env});
  await runCargo('test', ['--test', 'conformance'], {env});
});
