import { EMPTY_ANSWERS } from '@/lib/domain/quiz/answers';
import { savedQuizDraft } from '@/lib/storage/quiz-draft';
import { readEncodedRoute, writeEncodedRoute } from '@/lib/storage/route-storage';
import { appendRunLogEntries, readLatestRunSetup } from '@/lib/storage/run-log';
import {
  createChatMessage,
  createCoachRecords,
  createSettings,
  WITHDRAWN_CONSENT,
} from '@/tests/support/coach-records';
import { createRun, USER_ID } from '@/tests/support/records';
import { openTestAccount, registerCleanup, setDevSettings } from '@/tests/support/services';
import { withdrawHealthConsentContract } from '@/types/functions/consent';

import { saveChatDraft } from './chat-draft';
import { startHealthErasure, withdrawHealthConsent } from './health-erasure';
import { syncHealth } from './health-sync';
import { closeRecords, getRecords, openRecords, saveRecord } from './record-store';

const QUIZ_DRAFT = { ...EMPTY_ANSWERS, injuryNotes: 'Dor no joelho', profileUpdatedAt: null };

const flushTasks = () => jest.advanceTimersByTimeAsync(0);

async function openAccount(records = {}) {
  const services = await openTestAccount({
    records: createCoachRecords({
      run: createRun(),
      chatMessage: createChatMessage(),
      settings: createSettings({ healthSync: true }),
      ...records,
    }),
  });
  services.functions.setHandler(withdrawHealthConsentContract, () => WITHDRAWN_CONSENT);
  return services;
}

function listFilledCollections() {
  return Object.keys(getRecords()).filter((collection) => getRecords()[collection].size > 0);
}

async function readAllStoredText({ keyValueStorage }) {
  const entries = await keyValueStorage.multiGet(await keyValueStorage.getAllKeys());
  return entries.flat().join('\n');
}

describe('withdrawHealthConsent', () => {
  it('leaves only the settings and the consent', async () => {
    await openAccount();
    await withdrawHealthConsent();
    expect(listFilledCollections()).toEqual(['settings', 'consent']);
  });

  it('switches the health sync off', async () => {
    await openAccount();
    await withdrawHealthConsent();
    expect(getRecords().settings.get('current').healthSync).toBe(false);
  });

  it('deletes the routes', async () => {
    await openAccount();
    await writeEncodedRoute(USER_ID, 'run-1', 'route');
    await withdrawHealthConsent();
    expect(await readEncodedRoute(USER_ID, 'run-1')).toBeNull();
  });

  it('deletes the log of an unsaved run', async () => {
    await openAccount();
    await appendRunLogEntries({ runId: 'run-2', userId: USER_ID, startedAtMs: 0 }, []);
    await withdrawHealthConsent();
    expect(await readLatestRunSetup(USER_ID)).toBeNull();
  });

  it('deletes the last export', async () => {
    const { fileSharing } = await openAccount();
    await fileSharing.shareTextFile({ fileName: 'a.json', mimeType: 'text/plain', content: '{}' });
    await withdrawHealthConsent();
    expect(fileSharing.sharedFiles).toEqual([]);
  });

  it.each([
    ['the chat draft', 'joelho', () => saveChatDraft('Dor no joelho')],
    ['the quiz draft', 'joelho', () => savedQuizDraft.write(USER_ID, QUIZ_DRAFT)],
    ["the health sync's run times", 'startedAtMs', syncHealth],
    [
      'an unreadable run',
      'joelho',
      async ({ keyValueStorage }) => {
        await keyValueStorage.multiSet([[`account:${USER_ID}:record:run:run-2`, '{ joelho']]);
        await closeRecords();
        await openRecords(USER_ID);
      },
    ],
  ])('deletes %s', async (_, storedText, storeValue) => {
    const services = await openAccount();
    await storeValue(services);
    await withdrawHealthConsent();
    expect(await readAllStoredText(services)).not.toContain(storedText);
  });

  it('changes nothing offline', async () => {
    await openAccount();
    const records = getRecords();
    setDevSettings({ isOffline: true });
    await expect(withdrawHealthConsent()).rejects.toMatchObject({ code: 'network' });
    expect(getRecords()).toBe(records);
  });
});

describe('startHealthErasure', () => {
  it('erases the records when a withdrawal arrives from another phone', async () => {
    await openAccount();
    registerCleanup(startHealthErasure());
    await flushTasks();
    await saveRecord('consent', 'current', WITHDRAWN_CONSENT);
    await flushTasks();
    expect(listFilledCollections()).toEqual(['settings', 'consent']);
  });

  it('finishes an interrupted withdrawal at launch', async () => {
    await openAccount({ consent: WITHDRAWN_CONSENT });
    registerCleanup(startHealthErasure());
    await flushTasks();
    expect(listFilledCollections()).toEqual(['settings', 'consent']);
  });

  it('keeps a quiz draft that was started after the withdrawal', async () => {
    await openAccount();
    await withdrawHealthConsent();
    await savedQuizDraft.write(USER_ID, QUIZ_DRAFT);
    registerCleanup(startHealthErasure());
    await flushTasks();
    expect(await savedQuizDraft.read(USER_ID)).toEqual(QUIZ_DRAFT);
  });

  it('erases nothing while the consent is in force', async () => {
    const healthData = { ...WITHDRAWN_CONSENT.healthData, isGranted: true };
    await openAccount({ consent: { ...WITHDRAWN_CONSENT, healthData } });
    registerCleanup(startHealthErasure());
    await flushTasks();
    expect(getRecords().run.size).toBe(1);
  });
});
