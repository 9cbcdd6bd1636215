// Runs a server and, once it is healthy, the dev entry. Usage: npm run dev|dev:live [-- options of `expo start`]
import {parseArgs} from 'node:util';

import {delay} from 'es-toolkit';

import {runCargo, runCommand} from 'dev/scripts/support/commands';
import {createDatabaseIfMissing} from 'dev/scripts/support/database';
import {getDatabaseUrl} from 'dev/scripts/support/databaseUrl';
import {assertPortAvailable, ListenAddress, parseListenAddress} from 'dev/scripts/support/ports';
import {runScript} from 'dev/scripts/support/runScript';

// All interfaces, so that a phone on the same network reaches the server.
const DEFAULT_LISTEN_ADDRESS = '0.0.0.0:8080';
const DEFAULT_LIVE_CONFIG_PATH = 'server/config/open-data.toml';
const HEALTH_POLL_INTERVAL_MS = 250;
const LOOPBACK_BY_WILDCARD: Record<string, string> = {'0.0.0.0': '127.0.0.1', '::': '::1'};

const {values: options} = parseArgs({
  options: {live: {type: 'boolean'}, port: {type: 'string', short: 'p', default: '8081'}},
  strict: false,
});

const SERVER_ARGUMENTS = options.live
  ? ['--bin', 'clearspell-server', '--', 'serve', '--config-path', process.env.CLEARSPELL_CONFIG_PATH || DEFAULT_LIVE_CONFIG_PATH]
  : ['--bin', 'clearspell-dev-server'];

/** Has no timeout, because the first build of the server takes minutes. */
const waitUntilHealthy = async ({host, port}: ListenAddress, signal: AbortSignal): Promise<void> => {
  const clientHost = LOOPBACK_BY_WILDCARD[host] ?? host;
  const healthUrl = `http://${clientHost.includes(':') ? `[${clientHost}]` : clientHost}:${port}/health`;
  while (!signal.aborted) {
    const response = await fetch(healthUrl, {signal}).catch(() => undefined);
    if (response?.ok) {
      return;
    }
    await delay(HEALTH_POLL_INTERVAL_MS);
  }
};

const runExpo = async (serverAddress: ListenAddress, signal: AbortSignal): Promise<void> => {
  await waitUntilHealthy(serverAddress, signal);
  if (signal.aborted) {
    return;
  }
  const hostArguments = Object.values(LOOPBACK_BY_WILDCARD).includes(serverAddress.host) ? ['--localhost'] : [];
  const userArguments = process.argv.slice(2).filter(argument => argument !== '--live');
  const env = {
    // The QR code then opens Expo Go directly, instead of a page that also offers a development build.
    EXPO_NO_REDIRECT_PAGE: '1',
    // Offline mode needs neither internet access nor an Expo account.
    EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
    EXPO_PUBLIC_DEV_SERVER_PORT: String(serverAddress.port),
  };
  await runCommand('expo', ['start', 'dev', '--go', ...hostArguments, ...userArguments], {env, signal});
};

runScript(async () => {
  const listenAddress = process.env.CLEARSPELL_LISTEN_ADDRESS || DEFAULT_LISTEN_ADDRESS;
  const serverAddress = parseListenAddress(listenAddress);
  const databaseUrl = getDatabaseUrl();
  await assertPortAvailable(serverAddress, 'set CLEARSPELL_LISTEN_ADDRESS to another IP:PORT');
  await assertPortAvailable({host: serverAddress.host, port: Number(options.port)}, 'add "-- --port PORT" to the command');
  await createDatabaseIfMissing(databaseUrl);

  const shutdown = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => shutdown.abort());
  }
  const env = {DATABASE_URL: databaseUrl.href, CLEARSPELL_LISTEN_ADDRESS: listenAddress};
  const processes = [runCargo('run', SERVER_ARGUMENTS, {env, signal: shutdown.signal}), runExpo(serverAddress, shutdown.signal)];
  // In a terminal, Expo reads Ctrl-C as a key and only Expo exits. The exit of either process therefore stops the other.
  await Promise.race(processes).finally(() => shutdown.abort());
});
