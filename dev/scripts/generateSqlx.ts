// Rewrites server/.sqlx as `cargo sqlx prepare` would: the query macros save their metadata when SQLX_OFFLINE_DIR is set.
import {cpSync, mkdirSync, readdirSync, readFileSync, rmSync, utimesSync} from 'node:fs';
import {join, resolve} from 'node:path';

import {Connection} from 'mysql2/promise';
import {z} from 'zod';

import {runCargo} from 'dev/scripts/support/commands';
import {recreateDatabase, runWithConnection} from 'dev/scripts/support/database';
import {getDatabaseUrl, replaceDatabaseName} from 'dev/scripts/support/databaseUrl';
import {runScript, ScriptError} from 'dev/scripts/support/runScript';

// The metadata contains the database name, so it must be the same on every machine.
const DATABASE_NAME = 'clearspell_sqlx';
const MIGRATIONS_DIRECTORY = 'server/migrations';
const STAGING_DIRECTORY = resolve('.cache/sqlx');
const OUTPUT_DIRECTORY = 'server/.sqlx';

const assertServerIsMySql = async (connection: Connection): Promise<void> => {
  const [rows] = await connection.query('SELECT VERSION() AS version');
  const [{version}] = z.tuple([z.object({version: z.string()})]).parse(rows);
  if (version.includes('MariaDB')) {
    throw new ScriptError(`DATABASE_URL must name a MySQL server, because MariaDB reports different column metadata, got ${version}.`);
  }
};

const applyMigrations = async (connection: Connection): Promise<void> => {
  await connection.query('USE ??', [DATABASE_NAME]);
  const fileNames = readdirSync(MIGRATIONS_DIRECTORY).filter(fileName => fileName.endsWith('.sql'));
  for (const fileName of fileNames.sort()) {
    await connection.query(readFileSync(join(MIGRATIONS_DIRECTORY, fileName), 'utf8'));
  }
};

runScript(async () => {
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), DATABASE_NAME);
  await runWithConnection(databaseUrl, assertServerIsMySql);
  await recreateDatabase(databaseUrl);
  await runWithConnection(databaseUrl, applyMigrations);

  rmSync(STAGING_DIRECTORY, {recursive: true, force: true});
  mkdirSync(STAGING_DIRECTORY, {recursive: true});
  // Cargo expands the macros again only after a source file has changed.
  utimesSync('server/src/lib.rs', new Date(), new Date());
  await runCargo('check', ['--lib'], {env: {DATABASE_URL: databaseUrl.href, SQLX_OFFLINE: 'false', SQLX_OFFLINE_DIR: STAGING_DIRECTORY}});

  rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  cpSync(STAGING_DIRECTORY, OUTPUT_DIRECTORY, {recursive: true});
});
