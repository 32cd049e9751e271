import { addDays } from '@/lib/domain/calendar';
import { createTestCoachContext } from '@/tests/support/coach-context';
import { createRun, createWorkout } from '@/tests/support/records';

describe('createCoachContext', () => {
  it('describes a workout by its main set and target pace', () => {
    expect(createTestCoachContext().plan.workouts[0]).toMatchObject({
      mainSet: { repeat: 6, distanceM: 400, durationS: null },
      targetPace: '5:10–5:30',
    });
  });

  it('offers only the move dates that pass the plan checks with no warning', () => {
    const [intervals] = createTestCoachContext().plan.workouts;
    expect(intervals.safeMoveDates).toEqual(['2027-01-13', '2027-01-15']);
  });

  it('keeps the 10 newest of 2,000 runs', () => {
    const run = Array.from({ length: 2000 }, (_, index) => {
      const date = addDays('2027-01-11', -index);
      return createRun({ id: `run-${index}`, date, startedAt: `${date}T10:00:00.000Z` });
    }).reverse();
    const dates = createTestCoachContext({ run }).recentRuns.map(({ date }) => date);
    expect([dates.length, dates[0], dates.at(-1)]).toEqual([10, '2027-01-11', '2027-01-02']);
  });

  it('keeps the last workout when the plan has more than fit', () => {
    const workout = Array.from({ length: 48 }, (_, index) =>
      createWorkout({ id: `workout-${index}`, date: addDays('2027-01-12', index) }),
    );
    const { workouts } = createTestCoachContext({ workout }).plan;
    expect([workouts.length, workouts.at(-1).id]).toEqual([24, 'workout-47']);
  });

  it('has a null plan when none is active', () => {
    expect(createTestCoachContext({ plan: null }).plan).toBeNull();
  });
});
