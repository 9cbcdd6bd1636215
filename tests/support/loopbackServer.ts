import {once} from 'node:events';
import {createServer, RequestListener} from 'node:http';
import {AddressInfo} from 'node:net';

const runningServers = [];

afterEach(() => {
  for (const server of runningServers.splice(0)) {
    server.closeAllConnections();
    server.close();
  }
});

/** Starts an HTTP server on a free loopback port until the end of the test. */
export const startLoopbackServer = async (handleRequest: RequestListener) => {
  const requestPaths: string[] = [];
  const server = createServer((request, response) => {
    requestPaths.push(request.url);
    handleRequest(request, response);
  });
  runningServers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requestPaths, httpServer: server};
};

export const sendJson = (response, status, body) => {
  response.writeHead(status, {'Content-Type': 'application/json'}).end(JSON.stringify(body));
};
