import type { MessageBase } from 'home-assistant-js-websocket';

import type { Unsubscribe } from '@/domain/platform/platform.typings';

export type HubMessage = MessageBase;

/** Opens a WebSocket. Tests pass their own. */
export type SocketFactory = (url: string) => WebSocket;

/** One signed-in socket. Its subscriptions end with it, so none can pile up. */
export interface Session {
  /** The address that answered. */
  url: string;
  /** Rejects with a `PlatformError`, also when the hub stays silent. */
  send<Result>(message: HubMessage, timeoutMs?: number): Promise<Result>;
  /** Resolves once the hub has accepted the subscription. */
  subscribe<Event>(
    message: HubMessage,
    onEvent: (event: Event) => void,
    timeoutMs?: number,
  ): Promise<Unsubscribe>;
  /** Ends it at once, without waiting for the other side, and rejects what is pending. */
  end(): void;
  /** Resolves when it has ended, from either side. */
  ended: Promise<void>;
}
