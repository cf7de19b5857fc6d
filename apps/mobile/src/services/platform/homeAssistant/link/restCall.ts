import { PlatformError } from '@/domain/platform/platformError';

import { asRecord, asText, parseJson } from '../wireValues';
import type { Session } from './link.typings';
import { getPageScheme } from './page';
import { COMMAND_TIMEOUT_MS, fetchWithTimeout } from './timeouts';

export type RestMethod = 'GET' | 'POST' | 'DELETE';

export interface RestRequest {
  method: RestMethod;
  /** What follows `/api/`. */
  path: string;
  /** Sent as JSON. */
  body?: object;
}

async function explainSilence(session: Session, error: unknown): Promise<PlatformError> {
  if (error instanceof PlatformError) return error;
  if (getPageScheme() === null) return new PlatformError('unreachable');
  // A browser reports CORS like a network fault. The socket, which has no CORS, tells them apart.
  await session.send({ type: 'ping' });
  return new PlatformError('blockedOrigin');
}

/** Calls the address that the session is on. Resolves with null when a GET finds nothing. */
export async function restCall(session: Session, token: string, request: RestRequest) {
  const { method, path, body } = request;
  const init = {
    method,
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  };
  const { status, text } = await fetchWithTimeout(
    `${session.url}/api/${path}`,
    init,
    COMMAND_TIMEOUT_MS,
  ).catch(async (error: unknown) => Promise.reject(await explainSilence(session, error)));

  const reply = parseJson(text);
  if (status < 300) return reply;
  if (status === 404 && method === 'GET') return null;
  if (status === 404) throw new PlatformError('unsupported');
  const reason = status === 401 || status === 403 ? 'notAllowed' : 'refused';
  throw new PlatformError(reason, asText(asRecord(reply).message));
}
