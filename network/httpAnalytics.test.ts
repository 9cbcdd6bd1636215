import {json} from 'node:stream/consumers';

import {createHttpAnalytics} from 'network/httpAnalytics';
import {createServerClient} from 'network/serverClient';
import {startLoopbackServer} from 'tests/support/loopbackServer';

it('posts only the name of an event', async () => {
  const requests = [];
  const server = await startLoopbackServer(async (request, response) => {
    requests.push({method: request.method, url: request.url, body: await json(request)});
    response.writeHead(204).end();
  });

  await createHttpAnalytics(createServerClient(server.url)).track({name: 'location_added', lat: 38.72});

  expect(requests).toEqual([{method: 'POST', url: '/analytics/events', body: {events: [{name: 'location_added'}]}}]);
});
