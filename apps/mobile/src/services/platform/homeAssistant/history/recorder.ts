import type { TimeSpan } from '@/domain/history/history.typings';
import { getFailure } from '@/domain/platform/platformError';

import type { HubClient } from '../client.typings';
import type { HubMessage } from '../link/link.typings';
import { BULK_TIMEOUT_MS } from '../link/timeouts';

/** Asks about a span. A hub that keeps no such records has nothing, which is not a failure. */
export async function askRecorder(client: HubClient, message: HubMessage, span: TimeSpan) {
  const start_time = new Date(span.from).toISOString();
  const end_time = new Date(span.to).toISOString();
  try {
    return await client.send({ ...message, start_time, end_time }, BULK_TIMEOUT_MS);
  } catch (error) {
    if (getFailure(error) === 'unsupported') return null;
    throw error;
  }
}
