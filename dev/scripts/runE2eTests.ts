// Usage: npm run test:e2e [-- arguments of `playwright test`]
import {runCargo, runCommand} from 'dev/scripts/support/commands';
import {recreateDatabase} from 'dev/scripts/support/database';
import {checkE2eRequirements, E2E_BASE_URL, getE2eDatabaseUrl} from 'dev/scripts/support/e2eSettings';
import {runScript} from 'dev/scripts/support/runScript';

runScript(async () => {
  await checkE2eRequirements();
  if (!E2E_BASE_URL) {
    await recreateDatabase(getE2eDatabaseUrl());
    // The build must not count towards Playwright's timeout for starting the servers.
    await runCargo('build', ['--bin', 'clearspell-dev-server']);
  }
  await runCommand('playwright', ['test', ...process.argv.slice(2)]);
});
