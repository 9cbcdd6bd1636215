// Runs before `npm test`, so that a missing requirement is reported before minutes of tests and compilation.
import {createDatabaseIfMissing} from 'dev/scripts/support/database';
import {getDatabaseUrl} from 'dev/scripts/support/databaseUrl';
import {checkE2eRequirements} from 'dev/scripts/support/e2eSettings';
import {runScript} from 'dev/scripts/support/runScript';

runScript(async () => {
  await createDatabaseIfMissing(getDatabaseUrl());
  await checkE2eRequirements();
});
