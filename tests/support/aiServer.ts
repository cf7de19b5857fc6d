import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface AiRequest {
  /** With its query. */
  path: string | undefined;
  /** As received. */
  headers: IncomingHttpHeaders;
  /** The parsed JSON. */
  body: { model: string; messages: { role: string; content: string }[]; response_format?: object };
}

export type Play = (response: ServerResponse, request: AiRequest) => void;

export const withStatus =
  (status: number, body = ''): Play =>
  (response) =>
    response.writeHead(status).end(body);

export const withChoice = (choice: object) =>
  withStatus(200, JSON.stringify({ choices: [choice] }));

export const withReply = (reply: object) =>
  withChoice({ finish_reason: 'stop', message: { content: JSON.stringify(reply) } });

/** A chat-completions endpoint on a free loopback port, which answers as `play` says. */
export async function startAiServer(play: Play) {
  const requests: AiRequest[] = [];
  const server = createServer(async (incoming, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', 'authorization, content-type');
    if (incoming.method === 'OPTIONS') return void response.writeHead(204).end();
    const chunks: Buffer[] = [];
    for await (const chunk of incoming) chunks.push(chunk);
    const body = JSON.parse(Buffer.concat(chunks).toString());
    const request = { path: incoming.url, headers: incoming.headers, body };
    requests.push(request);
    play(response, request);
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    close() {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(resolve));
    },
  };
}
