import {findChromium} from 'dev/scripts/support/chromium';
import {getDatabaseName, getDatabaseUrl, replaceDatabaseName} from 'dev/scripts/support/databaseUrl';
import {assertPortAvailable} from 'dev/scripts/support/ports';

const DEFAULT_SERVER_PORT = 8180;

export const E2E_HOST = '127.0.0.1';
export const E2E_SERVER_PORT = Number(process.env.CLEARSPELL_E2E_PORT || DEFAULT_SERVER_PORT);
export const E2E_PREVIEW_PORT = E2E_SERVER_PORT + 1;

/** A running browser preview. When it is set, the tests start no servers. */
export const E2E_BASE_URL = process.env.CLEARSPELL_E2E_BASE_URL;

export const getE2eDatabaseUrl = (): URL => {
  const url = getDatabaseUrl();
  return replaceDatabaseName(url, `${getDatabaseName(url)}_e2e`);
};

export const checkE2eRequirements = async (): Promise<void> => {
  findChromium();
  for (const port of E2E_BASE_URL ? [] : [E2E_SERVER_PORT, E2E_PREVIEW_PORT]) {
    await assertPortAvailable({host: E2E_HOST, port}, 'set CLEARSPELL_E2E_PORT to the first of two free ports');
  }
};
