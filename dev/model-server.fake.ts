import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import { z } from 'zod';

import { createFakeCoachReply } from './coach-reply.fake';
import { createFakePlanOutline } from './plan-outline.fake';

const behaviorSchema = z.enum([
  'normal',
  'outage',
  'slow',
  'refusal',
  'filtered',
  'malformed',
  'truncated',
  'unsafe',
]);
type Behavior = z.infer<typeof behaviorSchema>;

const requestSchema = z.object({
  model: z.string(),
  messages: z.array(
    z.object({ role: z.enum(['system', 'user', 'assistant']), content: z.string() }),
  ),
  response_format: z.object({ json_schema: z.object({ name: z.string() }) }),
});

const JSON_HEADERS = { 'content-type': 'application/json' };
const COMPLETIONS_PATH = /^\/(\w+)\/v1\/chat\/completions$/;

function createChoice(content: string | null, finishReason = 'stop', refusal?: string): object {
  const message = { role: 'assistant', content, refusal: refusal ?? null };
  return { index: 0, finish_reason: finishReason, message };
}

function createBehaviorChoice(behavior: Behavior, content: string): object {
  switch (behavior) {
    case 'refusal':
      return createChoice(null, 'stop', 'I cannot help with that.');
    case 'filtered':
      return createChoice(null, 'content_filter');
    case 'malformed':
      return createChoice('Claro! Aqui está o que você pediu.');
    case 'truncated':
      return createChoice(content.slice(0, content.length / 2), 'length');
    case 'unsafe':
      return createChoice(content.replace(/(?<=GrowthPercent":)\d+/g, '35'));
    default:
      return createChoice(content);
  }
}

async function handleRequest(
  request: IncomingMessage,
  response: ServerResponse,
  requestIndex: number,
): Promise<void> {
  const behavior = behaviorSchema.parse(COMPLETIONS_PATH.exec(request.url ?? '')?.[1]);
  const { model, messages, response_format: format } = requestSchema.parse(await json(request));
  if (behavior === 'outage') {
    response.writeHead(503, JSON_HEADERS).end('{"error":{"message":"The model is overloaded."}}');
    return;
  }
  response.writeHead(200, JSON_HEADERS);
  if (behavior === 'slow') {
    // The body starts and then stalls until the client gives up.
    response.write('{');
    return;
  }
  const output =
    format.json_schema.name === 'plan_outline'
      ? createFakePlanOutline(messages, requestIndex)
      : createFakeCoachReply(messages);
  const choices = [createBehaviorChoice(behavior, JSON.stringify(output))];
  response.end(
    JSON.stringify({ id: `fake-${requestIndex}`, object: 'chat.completion', model, choices }),
  );
}

/** Speaks the chat-completions protocol. A client's base URL is `/<behavior>/v1`. */
export async function startFakeModelServer(address: {
  host: string;
  port: number;
}): Promise<Server> {
  let requestCount = 0;
  const server = createServer((request, response) => {
    handleRequest(request, response, requestCount).catch((error: unknown) => {
      if (!response.headersSent) response.writeHead(400, JSON_HEADERS);
      response.end(JSON.stringify({ error: { message: String(error) } }));
    });
    requestCount += 1;
  });
  await once(server.listen(address.port, address.host), 'listening');
  return server;
}
