import { createWorkout } from '@/tests/support/records';

import { getUpcomingReminders } from './reminder-schedule';

const TRIAL = { tier: 'trial', expiresAt: '2027-01-19T15:00:00.000Z', willRenew: true };

function listReminders({ workout, status = 'planned', remindersEnabled = true, entitlement } = {}) {
  return getUpcomingReminders({
    progress: [{ workout: createWorkout({ date: '2027-01-14', ...workout }), status, run: null }],
    settings: { remindersEnabled, reminderTime: '06:30' },
    entitlement,
    nowMs: Date.parse('2027-01-12T10:00:00Z'),
  }).map(({ kind, fireAtMs }) => [kind, new Date(fireAtMs).toISOString()]);
}

describe('getUpcomingReminders', () => {
  it('reminds of a workout at the chosen local time', () => {
    expect(listReminders()).toEqual([['workout', '2027-01-14T09:30:00.000Z']]);
  });

  it.each(['done', 'skipped'])('does not remind of a %s workout', (status) => {
    expect(listReminders({ status })).toEqual([]);
  });

  it("does not remind of today's workout once the time has passed", () => {
    expect(listReminders({ workout: { date: '2027-01-12' } })).toEqual([]);
  });

  it('also reminds of the race on the evening before', () => {
    expect(listReminders({ workout: { isRace: true } })).toEqual([
      ['raceEve', '2027-01-13T21:00:00.000Z'],
      ['workout', '2027-01-14T09:30:00.000Z'],
    ]);
  });

  it('keeps only the trial notice when reminders are off', () => {
    expect(listReminders({ remindersEnabled: false, entitlement: TRIAL })).toEqual([
      ['trialEnd', '2027-01-17T13:00:00.000Z'],
    ]);
  });

  it('gives no trial notice for a paid period', () => {
    const entitlement = { ...TRIAL, tier: 'premium' };
    expect(listReminders({ remindersEnabled: false, entitlement })).toEqual([]);
  });
});
