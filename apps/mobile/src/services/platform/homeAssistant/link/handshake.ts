import { PlatformError } from '@/domain/platform/platformError';

import { asRecord, parseJson } from '../wireValues';
import type { SocketFactory } from './link.typings';
import { getPageScheme } from './page';
import { CONNECT_TIMEOUT_MS, fetchWithTimeout } from './timeouts';

const PROBE_TIMEOUT_MS = 3000;
const GATEWAY_ERRORS = [502, 503, 504];
const LOOPBACK_URL = /^http:\/\/(localhost|127(\.\d+){3}|\[::1\])(:|$)/;
const FAILURE_RANK = ['notAllowed', 'mixedContent', 'notAHub', 'unreachable'];

/** The socket failed at once, which does not tell an empty address from another server. */
class SocketRefused extends PlatformError {
  constructor(readonly url: string) {
    super('unreachable');
  }
}

export interface Handshake {
  /** Without a token it stops at the hub's greeting. A rejected token is `notAllowed`. */
  token?: string;
  createSocket: SocketFactory;
  /** Gives up, and closes the socket, unless it is already handed over. */
  signal: AbortSignal;
}

export const openWebSocket: SocketFactory = (url) => new WebSocket(url);

function describeRefusal(url: string): PlatformError {
  const isMixed = getPageScheme() === 'https' && url.startsWith('http:') && !LOOPBACK_URL.test(url);
  return isMixed ? new PlatformError('mixedContent') : new SocketRefused(url);
}

/** Opens a socket to a hub. The token goes out only after the other side has greeted like one. */
export function shakeHands(url: string, handshake: Handshake): Promise<WebSocket> {
  const { token, createSocket, signal } = handshake;
  return new Promise((resolve, reject) => {
    let socket: WebSocket;
    try {
      socket = createSocket(`${url.replace(/^http/, 'ws')}/api/websocket`);
    } catch {
      reject(describeRefusal(url));
      return;
    }

    const giveUp = () => settle(new PlatformError('unreachable'));
    const timer = setTimeout(giveUp, CONNECT_TIMEOUT_MS);
    signal.addEventListener('abort', giveUp);

    function settle(error?: PlatformError) {
      clearTimeout(timer);
      signal.removeEventListener('abort', giveUp);
      socket.onmessage = socket.onclose = null;
      if (!error) return resolve(socket);
      socket.close();
      reject(error);
    }

    // A close follows every error, and is handled there.
    socket.onerror = () => {};
    socket.onclose = () => settle(describeRefusal(url));
    socket.onmessage = ({ data }) => {
      const { type } = asRecord(parseJson(data));
      if (type === 'auth_required' && token !== undefined) {
        socket.send(JSON.stringify({ type: 'auth', access_token: token }));
      } else if (type === 'auth_required' || type === 'auth_ok') settle();
      else settle(new PlatformError(type === 'auth_invalid' ? 'notAllowed' : 'notAHub'));
    };
  });
}

async function explain(failure: PlatformError): Promise<PlatformError> {
  if (!(failure instanceof SocketRefused)) return failure;
  try {
    // A browser hides the reply of another origin, but still shows that there was one.
    const init = { method: 'HEAD', mode: 'no-cors', credentials: 'omit' } as const;
    const { status } = await fetchWithTimeout(`${failure.url}/`, init, PROBE_TIMEOUT_MS);
    return GATEWAY_ERRORS.includes(status) ? failure : new PlatformError('notAHub');
  } catch {
    return failure;
  }
}

/** Of the failures at several addresses, the one that tells the user most. */
export async function explainFailures(failures: PlatformError[]): Promise<PlatformError> {
  const explained = await Promise.all(failures.map(explain));
  const ranked = FAILURE_RANK.flatMap((rank) => explained.filter(({ reason }) => reason === rank));
  return ranked[0] ?? explained[0] ?? new PlatformError('unreachable');
}
