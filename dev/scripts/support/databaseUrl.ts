import {ScriptError} from 'dev/scripts/support/runScript';

const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306/clearspell';

export const getDatabaseName = (url: URL): string => decodeURIComponent(url.pathname.slice(1));

export const parseDatabaseUrl = (text: string): URL => {
  const url = URL.parse(text);
  // The message omits the value, which can contain a password.
  if (url === null || !['mysql:', 'mariadb:'].includes(url.protocol) || getDatabaseName(url) === '') {
    throw new ScriptError('DATABASE_URL is invalid: use mysql://USER:PASSWORD@HOST:PORT/DATABASE, with a percent-encoded password.');
  }
  return url;
};

export const getDatabaseUrl = (): URL => parseDatabaseUrl(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);

/** The URL of another database on the same server, with the same login. */
export const replaceDatabaseName = (url: URL, databaseName: string): URL => new URL(`/${databaseName}${url.search}`, url);
