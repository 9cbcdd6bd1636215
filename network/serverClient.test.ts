import {z} from 'zod';

import {createServerClient} from 'network/serverClient';
import {sendJson, startLoopbackServer} from 'tests/support/loopbackServer';

const requestNumber = (baseUrl, timeoutMs?) => createServerClient(baseUrl, timeoutMs).sendRequest({url: '/number'}, z.number());

it('returns a body that matches the schema', async () => {
  const {url} = await startLoopbackServer((_, response) => sendJson(response, 200, 7));

  await expect(requestNumber(url)).resolves.toBe(7);
});

it('reports an HTML page as an invalid response', async () => {
  const {url} = await startLoopbackServer((_, response) => response.end('<html>Sign in to this network</html>'));

  await expect(requestNumber(url)).rejects.toMatchObject({kind: 'invalidResponse'});
});

it('reports a timeout when the server does not answer', async () => {
  const {url} = await startLoopbackServer(() => undefined);

  await expect(requestNumber(url, 20)).rejects.toMatchObject({kind: 'timeout'});
});

it('reports a closed connection as unreachable', async () => {
  const {url} = await startLoopbackServer(request => request.destroy());

  await expect(requestNumber(url)).rejects.toMatchObject({kind: 'unreachable'});
});

it.each([
  [404, 'outside_coverage', 'outsideCoverage'],
  [503, 'forecast_pending', 'forecastPending'],
  [404, 'code_of_a_newer_server', 'notFound'],
  [500, undefined, 'serverError'],
])('reports status %i with code %s as %s', async (status, code, expectedKind) => {
  const {url} = await startLoopbackServer((_, response) => sendJson(response, status, {status, code, title: '', detail: ''}));

  await expect(requestNumber(url)).rejects.toMatchObject({kind: expectedKind});
});
