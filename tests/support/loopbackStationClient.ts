import {RequestListener} from 'node:http';

import axios from 'axios';

import {createHttpStationClient} from 'network/httpStationClient';
import {startLoopbackServer} from 'tests/support/loopbackServer';

/** The real client, with every request sent to a loopback server. `intendedUrls` lists where the requests were addressed. */
export const createLoopbackStationClient = async (handleRequest: RequestListener) => {
  const server = await startLoopbackServer(handleRequest);
  const intendedUrls: URL[] = [];
  const httpClient = axios.create({proxy: false});
  httpClient.interceptors.request.use(config => {
    intendedUrls.push(new URL(httpClient.getUri(config)));
    return {...config, baseURL: server.url};
  });
  return {client: createHttpStationClient(httpClient), intendedUrls};
};
