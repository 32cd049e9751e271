import { EMPTY_ANSWERS, toQuizAnswers, toTrainingProfile } from './answers';
import { findAnswerErrors, findFirstInvalidStep } from './validation';

const CONTEXT = { today: '2027-01-11' };
const VALID_ANSWERS = {
  ...EMPTY_ANSWERS,
  level: 'from5to10k',
  goal: '10k',
  daysPerWeek: 3,
  preferredDays: [0, 2, 4],
  displayName: 'Ana',
  age: '32',
  weightKg: '70',
  heightCm: '170',
  hasHealthConsent: true,
};

describe('findAnswerErrors', () => {
  it.each([
    ['level', { level: null }, 'levelMissing'],
    ['level', { longestRunKm: '300' }, 'longestRunInvalid'],
    ['level', { recentRaceDistance: '10k', recentRaceTime: '9:00' }, 'raceTimeInvalid'],
    ['goal', { level: 'never' }, 'goalAboveLevel'],
    ['goal', { goal: 'marathon' }, 'goalAboveLevel'],
    ['goal', { raceDate: '2027-03-06' }, 'raceDateInvalid'],
    ['days', { level: 'over10k', goal: 'marathon' }, 'dayCountTooLow'],
    ['days', { preferredDays: [2, 4] }, 'preferredDaysMismatch'],
    ['body', { displayName: '  ' }, 'nameMissing'],
    ['body', { age: '91' }, 'ageInvalid'],
    ['body', { age: '32,5' }, 'ageInvalid'],
    ['body', { age: '13', hasGuardianConsent: true }, 'ageInvalid'],
    ['body', { weightKg: '29,9' }, 'weightInvalid'],
    ['body', { weightKg: '251' }, 'weightInvalid'],
    ['body', { heightCm: '119' }, 'heightInvalid'],
    ['body', { heightCm: '2,31' }, 'heightInvalid'],
    ['body', { hasHealthConsent: false }, 'healthConsentMissing'],
    ['body', { age: '17' }, 'guardianConsentMissing'],
  ])('in the %s step, %j gives %s', (step, changes, expectedError) => {
    expect(findAnswerErrors(step, { ...VALID_ANSWERS, ...changes }, CONTEXT)).toEqual([
      expectedError,
    ]);
  });

  it('accepts a race exactly 55 days ahead', () => {
    expect(findAnswerErrors('goal', { ...VALID_ANSWERS, raceDate: '2027-03-07' }, CONTEXT)).toEqual(
      [],
    );
  });

  it('accepts the approaching race date of the plan in progress', () => {
    const answers = { ...VALID_ANSWERS, raceDate: '2027-01-31' };
    expect(findAnswerErrors('goal', answers, { ...CONTEXT, savedRaceDate: '2027-01-31' })).toEqual(
      [],
    );
  });
});

it('revalidates the goal after the level changes', () => {
  expect(findFirstInvalidStep({ ...VALID_ANSWERS, level: 'never' }, CONTEXT)).toBe('goal');
});

describe('toTrainingProfile', () => {
  it('reads measurements as people type them', () => {
    const answers = { ...VALID_ANSWERS, age: ' 32 ', weightKg: '93,5', heightCm: '1,70' };
    expect(toTrainingProfile(answers)).toMatchObject({ age: 32, weightKg: 93.5, heightCm: 170 });
  });

  it('reads 1:55 over a half marathon as hours and minutes', () => {
    const answers = { ...VALID_ANSWERS, recentRaceDistance: 'half', recentRaceTime: '1:55' };
    expect(toTrainingProfile(answers).recentRace).toEqual({ distance: 'half', timeS: 6900 });
  });

  it('ignores the hidden running history of someone who has never run', () => {
    const answers = { ...VALID_ANSWERS, level: 'never', goal: '5k', longestRunKm: '8' };
    expect(toTrainingProfile(answers).longestRecentRunM).toBeNull();
  });

  it('is reversed by toQuizAnswers', () => {
    const answers = {
      ...VALID_ANSWERS,
      longestRunKm: '7,5',
      recentRaceDistance: '5k',
      recentRaceTime: '28:30',
      weightKg: '72,5',
    };
    expect(toQuizAnswers(toTrainingProfile(answers), 'Ana')).toEqual(answers);
  });
});
