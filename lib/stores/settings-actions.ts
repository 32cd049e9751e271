import { toInstant } from '@/lib/domain/calendar';
import { createSerialQueue } from '@/lib/domain/serial-queue';
import { getServices } from '@/lib/services/services';
import { SINGLETON_ID } from '@/types/records';
import { type Consent, CONSENT_VERSION, type ConsentKind, type Settings } from '@/types/settings';

import { selectSettings } from './record-selectors';
import { getRecords, getUserId, saveRecord } from './record-store';

const NO_CONSENT_DECISIONS: Consent = { healthData: null, guardian: null, ai: null };

// Each update merges into the stored record, so it must start after the previous one is stored.
const enqueue = createSerialQueue();

export function updateSettings(changes: Partial<Omit<Settings, 'userId'>>): Promise<void> {
  return enqueue(() =>
    saveRecord('settings', SINGLETON_ID, {
      ...selectSettings(getRecords()),
      ...changes,
      userId: getUserId(),
    }),
  );
}

export function recordConsent(kind: ConsentKind, isGranted: boolean): Promise<void> {
  const decidedAt = toInstant(getServices().clock.getNowMs());
  return enqueue(() =>
    saveRecord('consent', SINGLETON_ID, {
      ...(getRecords().consent.get(SINGLETON_ID) ?? NO_CONSENT_DECISIONS),
      [kind]: { isGranted, version: CONSENT_VERSION, decidedAt },
    }),
  );
}
