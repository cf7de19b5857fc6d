import * as v from 'valibot';

import { AiError } from '@/domain/assistant/aiError';
import type { AiReply } from '@/domain/assistant/assistant.typings';

const choiceSchema = v.object({
  finish_reason: v.nullish(v.string()),
  message: v.object({ content: v.nullish(v.string()), refusal: v.nullish(v.string()) }),
});

const completionSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ choices: v.tuple([choiceSchema]) }),
);

const cardSchema = v.object({
  text: v.nullish(v.string(), ''),
  action: v.optional(v.unknown(), null),
});

const replySchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ text: v.pipe(v.string(), v.trim()), cards: v.nullish(v.array(cardSchema), []) }),
  v.check(({ text, cards }) => text !== '' || cards.length > 0),
);

/** Models wrap their JSON in code fences, and some think aloud first. */
function cutOutObject(content: string): string {
  const answer = content.split('</think>').at(-1) ?? '';
  return answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1);
}

/** Reads the body of a chat completion, or throws an `AiError`. */
export function readReply(body: string): AiReply {
  const completion = v.safeParse(completionSchema, body);
  if (!completion.success) throw new AiError('malformed');
  const [{ finish_reason: ending, message }] = completion.output.choices;
  if (message.refusal || ending === 'content_filter') throw new AiError('refusal');

  const reply = v.safeParse(replySchema, cutOutObject(message.content ?? ''));
  if (!reply.success) throw new AiError('malformed');
  return reply.output;
}
