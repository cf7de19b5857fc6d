import { AI_TIMEOUT_MS, type AiContext } from '@/domain/assistant/assistant.typings';

import {
  startAiServer,
  withChoice,
  withReply,
  withStatus,
  type Play,
} from '../../../../../tests/support/aiServer';
import { createChatClient } from './chatCompletions';

const CONTEXT: AiContext = {
  summary: 'Hall\n- Hall light (Lights): 40%',
  messages: [{ role: 'user', text: 'Anything to change?' }],
  language: 'it',
};
const CARD = { text: 'Nobody is there', action: { accessory: 'Hall light', state: { on: false } } };
const REPLY = { text: 'One thing.', cards: [CARD] };

let server: Awaited<ReturnType<typeof startAiServer>>;
afterEach(() => server.close());

async function propose(play: Play, timeoutMs?: number) {
  server = await startAiServer(play);
  const endpoint = { url: server.url, model: 'small', key: 'secret-key' };
  return createChatClient(endpoint, timeoutMs).propose(CONTEXT);
}

test('sends the summary and the question, with the key in its header alone', async () => {
  expect(await propose(withReply(REPLY))).toEqual(REPLY);
  expect(server.requests).toHaveLength(1);
  const { path, headers, body } = server.requests[0]!;
  expect(path).toBe('/v1/chat/completions');
  expect(headers.authorization).toBe('Bearer secret-key');
  expect(Object.keys(body)).toEqual(['model', 'messages', 'response_format']);
  expect(body.model).toBe('small');
  expect(body.messages).toEqual([
    { role: 'system', content: expect.stringContaining('Italian') },
    { role: 'user', content: 'Anything to change?' },
  ]);
  expect(body.messages[0]?.content.endsWith(`\n\n${CONTEXT.summary}`)).toBe(true);
  expect(JSON.stringify(body)).not.toContain('secret-key');
});

test('reads a reply that is fenced, after thinking aloud', async () => {
  const content = `<think>{hm}</think>\n\`\`\`json\n${JSON.stringify(REPLY)}\n\`\`\``;
  expect(await propose(withChoice({ message: { content } }))).toEqual(REPLY);
});

test('asks again without a response format where the server knows none', async () => {
  const play: Play = (response, request) =>
    (request.body.response_format ? withStatus(400) : withReply(REPLY))(response, request);
  expect(await propose(play)).toEqual(REPLY);
  expect(server.requests).toHaveLength(2);
});

test.each<[string, Play, string]>([
  ['a wrong key', withStatus(401, '{"error":{"message":"Bad key secret-key"}}'), 'badKey'],
  ['a forbidden key', withStatus(403), 'badKey'],
  ['a rate limit', withStatus(429), 'rateLimit'],
  ['an unknown model', withStatus(404), 'notFound'],
  ['a server error', withStatus(503), 'rejected'],
  ['a request that is always bad', withStatus(400), 'rejected'],
  ['a refusal', withChoice({ message: { content: null, refusal: 'No.' } }), 'refusal'],
  ['a content filter', withChoice({ finish_reason: 'content_filter', message: {} }), 'refusal'],
  ['a web page', withStatus(200, '<html></html>'), 'malformed'],
  ['no choice', withStatus(200, '{"choices":[]}'), 'malformed'],
  ['prose', withChoice({ message: { content: 'I turned it off.' } }), 'malformed'],
  ['cut-off JSON', withChoice({ message: { content: '{"text":"a","cards":[{}' } }), 'malformed'],
  ['an empty reply', withReply({ text: ' ', cards: [] }), 'malformed'],
  ['a dropped connection', (response) => response.destroy(), 'network'],
])('fails on %s, in none of the server’s words', async (_, play, reason) => {
  await expect(propose(play)).rejects.toMatchObject({ reason, message: reason });
});

test('follows no redirect', async () => {
  const play: Play = (response) => response.writeHead(307, { Location: '/elsewhere' }).end();
  await expect(propose(play)).rejects.toMatchObject({ reason: 'network' });
  expect(server.requests).toHaveLength(1);
});

test.each<[string, Play]>([
  ['never answers', () => undefined],
  ['stalls in the body', (response) => response.writeHead(200).write('{"choices":')],
])('gives up on a server that %s', async (_, play) => {
  await expect(propose(play, 300)).rejects.toMatchObject({ reason: 'timeout' });
});

test('waits 20 seconds unless told otherwise', async () => {
  const timers = jest.spyOn(globalThis, 'setTimeout');
  await propose(withReply(REPLY));
  expect(AI_TIMEOUT_MS).toBe(20_000);
  expect(timers).toHaveBeenCalledWith(expect.any(Function), AI_TIMEOUT_MS);
  timers.mockRestore();
});
