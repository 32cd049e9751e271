import { z } from 'zod';

import { getServices } from '@/lib/services/services';

const CODE_REQUEST_KEY = 'codeRequest:v1';

const codeRequestSchema = z.object({
  email: z.string(),
  /** When another code can be requested. */
  resendAtMs: z.number(),
  expiresAtMs: z.number(),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export async function readCodeRequest(): Promise<CodeRequest | null> {
  const json = await getServices().keyValueStorage.getItem(CODE_REQUEST_KEY);
  return json === null ? null : (codeRequestSchema.safeParse(JSON.parse(json)).data ?? null);
}

export function writeCodeRequest(request: CodeRequest): Promise<void> {
  return getServices().keyValueStorage.multiSet([[CODE_REQUEST_KEY, JSON.stringify(request)]]);
}

export function removeCodeRequest(): Promise<void> {
  return getServices().keyValueStorage.multiRemove([CODE_REQUEST_KEY]);
}
