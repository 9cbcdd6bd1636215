import {randomUUID} from 'node:crypto';
import {EventEmitter, once} from 'node:events';
import {text} from 'node:stream/consumers';

import {WebSocket, WebSocketServer} from 'ws';

import {createFakeSecureStorage} from 'dev/fakes/fakeSecureStorage';
import {createHttpPushGateway} from 'network/httpPushGateway';
import {createServerClient} from 'network/serverClient';
import {sendJson, startLoopbackServer} from 'tests/support/loopbackServer';

// Node 20 has no global WebSocket.
globalThis.WebSocket = WebSocket;

const PREFERENCES = {lat: 38.72, lon: -9.14, official: true, lightningKm: 20, language: 'en-GB'};

const createNotification = id => ({
  id,
  kind: 'alert',
  hazardId: 'agency,a',
  locationIds: ['home'],
  title: 'Wind warning',
  body: 'Gusts of 90 km/h.',
  severity: 'moderate',
  start: '2026-01-01T00:00:00Z',
  expiresAt: '2026-01-01T12:00:00Z',
});

/** Issues the tokens "token-1", "token-2" and so on, of which only the newest is valid. */
const startPushServer = async () => {
  const state = {installationCount: 0, validToken: null, writes: [], notifications: [], events: new EventEmitter()};
  const {url, httpServer} = await startLoopbackServer(async (request, response) => {
    const body = JSON.parse((await text(request)) || 'null');
    if (request.url === '/installations') {
      state.validToken = `token-${++state.installationCount}`;
      sendJson(response, 201, {token: state.validToken});
    } else if (request.headers.authorization !== `Bearer ${state.validToken}`) {
      sendJson(response, 401, {});
    } else if (request.method === 'GET') {
      sendJson(response, 200, {notifications: state.notifications});
    } else {
      state.writes.push([request.method, request.url, body]);
      response.writeHead(204).end(() => state.events.emit('write', body));
    }
  });
  return Object.assign(state, {url, socketServer: new WebSocketServer({server: httpServer, path: '/notifications/stream'})});
};

let server;
let secureStorage;
let gateway;

const createGateway = (url = server.url) => createHttpPushGateway(createServerClient(url), {createUuid: randomUUID, secureStorage});

beforeEach(async () => {
  server = await startPushServer();
  secureStorage = createFakeSecureStorage();
  gateway = createGateway();
});

it('saves and deletes a subscription', async () => {
  await gateway.register('home', PREFERENCES);
  await gateway.unregister('home');

  expect(server.writes).toEqual([
    ['PUT', '/subscriptions/home', PREFERENCES],
    ['DELETE', '/subscriptions/home', null],
  ]);
});

it("does not take a network's sign-in page for a confirmation", async () => {
  await gateway.register('home', PREFERENCES);
  const {url} = await startLoopbackServer((_, response) => response.end('<h1>Sign in</h1>'));

  await expect(createGateway(url).register('office', PREFERENCES)).rejects.toMatchObject({kind: 'invalidResponse'});
});

describe('the installation', () => {
  it('is created once for concurrent registrations', async () => {
    await Promise.all([gateway.register('home', PREFERENCES), gateway.register('office', PREFERENCES)]);

    expect(server.installationCount).toBe(1);
  });

  it('is not created without a registration', async () => {
    await gateway.unregister('home');
    await gateway.deliverPendingMessages(jest.fn());

    expect(server.installationCount).toBe(0);
  });

  it('survives a restart', async () => {
    const pushToken = await gateway.register('home', PREFERENCES);

    expect(await createGateway().getPushToken()).toBe(pushToken);
  });

  it('has a push token that is not its credential', async () => {
    expect(await gateway.register('home', PREFERENCES)).not.toContain('token-1');
  });

  it('is replaced after the server has expired it', async () => {
    const firstPushToken = await gateway.register('home', PREFERENCES);
    server.validToken = null;

    await expect(gateway.deliverPendingMessages(jest.fn())).rejects.toMatchObject({kind: 'unauthorized'});

    expect(await gateway.register('home', PREFERENCES)).not.toBe(firstPushToken);
  });

  it('is kept after a server error', async () => {
    const pushToken = await gateway.register('home', PREFERENCES);
    const {url} = await startLoopbackServer((_, response) => sendJson(response, 503, {}));

    await expect(createGateway(url).deliverPendingMessages(jest.fn())).rejects.toMatchObject({kind: 'serverError'});

    expect(await gateway.getPushToken()).toBe(pushToken);
  });
});

