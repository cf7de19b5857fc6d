import { Connection, type HaWebSocket } from 'home-assistant-js-websocket';

import { PlatformError } from '@/domain/platform/platformError';

import { toPlatformError } from './hubErrors';
import type { HubMessage, Session } from './link.typings';
import { COMMAND_TIMEOUT_MS, withTimeout } from './timeouts';

/** The library keeps the id 1 free for this. It lets the hub pack a burst into one frame. */
const COALESCE = { id: 1, type: 'supported_features', features: { coalesce_messages: 1 } };

/** Puts the library's connection on a signed-in socket. Reconnecting is left to the link. */
export function openSession(url: string, socket: WebSocket): Session {
  socket.send(JSON.stringify(COALESCE));
  const connection = new Connection(socket as HaWebSocket, {
    setupRetry: 0,
    createSocket: () => Promise.reject(new PlatformError('unreachable')),
  });

  let markEnded: () => void;
  const ended = new Promise<void>((resolve) => (markEnded = resolve));

  function end() {
    connection.close();
    // A silent socket never reports its close. This lets go of it and rejects what is pending.
    connection.reconnect(true);
    markEnded();
  }
  connection.addEventListener('disconnected', end);

  const time = <T>(work: Promise<T>, timeoutMs = COMMAND_TIMEOUT_MS) =>
    withTimeout(work, timeoutMs).catch((error: unknown) => Promise.reject(toPlatformError(error)));

  return {
    url,
    end,
    ended,
    // The library writes the id into the message that it is given.
    send: <Result>(message: HubMessage, timeoutMs?: number) =>
      time(connection.sendMessagePromise<Result>({ ...message }), timeoutMs),

    async subscribe(message, onEvent, timeoutMs) {
      const accepted = connection.subscribeMessage(onEvent, { ...message }, { resubscribe: false });
      // If this fails the socket is going, and takes the subscription with it.
      const unsubscribe = () => void accepted.then((stop) => stop()).catch(() => {});
      try {
        await time(accepted, timeoutMs);
        return unsubscribe;
      } catch (error) {
        unsubscribe();
        throw error;
      }
    },
  };
}
