import { getRecordKey, parseRecord } from '@/lib/domain/sync/envelope';
import { getServices } from '@/lib/services/services';
import { type Envelope, envelopeSchema, syncPositionSchema } from '@/types/sync';

import { defineAccountValue, getAccountKeyPrefix } from './account-values';

export const storedSyncPosition = defineAccountValue('syncPosition', syncPositionSchema);

export interface StoredEnvelopes {
  /** By record key. */
  envelopes: Map<string, Envelope>;
  /** The stored text of each record that this version of the app cannot read, by record key. */
  unreadableTexts: Map<string, string>;
}

function getRecordPrefix(userId: string): string {
  return `${getAccountKeyPrefix(userId)}record:`;
}

function getSetAsidePrefix(userId: string): string {
  return `${getAccountKeyPrefix(userId)}unreadable:`;
}

async function listKeys(prefix: string): Promise<string[]> {
  const keys = await getServices().keyValueStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

async function removeKeys(prefix: string): Promise<void> {
  const keys = await listKeys(prefix);
  if (keys.length > 0) await getServices().keyValueStorage.multiRemove(keys);
}

/** The texts stored under `prefix`, by the rest of their keys. */
async function readTexts(prefix: string): Promise<[string, string][]> {
  const entries = await getServices().keyValueStorage.multiGet(await listKeys(prefix));
  return entries.map(([key, text]) => [key.slice(prefix.length), text ?? '']);
}

function parseEnvelope(text: string): Envelope | null {
  try {
    return parseRecord(envelopeSchema.parse(JSON.parse(text)));
  } catch {
    return null;
  }
}

export async function readEnvelopes(userId: string): Promise<StoredEnvelopes> {
  const stored: StoredEnvelopes = { envelopes: new Map(), unreadableTexts: new Map() };
  for (const [recordKey, text] of await readTexts(getRecordPrefix(userId))) {
    const envelope = parseEnvelope(text);
    if (envelope) stored.envelopes.set(recordKey, envelope);
    else stored.unreadableTexts.set(recordKey, text);
  }
  return stored;
}

/** Stores `envelopes` in one write. An unreadable text that one of them replaces is set aside. */
export async function writeEnvelopes(
  userId: string,
  envelopes: readonly Envelope[],
  unreadableTexts: ReadonlyMap<string, string>,
): Promise<void> {
  const { clock, keyValueStorage } = getServices();
  const entries = envelopes.flatMap((envelope): [string, string][] => {
    const recordKey = getRecordKey(envelope);
    const text = JSON.stringify(envelope);
    const entry: [string, string] = [getRecordPrefix(userId) + recordKey, text];
    const replacedText = unreadableTexts.get(recordKey);
    if (replacedText === undefined || replacedText === text) return [entry];
    return [[`${getSetAsidePrefix(userId)}${recordKey}:${clock.getNowMs()}`, replacedText], entry];
  });
  await keyValueStorage.multiSet(entries);
}

export function readSetAsideTexts(userId: string): Promise<[string, string][]> {
  return readTexts(getSetAsidePrefix(userId));
}

/** The accounts that have data on this phone, signed out or not. */
export async function listStoredUserIds(): Promise<string[]> {
  const keys = await getServices().keyValueStorage.getAllKeys();
  return [...new Set(keys.flatMap((key) => /^account:([^:]+):/.exec(key)?.[1] ?? []))];
}

export function removeSetAsideTexts(userId: string): Promise<void> {
  return removeKeys(getSetAsidePrefix(userId));
}

/** Removes the account's records and every other AsyncStorage value that it owns. */
export function removeAccountKeys(userId: string): Promise<void> {
  return removeKeys(getAccountKeyPrefix(userId));
}
