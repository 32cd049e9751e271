import { warn as logWarning } from 'firebase-functions/logger';
import OpenAI, { APIError } from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import type { ChatCompletion } from 'openai/resources/chat/completions';
import type { z } from 'zod';

import { describeSchemaIssues } from '@/lib/domain/schema-issues';

import type { Completion, ModelClient } from './model-client';

interface ModelConfiguration {
  /** Any endpoint that speaks the chat-completions protocol. */
  baseUrl: string;
  model: string;
  apiKey: string;
}

function parseChoice<Output>(
  { message, finish_reason: finishReason }: ChatCompletion.Choice,
  schema: z.ZodType<Output>,
): Completion<Output> {
  if (message.refusal || finishReason === 'content_filter') return { status: 'refused' };
  const content = message.content ?? '';
  if (finishReason === 'length') {
    return { status: 'invalid', content, errors: ['the output exceeded the token limit'] };
  }
  let json: unknown;
  try {
    json = JSON.parse(content);
  } catch {
    return { status: 'invalid', content, errors: ['the output is not valid JSON'] };
  }
  const result = schema.safeParse(json);
  return result.success
    ? { status: 'completed', output: result.data }
    : { status: 'invalid', content, errors: describeSchemaIssues(result.error) };
}

function reportOutage(reason: string): Completion<never> {
  logWarning(`The model is unavailable: ${reason}.`);
  return { status: 'unavailable' };
}

export function createModelClient({ baseUrl, model, apiKey }: ModelConfiguration): ModelClient {
  // Given an empty baseURL, the library would send the request to its own vendor.
  if (baseUrl === '') throw new Error('createModelClient requires a non-empty baseUrl.');
  const client = new OpenAI({ baseURL: baseUrl, apiKey, maxRetries: 0 });
  return {
    createCompletion: async ({ messages, schemaName, schema, maxOutputTokens, timeoutMs }) => {
      const body = {
        model,
        messages: [...messages],
        max_completion_tokens: maxOutputTokens,
        response_format: zodResponseFormat(schema, schemaName),
      };
      try {
        // The library's own timeout does not cover a response body that stalls.
        const signal = AbortSignal.timeout(timeoutMs);
        const [choice] = (await client.chat.completions.create(body, { signal })).choices;
        return choice ? parseChoice(choice, schema) : reportOutage('the response has no choices');
      } catch (error) {
        // An error's message can quote the request, which holds health data.
        const httpStatus: unknown = error instanceof APIError ? error.status : undefined;
        return reportOutage(
          typeof httpStatus === 'number' ? `HTTP ${httpStatus}` : 'no complete response',
        );
      }
    },
  };
}
