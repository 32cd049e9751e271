import { z } from 'zod';

import { getServices } from '@/lib/services/services';
import { idSchema } from '@/types/primitives';

const SESSION_KEY = 'session:v1';

// Firebase keeps the tokens, but reloads its user over the network before it reports them. This
// copy of the account's identity lets the app open at once, and after the tokens have expired.
const storedSessionSchema = z.object({
  id: idSchema,
  email: z.string().nullable(),
  displayName: z.string().nullable(),
});
export type StoredSession = z.infer<typeof storedSessionSchema>;

export async function readSession(): Promise<StoredSession | null> {
  const json = await getServices().keyValueStorage.getItem(SESSION_KEY);
  return json === null ? null : (storedSessionSchema.safeParse(JSON.parse(json)).data ?? null);
}

export function writeSession({ id, email, displayName }: StoredSession): Promise<void> {
  const json = JSON.stringify({ id, email, displayName });
  return getServices().keyValueStorage.multiSet([[SESSION_KEY, json]]);
}

export function removeSession(): Promise<void> {
  return getServices().keyValueStorage.multiRemove([SESSION_KEY]);
}
