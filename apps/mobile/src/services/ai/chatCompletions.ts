import { AiError, type AiFailure } from '@/domain/assistant/aiError';
import {
  AI_TIMEOUT_MS,
  type AiClient,
  type AiContext,
  type AiEndpoint,
} from '@/domain/assistant/assistant.typings';

import { RESPONSE_FORMAT, writeInstructions } from './instructions';
import { readReply } from './readReply';

const STATUS_FAILURES: Record<number, AiFailure> = {
  401: 'badKey',
  403: 'badKey',
  404: 'notFound',
  429: 'rateLimit',
};

/** How a server that knows no `response_format` answers one. */
const BAD_REQUESTS = [400, 422];

/** A client for any endpoint that speaks the OpenAI-compatible chat-completions protocol. */
export function createChatClient(endpoint: AiEndpoint, timeoutMs = AI_TIMEOUT_MS): AiClient {
  async function post(context: AiContext, signal: AbortSignal, format?: object) {
    const messages = [
      { role: 'system', content: writeInstructions(context) },
      ...context.messages.map(({ role, text }) => ({ role, content: text })),
    ];
    const response = await fetch(`${endpoint.url}/chat/completions`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${endpoint.key}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({ model: endpoint.model, messages, response_format: format }),
      // The key and the summary go only to the address that the user typed.
      redirect: 'error',
      signal,
    });
    return { status: response.status, body: await response.text() };
  }

  async function exchange(context: AiContext) {
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), timeoutMs);
    try {
      const first = await post(context, deadline.signal, RESPONSE_FORMAT);
      return BAD_REQUESTS.includes(first.status) ? await post(context, deadline.signal) : first;
    } catch {
      throw new AiError(deadline.signal.aborted ? 'timeout' : 'network');
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async propose(context) {
      const { status, body } = await exchange(context);
      if (status !== 200) throw new AiError(STATUS_FAILURES[status] ?? 'rejected', status);
      return readReply(body);
    },
  };
}
