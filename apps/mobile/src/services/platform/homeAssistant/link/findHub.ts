import type { PlatformError } from '@/domain/platform/platformError';

import { explainFailures, openWebSocket, shakeHands } from './handshake';
import { toPlatformError } from './hubErrors';

/** How long better addresses may still take, once a lesser one has answered. */
const GRACE_MS = 2000;

/** Of the URLs that an address may mean, best first, the best with a hub. It sends no token. */
export async function findHub(urls: string[], createSocket = openWebSocket): Promise<string> {
  const search = new AbortController();
  let grace: ReturnType<typeof setTimeout> | undefined;

  const probes = urls.map(async (url) => {
    try {
      (await shakeHands(url, { createSocket, signal: search.signal })).close();
      grace ??= setTimeout(() => search.abort(), GRACE_MS);
      return url;
    } catch (error) {
      return toPlatformError(error);
    }
  });

  try {
    const failures: PlatformError[] = [];
    for (const probe of probes) {
      const result = await probe;
      if (typeof result === 'string') return result;
      failures.push(result);
    }
    throw await explainFailures(failures);
  } finally {
    clearTimeout(grace);
    search.abort();
  }
}
