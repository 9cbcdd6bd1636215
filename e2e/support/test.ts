import {expect, test as baseTest} from '@playwright/test';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];

const isExternalUrl = ({protocol, hostname}: URL) => protocol.startsWith('http') && !LOOPBACK_HOSTNAMES.includes(hostname);

/** Playwright's `test`, which here also fails on an uncaught error in the page and on a request beyond loopback. */
export const test = baseTest.extend({
  page: async ({page}, runTest) => {
    const uncaughtErrors: Error[] = [];
    const requestUrls: URL[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    page.on('request', request => requestUrls.push(new URL(request.url())));

    await runTest(page);

    expect(uncaughtErrors).toEqual([]);
    expect(requestUrls.filter(isExternalUrl)).toEqual([]);
  },
});

export {expect};
