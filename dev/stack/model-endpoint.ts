import { z } from 'zod';

import { parseConfiguration } from '@/lib/domain/configuration';

import type { Stack } from './stacks';

const endpointSchema = z.object({
  MODEL_BASE_URL: z.url(),
  MODEL_NAME: z.string(),
  // A local model server needs no key, but the client library requires one.
  MODEL_API_KEY: z.string().default('none'),
});

/** The real model endpoint that the environment names. The test stack always uses the fake. */
export function readModelEndpoint(
  stack: Stack,
): { baseUrl: string; model: string; apiKey: string } | null {
  if (stack.name === 'test' || !process.env.MODEL_BASE_URL) return null;
  const values = parseConfiguration(endpointSchema, {
    MODEL_BASE_URL: process.env.MODEL_BASE_URL,
    MODEL_NAME: process.env.MODEL_NAME,
    MODEL_API_KEY: process.env.MODEL_API_KEY,
  });
  return { baseUrl: values.MODEL_BASE_URL, model: values.MODEL_NAME, apiKey: values.MODEL_API_KEY };
}
