import {once} from 'node:events';
import {createServer, isIP} from 'node:net';

import {uniq} from 'es-toolkit';

import {ScriptError} from 'dev/scripts/support/runScript';

const MAX_PORT = 65_535;

export interface ListenAddress {
  host: string;
  port: number;
}

export const parseListenAddress = (text: string): ListenAddress => {
  const [, host = '', portText] = /^\[?(.+?)\]?:(\d+)$/.exec(text) ?? [];
  const port = Number(portText);
  if (isIP(host) === 0 || port < 1 || port > MAX_PORT) {
    throw new ScriptError(`CLEARSPELL_LISTEN_ADDRESS must be an IP address and a port, such as 127.0.0.1:8080, got "${text}".`);
  }
  return {host, port};
};

/** `remedy` completes the sentence "stop the process that uses it, or …". */
export const assertPortAvailable = async ({host, port}: ListenAddress, remedy: string): Promise<void> => {
  // macOS lets a wildcard listener share its port with a loopback listener.
  for (const candidateHost of uniq([host, '127.0.0.1'])) {
    const server = createServer().listen(port, candidateHost);
    await once(server, 'listening').catch(({code}: NodeJS.ErrnoException) => {
      throw new ScriptError(
        code === 'EADDRINUSE'
          ? `Port ${port} is busy: stop the process that uses it, or ${remedy}.`
          : `Cannot listen on port ${port} of ${candidateHost} (${code}): ${remedy}.`,
      );
    });
    await once(server.close(), 'close');
  }
};
