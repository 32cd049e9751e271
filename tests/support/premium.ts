import { addDays } from '@/lib/domain/calendar';

import { createRun, USER_ID } from './records';

/** A paid, renewing subscription that covers the tests' default date. */
export function createEntitlement(overrides = {}) {
  return {
    userId: USER_ID,
    tier: 'premium',
    product: 'monthly',
    store: 'googlePlay',
    expiresAt: '2027-02-10T10:00:00.000Z',
    willRenew: true,
    trialUsed: true,
    premiumSince: '2026-12-10T09:00:00.000Z',
    nextCheckAt: null,
    ...overrides,
  };
}

/** An easy 5 km GPS run on the morning of `date`. */
export function createPacedRun(date, paceSecPerKm, overrides = {}) {
  return createRun({
    id: `run-${date}`,
    workoutType: 'easy',
    date,
    startedAt: `${date}T10:00:00.000Z`,
    endedAt: `${date}T11:00:00.000Z`,
    movingTimeS: 5 * paceSecPerKm,
    avgPaceSecPerKm: paceSecPerKm,
    ...overrides,
  });
}

/** Two runs in each of the first four weeks of `createEntitlement()`. */
export function createGuaranteeRuns({ baselinePace, currentPace }) {
  return [0, 3, 7, 10, 14, 17, 21, 24].map((day) =>
    createPacedRun(addDays('2026-12-10', day), day < 7 ? baselinePace : currentPace),
  );
}

export function createClaim(overrides = {}) {
  return {
    id: 'current',
    userId: USER_ID,
    baselinePace: 400,
    currentPace: 405,
    requestedAt: '2027-01-10T10:00:00.000Z',
    status: 'submitted',
    reply: null,
    ...overrides,
  };
}

export function createTicket(overrides = {}) {
  return {
    id: 'ticket-1',
    userId: USER_ID,
    text: 'O GPS parou no meio do longão.',
    priority: 'normal',
    status: 'open',
    createdAt: '2027-01-10T10:00:00.000Z',
    reply: null,
    ...overrides,
  };
}
