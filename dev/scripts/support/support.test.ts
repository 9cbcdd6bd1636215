import {findChromium} from 'dev/scripts/support/chromium';
import {runCommand} from 'dev/scripts/support/commands';
import {createConnectionOptions} from 'dev/scripts/support/database';
import {parseDatabaseUrl, replaceDatabaseName} from 'dev/scripts/support/databaseUrl';
import {assertPortAvailable, parseListenAddress} from 'dev/scripts/support/ports';
import {startLoopbackServer} from 'tests/support/loopbackServer';

describe('parseDatabaseUrl', () => {
  it.each(['localhost:3306', 'postgres://root@127.0.0.1/clearspell', 'mysql://root@127.0.0.1', 'mysql://root:a#b@127.0.0.1/clearspell'])(
    'rejects %s',
    text => {
      expect(() => parseDatabaseUrl(text)).toThrow('DATABASE_URL is invalid');
    },
  );
});

describe('replaceDatabaseName', () => {
  it('keeps the login and the parameters', () => {
    const url = parseDatabaseUrl('mysql://user:a%23b@127.0.0.1:3307/clearspell?charset=utf8mb4');

    expect(replaceDatabaseName(url, 'other').href).toBe('mysql://user:a%23b@127.0.0.1:3307/other?charset=utf8mb4');
  });
});

describe('createConnectionOptions', () => {
  it.each([
    ['', {uri: 'mysql://root@127.0.0.1/', ssl: undefined, allowPublicKeyRetrieval: true}],
    ['?socket=/tmp/mysql.sock', {socketPath: '/tmp/mysql.sock'}],
    ['?ssl-mode=REQUIRED', {ssl: {rejectUnauthorized: false}}],
    ['?ssl-mode=verify_identity', {ssl: {rejectUnauthorized: true, verifyIdentity: true}}],
  ])('translates the query "%s"', (query, expected) => {
    expect(createConnectionOptions(parseDatabaseUrl(`mysql://root@127.0.0.1/clearspell${query}`))).toMatchObject(expected);
  });
});

describe('parseListenAddress', () => {
  it.each([
    ['0.0.0.0:8080', {host: '0.0.0.0', port: 8080}],
    ['[::1]:80', {host: '::1', port: 80}],
  ])('parses %s', (text, expected) => {
    expect(parseListenAddress(text)).toEqual(expected);
  });

  it.each(['8080', 'localhost:8080', '127.0.0.1', '127.0.0.1:0', '127.0.0.1:70000'])('rejects %s', text => {
    expect(() => parseListenAddress(text)).toThrow(`got "${text}"`);
  });
});

describe('assertPortAvailable', () => {
  it('names a busy port and the remedy', async () => {
    const {port} = new URL((await startLoopbackServer(jest.fn())).url);

    await expect(assertPortAvailable({host: '127.0.0.1', port: Number(port)}, 'choose another')).rejects.toThrow(
      `Port ${port} is busy: stop the process that uses it, or choose another.`,
    );
  });
});

describe('findChromium', () => {
  it('names a configured path that does not exist', () => {
    expect(() => findChromium('/missing/chromium')).toThrow('Chromium is not at /missing/chromium');
  });
});

describe('runCommand', () => {
  it('names a command that is not installed', async () => {
    await expect(runCommand('clearspell-missing-command', [])).rejects.toThrow('Cannot run clearspell-missing-command');
  });

  it('reports the exit code of a failed command', async () => {
    await expect(runCommand('sh', ['-c', 'exit 3'])).rejects.toThrow('exited with 3');
  });

  it('terminates the command on abort', async () => {
    const controller = new AbortController();
    const result = runCommand('sleep', ['600'], {signal: controller.signal});

    controller.abort();

    await expect(result).resolves.toBeUndefined();
  });
});