it('acknowledges only the pending messages that were handled', async () => {
  await gateway.register('home', PREFERENCES);
  server.notifications = ['failed', 'declined', 'handled'].map(createNotification);

  await gateway.deliverPendingMessages(({id}) =>
    id === 'failed' ? Promise.reject(new Error('Injected')) : Promise.resolve(id === 'handled'),
  );

  expect(server.writes.at(-1)).toEqual(['POST', '/notifications/acknowledgements', {ids: ['handled']}]);
});

describe('the stream', () => {
  const handleMessage = jest.fn().mockResolvedValue(true);
  let unsubscribe;
  let connection;

  const waitForConnection = async () => {
    const [socket, request] = await once(server.socketServer, 'connection');
    // The pong shows that the client has completed the handshake.
    socket.ping();
    await once(socket, 'pong');
    return {socket, protocols: request.headers['sec-websocket-protocol']};
  };

  const sendAndWaitForAcknowledgement = async ({socket}, id) => {
    socket.send(JSON.stringify(createNotification(id)));
    const [body] = await once(server.events, 'write');
    return body;
  };

  beforeEach(async () => {
    unsubscribe = gateway.onMessage(handleMessage);
    [connection] = await Promise.all([waitForConnection(), gateway.register('home', PREFERENCES)]);
  });

  afterEach(() => unsubscribe());

  it('opens with the token of the first registration', () => {
    expect(connection.protocols).toBe('clearspell.v1,bearer.token-1');
  });

  it('delivers and acknowledges a message', async () => {
    expect(await sendAndWaitForAcknowledgement(connection, 'first')).toEqual({ids: ['first']});

    expect(handleMessage).toHaveBeenLastCalledWith(expect.objectContaining({id: 'first', expiresAt: Date.parse('2026-01-01T12:00:00Z')}));
  });

  it('continues after a malformed message', async () => {
    connection.socket.send('{');

    expect(await sendAndWaitForAcknowledgement(connection, 'second')).toEqual({ids: ['second']});
  });

  it('reconnects after the server has dropped it', async () => {
    connection.socket.terminate();

    expect(await sendAndWaitForAcknowledgement(await waitForConnection(), 'third')).toEqual({ids: ['third']});
  });

  it('moves to a new installation', async () => {
    await gateway.discardInstallation();

    const [{protocols}] = await Promise.all([waitForConnection(), gateway.register('home', PREFERENCES)]);

    expect(protocols).toBe('clearspell.v1,bearer.token-2');
  });

  it('closes when the handler unsubscribes', async () => {
    unsubscribe();
    await once(connection.socket, 'close');

    expect(server.socketServer.clients.size).toBe(0);
  });
});

it.each([
  ['with an unknown severity and field', [{...createNotification('a'), severity: 'catastrophic', sound: 'siren'}], null],
  ['after an unreadable one', [{id: 'unreadable'}, createNotification('a')], 'moderate'],
])('delivers a message %s', async (_, notifications, expectedSeverity) => {
  await gateway.register('home', PREFERENCES);
  server.notifications = notifications;
  const handleMessage = jest.fn().mockResolvedValue(true);

  await gateway.deliverPendingMessages(handleMessage);

  expect(handleMessage.mock.calls).toMatchObject([[{id: 'a', severity: expectedSeverity}]]);
});
