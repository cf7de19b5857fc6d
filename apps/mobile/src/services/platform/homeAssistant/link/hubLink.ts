import type { HubAccess } from '@/domain/platform/hub.typings';
import type { Link } from '@/domain/platform/platform.typings';
import { PlatformError } from '@/domain/platform/platformError';

import { explainFailures, shakeHands } from './handshake';
import { toPlatformError } from './hubErrors';
import type { Session, SocketFactory } from './link.typings';
import { openSession } from './session';

const HEARTBEAT_MS = 10_000;
const PONG_TIMEOUT_MS = 8000;
/** On a return to the foreground, when the socket has most likely died unnoticed. */
const CHECK_TIMEOUT_MS = 3000;
const RETRY_DELAYS_MS = [200, 1000, 2000, 3000];
const LONGEST_RETRY_DELAY_MS = 5000;

export interface HubLinkOptions {
  access: HubAccess;
  createSocket: SocketFactory;
  /** Catches up over a new session. The link turns live when it resolves. */
  sync(session: Session): Promise<void>;
  onChange(link: Link, previous: Link): void;
}

export type HubLink = ReturnType<typeof createHubLink>;

function listAddresses({ localUrl, remoteUrl }: HubAccess): string[] {
  const urls = [...new Set([localUrl, remoteUrl ?? localUrl])];
  const isSecure = (url: string) => url.startsWith('https:');
  return [...urls.filter(isSecure), ...urls.filter((url) => !isSecure(url))];
}

/** Keeps one session open: tries each address, watches for silence, and retries until closed. */
export function createHubLink({ access, createSocket, sync, onChange }: HubLinkOptions) {
  const lifetime = new AbortController();
  const { signal } = lifetime;
  /** Addresses that rejected the token. Each further try would count as a failed login there. */
  const rejectedAt = new Set<string>();
  let link: Link = 'connecting';
  let session: Session | null = null;
  let attempt: Promise<PlatformError[]> | null = null;
  let retries = 0;
  /** The next heartbeat while live, and the next retry while lost. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setLink(next: Link) {
    const previous = link;
    link = next;
    if (next !== previous && !signal.aborted) onChange(next, previous);
  }

  function schedule(task: () => unknown, delayMs: number) {
    clearTimeout(timer);
    if (!signal.aborted) timer = setTimeout(task, delayMs);
  }

  function retryLater() {
    schedule(connect, RETRY_DELAYS_MS[retries++] ?? LONGEST_RETRY_DELAY_MS);
    setLink('lost');
  }

  function ping(timeoutMs = PONG_TIMEOUT_MS) {
    const pinged = session;
    // A close right behind the pong has scheduled a retry, which must not be replaced.
    const beatAgain = () => link === 'live' && schedule(ping, HEARTBEAT_MS);
    pinged?.send({ type: 'ping' }, timeoutMs).then(beatAgain, pinged.end);
  }

  async function goLive(url: string) {
    const socket = await shakeHands(url, { token: access.token, createSocket, signal });
    const opened = openSession(url, socket);
    session = opened;
    try {
      await sync(opened);
    } catch (error) {
      opened.end();
      const failure = toPlatformError(error);
      // The token was accepted, so a refused command must not pass for a rejected token.
      throw failure.reason === 'notAllowed'
        ? new PlatformError('refused', failure.detail)
        : failure;
    }
    void opened.ended.then(retryLater);
    retries = 0;
    schedule(ping, HEARTBEAT_MS);
    setLink('live');
  }

  /** Resolves with each address's failure, or with none once the link is live. */
  async function tryAddresses(): Promise<PlatformError[]> {
    const failures: PlatformError[] = [];
    for (const url of listAddresses(access)) {
      if (signal.aborted) return [new PlatformError('unreachable')];
      if (rejectedAt.has(url)) continue;
      try {
        await goLive(url);
        return [];
      } catch (error) {
        const failure = toPlatformError(error);
        if (failure.reason === 'notAllowed') rejectedAt.add(url);
        failures.push(failure);
      }
    }
    if (failures.some(({ reason }) => reason === 'notAllowed')) setLink('denied');
    else retryLater();
    return failures;
  }

  function connect(): Promise<PlatformError[]> {
    if (attempt) return attempt;
    clearTimeout(timer);
    attempt = tryAddresses().finally(() => (attempt = null));
    return attempt;
  }

  return {
    getLink: () => link,

    async open(): Promise<'granted' | 'denied'> {
      if (link === 'live' && !signal.aborted) return 'granted';
      if (link === 'denied') rejectedAt.clear();
      const failures = await connect();
      if (failures.length === 0) return 'granted';
      if (link === 'denied') return 'denied';
      throw await explainFailures(failures);
    },

    /** Waits out the very first attempt, so that calls made during start-up do not fail. */
    async waitForFirstAttempt(): Promise<void> {
      if (link === 'connecting') await attempt;
    },

    getSession(): Session {
      if (link === 'live' && session && !signal.aborted) return session;
      throw new PlatformError(link === 'denied' ? 'notAllowed' : 'unreachable');
    },

    /** A command timed out, which is either a slow device or a dead link. */
    suspect() {
      if (link === 'live') ping();
    },

    check() {
      if (link === 'live') ping(CHECK_TIMEOUT_MS);
      if (link !== 'lost') return;
      // The phone may be on another network now, where the address is the right hub again.
      rejectedAt.clear();
      void connect();
    },

    close() {
      lifetime.abort();
      clearTimeout(timer);
      session?.end();
    },
  };
}
