import type { z } from 'zod';

export interface ModelMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface CompletionRequest<Output> {
  messages: readonly ModelMessage[];
  schemaName: string;
  /** A strict schema: an object at the root, and `.nullable()` in place of `.optional()`. */
  schema: z.ZodType<Output>;
  maxOutputTokens: number;
  /** Covers the whole exchange, the response body included. */
  timeoutMs: number;
}

export type Completion<Output> =
  | { status: 'completed'; output: Output }
  /** The content is truncated, is not JSON or does not match the schema. */
  | { status: 'invalid'; content: string; errors: string[] }
  /** The model declined, or its content filter stopped it. */
  | { status: 'refused' }
  /** A timeout, a connection failure or an HTTP error. */
  | { status: 'unavailable' };

export interface ModelClient {
  /** Makes one request, with no retry. Every failure of the model is a status, not a rejection. */
  createCompletion: <Output>(request: CompletionRequest<Output>) => Promise<Completion<Output>>;
}
