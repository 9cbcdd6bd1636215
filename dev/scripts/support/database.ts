import {readFileSync} from 'node:fs';

import {Connection, ConnectionOptions, createConnection} from 'mysql2/promise';
import {z} from 'zod';

import {getDatabaseName} from 'dev/scripts/support/databaseUrl';
import {ScriptError} from 'dev/scripts/support/runScript';

// Only an error that the server sent has `sqlMessage`.
const driverErrorSchema = z.object({code: z.string(), sqlMessage: z.string().optional()});

const convertDriverError = (error: unknown, url: URL): unknown => {
  const details = driverErrorSchema.safeParse(error).data;
  if (details === undefined) {
    return error;
  }
  return new ScriptError(
    details.sqlMessage === undefined
      ? `Cannot reach MySQL at ${url.host} (${details.code}): start MySQL or MariaDB, or set DATABASE_URL to a running server.`
      : `MySQL refused the login (${details.sqlMessage}): set DATABASE_URL to mysql://USER:PASSWORD@${url.host}/DATABASE with a user that may create databases.`,
  );
};

/** Translates the URL parameters of SQLx, so that the scripts connect wherever the server does. */
export const createConnectionOptions = (url: URL): ConnectionOptions => {
  const {socket: socketPath, 'ssl-mode': sslMode = '', 'ssl-ca': certificatePath} = Object.fromEntries(url.searchParams);
  const ssl = {
    ca: certificatePath && readFileSync(certificatePath),
    rejectUnauthorized: /^verify/i.test(sslMode),
    verifyIdentity: /^verify_identity$/i.test(sslMode),
  };
  return {
    uri: new URL('/', url).href,
    socketPath,
    ssl: /^(required|verify)/i.test(sslMode) ? ssl : undefined,
    // Without TLS, a password login to MySQL 8 is encrypted with the server's RSA key.
    allowPublicKeyRetrieval: true,
    multipleStatements: true,
  };
};

/** Calls `operation` with a connection to the server of `url`, on which no database is selected. */
export const runWithConnection = async (url: URL, operation: (connection: Connection) => Promise<unknown>): Promise<void> => {
  const connection = await createConnection(createConnectionOptions(url)).catch((error: unknown) => {
    throw convertDriverError(error, url);
  });
  try {
    await operation(connection);
  } finally {
    await connection.end();
  }
};

const runDatabaseStatement = (url: URL, sql: string): Promise<void> =>
  runWithConnection(url, connection => connection.query(sql, [getDatabaseName(url)])).catch((error: unknown) => {
    throw convertDriverError(error, url);
  });

export const createDatabaseIfMissing = (url: URL): Promise<void> => runDatabaseStatement(url, 'CREATE DATABASE IF NOT EXISTS ??');

export const recreateDatabase = async (url: URL): Promise<void> => {
  await runDatabaseStatement(url, 'DROP DATABASE IF EXISTS ??');
  await createDatabaseIfMissing(url);
};
