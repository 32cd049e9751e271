import { createTemplatePlan } from '@/lib/domain/plan/template-plan';
import { DEFAULT_SETTINGS } from '@/types/settings';

import { createProfile, createSegment, createWorkout, USER_ID } from './records';

const ACCEPTED_AT = '2027-01-11T09:00:00.000Z';

export const WITHDRAWN_CONSENT = {
  healthData: { isGranted: false, version: 1, decidedAt: '2027-01-12T10:00:00.000Z' },
  guardian: null,
  ai: null,
};

export function createAiConsent(isGranted) {
  return {
    healthData: null,
    guardian: null,
    ai: { isGranted, version: 1, decidedAt: ACCEPTED_AT },
  };
}

export function createSettings(overrides = {}) {
  return { ...DEFAULT_SETTINGS, userId: USER_ID, ...overrides };
}

export function createChatMessage(overrides = {}) {
  return {
    id: 'message-1',
    userId: USER_ID,
    role: 'user',
    text: 'Como foi minha semana?',
    createdAt: '2027-01-12T09:00:00.000Z',
    state: 'sent',
    isOverLimit: false,
    isEmergency: false,
    isReported: false,
    proposal: null,
    ...overrides,
  };
}

/** `messageCount` alternating questions and replies, a minute apart, oldest first. */
export function createChatMessages(messageCount) {
  return Array.from({ length: messageCount }, (_, index) =>
    createChatMessage({
      id: `message-${index}`,
      role: index % 2 === 0 ? 'user' : 'coach',
      text: `Mensagem ${index}`,
      createdAt: new Date(Date.parse(ACCEPTED_AT) + index * 60_000).toISOString(),
    }),
  );
}

/** Intervals on Tuesday 12 January, an easy run on Thursday, a long run on Sunday, and a race. */
export function createCoachRecords(overrides = {}) {
  const profile = createProfile();
  const { plan } = createTemplatePlan({
    profile,
    startDate: '2027-01-11',
    planId: 'plan-1',
    userId: USER_ID,
    createdAt: ACCEPTED_AT,
  });
  const repeats = createSegment({ distanceM: 400, repeat: 6, paceMinSec: 310, paceMaxSec: 330 });
  return {
    profile,
    consent: createAiConsent(true),
    plan: { ...plan, status: 'active', acceptedAt: ACCEPTED_AT },
    workout: [
      createWorkout({
        id: 'intervals',
        type: 'intervals',
        paceZone: 'interval',
        segments: [repeats],
        targetDistanceM: 2400,
      }),
      createWorkout({ id: 'easy', date: '2027-01-14' }),
      createWorkout({ id: 'long', type: 'long', date: '2027-01-17' }),
      createWorkout({ id: 'race', type: 'long', date: '2027-03-07', week: 8, isRace: true }),
    ],
    ...overrides,
  };
}
