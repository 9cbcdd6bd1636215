// Creates the database, then runs Cargo with its URL. Usage: tsx dev/scripts/runCargoWithDatabase.ts SUBCOMMAND [arguments]
import {runCargo} from 'dev/scripts/support/commands';
import {createDatabaseIfMissing} from 'dev/scripts/support/database';
import {getDatabaseUrl} from 'dev/scripts/support/databaseUrl';
import {runScript} from 'dev/scripts/support/runScript';

runScript(async () => {
  const [subcommand = 'test', ...cargoArguments] = process.argv.slice(2);
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await runCargo(subcommand, cargoArguments, {env: {DATABASE_URL: databaseUrl.href}});
});
