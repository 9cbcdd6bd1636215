import {defineConfig, PlaywrightTestConfig} from '@playwright/test';

import {findChromium} from 'dev/scripts/support/chromium';
import {E2E_BASE_URL, E2E_HOST, E2E_PREVIEW_PORT, E2E_SERVER_PORT, getE2eDatabaseUrl} from 'dev/scripts/support/e2eSettings';

const CHROMIUM_ARGUMENTS = [
  '--disable-gpu',
  '--disable-quic',
  // Together, these two confine the browser to loopback.
  '--no-proxy-server',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
];

// The tests run on sample weather, even in a shell that is set up for a replay.
delete process.env.CLEARSPELL_CONFIG_PATH;

const webServer: PlaywrightTestConfig['webServer'] = {
  command: `npm run --silent dev -- --port ${E2E_PREVIEW_PORT}`,
  url: `http://${E2E_HOST}:${E2E_PREVIEW_PORT}/status`,
  timeout: 300_000,
  gracefulShutdown: {signal: 'SIGTERM', timeout: 10_000},
  env: {
    CLEARSPELL_DEV_NOW: '2026-06-01T08:00:00Z',
    CLEARSPELL_LISTEN_ADDRESS: `${E2E_HOST}:${E2E_SERVER_PORT}`,
    DATABASE_URL: getE2eDatabaseUrl().href,
    EXPO_OFFLINE: '1',
    EXPO_PUBLIC_SERVER_URL: `http://${E2E_HOST}:${E2E_SERVER_PORT}`,
    // Without it, Expo advertises itself on the local network and downloads its debugger.
    EXPO_UNSTABLE_HEADLESS: '1',
    RUST_LOG: 'warn',
  },
};

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: {timeout: 20_000},
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  projects: [
    {name: 'setup', testMatch: 'support/bundle.setup.ts', timeout: 600_000},
    {name: 'chromium', testMatch: '*.spec.ts', dependencies: ['setup']},
  ],
  use: {
    baseURL: E2E_BASE_URL || `http://${E2E_HOST}:${E2E_PREVIEW_PORT}`,
    launchOptions: {executablePath: findChromium(), args: CHROMIUM_ARGUMENTS},
    contextOptions: {reducedMotion: 'reduce'},
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    viewport: {width: 390, height: 844},
    screenshot: 'only-on-failure',
  },
  webServer: E2E_BASE_URL ? undefined : webServer,
});
