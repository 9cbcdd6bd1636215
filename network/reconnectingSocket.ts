import {random} from 'es-toolkit';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;

/** Keeps a WebSocket open, with exponential backoff between attempts. Returns the function that closes it. */
export const openReconnectingSocket = (url: string, protocols: string[], onText: (text: string) => void): (() => void) => {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  const connectSocket = (): void => {
    socket = new WebSocket(url, protocols);
    socket.onopen = () => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    };
    socket.onmessage = ({data}) => onText(String(data));
    socket.onclose = () => {
      // The jitter keeps the clients of a restarted server from all returning at once.
      reconnectTimer = setTimeout(connectSocket, random(reconnectDelayMs / 2, reconnectDelayMs));
      reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
    };
  };
  connectSocket();

  return () => {
    clearTimeout(reconnectTimer);
    socket.onmessage = null;
    socket.onclose = null;
    // Android ignores close() while the socket is connecting.
    socket.onopen = () => socket.close();
    socket.close();
  };
};
