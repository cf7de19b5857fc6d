import { PlatformError } from '@/domain/platform/platformError';

export const CONNECT_TIMEOUT_MS = 10_000;
export const COMMAND_TIMEOUT_MS = 10_000;
/** For replies that can run to megabytes: the registries, every state, history. */
export const BULK_TIMEOUT_MS = 30_000;

export function withTimeout<T>(work: Promise<T>, timeoutMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new PlatformError('timeout')), timeoutMs);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Rejects with a `timeout` failure, or with whatever `fetch` rejects with. */
export async function fetchWithTimeout(url: string, init: RequestInit, timeoutMs: number) {
  const controller = new AbortController();
  const request = async () => {
    const response = await fetch(url, { ...init, signal: controller.signal });
    return { status: response.status, text: await response.text() };
  };
  try {
    return await withTimeout(request(), timeoutMs);
  } catch (error) {
    controller.abort();
    throw error;
  }
}
